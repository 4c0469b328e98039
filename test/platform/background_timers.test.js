import {loadPlatform} from './support/load_platform';

/** Connects a Drive store on a native side that runs the headless task it is given. */
async function connectDriveStore() {
  const notifyTaskFinished = jest.fn();
  const {AppRegistry} = loadPlatform('android', {
    DayleafDriveAuthorization: {getAccessToken: async () => null},
    DayleafHeadlessTask: {
      startTask: taskKey => AppRegistry.startHeadlessTask(1, taskKey, {}),
    },
    HeadlessJsTaskSupport: {notifyTaskFinished},
  });
  const {createSyncStore} = require('../../src/platform/sync_store');
  await expect(createSyncStore().connect()).rejects.toMatchObject({
    code: 'signedOut',
  });
  return notifyTaskFinished;
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

test.each([
  {elapsedMs: 29999, finishedCount: 0},
  {elapsedMs: 30000, finishedCount: 1},
])(
  '$elapsedMs ms after Drive connects, $finishedCount headless tasks have finished',
  async ({elapsedMs, finishedCount}) => {
    const notifyTaskFinished = await connectDriveStore();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(notifyTaskFinished).toHaveBeenCalledTimes(finishedCount);
  },
);
