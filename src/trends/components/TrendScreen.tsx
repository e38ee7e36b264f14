import { router, Stack } from "expo-router";
import { useState } from "react";
import type { Buoy, ParameterName } from "@/api/types";
import { useBuoys } from "@/buoys/hooks/useBuoys";
import PeriodPicker from "@/dateRanges/components/PeriodPicker";
import { getPeriodError, serializePeriod, type Period } from "@/dateRanges/periods";
import { PARAMETER_NAMES, PARAMETERS } from "@/parameters/definitions";
import { buildSubjects, NO_COMPARISON } from "@/trends/comparison";
import ComparisonSheet from "@/trends/components/ComparisonSheet";
import HealthTrend from "@/trends/components/HealthTrend";
import NumericTrend from "@/trends/components/NumericTrend";
import ChipBar from "@/ui/ChipBar";
import HeaderButton from "@/ui/HeaderButton";
import ScrollScreen from "@/ui/ScrollScreen";

const PARAMETER_CHIPS = PARAMETER_NAMES.map((value) => ({
  value,
  label: PARAMETERS[value].label,
  icon: PARAMETERS[value].icon,
}));
const DEFAULT_PERIOD: Period = { kind: "24h" };

type Props = { buoy: Buoy; initialParam?: ParameterName; initialPeriod?: Period };

export default function TrendScreen({
  buoy,
  initialParam = "temp_c",
  initialPeriod = DEFAULT_PERIOD,
}: Props) {
  const { data: fleet = [] } = useBuoys();
  const [param, setParam] = useState(initialParam);
  const [period, setPeriod] = useState(initialPeriod);
  const [applyExclusions, setApplyExclusions] = useState(true);
  const [comparison, setComparison] = useState(NO_COMPARISON);
  const [isComparisonOpen, setIsComparisonOpen] = useState(false);
  const view = { buoy, period, setPeriod, applyExclusions, setApplyExclusions };
  const isPeriodValid = getPeriodError(period) === undefined;

  function openExport() {
    const params = {
      buoyId: buoy.id,
      param,
      period: serializePeriod(period),
      applyExclusions: String(applyExclusions),
    };
    router.push({ pathname: "/export", params });
  }

  return (
    <ScrollScreen>
      <Stack.Screen
        options={{
          title: buoy.name,
          headerRight: () => (
            <HeaderButton isIconOnly icon="share" label="Export CSV" onPress={openExport} />
          ),
        }}
      />
      <ChipBar label="Parameter" options={PARAMETER_CHIPS} value={param} onChange={setParam} />
      <PeriodPicker period={period} onChange={setPeriod} />
      {isPeriodValid && param === "health" && <HealthTrend view={view} />}
      {isPeriodValid && param !== "health" && (
        <NumericTrend
          key={JSON.stringify([param, period, comparison])}
          view={view}
          param={param}
          subjects={buildSubjects(buoy, param, comparison, fleet)}
          onCompare={() => setIsComparisonOpen(true)}
        />
      )}
      <ComparisonSheet
        otherBuoys={fleet.filter(({ id }) => id !== buoy.id)}
        param={param}
        comparison={comparison}
        onChange={setComparison}
        isOpen={isComparisonOpen}
        onClose={() => setIsComparisonOpen(false)}
      />
    </ScrollScreen>
  );
}
