import {parseStoredJson} from '../../utils/stored_json';
import {upsertRow} from '../upsert_row';

const COLUMNS = [
  'id',
  'source',
  'date',
  'slot',
  'text',
  'storySummary',
  'storyAttribution',
  'fetchedAt',
];

export function parsePromptRow(row) {
  return (
    row && {...row, storyAttribution: parseStoredJson(row.storyAttribution)}
  );
}

export async function getPrompt(session, promptId) {
  return parsePromptRow(
    await session.getRow('SELECT * FROM prompts WHERE id = ?', [promptId]),
  );
}

/** Stores `prompt` unless its id is stored: a prompt never changes under its response. */
export async function insertPrompt(session, prompt) {
  if (await getPrompt(session, prompt.id)) {
    return;
  }
  await upsertRow(session, 'prompts', COLUMNS, {
    ...prompt,
    storyAttribution:
      prompt.storyAttribution && JSON.stringify(prompt.storyAttribution),
  });
}

/** Returns whether the server's whole set for `date` is stored. */
export async function hasPromptSet(session, {source, date}) {
  const row = await session.getRow(
    'SELECT 1 FROM promptSets WHERE source = ? AND date = ?',
    [source, date],
  );
  return row !== null;
}

export async function insertPromptSet(session, {source, date, prompts}) {
  for (const prompt of prompts) {
    await insertPrompt(session, {...prompt, fetchedAt: session.time});
  }
  await session.execute(
    'INSERT OR IGNORE INTO promptSets (source, date) VALUES (?, ?)',
    [source, date],
  );
}
