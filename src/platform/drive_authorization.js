import {NativeModules} from 'react-native';

/**
 * OAuth access tokens for the drive.appdata scope, from Google Play services
 * (Android only). Play services caches and refreshes them.
 *
 * Rejections have `code` 'network', 'unavailable' (no usable Play services) or
 * 'unknown'.
 */
export const driveAuthorization = {
  /**
   * @param {{interactive?: boolean}} [options] With `interactive`, Google's
   *   account and consent screens open when they are needed.
   * @returns {Promise<string | null>} null when consent is needed and
   *   `interactive` is false, or when the user declines.
   */
  getAccessToken: ({interactive = false} = {}) =>
    NativeModules.DayleafDriveAuthorization.getAccessToken(interactive),

  /**
   * Removes a token that Drive answered with 401 from the cache, so that the
   * next `getAccessToken` returns a new one.
   *
   * @param {string} accessToken
   * @returns {Promise<void>}
   */
  clearAccessToken: accessToken =>
    NativeModules.DayleafDriveAuthorization.clearAccessToken(accessToken),
};
