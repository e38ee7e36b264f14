import { useWatch } from "react-hook-form";
import type { BuoyFormControl } from "@/buoys/buoyForm";
import { canAppearOffline } from "@/buoys/status";
import TextField from "@/forms/TextField";
import { useTeamSettings } from "@/sources/hooks/useTeamSettings";
import Section from "@/ui/Section";

export default function ScheduleFields({ control }: { control: BuoyFormControl }) {
  const syncIntervalMin = useTeamSettings().data?.syncIntervalMin;
  const uploadIntervalMin = Number(useWatch({ control, name: "uploadIntervalMin" }));
  const offlineThresholdMin = Number(useWatch({ control, name: "offlineThresholdMin" }));

  const footer =
    syncIntervalMin && canAppearOffline({ uploadIntervalMin, offlineThresholdMin }, syncIntervalMin)
      ? `Auto-sync runs every ${syncIntervalMin} min, so below ${uploadIntervalMin + syncIntervalMin} min this buoy can read Offline while it’s healthy.`
      : "The buoy reads Offline when its last record is older than the threshold.";

  return (
    <Section title="Schedule" footer={footer}>
      <TextField
        control={control}
        name="uploadIntervalMin"
        label="Upload interval"
        unit="min"
        keyboardType="number-pad"
      />
      <TextField
        control={control}
        name="offlineThresholdMin"
        label="Offline threshold"
        unit="min"
        keyboardType="number-pad"
      />
    </Section>
  );
}
