import { getTableColumns, sql } from "drizzle-orm";
import { mapValues } from "es-toolkit";
import { getOnlyRow, type Database } from "@/db/client";
import { buoys } from "@/db/schema";
import { formatInstant } from "@/db/times";
import { gzipJson } from "@/http/compression";
import { computeEtag } from "@/http/etag";
import { EMPTY_SUMMARY } from "@/summaries/summary";

/** Null without buoys. */
type FleetVersion = string | null;

/** The body of `GET /buoys`. */
type EncodedFleet = {
  version: FleetVersion;
  json: Uint8Array<ArrayBuffer>;
  gzippedJson: Uint8Array<ArrayBuffer>;
  etag: string;
};

/** `xmin` is the transaction that last wrote a row, so a change by any replica changes this hash. */
const VERSION_QUERY = sql`select md5(string_agg(id || xmin::text, ',' order by id)) as version from buoys`;

async function loadFleetVersion(db: Database): Promise<FleetVersion> {
  const { rows } = await db.execute<{ version: FleetVersion }>(VERSION_QUERY);
  return getOnlyRow(rows).version;
}

/** The JSON text of `{ ...first, ...second }`. Neither object may be empty. */
function mergeJsonObjects(firstJson: string, secondJson: string): string {
  return `${firstJson.slice(0, -1)},${secondJson.slice(1)}`;
}

/** The stored summaries are most of the body, so they are not decoded and encoded again. */
async function loadEncodedFleet(db: Database): Promise<EncodedFleet> {
  const { summary, ...columns } = getTableColumns(buoys);
  const rows = await db
    .select({
      ...mapValues(columns, (column) =>
        column.dataType === "date" ? formatInstant(column) : column,
      ),
      summaryJson: sql<string | null>`${summary}::text`,
      // In the same statement, so that it is the version of exactly these rows.
      version: sql<string>`(${VERSION_QUERY})`,
    })
    .from(buoys)
    .orderBy(buoys.code);

  const buoyTexts = rows.map(({ summaryJson, version, ...row }) =>
    mergeJsonObjects(JSON.stringify(row), summaryJson ?? JSON.stringify(EMPTY_SUMMARY)),
  );
  const json = Buffer.from(`[${buoyTexts.join()}]`);
  return {
    version: rows[0]?.version ?? null,
    json,
    gzippedJson: gzipJson(json),
    etag: computeEtag(json),
  };
}

/** Returns a function that gets the current fleet, and encodes it once per version. */
export function createFleetCache(db: Database): () => Promise<EncodedFleet> {
  let cachedFleet: EncodedFleet | undefined;
  const pendingLoads = new Map<FleetVersion, Promise<EncodedFleet>>();

  return async () => {
    const version = await loadFleetVersion(db);
    if (cachedFleet?.version === version) return cachedFleet;

    const load =
      pendingLoads.get(version) ?? loadEncodedFleet(db).finally(() => pendingLoads.delete(version));
    pendingLoads.set(version, load);
    cachedFleet = await load;
    return cachedFleet;
  };
}
