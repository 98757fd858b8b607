import { sql, type Column, type SQL } from 'drizzle-orm';

/** For statements that always return a row, such as `INSERT … RETURNING` or an aggregate. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('expected at least 1 row, received 0');
  return row;
}

/** Unlike `inArray`, binds one array, because a statement takes at most 65,535 parameters. */
export function matchAnyId(column: Column, ids: string[]): SQL {
  return sql`${column} = ANY(${sql.param(ids)}::uuid[])`;
}
