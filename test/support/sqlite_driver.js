import Database from 'better-sqlite3';

/**
 * Creates the `database` service on better-sqlite3. Each `open()` makes a new
 * connection, so pass a file `path` to test what survives a restart.
 */
export function createSqliteDriver(path = ':memory:') {
  return {
    async open() {
      const database = new Database(path);
      // better-sqlite3 enables foreign keys; SQLite on a device does not.
      database.pragma('foreign_keys = OFF');
      return {
        async execute(sql, parameters = []) {
          const statement = database.prepare(sql);
          const values = parameters.map(convertParameter);
          if (statement.reader) {
            return statement.all(values).map(convertRow);
          }
          statement.run(values);
          return [];
        },
        async close() {
          database.close();
        },
      };
    },
  };
}

/** op-sqlite binds a whole number as INTEGER; better-sqlite3 binds it as REAL. */
function convertParameter(value) {
  return Number.isSafeInteger(value) ? BigInt(value) : value;
}

/** Copies `row` into the caller's realm, with each Buffer as a Uint8Array. */
function convertRow(row) {
  const convertedRow = {};
  for (const column in row) {
    const value = row[column];
    convertedRow[column] = ArrayBuffer.isView(value)
      ? new Uint8Array(value.buffer, value.byteOffset, value.byteLength)
      : value;
  }
  return convertedRow;
}
