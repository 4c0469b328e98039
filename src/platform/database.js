import {openAsync} from '@op-engineering/op-sqlite';

const DATABASE_NAME = 'dayleaf.sqlite';

/** op-sqlite returns a blob as an ArrayBuffer on a device. */
function convertBlobs(row) {
  for (const column in row) {
    if (row[column] instanceof ArrayBuffer) {
      row[column] = new Uint8Array(row[column]);
    }
  }
  return row;
}

/**
 * The journal's SQLite file, in Library/ on iOS and databases/ on Android.
 * Only op-sqlite's asynchronous methods are used, which its web build shares.
 */
export const database = {
  async open() {
    const handle = await openAsync({name: DATABASE_NAME});
    // Android 12 and earlier give SQLite no temporary directory, so a statement
    // journal or a sort that spills to disk fails with SQLITE_IOERR_GETTEMPPATH.
    await handle.execute('PRAGMA temp_store = MEMORY', []);
    return {
      async execute(sql, parameters = []) {
        const {rows} = await handle.execute(sql, parameters);
        return rows.map(convertBlobs);
      },
      close: () => handle.closeAsync(),
    };
  },
};
