import fc from 'fast-check';
import {createFolder} from '../../src/database/operations/folder_operations';
import {deletePage} from '../../src/database/operations/page_operations';
import {trashEntry} from '../../src/database/operations/trash_operations';
import {insertPromptSet} from '../../src/database/repositories/prompt_repository';
import {getPromptId} from '../../src/utils/ids';
import {createArchive, readJournal, restoreArchive} from './backups';
import {addEntry, createTestStroke, openJournal, PROMPT} from './journal';

const text = fc.string({unit: 'binary', maxLength: 30});
const coordinate = fc.integer({min: 0, max: 700});
const strokes = fc.array(
  fc
    .array(fc.tuple(coordinate, coordinate), {minLength: 1})
    .map(positions => createTestStroke(positions)),
  {minLength: 1},
);

const page = fc.record(
  {
    typedText: text,
    recognisedText: text,
    mode: fc.constantFrom('ink', 'type'),
    lineSpacing: fc.integer({min: 24, max: 48}),
    thumbnail: fc.uint8Array({minLength: 1}),
    strokes,
    // Random bytes stand for an undecodable blob.
    strokesBlob: fc.uint8Array({minLength: 1}),
  },
  {requiredKeys: []},
);

const journal = fc.record({
  folderNames: fc.array(text, {maxLength: 3}),
  entries: fc.array(
    fc.record({
      title: fc.option(text),
      folderIndex: fc.nat(3),
      isResponse: fc.boolean(),
      isTrashed: fc.boolean(),
      hasDeletedPage: fc.boolean(),
      pages: fc.array(page, {minLength: 1, maxLength: 4}),
    }),
    {maxLength: 20, size: 'max'},
  ),
});

async function buildJournal({folderNames, entries}) {
  const {database, clock} = await openJournal();
  const folders = [];
  for (const name of folderNames) {
    folders.push(
      await database.write(session => createFolder(session, `F${name}`)),
    );
  }
  for (const [index, options] of entries.entries()) {
    clock.time += 1;
    const prompt = {...PROMPT, slot: index + 1};
    const {entry, pages} = await addEntry(database, {
      title: options.title,
      folderId: folders[options.folderIndex]?.id ?? null,
      prompt: options.isResponse && {...prompt, id: getPromptId(prompt)},
      pages: options.pages,
    });
    await database.write(async session => {
      if (options.isResponse) {
        await insertPromptSet(session, {...prompt, prompts: []});
      }
      if (options.hasDeletedPage) {
        await deletePage(session, pages[0].id);
      }
      if (options.isTrashed) {
        await trashEntry(session, entry.id);
      }
    });
  }
  return database;
}

function checkProperty(predicate) {
  return fc.assert(fc.asyncProperty(journal, predicate), {
    seed: 7,
    numRuns: 25,
  });
}

test('restoring a backup into an empty journal gives an equal journal', () =>
  checkProperty(async description => {
    const source = await buildJournal(description);
    const {database} = await openJournal();

    await restoreArchive(database, await createArchive(source));

    expect(await readJournal(database)).toEqual(await readJournal(source));
  }));

test('restoring a backup into its own journal changes nothing', () =>
  checkProperty(async description => {
    const database = await buildJournal(description);
    const expectedJournal = await readJournal(database);

    const result = await restoreArchive(
      database,
      await createArchive(database),
    );

    expect(result.hasChanges).toBe(false);
    expect(await readJournal(database)).toEqual(expectedJournal);
  }));

test('restores pages that span members and contain zip signatures', async () => {
  const source = await openJournal();
  const strokesBlob = new Uint8Array(
    Buffer.alloc(200000, 'PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06'),
  );
  await addEntry(source.database, {pages: Array(5).fill({strokesBlob})});
  const {database} = await openJournal();

  await restoreArchive(database, await createArchive(source.database));

  const {pages} = await readJournal(database);
  expect(
    pages.map(row => Buffer.compare(row.strokesBlob, strokesBlob)),
  ).toEqual([0, 0, 0, 0, 0]);
});
