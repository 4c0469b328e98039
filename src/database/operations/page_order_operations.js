import {getNextTime} from '../field_times';
import {
  listPageHeaders,
  updatePagePosition,
} from '../repositories/page_repository';
import {trackChange} from './change_tracking';

const MIN_POSITION_GAP = 1e-6;

async function writePosition(session, entryId, header, position) {
  await updatePagePosition(session, {
    id: header.id,
    entryId,
    position,
    positionUpdatedAt: getNextTime(session, header.positionUpdatedAt),
  });
  await trackChange(session, 'page', header.id);
}

/** Returns a position that sorts at `index`, counted from 1, among `headers`. */
export async function allocatePosition(session, entryId, headers, index) {
  const precedingCount = Math.min(index - 1, headers.length);
  const previous = headers[precedingCount - 1];
  const next = headers[precedingCount];
  if (!next) {
    return (previous?.position ?? 0) + 1;
  }
  if (!previous) {
    return next.position - 1;
  }
  if (next.position - previous.position > MIN_POSITION_GAP) {
    return (previous.position + next.position) / 2;
  }
  // The neighbours tie, as pages added on two devices do, so respace them all.
  for (const [headerIndex, header] of headers.entries()) {
    await writePosition(session, entryId, header, headerIndex + 1);
  }
  return precedingCount + 0.5;
}

/** Moves a page to `index`, counted from 1. Its content and revision do not change. */
export async function movePage(session, {entryId, pageId, index}) {
  const headers = await listPageHeaders(session, entryId);
  const movedHeader = headers.find(header => header.id === pageId);
  if (!movedHeader) {
    return;
  }
  const otherHeaders = headers.filter(header => header !== movedHeader);
  const position = await allocatePosition(
    session,
    entryId,
    otherHeaders,
    index,
  );
  await writePosition(session, entryId, movedHeader, position);
}
