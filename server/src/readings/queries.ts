import { and, asc, desc, gt, isNotNull, lt, or } from "drizzle-orm";
import { pick } from "es-toolkit";
import type { Database } from "@/db/client";
import { matchReadings, readings } from "@/db/schema";
import { COLUMNS } from "@/parameters";
import type { ReadingPage, ReadingQuery } from "@/readings/routes";
import { serializeReading } from "@/summaries/summary";

export async function listReadings(
  db: Database,
  buoyId: string,
  query: ReadingQuery,
): Promise<ReadingPage> {
  const fields = query.params.map((name) => COLUMNS[name].field);
  const [sortBy, isPast] = query.order === "asc" ? [asc, gt] : [desc, lt];
  const rows = await db
    .select()
    .from(readings)
    .where(
      and(
        matchReadings(buoyId, query),
        query.cursor && isPast(readings.ts, query.cursor),
        query.omitEmpty ? or(...fields.map((field) => isNotNull(readings[field]))) : undefined,
      ),
    )
    .orderBy(sortBy(readings.ts))
    .limit(query.limit + 1);

  const page = rows
    .slice(0, query.limit)
    .map((row) => pick(serializeReading(row), ["id", "buoyId", "ts", ...fields, "sourceFile"]));
  const hasNextPage = rows.length > query.limit;
  return { readings: page, nextCursor: hasNextPage ? (page.at(-1)?.ts ?? null) : null };
}
