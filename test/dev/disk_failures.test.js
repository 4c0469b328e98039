import {createRegistry} from '../../dev/panel/registry';
import {createTestServices} from '../support/test_services';

async function openFullDatabase() {
  const registry = createRegistry();
  const connection = await createTestServices({registry}).database.open();
  await connection.execute('CREATE TABLE note AS SELECT 1 AS id');
  registry.setState('disk', 'full');
  return connection;
}

test('a full disk refuses a database write', async () => {
  const connection = await openFullDatabase();
  await expect(
    connection.execute('INSERT INTO note VALUES (2)'),
  ).rejects.toThrow('disk is full');
});

test('a full disk allows a database read', async () => {
  const connection = await openFullDatabase();
  expect(await connection.execute('SELECT id FROM note')).toEqual([{id: 1}]);
});

test('a full disk refuses to extend a file', async () => {
  const {files} = createTestServices({
    registry: createRegistry({disk: 'full'}),
  });
  const file = await files.createTemporaryFile('journal.pdf');
  await expect(file.append(Uint8Array.of(1))).rejects.toThrow('disk is full');
});
