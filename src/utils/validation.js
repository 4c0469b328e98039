// Input rules shared by the forms and the database. Messages are shown to users.
import {z} from 'zod';

export const MAX_FOLDER_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 120;

// SQLite returns a lone surrogate as three characters, which could exceed a limit.
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

function createLineSchema(maxLength) {
  return z
    .string()
    .transform(text =>
      text
        .replace(LONE_SURROGATES, '\uFFFD')
        .replace(/[\s\0]+/g, ' ')
        .trim(),
    )
    .refine(
      text => [...text].length <= maxLength,
      `Use ${maxLength} characters or fewer.`,
    );
}

export const folderNameSchema = createLineSchema(MAX_FOLDER_NAME_LENGTH).refine(
  name => name.length > 0,
  'Give the folder a name.',
);

/** An empty title parses to null. */
export const titleSchema = createLineSchema(MAX_TITLE_LENGTH)
  .nullable()
  .transform(title => title || null);

export const calendarDateSchema = z.iso.date();

export const hexColourSchema = z
  .string()
  .regex(/^#[0-9a-f]{6}$/i)
  .transform(colour => colour.toUpperCase());
