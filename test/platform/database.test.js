import {loadPlatform} from './support/load_platform';
import {createNativeSqlite} from './support/native_sqlite';

let connection;

beforeEach(async () => {
  loadPlatform('ios', {OPSQLite: createNativeSqlite()});
  connection = await require('../../src/platform/database').database.open();
});

afterEach(() => connection.close());

test('returns a blob as a Uint8Array and leaves other values alone', async () => {
  const rows = await connection.execute(
    'SELECT ? AS bytes, ? AS text, NULL AS absent',
    [Uint8Array.of(0, 255), 'river'],
  );

  expect(rows).toStrictEqual([
    {bytes: Uint8Array.of(0, 255), text: 'river', absent: null},
  ]);
});

test('returns no rows for a statement without results', async () => {
  expect(await connection.execute('CREATE TABLE sample (id)')).toEqual([]);
});

test('keeps temporary data in memory', async () => {
  const MEMORY = 2;

  expect(await connection.execute('PRAGMA temp_store')).toEqual([
    {temp_store: MEMORY},
  ]);
});
