import createClient, { type Client } from "openapi-fetch";
import { createContext, use } from "react";
import type { paths } from "@/api/schema";
import { createTransport, type Fetch } from "@/api/transport";

export type ApiClient = Client<paths>;

/** An empty string means that the value is not set. */
export type ServerAddress = { serverUrl: string; accessToken: string };

export function buildAuthHeaders(accessToken: string): Record<string, string> {
  return accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
}

export function createApiClient(
  { serverUrl, accessToken }: ServerAddress,
  fetch: Fetch,
): ApiClient {
  return createClient<paths>({
    baseUrl: serverUrl,
    headers: buildAuthHeaders(accessToken),
    fetch: createTransport(fetch),
  });
}

/** Returns the body of a call. It is always present, because the transport throws on errors. */
export async function readBody<Body>(call: Promise<{ data?: Body }>): Promise<Body> {
  return (await call).data as Body;
}

export const ApiContext = createContext<ApiClient | null>(null);

export function useApi(): ApiClient {
  const client = use(ApiContext);
  if (!client) throw new Error("useApi requires an ApiProvider ancestor");
  return client;
}
