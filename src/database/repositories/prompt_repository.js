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
  return row && {...row, storyAttribution: JSON.parse(row.storyAttribution)};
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
