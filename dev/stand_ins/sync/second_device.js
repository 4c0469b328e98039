// The edits of another device, written straight to a fake cloud as sync objects.
import {buildJournalEntry} from '../../../src/database/operations/entry_operations';
import {buildPage} from '../../../src/database/operations/page_operations';
import {decodeStrokes} from '../../../src/ink/codec';
import {getPageSize} from '../../../src/ink/page_layout';
import {createThumbnail} from '../../../src/ink/thumbnail';
import {advanceClock} from '../../../src/sync/clock';
import {
  decodeSyncObject,
  encodeSyncObject,
} from '../../../src/sync/sync_object';
import {createDerivedRecord, getStateId} from '../../../src/sync/sync_record';
import {toCalendarDate} from '../../../src/utils/dates';
import {createId} from '../../../src/utils/ids';

const PHONE_WIDTH = 390;
const FORMAT_VERSION_OFFSET = 3;

function editRecord(record, value) {
  return {...record, value, clock: advanceClock(record.clock, createId())};
}

function appendLine(pageRecord, line) {
  const {value} = pageRecord;
  const page = {
    ...value,
    typedText: [value.typedText, line].filter(Boolean).join('\n'),
    revision: createId(),
    updatedAt: Math.max(Date.now(), value.updatedAt + 1),
  };
  const strokes = decodeStrokes(page.strokesBlob);
  const thumbnail = createThumbnail({...page, strokes});
  return editRecord(pageRecord, {...page, thumbnail});
}

function uploadObject(cloud, records, prompt = null) {
  const bytes = encodeSyncObject({records, prompt});
  return cloud.saveObjects([{name: getStateId(records[0]), bytes}]);
}

/** Returns the object of the page that was edited last, or undefined. */
async function findLatestPageObject(cloud) {
  const objects = [];
  for (const key of await cloud.listKeys()) {
    const bytes = await cloud.readObject(key);
    try {
      objects.push(decodeSyncObject(bytes));
    } catch {
      // Written by `writeNewerObject` or `writeDamagedObject`.
    }
  }
  const getTime = ({records}) => records[0].value.updatedAt;
  return objects
    .filter(({records: [{type, value}]}) => type === 'page' && value)
    .sort((first, second) => getTime(second) - getTime(first))[0];
}

export function writeEntry(cloud) {
  const time = Date.now();
  const entry = createDerivedRecord('entry', {
    ...buildJournalEntry({id: createId(), date: toCalendarDate(time)}),
    title: 'From my other device',
    createdAt: time,
    updatedAt: time,
    deletedAt: null,
    fieldTimes: {},
  });
  const page = createDerivedRecord('page', {
    ...buildPage({id: createId(), mode: 'type', ...getPageSize(PHONE_WIDTH)}),
    entryId: entry.id,
    position: 1,
    positionUpdatedAt: time,
    updatedAt: time,
  });
  return uploadObject(cloud, [
    appendLine(page, 'Written on the train home.'),
    editRecord(entry, entry.value),
  ]);
}

/** Conflicts with any edit of that page which this device has not uploaded. */
export async function editLatestPage(cloud) {
  const object = await findLatestPageObject(cloud);
  if (object) {
    const [page, entry] = object.records;
    const editedPage = appendLine(page, 'Added on my other device.');
    await uploadObject(cloud, [editedPage, entry], object.prompt);
  }
}

export function writeNewerObject(cloud) {
  const settings = createDerivedRecord('settings', {}, 'settings');
  const bytes = encodeSyncObject({records: [settings], prompt: null});
  bytes[FORMAT_VERSION_OFFSET] += 1;
  return cloud.saveObjects([{name: createId(), bytes}]);
}

export function writeDamagedObject(cloud) {
  return cloud.saveObjects([{name: createId(), bytes: Uint8Array.of(0)}]);
}
