import {getRoot, types} from 'mobx-state-tree';

// A control reports its press shortly after the touch has ended.
const PRESS_DELAY_MS = 200;

/** What the stylus and fingers have done during this visit to the editor. */
export const InputState = types
  .model('InputState', {
    isStylusDown: false,
    hasDraggedFinger: false,
  })
  .views(self => ({
    get isFingerHintVisible() {
      const {drawWithFinger, hasSeenStylus, isFingerHintDismissed} =
        getRoot(self).settings;
      return (
        self.hasDraggedFinger &&
        !(drawWithFinger || hasSeenStylus || isFingerHintDismissed)
      );
    },
  }))
  .actions(self => {
    // The latest touch on a control. It is a palm if it overlaps a stylus stroke.
    let controlTouch = {isPalm: false, endTime: 0};

    function isPalmPress() {
      const isRecent = Date.now() - controlTouch.endTime < PRESS_DELAY_MS;
      return self.isStylusDown || (controlTouch.isPalm && isRecent);
    }

    return {
      setStylusDown(isStylusDown) {
        const {settings} = getRoot(self);
        self.isStylusDown = isStylusDown;
        controlTouch.isPalm ||= controlTouch.endTime === Infinity;
        if (!settings.hasSeenStylus) {
          settings.update({hasSeenStylus: true});
        }
      },

      beginControlTouch() {
        controlTouch = {isPalm: self.isStylusDown, endTime: Infinity};
      },

      endControlTouch() {
        controlTouch.endTime = Date.now();
      },

      isPalmPress,

      reportFingerDrag() {
        self.hasDraggedFinger = true;
      },

      /** Either answer ends the hint. */
      setFingerDrawing(drawWithFinger) {
        getRoot(self).settings.update({
          drawWithFinger,
          isFingerHintDismissed: true,
        });
      },

      reset() {
        self.isStylusDown = false;
        self.hasDraggedFinger = false;
        controlTouch = {isPalm: false, endTime: 0};
      },
    };
  });
