import {createSqliteDriver} from '../../support/sqlite_driver';

function convertBlobToArrayBuffer(value) {
  return value instanceof Uint8Array ? Uint8Array.from(value).buffer : value;
}

/** The native side of op-sqlite, which returns each blob as an ArrayBuffer. */
export function createNativeSqlite() {
  function openDatabase() {
    const opening = createSqliteDriver().open();
    return {
      async execute(sql, parameters) {
        const rows = await (await opening).execute(sql, parameters);
        return {
          columnNames: Object.keys(rows[0] ?? {}),
          rawRows: rows.map(row =>
            Object.values(row).map(convertBlobToArrayBuffer),
          ),
        };
      },
      close: async () => (await opening).close(),
    };
  }

  delete global.__OPSQLiteProxy;
  return {
    install() {
      global.__OPSQLiteProxy = {open: openDatabase};
      return true;
    },
  };
}
