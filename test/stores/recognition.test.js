import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {when} from 'mobx';
import {IDLE_DELAY_MS} from '../../src/stores/Recognition';
import {createInk, launchJournal} from '../support/journal_fixture';
import {createSqliteDriver} from '../support/sqlite_driver';
import {createMemoryStorage} from '../support/test_services';

const INK = createInk('river');
const OTHER_INK = createInk('mountain');

let recognizer;
let journal;

async function launch(options) {
  journal = await launchJournal({recognizer, ...options});
}

async function addInkPage(strokesBlob = INK) {
  return (await journal.addEntry({pages: [{strokesBlob}]})).pageIds[0];
}

const waitForQueue = () => jest.advanceTimersByTimeAsync(IDLE_DELAY_MS + 100);

async function readText(pageId) {
  return (await journal.readPage(pageId)).recognisedText;
}

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  recognizer = {
    requiresConsent: false,
    prepare: jest.fn(async () => {}),
    recogniseLines: jest.fn(async lines => lines.map(() => 'river')),
  };
});

afterEach(() => jest.useRealTimers());

describe('the queue', () => {
  beforeEach(() => launch());

  test('recognises each line after a pause', async () => {
    const pageId = await addInkPage(createInk('first line\nsecond line'));

    await waitForQueue();

    expect(await readText(pageId)).toBe('river\nriver');
  });

  test('does not run during continuous writing', async () => {
    const pageId = await addInkPage();

    for (let saveCount = 0; saveCount < 10; saveCount += 1) {
      await jest.advanceTimersByTimeAsync(1000);
      await journal.editPage(pageId, {
        strokesBlob: createInk(`word ${saveCount}`),
      });
    }

    expect(recognizer.recogniseLines).not.toHaveBeenCalled();
  });

  test('leaves a page queued when the app goes inactive during its run', async () => {
    const pageId = await addInkPage();
    const stopWatching = when(
      () => journal.recognition.status === 'recognising',
      () => journal.lifecycle.setAppState('background'),
    );
    await waitForQueue();
    stopWatching();
    expect(recognizer.recogniseLines).not.toHaveBeenCalled();

    journal.lifecycle.setAppState('active');
    await waitForQueue();

    expect(await readText(pageId)).toBe('river');
  });

  test('leaves a backlog until the editor closes', async () => {
    await addInkPage();
    await addInkPage();
    const {id: entryId} = await journal.addEntry({pages: [{strokesBlob: INK}]});
    await journal.editor.open({entryId}, 768);
    await waitForQueue();
    expect(recognizer.recogniseLines).toHaveBeenCalledTimes(1);

    await journal.editor.close();
    await waitForQueue();

    expect(recognizer.recogniseLines).toHaveBeenCalledTimes(3);
  });

  test('changes neither updatedAt nor the revision', async () => {
    const pageId = await addInkPage();
    const {updatedAt, revision} = await journal.readPage(pageId);

    await waitForQueue();

    expect(await journal.readPage(pageId)).toMatchObject({
      recognisedText: 'river',
      updatedAt,
      revision,
    });
  });

  test('discards a result for ink that has changed since', async () => {
    let resolveRecognition;
    recognizer.recogniseLines.mockImplementationOnce(
      () => new Promise(resolve => (resolveRecognition = resolve)),
    );
    const pageId = await addInkPage();
    await waitForQueue();
    await journal.editPage(pageId, {strokesBlob: OTHER_INK});

    resolveRecognition(['stale']);
    await jest.advanceTimersByTimeAsync(100);
    expect(await readText(pageId)).toBeNull();

    await waitForQueue();
    expect(await readText(pageId)).toBe('river');
  });

  test('retries a failure only after the next edit', async () => {
    recognizer.recogniseLines.mockRejectedValueOnce(new Error('Failed'));
    const pageId = await addInkPage();
    await waitForQueue();
    await waitForQueue();
    expect(await readText(pageId)).toBeNull();

    await journal.editPage(pageId, {strokesBlob: OTHER_INK});
    await waitForQueue();

    expect(await readText(pageId)).toBe('river');
  });

  test('continues past an undecodable page', async () => {
    const pageId = await addInkPage();
    await jest.advanceTimersByTimeAsync(10);
    await addInkPage(Uint8Array.of(1, 2, 3));

    await waitForQueue();

    expect(await readText(pageId)).toBe('river');
  });

  test('keeps pages queued while the recognizer is unavailable', async () => {
    recognizer.prepare.mockRejectedValueOnce(new Error('Offline'));
    const pageId = await addInkPage();
    await waitForQueue();
    expect(journal.recognition.status).toBe('unavailable');

    journal.recognition.runNow();
    await waitForQueue();

    expect(await readText(pageId)).toBe('river');
  });

  test('does not report an unreadable journal as an unavailable recognizer', async () => {
    await addInkPage();
    journal.registry.setState('disk', 'unreadable');

    await waitForQueue();

    expect(journal.recognition.status).toBe('idle');
  });

  test('stops when a result cannot be stored', async () => {
    await addInkPage();
    journal.registry.setState('disk', 'full');

    await waitForQueue();
    await waitForQueue();

    expect(recognizer.recogniseLines).toHaveBeenCalledTimes(1);
  });
});

test('the queue survives a restart', async () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dayleaf-queue-'));
  const database = createSqliteDriver(path.join(directory, 'journal.sqlite'));
  await launch({database});
  const pageId = await addInkPage();
  journal.lifecycle.setAppState('background');

  await launch({database});
  await waitForQueue();

  expect(await readText(pageId)).toBe('river');
  fs.rmSync(directory, {recursive: true});
});

describe('where consent is required', () => {
  let settingsStorage;

  beforeEach(() => {
    recognizer.requiresConsent = true;
    settingsStorage = createMemoryStorage();
    return launch({settingsStorage});
  });

  test('the recognizer is not initialised without it', async () => {
    await addInkPage();
    journal.recognition.runNow();

    await waitForQueue();

    expect(recognizer.prepare).not.toHaveBeenCalled();
    expect(recognizer.recogniseLines).not.toHaveBeenCalled();
  });

  test('earlier pages are recognised once it is granted', async () => {
    const pageIds = [await addInkPage(), await addInkPage()];
    await waitForQueue();

    await journal.recognition.setConsent(true);
    await waitForQueue();

    expect(await Promise.all(pageIds.map(readText))).toEqual([
      'river',
      'river',
    ]);
  });

  test('withdrawing it stops recognition', async () => {
    await journal.recognition.setConsent(true);
    await journal.recognition.setConsent(false);

    await addInkPage();
    await waitForQueue();

    expect(recognizer.recogniseLines).not.toHaveBeenCalled();
  });

  test('it survives a restart', async () => {
    await journal.recognition.setConsent(true);

    await launch({settingsStorage});

    expect(journal.recognition.isEnabled).toBe(true);
  });
});
