import { useState } from "react";
import type { ParameterName } from "@/api/types";
import { useBuoys } from "@/buoys/hooks/useBuoys";
import ConnectionBanner from "@/connection/ConnectionBanner";
import PeriodPicker from "@/dateRanges/components/PeriodPicker";
import type { Period } from "@/dateRanges/periods";
import ExportControls from "@/export/components/ExportControls";
import RecentExports from "@/export/components/RecentExports";
import { FIELD_OPTIONS, getDefaultPeriod } from "@/export/exportRequest";
import { useDeviceSettings } from "@/settings/deviceSettings";
import CheckboxChips from "@/ui/CheckboxChips";
import ChoiceRow from "@/ui/ChoiceRow";
import ScrollScreen from "@/ui/ScrollScreen";
import Section from "@/ui/Section";
import SectionTitle from "@/ui/SectionTitle";

const ALL_BUOYS = "all";

type Props = {
  initial: { buoyId?: string; param?: ParameterName; period?: Period; applyExclusions: boolean };
};

export default function ExportScreen({ initial }: Props) {
  const query = useBuoys();
  const { lastViewedBuoyId } = useDeviceSettings();
  const [buoyId, setBuoyId] = useState(initial.buoyId ?? lastViewedBuoyId);
  const [chosenPeriod, setPeriod] = useState(initial.period);
  const [fields, setFields] = useState(
    initial.param ? [initial.param] : FIELD_OPTIONS.map(({ value }) => value),
  );
  const [applyExclusions, setApplyExclusions] = useState(initial.applyExclusions);

  const buoys = query.data ?? [];
  const buoy = buoys.find(({ id }) => id === buoyId);
  const period = chosenPeriod ?? getDefaultPeriod(buoy ? [buoy] : buoys, query.dataUpdatedAt);
  const buoyOptions = buoys.map(({ id, name, code }) => ({
    value: id,
    label: name,
    description: code,
  }));

  return (
    <ScrollScreen>
      <ConnectionBanner query={query} />
      <Section>
        <ChoiceRow
          title="Buoy"
          options={[{ value: ALL_BUOYS, label: "All buoys" }, ...buoyOptions]}
          value={buoy?.id ?? ALL_BUOYS}
          onChange={setBuoyId}
        />
      </Section>
      <SectionTitle title="Period" />
      <PeriodPicker period={period} onChange={setPeriod} />
      <CheckboxChips
        title="Parameters"
        options={FIELD_OPTIONS}
        values={fields}
        onChange={setFields}
      />
      <ExportControls
        selection={{ buoy, period, fields, applyExclusions }}
        onApplyExclusionsChange={setApplyExclusions}
      />
      <RecentExports />
    </ScrollScreen>
  );
}
