/** Inserts the `columns` of `row` into `table`, or updates the row with its id. */
export function upsertRow(session, table, columns, row) {
  const assignments = columns
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  return session.execute(
    `INSERT INTO ${table} (${columns.join(', ')})
     VALUES (${columns.map(() => '?').join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    columns.map(column => row[column] ?? null),
  );
}
