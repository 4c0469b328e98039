import {reaction} from 'mobx';
import {
  addDisposer,
  flow,
  getEnv,
  getRoot,
  isAlive,
  types,
} from 'mobx-state-tree';
import {
  getNextPageToRecognise,
  updateRecognisedText,
} from '../database/repositories/page_repository';
import {recognisePage} from '../recognition/recognise_page';

const STORAGE_KEY = 'recognitionConsent';

// Longer than the editor's save interval, so it elapses only in a pause.
export const IDLE_DELAY_MS = 2000;

/**
 * Recognises handwriting in the background. The queue is the pages whose
 * `needsRecognition` is set, so it survives a restart.
 */
export const Recognition = types
  .model('Recognition', {
    /** 'unknown' until the user has answered. */
    consent: types.optional(
      types.enumeration(['unknown', 'granted', 'declined']),
      'unknown',
    ),
    /** 'unavailable' means that the recognizer could not be prepared. */
    status: types.optional(
      types.enumeration(['idle', 'preparing', 'recognising', 'unavailable']),
      'idle',
    ),
  })
  .views(self => ({
    get requiresConsent() {
      return getEnv(self).services.recognizer.requiresConsent;
    },

    get isEnabled() {
      return !self.requiresConsent || self.consent === 'granted';
    },
  }))
  .actions(self => {
    const {database, services} = getEnv(self);
    const {recognizer, settingsStorage} = services;
    let timer = null;
    let isRunning = false;
    let isPrepared = false;

    const isEditorOpen = () => Boolean(getRoot(self).editor.openEntry);

    // A pending timer means that there has been an edit since the run began.
    const canContinue = () =>
      isAlive(self) &&
      self.isEnabled &&
      getRoot(self).lifecycle.isActive &&
      timer === null;

    function scheduleRun(delay) {
      clearTimeout(timer);
      timer = setTimeout(() => {
        timer = null;
        if (isRunning) {
          scheduleRun(IDLE_DELAY_MS);
        } else {
          runQueue();
        }
      }, delay);
    }

    function reportStatus(status) {
      if (isAlive(self)) {
        self.setStatus(status);
      }
    }

    async function recogniseAndStore({id: pageId, revision, strokesBlob}) {
      // Null takes the page out of the queue until its next edit.
      let recognisedText = null;
      try {
        recognisedText = await recognisePage(
          recognizer,
          strokesBlob,
          canContinue,
        );
      } catch (error) {
        if (error.code === 'cancelled' && !canContinue()) {
          return;
        }
      }
      await database.write(
        session =>
          updateRecognisedText(session, {pageId, revision, recognisedText}),
        {origin: 'derived'},
      );
    }

    async function processPages() {
      while (canContinue()) {
        const page = await database.read(getNextPageToRecognise);
        if (!page || !canContinue()) {
          return;
        }
        if (!isPrepared) {
          reportStatus('preparing');
          await recognizer.prepare();
          isPrepared = true;
          continue;
        }
        reportStatus('recognising');
        await recogniseAndStore(page);
        // A backlog waits for the editor to close: each pause takes one page.
        if (isAlive(self) && isEditorOpen()) {
          return;
        }
      }
    }

    const hasPreparationFailed = () =>
      isAlive(self) && !isPrepared && self.status === 'preparing';

    async function runQueue() {
      isRunning = true;
      try {
        await processPages();
        reportStatus('idle');
      } catch {
        // The page stays queued for the next edit, resume or launch.
        reportStatus(hasPreparationFailed() ? 'unavailable' : 'idle');
      } finally {
        isRunning = false;
      }
    }

    return {
      load: flow(function* () {
        const consent = yield settingsStorage.getItem(STORAGE_KEY);
        if (consent === 'granted' || consent === 'declined') {
          self.consent = consent;
        }
      }),

      start() {
        const {lifecycle} = getRoot(self);
        const scheduleWhenIdle = () => scheduleRun(IDLE_DELAY_MS);
        addDisposer(
          self,
          database.subscribe(({origin, entryIds}) => {
            if (origin !== 'derived' && entryIds.length > 0) {
              scheduleWhenIdle();
            }
          }),
        );
        addDisposer(
          self,
          reaction(() => lifecycle.isActive, scheduleWhenIdle),
        );
        addDisposer(self, reaction(isEditorOpen, scheduleWhenIdle));
        addDisposer(self, () => clearTimeout(timer));
        scheduleWhenIdle();
      },

      setStatus(status) {
        self.status = status;
      },

      /** Works through the queue without waiting for a pause. */
      runNow() {
        scheduleRun(0);
      },

      setConsent: flow(function* (isGranted) {
        const consent = isGranted ? 'granted' : 'declined';
        try {
          yield settingsStorage.setItem(STORAGE_KEY, consent);
          self.consent = consent;
          self.runNow();
        } catch {
          getRoot(self).notices.show(
            'That choice couldn’t be saved. Please try again.',
          );
        }
      }),
    };
  });
