import {types} from 'mobx-state-tree';
import {AccessibilityInfo} from 'react-native';

const NOTICE_DURATION_MS = 7000;

/** The one short message, such as "Moved to Trash" with Undo, that the Snackbar shows. */
export const Notices = types
  .model('Notices')
  .volatile(() => ({current: null}))
  .actions(self => {
    let dismissalTimer;

    function setNotice(notice) {
      self.dismiss();
      self.current = notice;
      dismissalTimer = setTimeout(self.dismiss, NOTICE_DURATION_MS);
      AccessibilityInfo.announceForAccessibility(notice.message);
    }

    return {
      /** `action`, if given, is `{label, onPress}`. */
      show(message, action) {
        setNotice({message, action});
      },

      /** Also appears inside an open sheet. */
      showFailure(message) {
        setNotice({message, isFailure: true});
      },

      runAction() {
        const action = self.current?.action;
        self.dismiss();
        action?.onPress();
      },

      dismiss() {
        clearTimeout(dismissalTimer);
        self.current = null;
      },

      beforeDestroy() {
        clearTimeout(dismissalTimer);
      },
    };
  });
