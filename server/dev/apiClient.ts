import { setTimeout as sleep } from "node:timers/promises";
import type { Source } from "@/sources/schemas";

/** Sends GET, or POST when there is a `body`. Rejects unless the status is 2xx. */
export async function requestJson<Result>(
  url: string,
  body?: object,
  method = body ? "POST" : "GET",
): Promise<Result> {
  const response = await fetch(url, {
    method,
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  return JSON.parse(text || "null") as Result;
}

export async function waitUntilSynced(apiUrl: string, pollIntervalMs = 50): Promise<Source[]> {
  while (true) {
    const sources = await requestJson<Source[]>(`${apiUrl}/sources`);
    if (sources.every((source) => source.syncProgress === null)) return sources;
    await sleep(pollIntervalMs);
  }
}
