import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';

export const fonts = {
  async readFont(name) {
    const base64 = await (Platform.OS === 'ios'
      ? readFile(`${MainBundlePath}/${name}.ttf`, 'base64')
      : readFileAssets(`fonts/${name}.ttf`, 'base64'));
    return toByteArray(base64);
  },
};
