import {createNativeError, loadPlatform} from './support/load_platform';

const OBJECT = {name: 'page', bytes: Uint8Array.of(0, 255)};

function loadCloudKit(nativeCloudKit) {
  loadPlatform('ios', {DayleafCloudKit: nativeCloudKit});
  return require('../../src/platform/cloud_kit').cloudKit;
}

test('has no account id when signed out', async () => {
  const cloudKit = loadCloudKit({
    getAccount: async () => ({status: 'noAccount'}),
  });

  expect(await cloudKit.getAccount()).toEqual({
    status: 'noAccount',
    accountId: null,
  });
});

test('fetches the bytes that it saved', async () => {
  let storedObjects;
  const cloudKit = loadCloudKit({
    async saveObjects(objects) {
      storedObjects = objects;
      return [{name: 'page'}];
    },
    fetchObjects: async () => ({page: storedObjects[0].base64}),
  });

  await cloudKit.saveObjects([OBJECT]);

  expect(await cloudKit.fetchObjects(['page'])).toEqual([OBJECT.bytes]);
});

test('counts saving an existing name as success', async () => {
  const cloudKit = loadCloudKit({
    saveObjects: async () => [
      {name: 'page', error: {code: 'serverRecordChanged'}},
    ],
  });

  expect(await cloudKit.saveObjects([OBJECT])).toEqual([
    {name: 'page', error: null},
  ]);
});

test('counts deleting a missing name as success', async () => {
  const cloudKit = loadCloudKit({
    deleteObjects: async () => [{name: 'page', error: {code: 'unknownItem'}}],
  });

  expect(await cloudKit.deleteObjects(['page'])).toEqual([
    {name: 'page', error: null},
  ]);
});

test('reports the failure of one object', async () => {
  const cloudKit = loadCloudKit({
    saveObjects: async () => [{name: 'page', error: {code: 'quotaExceeded'}}],
  });

  const [{error}] = await cloudKit.saveObjects([OBJECT]);

  expect(error).toMatchObject({code: 'quotaExceeded', retryAfterMs: null});
});

test('converts the delay of a rate limit to milliseconds', async () => {
  const cloudKit = loadCloudKit({
    fetchChanges: jest
      .fn()
      .mockRejectedValue(
        createNativeError('rateLimited', {userInfo: {retryAfterSeconds: 2.5}}),
      ),
  });

  await expect(cloudKit.fetchChanges('token')).rejects.toMatchObject({
    code: 'rateLimited',
    retryAfterMs: 2500,
  });
});
