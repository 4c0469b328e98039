import {isDeepStrictEqual} from 'node:util';
import {purgeExpiredRecords} from '../../../src/database/operations/trash_operations';
import {decodeSyncObject} from '../../../src/sync/sync_object';
import {getStateId} from '../../../src/sync/sync_record';
import {DAY_MS} from '../../../src/utils/dates';
import {RETENTION_MS} from '../../../src/utils/retention';
import {createCloud} from '../support/device';
import {cloneDatabase, createInk} from '../support/journal';
import {createRandom} from './random';
import {createSimulatedDevice} from './simulated_device';
import {listTexts, USER_ACTIONS} from './user_actions';

const DEVICE_COUNT = 3;
const STEP_COUNT = 80;
const MAX_CLOCK_SKEW_MS = 2 * DAY_MS;
const MAX_SETTLING_ROUNDS = 8;

/**
 * A launch purges what has been kept for 30 days. That is deliberate only for an
 * expired earlier version, and for writing that the user saw and trashed.
 */
async function purgeAtLaunch({device, ledger}) {
  const previousTexts = await listTexts(device);
  await device.edit(async session => {
    const expiredVersions = await session.execute(
      'SELECT typedText FROM pageVersions WHERE replacedAt <= ?',
      [session.time - RETENTION_MS],
    );
    expiredVersions.forEach(({typedText}) => ledger.purgedTexts.add(typedText));
    await purgeExpiredRecords(session);
  });
  const remainingTexts = await listTexts(device);
  previousTexts
    .filter(text => !remainingTexts.includes(text))
    .filter(text => ledger.trashedTexts.has(text))
    .forEach(text => ledger.purgedTexts.add(text));
}

async function syncReliably(device) {
  Object.assign(device, {isOffline: false, isReliable: true});
  await device.finishRun();
  await device.sync();
  device.isReliable = false;
}

const ACTIONS = {
  ...USER_ACTIONS,
  advanceSync: [
    40,
    ({device, random}) => device.advanceSync(1 + random.getInteger(5)),
  ],
  completeSync: [20, ({device}) => syncReliably(device)],
  toggleNetwork: [
    4,
    ({device}) => Object.assign(device, {isOffline: !device.isOffline}),
  ],
  kill: [
    10,
    async context => {
      await context.device.killAndRelaunch(context.random.getInteger(200));
      context.device.openPage = null;
      await purgeAtLaunch(context);
    },
  ],
  skewClock: [
    3,
    ({device, random}) => {
      device.time +=
        random.getInteger(2 * MAX_CLOCK_SKEW_MS) - MAX_CLOCK_SKEW_MS;
    },
  ],
  passWeeks: [
    2,
    ({devices, random}) => {
      const elapsedMs = (10 + random.getInteger(36)) * DAY_MS;
      devices.forEach(device => (device.time += elapsedMs));
    },
  ],
  expireCursors: [1, ({cloud}) => cloud.expireCursors()],
  // The user retires a synced device, and sets up its successor from another's backup.
  replaceWithClone: [
    1,
    async ({device, devices}) => {
      await syncReliably(device);
      await cloneDatabase(
        devices.find(other => other !== device),
        device,
      );
      device.openPage = null;
    },
  ],
};

const WEIGHTED_ACTION_NAMES = Object.entries(ACTIONS).flatMap(
  ([name, [weight]]) => Array(weight).fill(name),
);

/** Syncs every device until a whole round leaves the cloud unchanged. */
async function settleDevices({cloud, devices}) {
  for (let round = 0; round < MAX_SETTLING_ROUNDS; round++) {
    const initialCursor = await cloud.getLatestCursor();
    for (const device of devices) {
      await syncReliably(device);
    }
    if ((await cloud.getLatestCursor()) === initialCursor) {
      return true;
    }
  }
  return false;
}

async function hasOnlyCurrentObjects({cloud, devices}) {
  const cloudStateIds = new Set();
  for (const key of await cloud.listKeys()) {
    const {records} = decodeSyncObject(await cloud.readObject(key));
    cloudStateIds.add(getStateId(records[0]));
  }
  const rows = await devices[0].query('SELECT stateId FROM syncRecords');
  return isDeepStrictEqual(
    cloudStateIds,
    new Set(rows.map(row => row.stateId)),
  );
}

function findLostTexts({pages, versions}, ledger) {
  return [...ledger.writtenTexts].filter(
    (text, index) =>
      !ledger.replacedTexts.has(text) &&
      !ledger.purgedTexts.has(text) &&
      ![...pages, ...versions].some(
        row =>
          row.typedText === text &&
          String(row.strokesBlob) === String(createInk(index + 1)),
      ),
  );
}

async function listViolations(world) {
  const isSettled = await settleDevices(world);
  const journals = await Promise.all(world.devices.map(({dump}) => dump()));
  const [journal] = journals;
  const hasPages = ({id}) => journal.pages.some(page => page.entryId === id);
  return [
    !isSettled && 'sync did not settle',
    journals.some(other => !isDeepStrictEqual(other, journal)) &&
      'devices diverged',
    !journal.entries.every(hasPages) && 'an entry has no page',
    !(await hasOnlyCurrentObjects(world)) &&
      'the cloud does not hold exactly the current states',
    ...findLostTexts(journal, world.ledger).map(text => `lost "${text}"`),
  ].filter(Boolean);
}

/** Runs the random schedule of `seed`, and returns the violated invariants. */
export async function runSchedule(seed) {
  const random = createRandom(seed);
  const cloud = createCloud({
    pageSize: random.pickItem([1, 4, 50]),
    allowsDuplicateNames: random.hasChance(50),
  });
  const devices = [];
  while (devices.length < DEVICE_COUNT) {
    devices.push(await createSimulatedDevice(cloud, random));
  }
  const ledger = {
    writtenTexts: new Set(),
    replacedTexts: new Set(),
    trashedTexts: new Set(),
    purgedTexts: new Set(),
  };
  const world = {cloud, devices, random, ledger};
  for (let step = 0; step < STEP_COUNT; step++) {
    const [, act] = ACTIONS[random.pickItem(WEIGHTED_ACTION_NAMES)];
    await act({...world, device: random.pickItem(devices)});
  }
  const violations = await listViolations(world);
  await Promise.all(devices.map(device => device.close()));
  return violations;
}
