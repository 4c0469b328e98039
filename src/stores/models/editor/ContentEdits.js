import {getEnv, types} from 'mobx-state-tree';
import {updatePageMode} from '../../../database/repositories/page_repository';

/** Edits to the ink, text and spacing of an open entry's pages. Each applies at once. */
export const ContentEdits = types.model('ContentEdits').actions(self => {
  const {database} = getEnv(self);

  /** Records `undo(page)` and `redo(page)`, which open their page first. */
  function recordEdit(pageId, {undo, redo, mergeKey}) {
    const applyToPage = editPage => async () => {
      // No await for a loaded page, so that the next edit finds this one applied.
      const page = self.getLoadedPage(pageId) ?? (await self.loadPage(pageId));
      if (page) {
        self.showPage(self.pageIds.indexOf(pageId));
        editPage(page);
        self.scheduleSave();
      }
    };
    self.history.record({
      pageId,
      isContentEdit: true,
      undo: applyToPage(undo),
      redo: applyToPage(redo),
      mergeKey: mergeKey && `${mergeKey}:${pageId}`,
    });
    self.scheduleSave();
  }

  function getEditablePage(pageId) {
    const page = self.getLoadedPage(pageId);
    return page?.isReadOnly ? null : page;
  }

  return {
    addStroke(pageId, stroke) {
      const editedPage = getEditablePage(pageId);
      if (editedPage) {
        editedPage.insertStrokes([stroke]);
        recordEdit(pageId, {
          undo: page => page.removeStrokes([stroke]),
          redo: page => page.insertStrokes([stroke]),
        });
      }
    },

    /** `strokes` are all those of one eraser gesture. */
    eraseStrokes(pageId, strokes) {
      const editedPage = getEditablePage(pageId);
      if (editedPage && strokes.length > 0) {
        editedPage.removeStrokes(strokes);
        recordEdit(pageId, {
          undo: page => page.insertStrokes(strokes),
          redo: page => page.removeStrokes(strokes),
        });
      }
    },

    setText(pageId, text) {
      const editedPage = getEditablePage(pageId);
      if (editedPage && editedPage.typedText !== text) {
        const previousText = editedPage.typedText;
        editedPage.setText(text);
        recordEdit(pageId, {
          undo: page => page.replaceText(previousText),
          redo: page => page.replaceText(text),
          mergeKey: 'text',
        });
      }
    },

    /** Sets the line spacing of the open page alone. */
    setLineSpacing(lineSpacing) {
      const editedPage = getEditablePage(self.page.id);
      if (editedPage) {
        const previousSpacing = editedPage.lineSpacing;
        editedPage.setLineSpacing(lineSpacing);
        recordEdit(editedPage.id, {
          undo: page => page.setLineSpacing(previousSpacing),
          redo: page => page.setLineSpacing(lineSpacing),
          mergeKey: 'lineSpacing',
        });
      }
    },

    /** The mode is not content: it makes no revision, and a failed write loses no work. */
    async setMode(mode) {
      const {id} = self.page;
      if (mode === self.mode) {
        return;
      }
      self.page.setMode(mode);
      await database
        .write(session => updatePageMode(session, id, mode), {
          origin: 'derived',
        })
        .catch(() => {});
    },
  };
});
