import LockIcon from 'lucide-react-native/icons/lock';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/button';
import {MessageState} from '../../components/controls/message_state';
import {ScrollScreen} from '../../components/controls/screen';
import {closeAllSheets} from '../../components/sheets/show_sheet';
import {useStores} from '../../stores/stores_context';

export const LockScreen = observer(function LockView() {
  const {lock} = useStores();

  // Sheets and the keyboard are separate windows, which this screen cannot cover.
  useEffect(() => {
    Keyboard.dismiss();
    closeAllSheets();
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <ScrollScreen>
        <MessageState
          icon={LockIcon}
          title="Dayleaf is locked"
          message="Use your face, fingerprint or passcode to open your journal.">
          <Button
            label="Unlock"
            isBusy={lock.isAuthenticating}
            onPress={() => lock.unlock()}
          />
        </MessageState>
      </ScrollScreen>
    </View>
  );
});
