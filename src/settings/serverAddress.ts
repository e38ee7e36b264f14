import { proxy, useSnapshot } from "valtio";
import type { ServerAddress } from "@/api/client";
import type { Services } from "@/services/types";
import { deviceSettingsState, updateDeviceSettings } from "@/settings/deviceSettings";

const SECURE_STORAGE_KEY = "server-address";
const LOCAL_HOST_PATTERN =
  /^((10|127|192\.168|172\.(1[6-9]|2\d|3[01]))\.[\d.]+|[^./:]+|[^/:]+\.local)([:/]|$)/i;

export const serverAddressState = proxy<ServerAddress>({ serverUrl: "", accessToken: "" });

export function useServerAddress(): ServerAddress {
  const { serverUrl, accessToken } = useSnapshot(serverAddressState);
  return { serverUrl, accessToken };
}

/** Adds a missing scheme: HTTP for a local network address, otherwise HTTPS. */
export function normalizeServerUrl(text: string): string {
  const address = text.trim().replace(/\/+$/, "");
  if (address === "" || address.includes("://")) return address;
  return `${LOCAL_HOST_PATTERN.test(address) ? "http" : "https"}://${address}`;
}

/** The token is stored with its address, so that it is never sent to another server. */
async function readAccessToken({ secureStorage }: Services, serverUrl: string): Promise<string> {
  const storedText = await secureStorage.getItem(SECURE_STORAGE_KEY);
  const storedAddress = JSON.parse(storedText ?? "null") as ServerAddress | null;
  return storedAddress?.serverUrl === serverUrl ? storedAddress.accessToken : "";
}

/** Requires loaded device settings. */
export async function loadServerAddress(services: Services): Promise<void> {
  const serverUrl = normalizeServerUrl(
    deviceSettingsState.serverUrl ?? services.defaultServerUrl ?? "",
  );
  const accessToken = await readAccessToken(services, serverUrl).catch(() => "");
  Object.assign(serverAddressState, { serverUrl, accessToken });
}

/** The stored address takes effect with the next `loadServerAddress`. */
export async function storeServerAddress(
  services: Services,
  address: ServerAddress,
): Promise<void> {
  await services.secureStorage.setItem(SECURE_STORAGE_KEY, JSON.stringify(address));
  await updateDeviceSettings({ serverUrl: address.serverUrl });
}
