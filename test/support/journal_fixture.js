import {getEnv} from 'mobx-state-tree';
import {writeText} from '../../dev/handwriting/handwriting';
import {
  buildJournalEntry,
  buildResponseEntry,
} from '../../src/database/operations/entry_operations';
import {
  addPage,
  buildPage,
  savePage,
} from '../../src/database/operations/page_operations';
import {getEntry} from '../../src/database/repositories/entry_repository';
import {getPage} from '../../src/database/repositories/page_repository';
import {insertPrompt} from '../../src/database/repositories/prompt_repository';
import {encodeStrokes} from '../../src/ink/codec';
import {getPageSize} from '../../src/ink/page_layout';
import {launchTestStores} from './launch_test_stores';

export const createInk = text => encodeStrokes(writeText({text}).strokes);

async function buildEntry(session, {date, folderId, promptText}) {
  if (!promptText) {
    return buildJournalEntry({id: session.createId(), date, folderId});
  }
  const prompt = {
    id: `${date}:guided:1`,
    source: 'guided',
    date,
    slot: 1,
    text: promptText,
    fetchedAt: session.time,
  };
  await insertPrompt(session, prompt);
  return buildResponseEntry(prompt);
}

/** Launches the stores with a visible Library. Returns them with helpers that write entries. */
export async function launchJournal(options) {
  const {root, ...launch} = await launchTestStores(options);
  const {database} = getEnv(root);
  root.library.setVisible(true);

  /** Resolves once the reads that earlier commits queued have finished. */
  const waitForReads = () => database.read(() => {});

  /** Each of `pages` holds page fields, such as `typedText`. Returns `{id, pageIds}`. */
  async function addEntry({
    date = '2027-01-11',
    title = null,
    pages = [{}],
    ...fields
  } = {}) {
    const result = await database.write(async session => {
      const entry = {...(await buildEntry(session, {date, ...fields})), title};
      const pageIds = [];
      for (const content of pages) {
        const page = buildPage({id: session.createId(), ...getPageSize(768)});
        await addPage(session, {entry, page: {...page, ...content}});
        pageIds.push(page.id);
      }
      return {id: entry.id, pageIds};
    });
    await waitForReads();
    return result;
  }

  async function editPage(pageId, changes) {
    await database.write(async session => {
      const page = await getPage(session, pageId);
      const entry = await getEntry(session, page.entryId);
      await savePage(session, {entry, page: {...page, ...changes}});
    });
    await waitForReads();
  }

  const readPage = pageId => database.read(session => getPage(session, pageId));

  return {
    ...root,
    ...launch,
    root,
    database,
    waitForReads,
    addEntry,
    editPage,
    readPage,
  };
}
