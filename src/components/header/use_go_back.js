import {useNavigation} from '@react-navigation/native';

/** Returns a function that closes this screen; a double tap does not close the next one too. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
