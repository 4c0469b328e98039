// A `scope` is `{entryId}`, `{folderId}` or `{}`, which is everything. Only a
// scope that names its entry reaches into Trash.
import {repairEntry} from '../records/record_repair';
import {getEntry} from '../repositories/entry_repository';
import {getFolder} from '../repositories/folder_repository';
import {getPrompt} from '../repositories/prompt_repository';

function getScopeCondition({entryId, folderId}) {
  if (entryId) {
    return ['entries.id = ?', [entryId]];
  }
  return folderId
    ? ['folderId = ? AND deletedAt IS NULL', [folderId]]
    : ['deletedAt IS NULL', []];
}

/** Returns the entries in `scope`, oldest first, with `pageCount` and `prompt`. */
export async function listExportEntries(session, scope) {
  const [condition, parameters] = getScopeCondition(scope);
  const entries = await session.execute(
    `SELECT id, kind, date, title, promptId, createdAt,
       (SELECT count(*) FROM pages WHERE entryId = entries.id) AS pageCount
     FROM entries WHERE ${condition} ORDER BY date, createdAt, id`,
    parameters,
  );
  for (const entry of entries) {
    const {date, title} = repairEntry(entry);
    const prompt = entry.promptId && (await getPrompt(session, entry.promptId));
    Object.assign(entry, {date, title, prompt});
  }
  return entries;
}

/**
 * Returns what can be exported from an entry or a folder, narrowest first, as
 * `{kind, scope, name, date, entryCount, pageCount}`.
 */
export async function listExportChoices(session, {entryId, folderId}) {
  const entry = entryId && (await getEntry(session, entryId));
  const folder = await getFolder(session, folderId ?? entry?.folderId ?? null);
  const choices = [
    entryId && {
      kind: 'entry',
      scope: {entryId},
      name: entry?.title,
      date: entry?.date,
    },
    folder && {kind: 'folder', scope: {folderId: folder.id}, name: folder.name},
    {kind: 'everything', scope: {}},
  ].filter(Boolean);
  for (const choice of choices) {
    const [condition, parameters] = getScopeCondition(choice.scope);
    const counts = await session.getRow(
      `SELECT count(DISTINCT entries.id) AS entryCount, count(*) AS pageCount
       FROM entries JOIN pages ON entryId = entries.id WHERE ${condition}`,
      parameters,
    );
    Object.assign(choice, counts);
  }
  return choices;
}
