import {createSyncScheduler} from '../../src/sync/sync_scheduler';

let runSync;
let runTimes;
let scheduler;

const advanceSeconds = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => {
  jest.useFakeTimers({now: 0});
  jest.spyOn(Math, 'random').mockReturnValue(0);
  runTimes = [];
  runSync = jest.fn(async () => {});
  scheduler = createSyncScheduler(options => {
    runTimes.push(Date.now() / 1000);
    return runSync(options);
  });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('runs at the start and then every two minutes', async () => {
  scheduler.start();
  await advanceSeconds(250);
  expect(runTimes).toEqual([0, 120, 240]);
});

test('runs nothing once stopped', async () => {
  scheduler.start();
  scheduler.stop();
  scheduler.notifySave();
  scheduler.requestRun();
  await advanceSeconds(600);
  expect(runTimes).toEqual([0]);
});

test('runs five seconds after the last save', async () => {
  scheduler.start();
  for (const delay of [10, 3]) {
    await advanceSeconds(delay);
    scheduler.notifySave();
  }
  await advanceSeconds(30);
  expect(runTimes).toEqual([0, 18]);
});

test('runs once a minute during continuous writing', async () => {
  scheduler.start();
  for (let second = 0; second < 100; second++) {
    await advanceSeconds(1);
    scheduler.notifySave();
  }
  expect(runTimes).toEqual([0, 61]);
});

test.each([
  ['a request', 'requestRun', 10],
  ['a save', 'notifySave', 15],
])(
  'follows a run with another for %s made during it',
  async (label, method, runTime) => {
    runSync.mockReturnValueOnce(
      new Promise(resolve => setTimeout(resolve, 10000)),
    );
    scheduler.start();
    scheduler[method]();
    await advanceSeconds(30);
    expect(runTimes).toEqual([0, runTime]);
  },
);

describe('after failures', () => {
  beforeEach(() => runSync.mockRejectedValue(new Error('Unreachable')));

  test('doubles the delay up to 15 minutes', async () => {
    scheduler.start();
    await advanceSeconds(3100);
    const delays = runTimes.slice(1).map((time, i) => time - runTimes[i]);
    expect(delays).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900, 900]);
  });

  test('keeps the delay short while runs make progress', async () => {
    runSync.mockImplementation(async ({onProgress}) => {
      onProgress();
      throw new Error('Rate limited');
    });
    scheduler.start();
    await advanceSeconds(16);
    expect(runTimes).toEqual([0, 5, 10, 15]);
  });

  test('does not shorten the delay for a save', async () => {
    scheduler.start();
    await advanceSeconds(16);
    scheduler.notifySave();
    await advanceSeconds(20);
    expect(runTimes).toEqual([0, 5, 15, 35]);
  });

  test('runs at once on request', async () => {
    scheduler.start();
    await advanceSeconds(1);
    scheduler.requestRun();
    expect(runTimes).toEqual([0, 1]);
  });

  test('waits for retryAfterMs even on request', async () => {
    runSync.mockRejectedValueOnce({retryAfterMs: 30000});
    scheduler.start();
    await advanceSeconds(1);
    scheduler.requestRun();
    await advanceSeconds(30);
    expect(runTimes).toEqual([0, 30]);
  });
});
