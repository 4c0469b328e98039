import {fromByteArray, toByteArray} from 'base64-js';
import {NativeModules} from 'react-native';

import {CodedError} from '../utils/coded_error';

/**
 * @typedef {'notAuthenticated' | 'accountRestricted' | 'quotaExceeded' |
 *   'changeTokenExpired' | 'zoneNotFound' | 'userDeletedZone' | 'rateLimited' |
 *   'limitExceeded' | 'network' | 'unknown'} CloudKitErrorCode
 *   'limitExceeded' asks for a smaller batch. 'userDeletedZone' means that the
 *   user removed the app's data in iCloud settings.
 * @typedef {Error & {code: CloudKitErrorCode, retryAfterMs: number | null}} CloudKitError
 * @typedef {{name: string, bytes: Uint8Array}} CloudObject
 *   `name` is ASCII, at most 255 characters, and does not start with "_".
 * @typedef {{name: string, error: CloudKitError | null}} ObjectResult
 */

/** Outcomes for one record that mean the requested state already holds. */
const ALREADY_SAVED = 'serverRecordChanged';
const ALREADY_DELETED = 'unknownItem';

function createCloudKitError({code, message, retryAfterSeconds}) {
  return Object.assign(new CodedError(code, message), {
    retryAfterMs: retryAfterSeconds == null ? null : retryAfterSeconds * 1000,
  });
}

function rethrowAsCloudKitError({code, message, userInfo}) {
  throw createCloudKitError({
    code,
    message,
    retryAfterSeconds: userInfo?.retryAfterSeconds,
  });
}

function convertObjectResults(results, successCode) {
  return results.map(({name, error}) => ({
    name,
    error:
      error && error.code !== successCode ? createCloudKitError(error) : null,
  }));
}

/**
 * Immutable named binary objects in one zone of the user's private CloudKit
 * database (iOS only). Every method rejects with a {@link CloudKitError}.
 */
export const cloudKit = {
  /**
   * @returns {Promise<{
   *   status: 'available' | 'noAccount' | 'restricted' | 'temporarilyUnavailable' | 'couldNotDetermine',
   *   accountId: string | null,
   * }>} `accountId` is opaque and stable, and null unless `status` is 'available'.
   */
  async getAccount() {
    const {status, accountId = null} =
      await NativeModules.DayleafCloudKit.getAccount().catch(
        rethrowAsCloudKitError,
      );
    return {status, accountId};
  },

  /** Creates the zone. An existing zone is left as it is. */
  async createZone() {
    await NativeModules.DayleafCloudKit.createZone().catch(
      rethrowAsCloudKitError,
    );
  },

  /**
   * Saves each object independently. A name that already exists is a success
   * and keeps its stored bytes.
   *
   * @param {CloudObject[]} objects At most 400.
   * @returns {Promise<ObjectResult[]>} In no particular order.
   */
  async saveObjects(objects) {
    const results = await NativeModules.DayleafCloudKit.saveObjects(
      objects.map(({name, bytes}) => ({name, base64: fromByteArray(bytes)})),
    ).catch(rethrowAsCloudKitError);
    return convertObjectResults(results, ALREADY_SAVED);
  },

  /**
   * Deletes each object independently. A missing name is a success.
   *
   * @param {string[]} names At most 400.
   * @returns {Promise<ObjectResult[]>} In no particular order.
   */
  async deleteObjects(names) {
    const results = await NativeModules.DayleafCloudKit.deleteObjects(
      names,
    ).catch(rethrowAsCloudKitError);
    return convertObjectResults(results, ALREADY_DELETED);
  },

  /**
   * @param {string[]} names At most 400.
   * @returns {Promise<(Uint8Array | null)[]>} In order; null for a missing name.
   */
  async fetchObjects(names) {
    const base64ByName = await NativeModules.DayleafCloudKit.fetchObjects(
      names,
    ).catch(rethrowAsCloudKitError);
    return names.map(name =>
      name in base64ByName ? toByteArray(base64ByName[name]) : null,
    );
  },

  /**
   * Lists one page of changes, this device's own included.
   *
   * @param {string | null} token null lists the zone from the start.
   * @param {number} [limit] The most changes in the page.
   * @returns {Promise<{names: string[], deletedNames: string[], token: string, hasMore: boolean}>}
   */
  fetchChanges: (token, limit = 200) =>
    NativeModules.DayleafCloudKit.fetchChanges(token ?? '', limit).catch(
      rethrowAsCloudKitError,
    ),
};
