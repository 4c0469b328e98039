import {getEnv, types} from 'mobx-state-tree';
import {decodeStrokes, encodeStrokes} from '../../../ink/codec';
import {createThumbnail} from '../../../ink/thumbnail';
import {UndoableInk} from './UndoableInk';

// Dictation leaves U+FFFC in the input while it listens; U+0000 ends a C string.
const UNSTORED_CHARACTERS = /[\uFFFC\0]/g;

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
    textVersion: 0,
    /** 'corrupt' or 'newerVersion' if the strokesBlob is undecodable. */
    errorCode: null,
    hasInk: false,
    isLoaded: false,
    isDirty: false,
    wasEdited: false,
    /** While a gesture lasts, returns its stroke so far, or null. */
    getLiveStroke: null,
    undoableInk: new UndoableInk(),
  }))
  .views(self => ({
    get isReadOnly() {
      return self.errorCode !== null;
    },

    get hasContent() {
      return self.hasInk || self.typedText !== '' || self.isReadOnly;
    },

    get isUnsaved() {
      return self.isDirty || self.getLiveStroke !== null;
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

    return {
      load(row) {
        const {revision, width, height, lineSpacing, mode, typedText} = row;
        Object.assign(self, {revision, width, height, lineSpacing, mode});
        self.typedText = typedText;
        self.undoableInk.load(decodeOrReport(row.strokesBlob));
        self.hasInk = self.getInk().strokeCount > 0;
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
        self.hasInk = self.getInk().strokeCount > 0;
      },

      insertStrokes(strokes) {
        self.undoableInk.insert(strokes);
        self.lineSpacing ??= settings.lineSpacing;
        self.markChanged();
      },

      removeStrokes(strokes) {
        self.undoableInk.remove(strokes);
        self.markChanged();
      },

      setText(typedText) {
        self.typedText = typedText;
        self.markChanged();
      },

      replaceText(typedText) {
        self.setText(typedText);
        self.textVersion += 1;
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

      setLiveStrokeGetter(getLiveStroke) {
        self.getLiveStroke = getLiveStroke;
      },

      /**
       * Returns `{row, changeCount}` for `markSaved`, or null if nothing has
       * changed. The row includes the stroke in progress.
       */
      prepareSave() {
        const liveStroke = self.getLiveStroke?.();
        if (self.isReadOnly || !(self.isDirty || liveStroke)) {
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
        if (liveStroke) {
          // The stroke may yet be cancelled, so the row is not the final one.
          self.markChanged();
          return {row, changeCount: changeCount - 1};
        }
        return {row, changeCount};
      },

      markSaved(save) {
        self.isDirty = changeCount !== save.changeCount;
      },
    };
  });
