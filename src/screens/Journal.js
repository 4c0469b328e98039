import {observer} from 'mobx-react';
import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet, View} from 'react-native';
import {SheetProvider} from 'react-native-actions-sheet';
import {Snackbar} from '../components/controls/snackbar';
import {useStores} from '../stores/stores_context';
import {LockScreen} from './lock/Lock';
import {CrashScreen} from './recovery/Crash';
import {RootStack} from './stacks/RootStack';

/** The open journal. It stays mounted under the lock, so unlocking returns to the same page. */
export const Journal = observer(function JournalView() {
  const {editor, lock} = useStores();
  return (
    <>
      {/* A view that is flattened only while unlocked would move the native stack. */}
      <View
        collapsable={false}
        aria-hidden={lock.isLocked}
        style={styles.content}>
        <ErrorBoundary
          FallbackComponent={CrashScreen}
          onError={() => editor.flush()}>
          <SheetProvider>
            <RootStack />
          </SheetProvider>
        </ErrorBoundary>
        <Snackbar />
      </View>
      {lock.isLocked && <LockScreen />}
    </>
  );
});

const styles = StyleSheet.create({content: {flex: 1}});
