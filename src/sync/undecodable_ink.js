import {hasPageContent} from '../database/operations/page_version_operations';
import {
  getPageMetadata,
  hasStrokesBlob,
} from '../database/repositories/page_repository';
import {getSyncHeader} from '../database/repositories/sync_record_repository';
import {decodeStrokes} from '../ink/codec';
import {advanceClock, dominatesClock, joinClocks} from './clock';
import {keepConflictVersion} from './merge_object';
import {readRecord, writeHeader} from './record_storage';

/** Throws code 'newerVersion' for ink that a later release can decode. */
function isInkDamaged({strokesBlob}) {
  try {
    decodeStrokes(strokesBlob);
    return false;
  } catch (error) {
    if (error.code !== 'corrupt') {
      throw error;
    }
    return true;
  }
}

/**
 * Precedes the merge of `record`, so that damaged ink replaces no readable page.
 * The stored page then supersedes `record`, which repairs the device that sent
 * it, and the damaged page is kept as an earlier version. Throws code
 * 'newerVersion', having changed nothing, if either ink has a newer format.
 */
export async function protectStoredPage(session, record, actorId) {
  const {type, id, value} = record;
  const changesStoredInk =
    type === 'page' &&
    value &&
    (await getPageMetadata(session, id)) &&
    !(await hasStrokesBlob(session, id, value.strokesBlob));
  if (!changesStoredInk || !isInkDamaged(value)) {
    return;
  }
  const stored = await readRecord(
    session,
    await getSyncHeader(session, record),
  );
  if (
    dominatesClock(stored.clock, record.clock) ||
    !hasPageContent(stored.value) ||
    isInkDamaged(stored.value)
  ) {
    return;
  }
  if (value.revision !== stored.value.revision) {
    await keepConflictVersion(session, record);
  }
  const clock = advanceClock(joinClocks(stored.clock, record.clock), actorId);
  await writeHeader(session, {...stored, clock});
}
