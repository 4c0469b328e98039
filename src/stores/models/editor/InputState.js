import {getRoot, types} from 'mobx-state-tree';

/** What the stylus and fingers have done during this visit to the editor. */
export const InputState = types
  .model('InputState', {
    isStylusDown: false,
    stylusContactCount: 0,
    hasDraggedFinger: false,
  })
  .views(self => ({
    get hasUsedStylus() {
      return self.stylusContactCount > 0;
    },

    get isFingerDrawing() {
      return getRoot(self).settings.drawWithFinger && !self.hasUsedStylus;
    },

    get isFingerHintVisible() {
      const {drawWithFinger, hasSeenStylus, isFingerHintDismissed} =
        getRoot(self).settings;
      return (
        self.hasDraggedFinger &&
        !(drawWithFinger || hasSeenStylus || isFingerHintDismissed)
      );
    },
  }))
  .actions(self => ({
    setStylusDown(isStylusDown) {
      const {settings} = getRoot(self);
      self.isStylusDown = isStylusDown;
      if (isStylusDown) {
        self.stylusContactCount += 1;
      }
      if (!settings.hasSeenStylus) {
        settings.update({hasSeenStylus: true});
      }
    },

    reportFingerDrag() {
      self.hasDraggedFinger = true;
    },

    reset() {
      self.isStylusDown = false;
      self.stylusContactCount = 0;
      self.hasDraggedFinger = false;
    },
  }));
