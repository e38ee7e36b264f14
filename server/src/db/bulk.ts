import { getTableColumns, sql, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { chunk } from "es-toolkit";
import type { Database } from "@/db/client";

const MAX_ROWS_PER_STATEMENT = 10_000;
const ESCAPE_FREE_DATA_TYPES = ["number", "boolean", "date"];

/** Binds `values` as one array parameter of the type of `column`. */
export function bindArray(column: PgColumn, values: readonly unknown[]): SQL {
  const driverValues = values.map((value) =>
    value === null || value === undefined ? null : column.mapToDriverValue(value),
  );
  // The driver's escaping of each element is slow. For these types, JSON is valid array syntax.
  const parameter = ESCAPE_FREE_DATA_TYPES.includes(column.dataType)
    ? `{${JSON.stringify(driverValues).slice(1, -1)}}`
    : driverValues;
  return sql`${sql.param(parameter)}::${sql.raw(column.getSQLType())}[]`;
}

/** Like Drizzle's `inArray`, without its limit of 65,535 values. */
export function matchAny(column: PgColumn, values: readonly unknown[]): SQL {
  return sql`${column} = any(${bindArray(column, values)})`;
}

function joinColumnNames(columns: PgColumn[], prefix = ""): SQL {
  return sql.raw(columns.map((column) => `${prefix}"${column.name}"`).join(", "));
}

/**
 * Inserts any number of rows with one array parameter per column; Drizzle's `values()` binds one
 * parameter per cell. Columns with a database default take that default. A row that conflicts on
 * `conflictColumns` replaces the stored row.
 */
export async function insertRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table["$inferInsert"][],
  conflictColumns?: PgColumn[],
): Promise<void> {
  const fields = Object.entries<PgColumn>(getTableColumns(table)).filter(
    ([, column]) => !column.hasDefault,
  );
  const columns = fields.map(([, column]) => column);
  const conflictClause =
    conflictColumns &&
    sql`on conflict (${joinColumnNames(conflictColumns)}) do update
      set (${joinColumnNames(columns)}) = (${joinColumnNames(columns, "excluded.")})`;

  for (const rowChunk of chunk<Record<string, unknown>>(rows, MAX_ROWS_PER_STATEMENT)) {
    const getValues = (field: string) => rowChunk.map((row) => row[field]);
    const arrays = fields.map(([field, column]) => bindArray(column, getValues(field)));
    await db.execute(sql`
      insert into ${table} (${joinColumnNames(columns)})
      select * from unnest(${sql.join(arrays, sql`, `)}) ${conflictClause}`);
  }
}
