import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { PROBLEM_KINDS } from "@/problemKinds";
import { referenceBuoy } from "./buoys";
import { timestamptz } from "./columns";
import { sources } from "./sources";

export const syncedFiles = pgTable(
  "synced_files",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    sourceId: uuid("source_id")
      .notNull()
      .references(() => sources.id, { onDelete: "cascade" }),
    buoyId: referenceBuoy().notNull(),
    /** The path below the source's base path. */
    path: text("path").notNull(),
    size: bigint("size", { mode: "number" }).notNull(),
    modifiedAt: timestamptz("modified_at").notNull(),
    rowsImported: integer("rows_imported").notNull(),
    rowsRejected: integer("rows_rejected").notNull(),
    /** True when rows, or the whole content, were skipped. */
    hasParseErrors: boolean("has_parse_errors").notNull(),
    // The source's values when the file was read.
    utcOffsetMin: integer("utc_offset_min").notNull(),
    readGeneration: integer("read_generation").notNull(),
  },
  (table) => [
    unique("synced_files_key").on(table.sourceId, table.path),
    index("synced_files_buoy_index").on(table.buoyId),
    index("synced_files_parse_errors_index")
      .on(table.sourceId, table.path)
      .where(sql`${table.hasParseErrors}`),
  ],
);

export const problemKind = pgEnum("problem_kind", PROBLEM_KINDS);

export const importProblems = pgTable(
  "import_problems",
  {
    id: bigint("id", { mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    sourceId: uuid("source_id")
      .notNull()
      .references(() => sources.id, { onDelete: "cascade" }),
    /** Null for a directory, and for a file whose name holds no buoy code. */
    buoyId: referenceBuoy(),
    kind: problemKind("kind").notNull(),
    path: text("path").notNull(),
    line: integer("line"),
    column: text("column_name"),
    rawText: text("raw_text"),
    /** The timestamp of the row, when it has a valid one. */
    ts: timestamptz("ts"),
  },
  (table) => [
    index("import_problems_path_index").on(table.sourceId, table.path),
    index("import_problems_kind_index").on(table.sourceId, table.kind),
    index("import_problems_cell_index").on(table.buoyId, table.column, table.ts),
  ],
);

export type NewImportProblem = typeof importProblems.$inferInsert;
