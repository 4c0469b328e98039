// The part of the Drive v3 REST API that sync uses, written from Google's
// reference. It shows that the adapter follows the documentation, not how Drive
// itself behaves.
import {Buffer} from 'node:buffer';
import http from 'node:http';
import {createCloud} from './device';

const MAX_MULTIPART_BYTES = 5 * 1024 * 1024;

function createFailure(status, reason, headers) {
  const body = {error: {code: status, errors: [{reason}], message: reason}};
  return {status, body, headers};
}

function parseMultipart(contentType, body) {
  const [, boundary] = /^multipart\/related; boundary=(.+)$/.exec(contentType);
  const [, metadata, media, epilogue] = `\r\n${body.toString('latin1')}`.split(
    `\r\n--${boundary}`,
  );
  if (
    epilogue !== '--' ||
    !/^\r\nContent-Type: application\/json/.test(metadata)
  ) {
    throw new Error('Malformed multipart/related body');
  }
  const getContent = part => part.slice(part.indexOf('\r\n\r\n') + 4);
  return {
    metadata: JSON.parse(getContent(metadata)),
    bytes: Buffer.from(getContent(media), 'latin1'),
  };
}

/**
 * Starts the server on a free local port. `accountsByToken` lists the valid
 * access tokens, `failNextRequest` injects an error, and `traffic` counts
 * requests and the bytes of their bodies and responses.
 */
export async function startDriveServer({pageSize = 3} = {}) {
  const clouds = new Map();
  const uploadSessions = [];
  const injectedFailures = [];
  const drive = {
    accountsByToken: new Map([['token', 'account']]),
    isFull: false,
    truncatesDownloads: false,
    traffic: {requestCount: 0, byteCount: 0},
    failNextRequest: (...failure) =>
      injectedFailures.push(createFailure(...failure)),

    getCloud(accountId = 'account') {
      if (!clouds.has(accountId)) {
        clouds.set(
          accountId,
          createCloud({pageSize, allowsDuplicateNames: true}),
        );
      }
      return clouds.get(accountId);
    },
  };

  async function describeFile(cloud, id) {
    return {id, size: String((await cloud.readObject(id)).length)};
  }

  async function createFile(cloud, {metadata, bytes}) {
    if (metadata.parents?.[0] !== 'appDataFolder') {
      return createFailure(403, 'insufficientFilePermissions');
    }
    if (drive.isFull) {
      return createFailure(403, 'storageQuotaExceeded');
    }
    const [id] = await cloud.saveObjects([{name: metadata.name, bytes}]);
    return {body: {id}};
  }

  async function listFiles({cloud, query}) {
    const ids = (await cloud.listKeys())
      .filter(id => id > (query.pageToken ?? ''))
      .sort();
    const pageIds = ids.slice(0, pageSize);
    return {
      body: {
        files: await Promise.all(pageIds.map(id => describeFile(cloud, id))),
        nextPageToken: ids.length > pageSize ? pageIds.pop() : undefined,
      },
    };
  }

  async function listChanges({cloud, query}) {
    const page = await cloud.listChanges(query.pageToken).catch(() => null);
    if (!page) {
      return createFailure(400, 'invalid');
    }
    const changes = page.deletedKeys.map(fileId => ({fileId, removed: true}));
    for (const key of page.keys) {
      const file = await describeFile(cloud, key);
      changes.push({fileId: key, removed: false, file});
    }
    if (changes.length > 0) {
      changes.push({
        fileId: 'directory',
        removed: false,
        file: {id: 'directory'},
      });
    }
    const tokenField = page.hasMore ? 'nextPageToken' : 'newStartPageToken';
    return {body: {changes, [tokenField]: page.cursor}};
  }

  /** The scope drive.appdata admits no other space. */
  const requireAppDataSpace = handle => request =>
    request.query.spaces === 'appDataFolder'
      ? handle(request)
      : createFailure(403, 'insufficientScopes');

  const requireFile = handle => async request => {
    const bytes = await request.cloud.readObject(request.fileId);
    return bytes ? handle(request, bytes) : createFailure(404, 'notFound');
  };

  const routes = {
    'GET /drive/v3/about': ({accountId, query}) =>
      query.fields
        ? {body: {user: {permissionId: accountId}}}
        : createFailure(400, 'required'),
    'GET /drive/v3/changes/startPageToken': async ({cloud}) => ({
      body: {startPageToken: await cloud.getLatestCursor()},
    }),
    'GET /drive/v3/changes': requireAppDataSpace(listChanges),
    'GET /drive/v3/files': requireAppDataSpace(listFiles),
    'GET /drive/v3/files/ID': requireFile(({query, fileId}, bytes) => {
      const content = drive.truncatesDownloads ? bytes.subarray(0, -1) : bytes;
      return {body: query.alt === 'media' ? content : {id: fileId}};
    }),
    'DELETE /drive/v3/files/ID': requireFile(async ({cloud, fileId}) => {
      await cloud.deleteObjects([fileId]);
      return {status: 204, body: new Uint8Array(0)};
    }),
    'POST /upload/drive/v3/files': ({cloud, query, headers, body}) => {
      if (query.uploadType === 'resumable') {
        const uploadId = uploadSessions.push(JSON.parse(body)) - 1;
        const location = `${drive.baseUrl}/upload/drive/v3/files?uploadType=resumable&upload_id=${uploadId}`;
        return {headers: {Location: location}, body: new Uint8Array(0)};
      }
      return body.length > MAX_MULTIPART_BYTES
        ? createFailure(413, 'uploadTooLarge')
        : createFile(cloud, parseMultipart(headers['content-type'], body));
    },
    'PUT /upload/drive/v3/files': ({cloud, query, body}) =>
      createFile(cloud, {
        metadata: uploadSessions[query.upload_id],
        bytes: body,
      }),
  };

  async function routeRequest({method, url, headers}, body) {
    const accessToken = /^Bearer (.+)$/.exec(headers.authorization)?.[1];
    const accountId = drive.accountsByToken.get(accessToken);
    if (!accountId) {
      return createFailure(401, 'authError');
    }
    const {pathname, searchParams} = new URL(url, drive.baseUrl);
    const fileId = /^\/drive\/v3\/files\/(.+)$/.exec(pathname)?.[1];
    return routes[`${method} ${fileId ? '/drive/v3/files/ID' : pathname}`]({
      accountId,
      cloud: drive.getCloud(accountId),
      query: Object.fromEntries(searchParams),
      fileId,
      headers,
      body,
    });
  }

  const server = http.createServer(async (request, response) => {
    const chunks = [];
    request.on('data', chunk => chunks.push(chunk));
    await new Promise(resolve => request.on('end', resolve));
    const requestBody = Buffer.concat(chunks);
    const {status, headers, body} =
      injectedFailures.shift() ??
      (await routeRequest(request, requestBody).catch(error =>
        createFailure(400, error.message),
      ));
    const responseBody = Buffer.from(
      ArrayBuffer.isView(body) ? body : JSON.stringify(body),
    );
    drive.traffic.requestCount += 1;
    drive.traffic.byteCount +=
      request.url.length + requestBody.length + responseBody.length;
    response.writeHead(status ?? 200, headers).end(responseBody);
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));

  return Object.assign(drive, {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      return new Promise(resolve => server.close(resolve));
    },
  });
}
