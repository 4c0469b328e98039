import {flow, getEnv, getRoot, getSnapshot, types} from 'mobx-state-tree';
import {mergeLatestFields} from '../database/records/record_merge';
import {PAPER_COLOUR} from '../ink/tools';
import {
  MAX_CUSTOM_COLOURS,
  parseSettings,
  selectSharedSettings,
  SHARED_FIELDS,
} from '../utils/settings_schema';
import {readStoredJson} from '../utils/stored_json';

const STORAGE_KEY = 'settings';

const isSameValue = (first, second) =>
  JSON.stringify(first) === JSON.stringify(second);

/** Paper and tool settings, with one property for each field of the settings schema. */
export const Settings = types
  .model(
    'Settings',
    Object.fromEntries(
      Object.entries(parseSettings({})).map(([field, defaultValue]) => [
        field,
        types.optional(types.frozen(), defaultValue),
      ]),
    ),
  )
  .views(self => ({
    get paper() {
      const {pageColour, rulingColour, inkColour, rulingStyle, lineSpacing} =
        self;
      return {pageColour, rulingColour, inkColour, rulingStyle, lineSpacing};
    },

    get canAddCustomColour() {
      return self.customColours.length < MAX_CUSTOM_COLOURS;
    },

    get sharedSnapshot() {
      return selectSharedSettings(self);
    },

    /** Returns `{tool, colour, width}`, as a new stroke of `tool` takes them. */
    getToolStyle(tool) {
      const colour =
        tool === 'whiteInk'
          ? PAPER_COLOUR
          : self.toolColours[tool] ?? self.inkColour;
      return {tool, colour, width: self.toolWidths[tool]};
    },
  }))
  .actions(self => {
    const {settingsStorage} = getEnv(self).services;

    function assignFields(changes) {
      const settings = parseSettings({...getSnapshot(self), ...changes});
      const changedFields = Object.keys(settings).filter(
        field => !isSameValue(self[field], settings[field]),
      );
      changedFields.forEach(field => {
        self[field] = settings[field];
      });
      return changedFields;
    }

    function saveSettings() {
      return settingsStorage.setItem(
        STORAGE_KEY,
        JSON.stringify(getSnapshot(self)),
      );
    }

    return {
      load: flow(function* () {
        assignFields(yield readStoredJson(settingsStorage, STORAGE_KEY));
      }),

      update(changes) {
        const changedFields = assignFields(changes);
        if (changedFields.length === 0) {
          return;
        }
        const fieldTimes = {...self.fieldTimes};
        const time = getEnv(self).database.getTime();
        for (const field of changedFields.filter(name => name in fieldTimes)) {
          fieldTimes[field] = Math.max(time, fieldTimes[field] + 1);
        }
        assignFields({fieldTimes});
        const {notices} = getRoot(self);
        saveSettings().catch(() =>
          notices.showFailure(
            'Your settings couldn’t be saved. Storage may be full.',
          ),
        );
      },

      /**
       * Takes each field that changed later in `snapshot`, another device's
       * `sharedSnapshot`, and resolves once stored. Equal times are ordered by
       * value, so that every device chooses alike.
       */
      mergeSharedSnapshot(snapshot) {
        assignFields(
          mergeLatestFields(
            self.sharedSnapshot,
            parseSettings(snapshot),
            SHARED_FIELDS,
          ),
        );
        return saveSettings();
      },

      /** Sets the colour of typed text, and returns the pen and pencil to it. */
      setInkColour(inkColour) {
        self.update({
          inkColour,
          toolColours: {...self.toolColours, pen: null, pencil: null},
        });
      },

      setToolWidth(tool, width) {
        self.update({toolWidths: {...self.toolWidths, [tool]: width}});
      },

      /** A colour that is already recent keeps its position, so swatches do not move under the pen. */
      setToolColour(tool, colour) {
        self.update({
          toolColours: {...self.toolColours, [tool]: colour},
          recentColours: self.recentColours.includes(colour)
            ? self.recentColours
            : [colour, ...self.recentColours],
        });
      },

      addCustomColour(colour) {
        self.update({customColours: [...self.customColours, colour]});
      },

      removeCustomColour(colour) {
        self.update({
          customColours: self.customColours.filter(other => other !== colour),
        });
      },
    };
  });
