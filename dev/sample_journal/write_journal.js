import {
  buildJournalEntry,
  buildResponseEntry,
} from '../../src/database/operations/entry_operations';
import {createFolder} from '../../src/database/operations/folder_operations';
import {addPage} from '../../src/database/operations/page_operations';
import {trashEntry} from '../../src/database/operations/trash_operations';
import {insertPrompt} from '../../src/database/repositories/prompt_repository';
import {memoiseByObject} from '../../src/ink/memoise';
import {DAY_MS, toCalendarDate} from '../../src/utils/dates';
import {getPromptId} from '../../src/utils/ids';
import {createPageContent} from './page_content';
import {createSchedule} from './schedule';

async function buildEntry(session, {date, prompt, title = null}, folderId) {
  if (!prompt) {
    return {
      ...buildJournalEntry({id: session.createId(), date, folderId}),
      title,
    };
  }
  const id = getPromptId({...prompt, date});
  const storedPrompt = {...prompt, id, date, fetchedAt: session.time};
  await insertPrompt(session, storedPrompt);
  return buildResponseEntry(storedPrompt);
}

/**
 * Writes a sample journal of `size` (see createSchedule) on pages of `pageSize`.
 * `sampleRate` is the pen's, in hertz; a lower rate makes a smaller file.
 */
export async function writeSampleJournal(
  session,
  {size, pageSize, sampleRate = 60},
) {
  const getPageContent = memoiseByObject(page =>
    createPageContent(page, {...pageSize, sampleRate}),
  );
  const schedule = createSchedule(size, toCalendarDate(session.time));
  const folderIds = {};
  for (const name of new Set(schedule.flatMap(({folder}) => folder ?? []))) {
    folderIds[name] = (await createFolder(session, name)).id;
  }
  schedule.sort((a, b) => a.date.localeCompare(b.date));
  for (const sample of schedule) {
    const writingTime = new Date(`${sample.date}T${sample.time}`).getTime();
    const pastSession = {...session, time: Math.min(session.time, writingTime)};
    const entry = await buildEntry(
      pastSession,
      sample,
      folderIds[sample.folder],
    );
    for (const page of sample.pages) {
      await addPage(pastSession, {
        entry,
        page: {id: session.createId(), ...getPageContent(page)},
      });
    }
    if (sample.trashedDaysAgo) {
      const time = session.time - sample.trashedDaysAgo * DAY_MS;
      await trashEntry({...session, time}, entry.id);
    }
  }
}
