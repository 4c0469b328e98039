import {z} from 'zod';
import {
  DEFAULT_HIGHLIGHTER_COLOUR,
  DEFAULT_WIDTHS,
  TOOLS,
  WIDTH_RANGES,
} from '../ink/tools';
import {INK_COLOURS, PAGE_COLOURS, RULING_COLOURS} from '../theme/palettes';
import {hexColourSchema} from './validation';

export const MIN_LINE_SPACING = 24;
export const MAX_LINE_SPACING = 48;
export const MAX_CUSTOM_COLOURS = 12;
const MAX_RECENT_COLOURS = 5;

const DEFAULT_RECENT_COLOURS = INK_COLOURS.filter(({name}) => name !== 'Black')
  .slice(0, MAX_RECENT_COLOURS)
  .map(({colour}) => colour);

/** An object whose fields each fall back to their own default. */
function createTolerantObject(shape) {
  const schema = z.object(shape);
  return schema.catch(() => schema.parse({}));
}

function createColourList(maxLength, defaultColours) {
  return z
    .array(hexColourSchema.catch(null))
    .transform(colours =>
      [...new Set(colours.filter(Boolean))].slice(0, maxLength),
    )
    .catch(defaultColours);
}

function createWidth(tool) {
  const {minimum, maximum} = WIDTH_RANGES[tool];
  return z.number().min(minimum).max(maximum).catch(DEFAULT_WIDTHS[tool]);
}

const SHARED_SHAPE = {
  pageColour: hexColourSchema.catch(PAGE_COLOURS[0].colour),
  rulingColour: hexColourSchema.catch(RULING_COLOURS[0].colour),
  inkColour: hexColourSchema.catch(INK_COLOURS[0].colour),
  lineSpacing: z.int().min(MIN_LINE_SPACING).max(MAX_LINE_SPACING).catch(32),
  rulingStyle: z.enum(['lined', 'blank', 'grid']).catch('lined'),
  customColours: createColourList(MAX_CUSTOM_COLOURS, []),
  toolWidths: createTolerantObject(
    Object.fromEntries(TOOLS.map(tool => [tool, createWidth(tool)])),
  ),
  // Null follows `inkColour`.
  toolColours: createTolerantObject({
    pen: hexColourSchema.catch(null),
    pencil: hexColourSchema.catch(null),
    highlighter: hexColourSchema.catch(DEFAULT_HIGHLIGHTER_COLOUR),
  }),
};

/** The fields that sync and backups carry. The others describe this device. */
export const SHARED_FIELDS = Object.keys(SHARED_SHAPE);

const settingsSchema = createTolerantObject({
  ...SHARED_SHAPE,
  recentColours: createColourList(MAX_RECENT_COLOURS, DEFAULT_RECENT_COLOURS),
  drawWithFinger: z.boolean().catch(false),
  hasSeenStylus: z.boolean().catch(false),
  isFingerHintDismissed: z.boolean().catch(false),
  fieldTimes: createTolerantObject(
    Object.fromEntries(SHARED_FIELDS.map(field => [field, z.int().catch(0)])),
  ),
});

/** Returns complete settings from any value; an invalid field takes its default. */
export function parseSettings(value) {
  return settingsSchema.parse(value);
}

/** Returns what sync and backups carry: the shared fields and their `fieldTimes`. */
export function selectSharedSettings(settings) {
  return Object.fromEntries(
    [...SHARED_FIELDS, 'fieldTimes'].map(field => [field, settings[field]]),
  );
}
