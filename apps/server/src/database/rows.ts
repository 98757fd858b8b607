/** For statements that always return a row, such as `INSERT … RETURNING` or an aggregate. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('expected at least 1 row, received 0');
  return row;
}
