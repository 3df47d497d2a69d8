/** SQL that writes a `timestamptz` as the API does: ISO 8601 in UTC, to the millisecond. */
export function isoInstant(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The row of a statement that always gives one. */
export function onlyRow<Row>({ rows: [row] }: { rows: Row[] }): Row {
  if (row === undefined) throw new RangeError('The statement gave no row.');
  return row;
}
