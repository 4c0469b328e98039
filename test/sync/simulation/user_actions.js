// Each action takes `{device, random, ledger}`. Every write has a unique typed
// text, by which the ledger follows it.
import {updateEntry} from '../../../src/database/operations/entry_operations';
import {
  createFolder,
  deleteFolder,
  moveFolder,
  renameFolder,
} from '../../../src/database/operations/folder_operations';
import {
  deletePage,
  restorePageVersion,
  savePage,
} from '../../../src/database/operations/page_operations';
import {movePage} from '../../../src/database/operations/page_order_operations';
import {
  purgeEntry,
  restoreEntry,
  trashEntry,
} from '../../../src/database/operations/trash_operations';
import {getEntry} from '../../../src/database/repositories/entry_repository';
import {createInk, createBackup, restoreBackup} from '../support/journal';
import {buildPrompt} from '../support/device';

async function pickRow({device, random}, source) {
  return random.pickItem(
    await device.query(`SELECT * FROM ${source} ORDER BY id`),
  );
}

const LIBRARY_ENTRIES = 'entries WHERE deletedAt IS NULL';
const TRASHED_ENTRIES = 'entries WHERE deletedAt IS NOT NULL';
const LIBRARY_PAGES = `pages WHERE entryId IN (SELECT id FROM ${LIBRARY_ENTRIES})`;

/** Returns an action that runs `act(context, row)` on a random row, if there is one. */
function createRowAction(source, act) {
  return async context => {
    const row = await pickRow(context, source);
    if (row) {
      await act(context, row);
    }
  };
}

export async function listTexts(device, entryId = null) {
  const rows = await device.query(
    `SELECT typedText FROM
       (SELECT entryId, typedText FROM pages
        UNION SELECT entryId, typedText FROM pageVersions)
     WHERE entryId = coalesce(?, entryId)`,
    [entryId],
  );
  return rows.map(row => row.typedText);
}

function createContent({ledger}) {
  const typedText = `write ${ledger.writtenTexts.size}`;
  ledger.writtenTexts.add(typedText);
  return {typedText, strokesBlob: createInk(ledger.writtenTexts.size)};
}

/** The editor holds this copy while sync may replace or delete the stored page. */
const openPage = createRowAction(LIBRARY_PAGES, async ({device}, page) => {
  const entry = await device.database.read(session =>
    getEntry(session, page.entryId),
  );
  device.openPage = {entry, page};
});

async function saveOpenPage(context) {
  const {device, ledger} = context;
  if (device.openPage) {
    const {entry, page} = device.openPage;
    ledger.replacedTexts.add(page.typedText);
    device.openPage.page = await device.edit(savePage, {
      entry,
      page: {...page, ...createContent(context)},
    });
  }
}

const writeEntry = context => context.device.writePage(createContent(context));

/** `[weight, action]` by name. */
export const USER_ACTIONS = {
  writeEntry: [3, writeEntry],
  openPage: [3, openPage],
  saveOpenPage: [6, saveOpenPage],
  editPage: [
    12,
    context => openPage(context).then(() => saveOpenPage(context)),
  ],
  answerPrompt: [
    5,
    context =>
      context.device.writePage({
        prompt: buildPrompt(1 + context.random.getInteger(2)),
        ...createContent(context),
      }),
  ],
  addPage: [
    4,
    createRowAction(LIBRARY_ENTRIES, (context, {id}) =>
      context.device.writePage({entryId: id, ...createContent(context)}),
    ),
  ],
  deletePage: [
    6,
    createRowAction(LIBRARY_PAGES, ({device, ledger}, page) => {
      ledger.trashedTexts.add(page.typedText);
      return device.edit(deletePage, page.id);
    }),
  ],
  movePage: [
    3,
    createRowAction(LIBRARY_PAGES, ({device, random}, {id, entryId}) =>
      device.edit(movePage, {
        entryId,
        pageId: id,
        index: 1 + random.getInteger(3),
      }),
    ),
  ],
  restoreVersion: [
    3,
    createRowAction(
      `pageVersions WHERE entryId IN (SELECT id FROM ${LIBRARY_ENTRIES})`,
      ({device}, {id}) => device.edit(restorePageVersion, id),
    ),
  ],
  changeEntry: [
    4,
    createRowAction(LIBRARY_ENTRIES, async (context, {id}) => {
      const {device, random} = context;
      const folder = await pickRow(context, 'folders');
      const changes = random.pickItem([
        {title: random.createId()},
        {folderId: folder?.id ?? null},
        {date: `2027-01-0${1 + random.getInteger(9)}`},
      ]);
      await device.edit(updateEntry, id, changes);
    }),
  ],
  trashEntry: [
    6,
    createRowAction(LIBRARY_ENTRIES, async ({device, ledger}, {id}) => {
      (await listTexts(device, id)).forEach(text =>
        ledger.trashedTexts.add(text),
      );
      await device.edit(trashEntry, id);
    }),
  ],
  restoreEntry: [
    2,
    createRowAction(TRASHED_ENTRIES, ({device}, {id}) =>
      device.edit(restoreEntry, id),
    ),
  ],
  deleteForever: [
    6,
    createRowAction(TRASHED_ENTRIES, async ({device, ledger}, {id}) => {
      (await listTexts(device, id)).forEach(text =>
        ledger.purgedTexts.add(text),
      );
      await device.edit(purgeEntry, id);
    }),
  ],
  createFolder: [
    2,
    ({device, random}) => device.edit(createFolder, random.createId()),
  ],
  changeFolder: [
    3,
    createRowAction('folders', ({device, random}, {id}) =>
      device.edit(
        ...random.pickItem([
          [renameFolder, id, random.createId()],
          [moveFolder, id, 0],
          [deleteFolder, id],
        ]),
      ),
    ),
  ],
  changeSettings: [
    2,
    ({device, random}) =>
      device.changeSettings({lineSpacing: 24 + random.getInteger(25)}),
  ],
  createBackup: [
    2,
    async ({device, ledger}) => {
      ledger.backup = await createBackup(device);
    },
  ],
  restoreBackup: [
    2,
    async ({device, ledger}) => {
      const addedPages = await restoreBackup(device, ledger.backup ?? {});
      for (const {entryId, typedText} of addedPages) {
        ledger.purgedTexts.delete(typedText);
        const trashedEntries = await device.query(
          `SELECT 1 FROM ${TRASHED_ENTRIES} AND id = ?`,
          [entryId],
        );
        if (trashedEntries.length > 0) {
          ledger.trashedTexts.add(typedText);
        }
      }
    },
  ],
};
