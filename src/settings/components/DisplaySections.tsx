import { updateDeviceSettings, useDeviceSettings } from "@/settings/deviceSettings";
import ChoiceRow from "@/ui/ChoiceRow";
import Section from "@/ui/Section";

const TEMPERATURE_OPTIONS = [
  { value: "celsius", label: "°C" },
  { value: "fahrenheit", label: "°F" },
] as const;

const DISTANCE_OPTIONS = [
  { value: "nauticalMiles", label: "Nautical miles" },
  { value: "kilometers", label: "Kilometers" },
] as const;

const COORDINATE_OPTIONS = [
  { value: "decimal", label: "Decimal degrees", description: "37.86012, -76.14038" },
  { value: "minutes", label: "Degrees and minutes", description: "37° 51.607′ N, 76° 8.423′ W" },
] as const;

const APPEARANCE_OPTIONS = [
  { value: "system", label: "Automatic" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export default function DisplaySections() {
  const settings = useDeviceSettings();
  return (
    <>
      <Section title="Units" footer="Exports always use metric units and decimal degrees.">
        <ChoiceRow
          title="Temperature"
          options={TEMPERATURE_OPTIONS}
          value={settings.temperatureUnit}
          onChange={(temperatureUnit) => updateDeviceSettings({ temperatureUnit })}
        />
        <ChoiceRow
          title="Distance"
          options={DISTANCE_OPTIONS}
          value={settings.distanceUnit}
          onChange={(distanceUnit) => updateDeviceSettings({ distanceUnit })}
        />
        <ChoiceRow
          title="Coordinates"
          options={COORDINATE_OPTIONS}
          value={settings.coordinateFormat}
          onChange={(coordinateFormat) => updateDeviceSettings({ coordinateFormat })}
        />
      </Section>
      <Section title="Display">
        <ChoiceRow
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          value={settings.appearance}
          onChange={(appearance) => updateDeviceSettings({ appearance })}
        />
      </Section>
    </>
  );
}
