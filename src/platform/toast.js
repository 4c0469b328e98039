import Toast from 'react-native-simple-toast';

export const toast = {
  show: message => Toast.show(message, Toast.SHORT),
};
