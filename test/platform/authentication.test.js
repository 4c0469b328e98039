import {createNativeError, loadPlatform} from './support/load_platform';

function loadAuthentication({hasPasscode = true} = {}) {
  const authenticateWithOptions = jest.fn(async () => ({success: true}));
  loadPlatform('ios', {
    DayleafPrivacy: {hasPasscode: async () => hasPasscode},
    ReactNativeBiometrics: {authenticateWithOptions},
  });
  return {
    authenticateWithOptions,
    ...require('../../src/platform/authentication'),
  };
}

test('succeeds when the owner authenticates', async () => {
  const {authentication} = loadAuthentication();

  expect(await authentication.authenticate('Unlock')).toBe('success');
});

test('accepts the passcode as well as biometrics', async () => {
  const {authentication, authenticateWithOptions} = loadAuthentication();

  await authentication.authenticate('Unlock');

  expect(authenticateWithOptions).toHaveBeenCalledWith(
    expect.objectContaining({title: 'Unlock', allowDeviceCredentials: true}),
  );
});

test('is unavailable on a device without a passcode', async () => {
  const {authentication} = loadAuthentication({hasPasscode: false});

  expect(await authentication.authenticate('Unlock')).toBe('unavailable');
});

test.each(['USER_CANCEL', 'BIOMETRIC_LOCKOUT', 'BIOMETRIC_UNAVAILABLE'])(
  'treats %s as cancelled while the device has a passcode',
  async code => {
    const {authentication, authenticateWithOptions} = loadAuthentication();
    authenticateWithOptions.mockRejectedValue(createNativeError(code));

    expect(await authentication.authenticate('Unlock')).toBe('cancelled');
  },
);
