// The records that leave the database, in sync and in backups, as the
// repositories read and write them. Parsing drops every other property.
import {z} from 'zod';
import {getPromptId, getResponseEntryId} from '../../utils/ids';
import {
  calendarDateSchema,
  MAX_FOLDER_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../utils/validation';

export const FOLDER_FIELDS = ['name', 'sortIndex'];
export const ENTRY_FIELDS = ['date', 'folderId', 'title', 'deletedAt'];

export const idSchema = z.string().min(1).max(100);
const timeSchema = z.int();
const bytesSchema = z.instanceof(Uint8Array);

function createTextSchema(maxLength) {
  return z.string().refine(text => [...text].length <= maxLength);
}

function createFieldTimesSchema(fields) {
  return z.object(
    Object.fromEntries(fields.map(field => [field, timeSchema.default(0)])),
  );
}

export const folderSchema = z.object({
  id: idSchema,
  name: createTextSchema(MAX_FOLDER_NAME_LENGTH).regex(/^[^\0]+$/),
  sortIndex: z.int(),
  createdAt: timeSchema,
  fieldTimes: createFieldTimesSchema(FOLDER_FIELDS),
});

export const promptSchema = z
  .object({
    id: idSchema,
    source: z.enum(['guided', 'yesterday']),
    date: calendarDateSchema,
    slot: z.int().positive(),
    text: z.string(),
    storySummary: z.string().nullable(),
    storyAttribution: z.looseObject({}).nullable(),
    fetchedAt: timeSchema,
  })
  .refine(
    prompt => prompt.id === getPromptId(prompt),
    'id must be date:source:slot',
  );

export const entrySchema = z
  .object({
    id: idSchema,
    kind: z.enum(['journal', 'guided', 'yesterday']),
    date: calendarDateSchema,
    folderId: idSchema.nullable(),
    promptId: idSchema.nullable(),
    title: createTextSchema(MAX_TITLE_LENGTH).nullable(),
    createdAt: timeSchema,
    updatedAt: timeSchema,
    deletedAt: timeSchema.nullable(),
    fieldTimes: createFieldTimesSchema(ENTRY_FIELDS),
  })
  .refine(
    ({id, kind, promptId}) =>
      kind === 'journal'
        ? promptId === null
        : promptId !== null && id === getResponseEntryId(promptId),
    'A response, and only a response, has a promptId, from which its id derives',
  );

const PAGE_SHAPE = {
  id: idSchema,
  entryId: idSchema,
  position: z.number(),
  updatedAt: timeSchema,
  width: z.number().positive(),
  height: z.number().positive(),
  lineSpacing: z.int().positive().nullable(),
  mode: z.enum(['ink', 'type']),
  thumbnail: bytesSchema.nullable(),
  recognisedText: z.string().nullable(),
  typedText: z.string(),
  strokesBlob: bytesSchema.nullable(),
};

export const pageSchema = z.object({
  ...PAGE_SHAPE,
  positionUpdatedAt: timeSchema,
  revision: idSchema,
});

export const pageVersionSchema = z.object({
  ...PAGE_SHAPE,
  pageId: idSchema,
  reason: z.enum(['deleted', 'cleared', 'conflict']),
  replacedAt: timeSchema,
});
