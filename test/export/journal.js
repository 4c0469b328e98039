// Builds journals and runs exports on them, for the export tests and benchmark.
import fs from 'node:fs/promises';
import {openDatabase} from '../../src/database/database';
import {
  buildJournalEntry,
  buildResponseEntry,
} from '../../src/database/operations/entry_operations';
import {
  addPage,
  buildPage,
} from '../../src/database/operations/page_operations';
import {insertPrompt} from '../../src/database/repositories/prompt_repository';
import {createJob} from '../../src/export/job';
import {concatenateBytes} from '../../src/ink/binary';
import {encodeStrokes} from '../../src/ink/codec';
import {createStroke} from '../../src/ink/stroke';
import {parseSettings} from '../../src/utils/settings_schema';
import {createSqliteDriver} from '../support/sqlite_driver';
import {textRenderer} from '../support/text_renderer';

export const PAGE_SIZE = {width: 768, height: 1024};
export const SETTINGS = parseSettings({});

const TEXT_SERVICES = {
  textRenderer,
  fonts: {
    readFont: async name =>
      new Uint8Array(await fs.readFile(`assets/fonts/${name}.ttf`)),
  },
};

export const PROMPT = {
  id: '2026-03-02:yesterday:1',
  source: 'yesterday',
  date: '2026-03-02',
  slot: 1,
  text: 'What would you mend first?',
  storySummary: 'A village reopened its repair café.',
  storyAttribution: {
    publisher: 'Example News',
    author: null,
    url: 'https://example.org/story',
    licence: 'CC BY 4.0',
    licenceUrl: null,
  },
  fetchedAt: 1772409600000,
};

/** Opens an empty journal whose clock, `clock.time`, moves only when set. */
export async function openJournal({
  driver = createSqliteDriver(),
  clock = {time: Date.UTC(2026, 2, 2, 12)},
} = {}) {
  const database = await openDatabase(driver, {getTime: () => clock.time});
  return {database, clock};
}

/** `positions` is a list of `[x, y]`. */
export function createTestStroke(positions, style) {
  return createStroke({
    tool: 'pen',
    colour: '#000000',
    width: 6,
    ...style,
    points: positions.map(([x, y], t) => ({x, y, pressure: 0.5, t})),
  });
}

/** Each of `pages` holds page fields, or `strokes`. Returns `{entry, pages}`. */
export function addEntry(database, {pages = [{}], prompt, ...fields} = {}) {
  return database.write(async session => {
    const entry = {
      ...(prompt
        ? buildResponseEntry(prompt)
        : buildJournalEntry({id: session.createId(), date: '2026-03-02'})),
      ...fields,
    };
    if (prompt) {
      await insertPrompt(session, prompt);
    }
    const storedPages = [];
    for (const {strokes, ...content} of pages) {
      const page = {
        ...buildPage({id: session.createId(), ...PAGE_SIZE}),
        ...(strokes && {strokesBlob: encodeStrokes(strokes), lineSpacing: 32}),
        ...content,
      };
      storedPages.push(await addPage(session, {entry, page}));
    }
    return {entry, pages: storedPages};
  });
}

/** Calls `write`, such as `writePdf`, with default options and `output`. */
export function runWriter(write, output, options) {
  return write({
    services: TEXT_SERVICES,
    scope: {},
    paper: SETTINGS,
    settings: SETTINGS,
    title: 'Journal',
    job: createJob(),
    output,
    ...options,
  });
}

/** Returns the bytes that `write` produces. */
export async function collectOutput(write, options) {
  const parts = [];
  const output = {
    length: 0,
    async write(bytes) {
      parts.push(bytes.slice());
      output.length += bytes.length;
    },
  };
  await runWriter(write, output, options);
  return concatenateBytes(parts);
}

/** Wraps `bytes` as the document picker does. */
export function createPickedFile(bytes) {
  return {
    name: 'backup.zip',
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
    async release() {},
  };
}
