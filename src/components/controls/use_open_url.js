import {Linking} from 'react-native';
import {useStores} from '../../stores/stores_context';

/** Returns a function that opens a URL outside the app and reports a failure. */
export function useOpenUrl() {
  const {notices} = useStores();
  return url =>
    Linking.openURL(url).catch(() =>
      notices.show('That page couldn’t be opened on this device.'),
    );
}
