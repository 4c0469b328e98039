import GoogleDriveApi from '../../api/GoogleDriveApi';
import {CodedError} from '../../utils/coded_error';
import {waitForAll} from '../../utils/wait_for_all';
import {keepTimersRunning} from '../background_timers';
import {driveAuthorization} from '../drive_authorization';

const REJECTED_PAGE_TOKEN_STATUSES = [400, 404, 410];

/** A directory, such as the app data directory itself, has no `size` and cannot be downloaded. */
const hasContent = file => file?.size !== undefined;

function ignoreNotFound(error) {
  if (error.code !== 'notFound') {
    throw error;
  }
  return null;
}

/**
 * The SyncStore (docs/sync.md) on Google Drive's app data directory. An object's
 * key is its file id, because names are not unique.
 */
export function createDriveSyncStore({baseUrl} = {}) {
  let connection = null;
  let listedSizesById = new Map();

  /** Play services caches the token; its account is requested once for each. */
  async function connect({interactive = false} = {}) {
    // Each batch begins here, and a run begins as the app enters the background.
    keepTimersRunning();
    const accessToken = await driveAuthorization.getAccessToken({interactive});
    if (accessToken === null) {
      throw new CodedError('signedOut', 'Drive access is not authorised');
    }
    if (accessToken !== connection?.api.accessToken) {
      const api = new GoogleDriveApi({accessToken, baseUrl});
      connection = {api, accountId: await callApi(api, 'getAccountId')};
    }
    return connection.accountId;
  }

  async function callApi(api, method, ...parameters) {
    try {
      return await api[method](...parameters);
    } catch (error) {
      if (error.code !== 'unauthorized') {
        throw error;
      }
      // The next token may be another account's, so the caller has to reconnect.
      await driveAuthorization.clearAccessToken(api.accessToken);
      throw new CodedError('tokenExpired', error.message, {cause: error});
    }
  }

  const callDrive = (...call) => callApi(connection.api, ...call);

  /** Returns the keys of `files`, and keeps their sizes to check their downloads. */
  function registerFiles(files) {
    listedSizesById = new Map(
      files.filter(hasContent).map(({id, size}) => [id, Number(size)]),
    );
    return [...listedSizesById.keys()];
  }

  async function readObject(id) {
    const bytes = await callDrive('downloadFile', id).catch(ignoreNotFound);
    const size = listedSizesById.get(id);
    if (bytes && bytes.length < size) {
      throw new CodedError(
        'network',
        `Received ${bytes.length} of ${size} bytes of file ${id}`,
      );
    }
    return bytes;
  }

  async function listPage(method, pageToken) {
    try {
      return await callDrive(method, pageToken);
    } catch (error) {
      throw pageToken && REJECTED_PAGE_TOKEN_STATUSES.includes(error.status)
        ? new CodedError('cursorExpired', error.message, {cause: error})
        : error;
    }
  }

  async function listFilePage({changeToken, fileToken}) {
    const {files, nextPageToken} = await listPage('listFiles', fileToken);
    return {
      keys: registerFiles(files),
      deletedKeys: [],
      cursor: JSON.stringify({changeToken, fileToken: nextPageToken}),
      hasMore: true,
    };
  }

  async function listChangePage({changeToken}) {
    const page = await listPage('listChanges', changeToken);
    const changes = [
      ...new Map(page.changes.map(change => [change.fileId, change])).values(),
    ];
    return {
      keys: registerFiles(
        changes.filter(change => !change.removed).map(change => change.file),
      ),
      deletedKeys: changes
        .filter(change => change.removed)
        .map(change => change.fileId),
      cursor: JSON.stringify({
        changeToken: page.nextPageToken ?? page.newStartPageToken,
      }),
      hasMore: Boolean(page.nextPageToken),
    };
  }

  return {
    provider: 'googleDrive',
    connect,

    // The change token is taken before the files are listed, so that nothing
    // written during the listing is missed.
    async listChanges(cursor) {
      if (cursor === null) {
        return listFilePage({
          changeToken: await callDrive('getStartPageToken'),
        });
      }
      const tokens = JSON.parse(cursor);
      return tokens.fileToken ? listFilePage(tokens) : listChangePage(tokens);
    },

    readObjects: keys => waitForAll(keys.map(readObject)),

    saveObjects: objects =>
      waitForAll(
        objects.map(({name, bytes}) => callDrive('createFile', name, bytes)),
      ),

    async deleteObjects(keys) {
      await waitForAll(
        keys.map(key => callDrive('deleteFile', key).catch(ignoreNotFound)),
      );
    },
  };
}
