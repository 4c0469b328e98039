import {getEnv, types} from 'mobx-state-tree';
import {decodeStrokes, encodeStrokes} from '../../../ink/codec';
import {createThumbnail} from '../../../ink/thumbnail';
import {UndoableInk} from './UndoableInk';

// Dictation leaves U+FFFC in the input while it listens; U+0000 ends a C string.
const UNSTORED_CHARACTERS = /[\uFFFC\0]/g;

let lastTextRevision = 0;

/** Unique across pages, because a reloaded page keeps its id. */
const createTextRevision = () => ++lastTextRevision;

/** One page in the editor, with the environment `{settings}`. Strokes are not observable. */
export const OpenPage = types
  .model('OpenPage', {id: types.string})
  .volatile(() => ({
    /** The stored revision that this content is based on; null if never stored. */
    revision: null,
    width: 0,
    height: 0,
    lineSpacing: null,
    mode: 'ink',
    typedText: '',
    /** Changes when `typedText` is replaced by anything but the input itself. */
    textRevision: 0,
    /** 'corrupt' or 'newerVersion' if the strokesBlob is undecodable. */
    errorCode: null,
    /** As of the last finished gesture; the eraser changes the ink before that. */
    strokeCount: 0,
    isLoaded: false,
    isDirty: false,
    wasEdited: false,
    isGestureActive: false,
    undoableInk: new UndoableInk(),
  }))
  .views(self => ({
    get isReadOnly() {
      return self.errorCode !== null;
    },

    get hasContent() {
      return self.strokeCount > 0 || self.typedText !== '' || self.isReadOnly;
    },

    get isUnsaved() {
      return self.isDirty || self.isGestureActive;
    },

    getInk() {
      return self.undoableInk.ink;
    },
  }))
  .actions(self => {
    const {settings} = getEnv(self);
    let changeCount = 0;

    function decodeOrReport(strokesBlob) {
      try {
        return decodeStrokes(strokesBlob);
      } catch (error) {
        self.errorCode = error.code === 'newerVersion' ? error.code : 'corrupt';
        return [];
      }
    }

    function finishInkChange() {
      self.strokeCount = self.getInk().strokeCount;
      self.isGestureActive = false;
      self.markChanged();
    }

    return {
      load(row) {
        const {revision, width, height, lineSpacing, mode, typedText} = row;
        Object.assign(self, {revision, width, height, lineSpacing, mode});
        self.typedText = typedText;
        self.textRevision = createTextRevision();
        self.undoableInk.load(decodeOrReport(row.strokesBlob));
        self.strokeCount = self.getInk().strokeCount;
        self.isLoaded = true;
      },

      unload() {
        if (self.isLoaded) {
          self.undoableInk.unload();
          self.typedText = '';
          self.isLoaded = false;
        }
      },

      markChanged() {
        changeCount += 1;
        self.isDirty = true;
        self.wasEdited = true;
      },

      insertStrokes(strokes) {
        self.undoableInk.insert(strokes);
        self.lineSpacing ??= settings.lineSpacing;
        finishInkChange();
      },

      removeStrokes(strokes) {
        self.undoableInk.remove(strokes);
        finishInkChange();
      },

      setText(typedText) {
        self.typedText = typedText;
        self.markChanged();
      },

      replaceText(typedText) {
        self.setText(typedText);
        self.textRevision = createTextRevision();
      },

      setLineSpacing(lineSpacing) {
        self.lineSpacing = lineSpacing;
        self.markChanged();
      },

      setMode(mode) {
        self.mode = mode;
      },

      setRevision(revision) {
        self.revision = revision;
      },

      beginGesture() {
        self.isGestureActive = true;
      },

      /**
       * Returns `{row, changeCount}` for `markSaved`, or null if nothing has
       * changed. The row includes `liveStroke`, the stroke in progress, if any.
       */
      prepareSave(liveStroke) {
        self.isGestureActive =
          Boolean(liveStroke) || self.getInk().strokeCount !== self.strokeCount;
        if (self.isReadOnly || !self.isUnsaved) {
          return null;
        }
        const strokes = self.getInk().getStrokes();
        let {lineSpacing} = self;
        if (liveStroke) {
          strokes.push(liveStroke);
          lineSpacing ??= settings.lineSpacing;
        }
        const {id, revision, width, height, mode} = self;
        const typedText = self.typedText.replace(UNSTORED_CHARACTERS, '');
        const content = {width, height, lineSpacing, typedText};
        const row = {
          ...content,
          id,
          revision,
          mode,
          strokesBlob: strokes.length > 0 ? encodeStrokes(strokes) : null,
          thumbnail: createThumbnail({...content, strokes}),
        };
        const save = {row, changeCount};
        if (self.isGestureActive) {
          // The gesture may yet be cancelled, so this row is not the final one.
          self.markChanged();
        }
        return save;
      },

      markSaved(save) {
        self.isDirty = changeCount !== save.changeCount;
      },
    };
  });
