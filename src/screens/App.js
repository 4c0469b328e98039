import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Screen} from '../components/controls/screen';
import '../components/sheets/sheets';
import {StoresContext} from '../stores/stores_context';
import {useLaunch} from '../stores/use_launch';
import {useTheme} from '../theme/theme';
import {ServicesContext} from '../utils/services_context';
import {Journal} from './Journal';
import {LaunchFailureScreen} from './recovery/LaunchFailure';

export default function App({services}) {
  const {isDark} = useTheme();
  const {root, error, retry} = useLaunch(services);
  return (
    <GestureHandlerRootView style={styles.app}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <ServicesContext.Provider value={services}>
          {root && (
            <StoresContext.Provider value={root}>
              <Journal />
            </StoresContext.Provider>
          )}
          {error && <LaunchFailureScreen error={error} onRetry={retry} />}
          {!root && !error && <Screen />}
        </ServicesContext.Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({app: {flex: 1}});
