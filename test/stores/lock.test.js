import {when} from 'mobx';
import {createRegistry} from '../../dev/panel/registry';
import {launchTestStores} from '../support/launch_test_stores';
import {createMemoryStorage} from '../support/test_services';

afterEach(() => jest.restoreAllMocks());

async function launchWithLock(authentication) {
  const settingsStorage = createMemoryStorage();
  await settingsStorage.setItem('appLock', 'on');
  const launch = await launchTestStores({
    settingsStorage,
    registry: createRegistry({authentication}),
  });
  await when(() => !launch.root.lock.isAuthenticating);
  return {...launch, lock: launch.root.lock, lifecycle: launch.root.lifecycle};
}

test('the lock is off by default', async () => {
  const {root} = await launchTestStores();

  root.lifecycle.setAppState('background');

  expect(root.lock.isLocked).toBe(false);
});

test.each([
  ['cancelled', true],
  ['success', false],
  ['unavailable', false],
])(
  'after authentication %s at launch, isLocked is %s',
  async (outcome, isLocked) => {
    const {lock} = await launchWithLock(outcome);

    expect(lock.isLocked).toBe(isLocked);
  },
);

test.each([
  ['background', true],
  ['inactive', false],
])('in the app state %s, isLocked is %s', async (appState, isLocked) => {
  const {lock, lifecycle} = await launchWithLock('success');

  lifecycle.setAppState(appState);

  expect(lock.isLocked).toBe(isLocked);
});

test('returning from the background authenticates', async () => {
  const {lock, lifecycle} = await launchWithLock('success');
  lifecycle.setAppState('background');

  lifecycle.setAppState('active');
  await when(() => !lock.isAuthenticating);

  expect(lock.isLocked).toBe(false);
});

test.each([
  [1, false],
  [6, true],
  [-60, true],
])(
  'after %i minutes in a system screen, isLocked is %s',
  async (minutes, isLocked) => {
    const {lock, lifecycle, registry} = await launchWithLock('success');
    registry.setState('authentication', 'cancelled');

    lock.runWithoutLocking(() => new Promise(() => {}));
    lifecycle.setAppState('background');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);
    lifecycle.setAppState('active');
    await when(() => !lock.isAuthenticating);

    expect(lock.isLocked).toBe(isLocked);
  },
);

test('an enabled lock arms the app switcher cover', async () => {
  const {services} = await launchWithLock('success');

  expect(services.authentication.setContentHidden).toHaveBeenLastCalledWith(
    true,
  );
});

test('the lock cannot be turned on without a device passcode', async () => {
  const {root} = await launchTestStores({
    registry: createRegistry({authentication: 'unavailable'}),
  });

  await root.lock.setEnabled(true);

  expect(root.lock.isEnabled).toBe(false);
});

test('the lock cannot be turned off without authentication', async () => {
  const {lock, registry} = await launchWithLock('success');
  registry.setState('authentication', 'cancelled');

  await lock.setEnabled(false);

  expect(lock.isEnabled).toBe(true);
});

test('leaving the app during the prompt to turn the lock off engages it', async () => {
  const {lock, lifecycle, services} = await launchWithLock('success');
  services.authentication.authenticate = async () => {
    lifecycle.setAppState('background');
    return 'cancelled';
  };

  await lock.setEnabled(false);

  expect(lock.isLocked).toBe(true);
});

test('the result of a system screen waits for a lock that engaged meanwhile', async () => {
  const {lock, registry} = await launchWithLock('cancelled');
  const lockStatePromise = lock
    .runWithoutLocking(async () => {})
    .then(() => lock.isLocked);
  await new Promise(resolve => setTimeout(resolve));

  registry.setState('authentication', 'success');
  await lock.unlock();

  expect(await lockStatePromise).toBe(false);
});
