// A sync object is `{records, prompt}`. It stores the state of `records[0]`, and
// carries what is needed to merge that state in any order of arrival: the entry
// of a page or earlier version, the tombstones under a deleted entry, and the
// prompt of a response.
import {z} from 'zod';
import {decodeRecord, encodeRecord} from '../database/records/record_codec';
import {
  entrySchema,
  folderSchema,
  idSchema,
  pageSchema,
  pageVersionSchema,
  promptSchema,
} from '../database/records/record_schemas';
import {parseSettings, selectSharedSettings} from '../utils/settings_schema';

export const SETTINGS_ID = 'settings';

const clockSchema = z.record(z.string(), z.int().positive());

const sharedSettingsSchema = z
  .looseObject({})
  .transform(value => selectSharedSettings(parseSettings(value)));

/** Recognised handwriting never leaves the device that recognised it. */
function omitRecognisedText(schema) {
  return schema.omit({recognisedText: true});
}

function createRecordSchema(type, shape) {
  return z.object({
    type: z.literal(type),
    id: idSchema,
    entryId: z.null(),
    clock: clockSchema,
    trashClock: z.null(),
    ...shape,
  });
}

const recordSchema = z.discriminatedUnion('type', [
  createRecordSchema('folder', {value: folderSchema.nullable()}),
  createRecordSchema('entry', {
    trashClock: clockSchema.nullable(),
    value: entrySchema.nullable(),
  }),
  createRecordSchema('page', {
    entryId: idSchema,
    value: omitRecognisedText(pageSchema).nullable(),
  }),
  createRecordSchema('pageVersion', {
    entryId: idSchema,
    value: omitRecognisedText(pageVersionSchema).nullable(),
  }),
  createRecordSchema('settings', {
    id: z.literal(SETTINGS_ID),
    value: sharedSettingsSchema,
  }),
]);

export function findEntryRecord(records) {
  return records.find(record => record.type === 'entry');
}

function hasValidReferences({records, prompt}) {
  const entry = findEntryRecord(records)?.value;
  const hasValidIds = ({type, id, entryId, value}) =>
    (value.id ?? type) === id &&
    (entryId === null || (entryId === value.entryId && entryId === entry?.id));
  return (
    (entry?.promptId ?? null) === (prompt?.id ?? null) &&
    records.filter(record => record.value).every(hasValidIds)
  );
}

const objectSchema = z
  .object({
    records: z.array(recordSchema).min(1),
    prompt: promptSchema.nullable(),
  })
  .refine(hasValidReferences, 'records must refer to the entry and prompt');

export function encodeSyncObject(object) {
  return encodeRecord(objectSchema, object);
}

/** Throws an Error with code 'corrupt' or 'newerVersion'. */
export function decodeSyncObject(bytes) {
  return decodeRecord(objectSchema, bytes);
}
