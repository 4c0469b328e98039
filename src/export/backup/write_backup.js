import {strToU8} from 'fflate';
import {encodeRecord} from '../../database/records/record_codec';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  getMemberName,
  MANIFEST_NAME,
  MEMBER_SCHEMAS,
  TABLES,
} from './format';
import {createJournalReader} from './journal_reader';
import {createZipWriter} from './zip_writer';

// Rows share members of about this size, which keeps each step short and a
// full archive far below the limit on members.
const TARGET_MEMBER_LENGTH = 256 * 1024;
const ROW_OVERHEAD = 400;

function estimateLength(row) {
  return Object.values(row).reduce(
    (length, value) => length + (value?.length ?? 0),
    ROW_OVERHEAD,
  );
}

async function writeTable(reader, table, {zip, onRow}) {
  let memberNumber = 0;
  let rows = [];
  let length = 0;

  async function writeMember() {
    memberNumber += 1;
    const bytes = encodeRecord(MEMBER_SCHEMAS[table], rows);
    rows = [];
    length = 0;
    await zip.addMember(getMemberName(table, memberNumber), bytes);
  }

  await reader.visitTable(table, async row => {
    await onRow();
    rows.push(row);
    length += estimateLength(row);
    if (length >= TARGET_MEMBER_LENGTH) {
      await writeMember();
    }
  });
  if (rows.length > 0) {
    await writeMember();
  }
}

/**
 * Writes the whole journal and `settings` to `output`. It is one `read`, so no
 * edit or sync falls between two tables. Returns the journal reader's
 * `{damageByTable}`.
 */
export function writeBackup({database, settings, job, output}) {
  return database.read(async session => {
    const reader = await createJournalReader(session);
    const {rowCounts, damageByTable} = reader;
    const zip = createZipWriter(output);
    const manifest = {
      format: FORMAT_NAME,
      version: FORMAT_VERSION,
      createdAt: session.time,
      rowCounts,
      settings,
    };
    await zip.addMember(
      MANIFEST_NAME,
      strToU8(JSON.stringify(manifest, null, 2)),
    );

    // Pages take nearly all of the time, so they alone measure progress.
    const pageCount = rowCounts.pages + rowCounts.pageVersions;
    let writtenPageCount = 0;
    for (const table of TABLES) {
      const holdsPages = table === 'pages' || table === 'pageVersions';
      const onRow = () =>
        job.checkpoint(holdsPages ? writtenPageCount++ / pageCount : 0);
      await writeTable(reader, table, {zip, onRow});
    }
    await zip.finish();
    return {damageByTable};
  });
}
