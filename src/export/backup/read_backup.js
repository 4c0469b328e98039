import {strFromU8} from 'fflate';
import {decodeRecord} from '../../database/records/record_codec';
import {CodedError} from '../../utils/coded_error';
import {
  checkLimits,
  FORMAT_NAME,
  FORMAT_VERSION,
  getMemberName,
  LIMITS,
  MANIFEST_NAME,
  manifestSchema,
  MEMBER_SCHEMAS,
  TABLES,
} from './format';
import {listMembers, readMember, startsWithMember} from './zip_reader';

function parseManifest(bytes) {
  let manifest;
  try {
    manifest = JSON.parse(strFromU8(bytes));
  } catch (cause) {
    throw new CodedError('corrupt', `${MANIFEST_NAME} is not JSON`, {cause});
  }
  if (manifest?.format !== FORMAT_NAME) {
    throw new CodedError('foreign', `format is not ${FORMAT_NAME}`);
  }
  if (manifest.version > FORMAT_VERSION) {
    throw new CodedError(
      'newerVersion',
      `version ${manifest.version} exceeds the supported version ${FORMAT_VERSION}`,
    );
  }
  const {data, error} = manifestSchema.safeParse(manifest);
  if (error) {
    throw new CodedError('corrupt', `${MANIFEST_NAME} is invalid`, {
      cause: error,
    });
  }
  return data;
}

/**
 * Reads the directory and manifest of `file`, a picked document. Rejects with
 * code 'foreign', 'truncated', 'corrupt', 'newerVersion', 'tooLarge' or
 * 'readFailed'.
 */
export async function openBackup(file) {
  checkLimits({archiveLength: file.size});
  const members = await listMembers(file, LIMITS.memberLength);
  if (!members) {
    throw (await startsWithMember(file, MANIFEST_NAME))
      ? new CodedError('truncated', 'The zip has no central directory')
      : new CodedError('foreign', 'file is not a zip');
  }
  // A backup that was unpacked and compressed again lies in a directory.
  const manifestMember = members.find(({name}) =>
    `/${name}`.endsWith(`/${MANIFEST_NAME}`),
  );
  if (!manifestMember) {
    throw new CodedError('foreign', `The zip has no ${MANIFEST_NAME}`);
  }
  const prefixLength = manifestMember.name.length - MANIFEST_NAME.length;
  let contentLength = 0;
  for (const {length, storedLength} of members) {
    checkLimits({memberLength: Math.max(length, storedLength)});
    contentLength += length;
  }
  checkLimits({memberCount: members.length, archiveLength: contentLength});
  return {
    ...parseManifest(await readMember(file, manifestMember)),
    file,
    contentLength,
    membersByName: new Map(
      members.map(member => [member.name.slice(prefixLength), member]),
    ),
  };
}

/** Awaits `visit(table, row)` for each validated row of `backup`, in TABLES order. */
export async function visitBackupRows({backup, job}, visit) {
  let visitedLength = 0;
  for (const table of TABLES) {
    let rowCount = 0;
    for (let number = 1; rowCount < backup.rowCounts[table]; number++) {
      const name = getMemberName(table, number);
      const member = backup.membersByName.get(name);
      if (!member) {
        throw new CodedError('corrupt', `The zip has no ${name}`);
      }
      const bytes = await readMember(backup.file, member);
      for (const row of decodeRecord(MEMBER_SCHEMAS[table], bytes)) {
        await job.checkpoint(visitedLength / backup.contentLength);
        await visit(table, row);
        rowCount += 1;
      }
      visitedLength += member.length;
    }
  }
}
