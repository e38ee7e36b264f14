import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { hashKey, type Query } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { sortBy } from "es-toolkit/array";
import { queryKeys } from "@/api/queryKeys";

const CACHE_STORAGE_KEY = "query-cache";
/** Android cannot read an AsyncStorage entry of more than 2 MiB. */
const MAX_CACHE_BYTES = 2_000_000;

const ESSENTIAL_HASHES = [
  queryKeys.buoys,
  queryKeys.sources,
  queryKeys.teamSettings,
  queryKeys.alerts(),
].map(hashKey);

type StoredQuery = PersistedClient["clientState"]["queries"][number];

/** Restores as the last successful result, to be fetched again on first use. */
function resetQueryStatus(query: StoredQuery): StoredQuery {
  const status = { status: "success", error: null, fetchFailureReason: null } as const;
  return { ...query, state: { ...query.state, ...status, isInvalidated: true } };
}

/** Keeps the essential queries, then the most recently fetched ones that fit. */
export function serializeCache(cache: PersistedClient): string {
  const prioritizedQueries = sortBy(cache.clientState.queries.map(resetQueryStatus), [
    (query) => (ESSENTIAL_HASHES.includes(query.queryHash) ? 0 : 1),
    (query) => -query.state.dataUpdatedAt,
  ]);

  const queries: StoredQuery[] = [];
  let totalBytes = 0;
  for (const query of prioritizedQueries) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (totalBytes + byteCount > MAX_CACHE_BYTES) continue;
    totalBytes += byteCount;
    queries.push(query);
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/** The persister discards a cache without a timestamp, which a corrupt entry is replaced by. */
function parseCache(text: string): PersistedClient {
  try {
    return JSON.parse(text) as PersistedClient;
  } catch {
    return { buster: "", timestamp: 0, clientState: { mutations: [], queries: [] } };
  }
}

export function createPersistOptions(serverUrl: string) {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: CACHE_STORAGE_KEY,
      serialize: serializeCache,
      deserialize: parseCache,
    }),
    buster: serverUrl,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default omits a query whose last fetch failed, which would empty the cache offline.
      shouldDehydrateQuery: (query: Query) =>
        query.state.data !== undefined && !query.meta?.isTransient,
    },
  };
}
