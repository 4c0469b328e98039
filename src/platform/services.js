import AsyncStorage from '@react-native-async-storage/async-storage';
import {MenuView} from '@react-native-menu/menu';
import {Platform} from 'react-native';
import DatePicker from 'react-native-date-picker';

import PromptService from '../api/PromptService';
import {authentication} from './authentication';
import {createPlayBilling} from './billing/play_billing';
import {createStoreKitBilling} from './billing/store_kit_billing';
import {database} from './database';
import {documentPicker} from './document_picker';
import {files} from './files';
import {fonts} from './fonts';
import {recognizer} from './recognizer';
import {share} from './share';
import {StylusView} from './stylus_view';
import {createSyncStore} from './sync_store';
import {textRenderer} from './text_renderer';
import {toast} from './toast';

/** Builds the `services` prop of App from the device's real capabilities. */
export function createPlatformServices({promptServerUrl}) {
  return {
    authentication,
    billing:
      Platform.OS === 'ios' ? createStoreKitBilling() : createPlayBilling(),
    database,
    documentPicker,
    files,
    fonts,
    promptService: new PromptService({baseUrl: promptServerUrl}),
    recognizer,
    settingsStorage: AsyncStorage,
    share,
    syncStore: createSyncStore(),
    textRenderer,
    toast,
    views: {DatePicker, MenuView, StylusView},
  };
}
