// The archive format is specified in docs/export.md.
import {z} from 'zod';
import {
  entrySchema,
  folderSchema,
  pageSchema,
  pageVersionSchema,
  promptSchema,
} from '../../database/records/record_schemas';
import {CodedError} from '../../utils/coded_error';
import {calendarDateSchema} from '../../utils/validation';

export const MANIFEST_NAME = 'dayleaf.json';
export const FORMAT_NAME = 'dayleaf-backup';
export const FORMAT_VERSION = 1;

// A zip without the Zip64 extension ends at 2^32 bytes and 65,535 members.
export const LIMITS = {
  archiveLength: 4e9,
  memberLength: 64e6,
  memberCount: 65000,
};
export const ARCHIVE_LIMIT_LABEL = `${LIMITS.archiveLength / 1e9} GB`;

export const promptSetSchema = z.object({
  source: z.enum(['guided', 'yesterday']),
  date: calendarDateSchema,
});

/** The schema of each table's members. A table follows those it refers to. */
export const MEMBER_SCHEMAS = {
  folders: z.array(folderSchema),
  prompts: z.array(promptSchema),
  promptSets: z.array(promptSetSchema),
  entries: z.array(entrySchema),
  pageVersions: z.array(pageVersionSchema),
  pages: z.array(pageSchema),
};
export const TABLES = Object.keys(MEMBER_SCHEMAS);

export const manifestSchema = z.object({
  createdAt: z.int().min(0).max(Date.UTC(9999, 0)),
  rowCounts: z.record(z.enum(TABLES), z.int().min(0)),
  settings: z.looseObject({}),
});

/** `number` counts a table's members from 1. */
export function getMemberName(table, number) {
  return `${table}/${String(number).padStart(5, '0')}.dlr`;
}

/**
 * Throws code 'tooLarge' if a value of `sizes` exceeds its limit. Writing and
 * reading both call this, so no backup is written that cannot be restored.
 */
export function checkLimits(sizes) {
  for (const [name, size] of Object.entries(sizes)) {
    if (size > LIMITS[name]) {
      throw new CodedError(
        'tooLarge',
        `${name} ${size} exceeds the limit ${LIMITS[name]}`,
      );
    }
  }
}
