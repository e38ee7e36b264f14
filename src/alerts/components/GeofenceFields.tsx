import { useWatch } from "react-hook-form";
import type { RulesFormControl } from "@/alerts/rulesForm";
import { SIGNED_DECIMAL_INPUT } from "@/forms/inputProps";
import SwitchField from "@/forms/SwitchField";
import TextField from "@/forms/TextField";
import { useDistanceUnit } from "@/settings/units";
import Section from "@/ui/Section";

export default function GeofenceFields({ control }: { control: RulesFormControl }) {
  const { symbol } = useDistanceUnit();
  const hasGeofence = useWatch({ control, name: "hasGeofence" });
  return (
    <>
      <Section title="Area">
        <SwitchField control={control} name="hasGeofence" label="Alert when it drifts away" />
      </Section>
      {hasGeofence && (
        <Section footer="The distance is measured from this point. It starts as the buoy’s current position.">
          <TextField
            control={control}
            name="radius"
            label="Maximum distance"
            unit={symbol}
            keyboardType="decimal-pad"
          />
          <TextField
            control={control}
            name="lat"
            label="Latitude"
            unit="°"
            {...SIGNED_DECIMAL_INPUT}
          />
          <TextField
            control={control}
            name="lon"
            label="Longitude"
            unit="°"
            {...SIGNED_DECIMAL_INPUT}
          />
        </Section>
      )}
    </>
  );
}
