import {z} from 'zod';

export const SOURCE_NAMES = {guided: 'Guided', yesterday: 'Yesterday'};

/** The size of a full set, by source. */
export const PROMPT_COUNTS = {guided: 5, yesterday: 7};

/** The first date that the server has prompts for. */
export const FIRST_PROMPT_DATE = '2026-01-01';

export const storyAttributionSchema = z.object({
  publisher: z.string(),
  author: z.string().nullable().default(null),
  url: z.string(),
  licence: z.string(),
  licenceUrl: z.string().nullable().default(null),
});
