import {CodedError} from '../../../src/utils/coded_error';
import {waitForAll} from '../../../src/utils/wait_for_all';
import {createSqliteDriver} from '../../support/sqlite_driver';
import {createDevice} from '../support/device';

const FAILURE_PERCENTAGE = 6;
const EXPECTED_ERROR_CODES = ['network', 'killed', 'cursorExpired'];

const drainMicrotasks = () => new Promise(resolve => setImmediate(resolve));

/**
 * A device whose sync advances one request at a time, so that a schedule can
 * interleave it with edits and other devices, and whose requests and SQL
 * statements can fail.
 */
export async function createSimulatedDevice(cloud, random) {
  const connection = await createSqliteDriver().open();
  const waitingRequests = [];
  let statementsUntilKill = Infinity;
  let activeRun = null;
  let unexpectedError = null;

  function checkAlive() {
    if (statementsUntilKill <= 0) {
      throw new CodedError('killed', 'The process was killed');
    }
  }

  function checkNetwork() {
    checkAlive();
    if (
      device.isOffline ||
      (!device.isReliable && random.hasChance(FAILURE_PERCENTAGE))
    ) {
      throw new CodedError('network', 'Injected network failure');
    }
  }

  /** A request can fail before the cloud acts on it, or lose its response. */
  async function sendRequest(request) {
    if (!device.isReliable) {
      await new Promise(resume => waitingRequests.push(resume));
    }
    checkNetwork();
    const result = await request();
    checkNetwork();
    return result;
  }

  /** A batch can stop after any of its items. */
  function sendBatch(method, items) {
    return sendRequest(async () => {
      const results = [];
      for (const item of items) {
        results.push(...((await cloud[method]([item])) ?? []));
        checkNetwork();
      }
      return results;
    });
  }

  const store = {
    connect: cloud.connect,
    listChanges: cursor => sendRequest(() => cloud.listChanges(cursor)),
    readObjects: keys =>
      waitForAll(keys.map(key => sendRequest(() => cloud.readObject(key)))),
    saveObjects: objects => sendBatch('saveObjects', objects),
    deleteObjects: keys => sendBatch('deleteObjects', keys),
  };

  const driver = {
    open: async () => ({
      async execute(sql, parameters) {
        statementsUntilKill -= 1;
        checkAlive();
        return connection.execute(sql, parameters);
      },
    }),
  };
  const device = await createDevice(store, {driver, createId: random.createId});

  async function resumeRequests() {
    waitingRequests.splice(0).forEach(resume => resume());
    await drainMicrotasks();
    if (unexpectedError) {
      throw unexpectedError;
    }
  }

  async function finishRun() {
    while (activeRun) {
      await resumeRequests();
    }
  }

  function startRun() {
    activeRun ??= device
      .sync()
      .catch(error => {
        if (!EXPECTED_ERROR_CODES.includes(error.code)) {
          unexpectedError = error;
        }
      })
      .finally(() => {
        activeRun = null;
      });
  }

  return Object.assign(device, {
    isOffline: false,
    isReliable: false,
    finishRun,
    close: connection.close,

    async advanceSync(requestCount) {
      startRun();
      for (let index = 0; index < requestCount && activeRun; index++) {
        await resumeRequests();
      }
    },

    /** Kills the process after `statementCount` more statements of sync, and relaunches. */
    async killAndRelaunch(statementCount) {
      statementsUntilKill = statementCount;
      startRun();
      await finishRun();
      // SQLite discards the open transaction of a killed process.
      await connection.execute('ROLLBACK').catch(() => {});
      statementsUntilKill = Infinity;
      await device.launch();
    },
  });
}
