// SQLite accepts any value in any column, so a stored row can fail its schema.
// Each function here returns a row that passes it, with the valid fields as
// they were.
import {strFromU8, strToU8} from 'fflate';
import {getPageSize} from '../../ink/page_layout';
import {toCalendarDate} from '../../utils/dates';
import {getResponseEntryId, parsePromptId, replaceId} from '../../utils/ids';
import {
  calendarDateSchema,
  MAX_FOLDER_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../utils/validation';
import {
  entrySchema,
  folderSchema,
  pageSchema,
  pageVersionSchema,
  promptSchema,
} from './record_schemas';

const DEFAULT_PAGE_SIZE = getPageSize(Infinity);

const convertToText = value =>
  value instanceof Uint8Array ? strFromU8(value) : String(value ?? '');

function convertToLine(value, maxLength) {
  const text = convertToText(value).replace(/\0/g, '');
  return [...text].slice(0, maxLength).join('');
}

/** As a time, 0 loses every merge. */
const convertToInteger = value =>
  Number.isSafeInteger(Math.round(value)) ? Math.round(value) : 0;

function getCreationDate({createdAt}) {
  const date = new Date(convertToInteger(createdAt));
  const {data} = calendarDateSchema.safeParse(
    date.getTime() > 0 && toCalendarDate(date),
  );
  return data ?? '1970-01-01';
}

/** `(value, row)` to the field's replacement. Any other field becomes null. */
const FIELD_REPLACERS = {
  id: replaceId,
  entryId: replaceId,
  folderId: replaceId,
  pageId: replaceId,
  revision: replaceId,
  createdAt: convertToInteger,
  fetchedAt: convertToInteger,
  position: convertToInteger,
  positionUpdatedAt: convertToInteger,
  replacedAt: convertToInteger,
  sortIndex: convertToInteger,
  updatedAt: convertToInteger,
  text: convertToText,
  typedText: convertToText,
  name: name => convertToLine(name, MAX_FOLDER_NAME_LENGTH) || 'Folder',
  title: title => convertToLine(title, MAX_TITLE_LENGTH) || null,
  date: (date, row) => getCreationDate(row),
  strokesBlob: blob => strToU8(String(blob)),
  fieldTimes: () => ({}),
  width: () => DEFAULT_PAGE_SIZE.width,
  height: () => DEFAULT_PAGE_SIZE.height,
  mode: () => 'ink',
  reason: () => 'conflict',
};

function repairFields(schema, row) {
  const repairedRow = {...row};
  for (const [field, fieldSchema] of Object.entries(schema.shape)) {
    if (!fieldSchema.safeParse(row[field]).success) {
      repairedRow[field] = FIELD_REPLACERS[field]?.(row[field], row) ?? null;
    }
  }
  return repairedRow;
}

export const repairFolder = folder => repairFields(folderSchema, folder);
export const repairPage = page => repairFields(pageSchema, page);
export const repairPageVersion = version =>
  repairFields(pageVersionSchema, version);

/** `prompt.id` must be one that `parsePromptId` accepts. */
export const repairPrompt = prompt =>
  repairFields(promptSchema, {...prompt, ...parsePromptId(prompt.id)});

/** A response that does not match its `promptId` becomes a journal entry. */
export function repairEntry(entry) {
  const promptKey = parsePromptId(entry.promptId);
  const isResponse =
    promptKey && entry.id === getResponseEntryId(entry.promptId);
  return repairFields(entrySchema, {
    ...entry,
    kind: isResponse ? promptKey.source : 'journal',
    promptId: isResponse ? entry.promptId : null,
  });
}
