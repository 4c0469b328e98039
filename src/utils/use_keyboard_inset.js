import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Returns the height of the window that the keyboard covers; 0 when it is hidden. */
export function useKeyboardInset() {
  const {bottom} = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const isAndroid = Platform.OS === 'android';

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(
        isAndroid ? 'keyboardDidShow' : 'keyboardWillShow',
        ({endCoordinates}) => setHeight(endCoordinates.height),
      ),
      Keyboard.addListener(
        isAndroid ? 'keyboardDidHide' : 'keyboardWillHide',
        () => setHeight(0),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [isAndroid]);

  // Android leaves the navigation bar out of the keyboard's height.
  return height > 0 && isAndroid ? height + bottom : height;
}
