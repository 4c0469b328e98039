import {
  countRows,
  listMissingEntryIds,
  listPromptIds,
  listPromptSets,
  visitRows,
} from '../../database/queries/backup_queries';
import {
  repairEntry,
  repairFolder,
  repairPage,
  repairPageVersion,
  repairPrompt,
} from '../../database/records/record_repair';
import {parsePromptId} from '../../utils/ids';
import {promptSetSchema, TABLES} from './format';

// The entry of pages that have lost theirs. `repairEntry` fills in the rest.
const MISSING_ENTRY = {folderId: null, title: null, deletedAt: null};

/**
 * Reads the journal as rows that Restore accepts. A damaged row is repaired,
 * and only a cached prompt or prompt set with a damaged key is omitted.
 * `rowCounts` is the number of rows that `visitTable(table, visit)` passes on.
 */
export async function createJournalReader(session) {
  const promptIds = new Set(
    (await listPromptIds(session)).filter(parsePromptId),
  );
  const promptSets = (await listPromptSets(session)).filter(
    row => promptSetSchema.safeParse(row).success,
  );
  const missingEntryIds = await listMissingEntryIds(session);
  const storedCounts = {};
  for (const table of TABLES) {
    storedCounts[table] = await countRows(session, table);
  }
  const damageByTable = {};

  const rowRepairers = {
    folders: repairFolder,
    prompts: repairPrompt,
    entries: entry =>
      repairEntry(
        promptIds.has(entry.promptId) ? entry : {...entry, promptId: null},
      ),
    pageVersions: repairPageVersion,
    pages: repairPage,
  };

  function recordDamage(table, fields) {
    const damage = damageByTable[table] ?? {rowCount: 0, fields: []};
    damageByTable[table] = {
      rowCount: damage.rowCount + 1,
      fields: [...new Set([...damage.fields, ...fields])],
    };
  }

  function repairRow(table, row) {
    const repairedRow = rowRepairers[table](row);
    const fields = Object.keys(repairedRow).filter(
      field => repairedRow[field] !== row[field],
    );
    if (fields.length > 0) {
      recordDamage(table, fields);
    }
    return repairedRow;
  }

  return {
    rowCounts: {
      ...storedCounts,
      prompts: promptIds.size,
      promptSets: promptSets.length,
      entries: storedCounts.entries + missingEntryIds.length,
    },

    /** `{rowCount, fields}` of the damaged rows visited so far, by table. */
    damageByTable,

    async visitTable(table, visit) {
      if (table === 'promptSets') {
        for (const row of promptSets) {
          await visit(row);
        }
        return;
      }
      await visitRows(session, table, row =>
        table === 'prompts' && !promptIds.has(row.id)
          ? recordDamage(table, ['text'])
          : visit(repairRow(table, row)),
      );
      for (const id of table === 'entries' ? missingEntryIds : []) {
        const entry = {...MISSING_ENTRY, id, createdAt: session.time};
        await visit(repairRow(table, entry));
      }
    },
  };
}
