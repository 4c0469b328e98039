import {CodedError} from '../utils/coded_error';
import {createId as createRandomId} from '../utils/ids';
import {createTaskQueue} from '../utils/task_queue';
import {MIGRATIONS} from './migrations';

async function runTransaction(connection, task) {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already
    // and rejects ROLLBACK. The original error is the one to report.
    await connection.execute('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function migrateSchema(connection) {
  const [{user_version: storedVersion}] = await connection.execute(
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new CodedError(
      'newerVersion',
      `Database user_version ${storedVersion} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }
  if (storedVersion === MIGRATIONS.length) {
    return;
  }
  await runTransaction(connection, async () => {
    for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
      await connection.execute(statement);
    }
    await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

function createDatabase(connection, {getTime, createId}) {
  const listeners = new Set();
  const enqueueTask = createTaskQueue();

  function createSession() {
    return {
      time: getTime(),
      createId,
      changedEntryIds: new Set(),
      execute: (sql, parameters = []) => connection.execute(sql, parameters),
      getRow: async (sql, parameters = []) =>
        (await connection.execute(sql, parameters))[0] ?? null,
    };
  }

  return {
    getTime,
    createId,

    /**
     * Runs `task(session)` alone on the connection. A task must not await
     * another `read` or `write`, which would wait for it.
     */
    read: task => enqueueTask(() => task(createSession())),

    /**
     * Runs `task(session)` in a transaction, then notifies the listeners.
     * `origin` is 'local' for the user's edits, 'remote' for sync, and 'derived'
     * for data that is recomputed or fetched rather than synced.
     */
    async write(task, {origin = 'local'} = {}) {
      const {result, session} = await enqueueTask(async () => {
        const writeSession = createSession();
        return {
          session: writeSession,
          result: await runTransaction(connection, () => task(writeSession)),
        };
      });
      const change = {origin, entryIds: [...session.changedEntryIds]};
      [...listeners].forEach(listener => listener(change));
      return result;
    },

    /** Calls `listener({origin, entryIds})` after each commit. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => enqueueTask(() => connection.close()),
  };
}

/**
 * Opens and migrates the journal through `driver`, the `database` service. A
 * file that is unreadable or of a newer version is left as it is.
 */
export async function openDatabase(
  driver,
  {getTime = () => Date.now(), createId = createRandomId} = {},
) {
  const connection = await driver.open();
  try {
    await connection.execute('PRAGMA foreign_keys = ON');
    await connection.execute('PRAGMA synchronous = FULL');
    // Overwrites deleted content. The default rollback journal is kept because
    // a write-ahead log would retain copies of it.
    await connection.execute('PRAGMA secure_delete = ON');
    await migrateSchema(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection, {getTime, createId});
}
