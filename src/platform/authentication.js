import {authenticateWithOptions} from '@sbaiahmed1/react-native-biometrics';
import {NativeModules} from 'react-native';

const isAvailable = () => NativeModules.DayleafPrivacy.hasPasscode();

export const authentication = {
  isAvailable,

  /**
   * Only a device without a passcode gives 'unavailable'. Every other failure,
   * such as a lockout, is 'cancelled', so that it cannot open the journal.
   */
  async authenticate(reason) {
    if (!(await isAvailable())) {
      return 'unavailable';
    }
    try {
      const {success} = await authenticateWithOptions({
        title: reason,
        subtitle: '',
        allowDeviceCredentials: true,
      });
      return success ? 'success' : 'cancelled';
    } catch {
      return 'cancelled';
    }
  },

  /** While true, the app switcher shows no content of the app. */
  setContentHidden(isHidden) {
    NativeModules.DayleafPrivacy.setContentHidden(isHidden);
  },
};
