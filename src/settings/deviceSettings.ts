import { useSnapshot } from "valtio";
import { z } from "zod";
import { createStoredState } from "@/storage/storedState";

const deviceSettingsSchema = z.object({
  temperatureUnit: z.enum(["celsius", "fahrenheit"]).catch("celsius"),
  distanceUnit: z.enum(["nauticalMiles", "kilometers"]).catch("nauticalMiles"),
  coordinateFormat: z.enum(["decimal", "minutes"]).catch("decimal"),
  appearance: z.enum(["system", "light", "dark"]).catch("system"),
  areNotificationsEnabled: z.boolean().catch(false),
  lastViewedBuoyId: z.string().nullable().catch(null),
  /** Overrides the build's default address. */
  serverUrl: z.string().nullable().catch(null),
});

export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export const {
  state: deviceSettingsState,
  load: loadDeviceSettings,
  update: updateDeviceSettings,
} = createStoredState("device-settings", deviceSettingsSchema);

export function useDeviceSettings(): DeviceSettings {
  // The copy reads every field. Valtio tracks reads, which React Compiler's memoization can skip.
  return { ...useSnapshot(deviceSettingsState) };
}
