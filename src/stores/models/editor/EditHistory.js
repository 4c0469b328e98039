import {flow, types} from 'mobx-state-tree';

const MAX_STEP_COUNT = 300;
const MERGE_INTERVAL_MS = 1500;

/**
 * Undo and redo stacks. A step is `{pageId, undo, redo, isContentEdit, mergeKey}`;
 * `undo` and `redo` may be async. Steps with one `mergeKey` and no pause between
 * them, such as keystrokes, become one.
 */
export const EditHistory = types
  .model('EditHistory', {canUndo: false, canRedo: false})
  .actions(self => {
    let undoSteps = [];
    let redoSteps = [];
    let mergeDeadline = 0;

    function updateAvailability() {
      self.canUndo = undoSteps.length > 0;
      self.canRedo = redoSteps.length > 0;
    }

    const transferStep = flow(function* (step, applyStep, source, target) {
      const index = source.lastIndexOf(step);
      if (index === -1) {
        return;
      }
      mergeDeadline = 0;
      // Moved first, so that an edit made meanwhile is recorded after it.
      source.splice(index, 1);
      target.push(step);
      try {
        yield Promise.resolve(applyStep());
      } catch (error) {
        target.pop();
        source.splice(index, 0, step);
        throw error;
      } finally {
        updateAvailability();
      }
    });

    return {
      record(step) {
        const lastStep = self.getUndoStep();
        if (
          step.mergeKey &&
          step.mergeKey === lastStep?.mergeKey &&
          Date.now() < mergeDeadline
        ) {
          lastStep.redo = step.redo;
        } else {
          undoSteps.push(step);
        }
        if (undoSteps.length > MAX_STEP_COUNT) {
          undoSteps.shift();
        }
        mergeDeadline = Date.now() + MERGE_INTERVAL_MS;
        redoSteps = [];
        updateAvailability();
      },

      getUndoStep: () => undoSteps[undoSteps.length - 1],

      getRedoStep: () => redoSteps[redoSteps.length - 1],

      undo: (step = self.getUndoStep()) =>
        transferStep(step, step?.undo, undoSteps, redoSteps),

      redo: (step = self.getRedoStep()) =>
        transferStep(step, step?.redo, redoSteps, undoSteps),

      /** Drops the steps of a page whose content was replaced from elsewhere. */
      forgetPage(pageId) {
        const isKept = step => step.pageId !== pageId;
        undoSteps = undoSteps.filter(isKept);
        redoSteps = redoSteps.filter(isKept);
        updateAvailability();
      },
    };
  });
