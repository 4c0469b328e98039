import {strToU8} from 'fflate';
import {concatenateBytes} from '../ink/binary';
import {CodedError} from '../utils/coded_error';
import {createId} from '../utils/ids';

const SPACE = 'appDataFolder';
const PAGE_SIZE = 1000;
const TIMEOUT_MS = 2 * 60 * 1000;
const MAX_MULTIPART_BYTES = 5 * 1000 * 1000;
const JSON_TYPE = 'application/json; charset=UTF-8';
const BINARY_TYPE = 'application/octet-stream';

const ERROR_CODES_BY_REASON = {
  storageQuotaExceeded: 'quotaExceeded',
  rateLimitExceeded: 'rateLimited',
  userRateLimitExceeded: 'rateLimited',
  dailyLimitExceeded: 'rateLimited',
  insufficientPermissions: 'unauthorized',
};
const ERROR_CODES_BY_STATUS = {
  401: 'unauthorized',
  404: 'notFound',
  429: 'rateLimited',
};

async function createResponseError(response) {
  const body = await response.json().catch(() => null);
  const reason = body?.error?.errors?.[0]?.reason;
  const {status} = response;
  const error = new CodedError(
    ERROR_CODES_BY_REASON[reason] ?? ERROR_CODES_BY_STATUS[status] ?? 'unknown',
    `Drive answered with status ${status} and reason ${reason}`,
  );
  const retryAfterMs = Number(response.headers.get('Retry-After')) * 1000;
  return Object.assign(error, {status, retryAfterMs: retryAfterMs || null});
}

/**
 * The Drive v3 calls on the app data directory, for one access token. Rejections
 * have `code` 'network', 'unauthorized', 'notFound', 'quotaExceeded',
 * 'rateLimited' or 'unknown', and the HTTP `status` when there is one.
 */
export default class GoogleDriveApi {
  constructor({accessToken, baseUrl = 'https://www.googleapis.com'}) {
    this.accessToken = accessToken;
    this.baseUrl = baseUrl;
  }

  buildUrl(path, query = {}) {
    const definedEntries = Object.entries(query).filter(([, value]) => value);
    return `${this.baseUrl}${path}?${new URLSearchParams(definedEntries)}`;
  }

  async sendRequest(url, {headers, ...options} = {}) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
    let response;
    try {
      response = await fetch(url, {
        ...options,
        headers: {
          Authorization: `Bearer ${this.accessToken}`,
          // Keeps journal content out of the HTTP client's disk cache.
          'Cache-Control': 'no-store',
          ...headers,
        },
        credentials: 'omit',
        signal: controller.signal,
      });
    } catch (cause) {
      throw new CodedError('network', 'Drive is unreachable', {cause});
    } finally {
      clearTimeout(timer);
    }
    if (!response.ok) {
      throw await createResponseError(response);
    }
    return response;
  }

  async getJson(path, query) {
    const url = this.buildUrl(`/drive/v3/${path}`, query);
    return (await this.sendRequest(url)).json();
  }

  async getAccountId() {
    const {user} = await this.getJson('about', {fields: 'user(permissionId)'});
    return user.permissionId;
  }

  async getStartPageToken() {
    return (await this.getJson('changes/startPageToken')).startPageToken;
  }

  listFiles(pageToken) {
    return this.getJson('files', {
      spaces: SPACE,
      pageSize: PAGE_SIZE,
      pageToken,
      fields: 'nextPageToken,files(id,size)',
    });
  }

  listChanges(pageToken) {
    return this.getJson('changes', {
      spaces: SPACE,
      pageSize: PAGE_SIZE,
      pageToken,
      fields:
        'nextPageToken,newStartPageToken,changes(fileId,removed,file(id,size))',
    });
  }

  async downloadFile(fileId) {
    const url = this.buildUrl(`/drive/v3/files/${fileId}`, {alt: 'media'});
    return new Uint8Array(await (await this.sendRequest(url)).arrayBuffer());
  }

  /** Returns the new file's id. Drive accepts a `name` that is already in use. */
  async createFile(name, bytes) {
    const metadata = JSON.stringify({name, parents: [SPACE]});
    const response = await (bytes.length < MAX_MULTIPART_BYTES
      ? this.uploadMultipart(metadata, bytes)
      : this.uploadResumable(metadata, bytes));
    return (await response.json()).id;
  }

  buildUploadUrl(uploadType) {
    return this.buildUrl('/upload/drive/v3/files', {uploadType, fields: 'id'});
  }

  // React Native sends a Uint8Array body, but cannot put one in a Blob or FormData.
  uploadMultipart(metadata, bytes) {
    const boundary = createId();
    const openPart = type => `--${boundary}\r\nContent-Type: ${type}\r\n\r\n`;
    return this.sendRequest(this.buildUploadUrl('multipart'), {
      method: 'POST',
      headers: {'Content-Type': `multipart/related; boundary=${boundary}`},
      body: concatenateBytes([
        strToU8(`${openPart(JSON_TYPE)}${metadata}\r\n`),
        strToU8(openPart(BINARY_TYPE)),
        bytes,
        strToU8(`\r\n--${boundary}--`),
      ]),
    });
  }

  async uploadResumable(metadata, bytes) {
    const response = await this.sendRequest(this.buildUploadUrl('resumable'), {
      method: 'POST',
      headers: {'Content-Type': JSON_TYPE},
      body: metadata,
    });
    return this.sendRequest(response.headers.get('Location'), {
      method: 'PUT',
      headers: {'Content-Type': BINARY_TYPE},
      body: bytes,
    });
  }

  async deleteFile(fileId) {
    const url = this.buildUrl(`/drive/v3/files/${fileId}`);
    await this.sendRequest(url, {method: 'DELETE'});
  }
}
