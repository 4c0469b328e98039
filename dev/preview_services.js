import AsyncStorage, {
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';
import PromptService from '../src/api/PromptService';
import {createAuthentication} from './stand_ins/authentication';
import {createBilling} from './stand_ins/billing';
import {browserDatabase} from './stand_ins/database';
import DatePicker from './stand_ins/DatePicker';
import {addDiskFailures} from './stand_ins/disk_failures';
import {documentPicker} from './stand_ins/document_picker';
import {createFiles} from './stand_ins/files';
import {fonts} from './stand_ins/fonts';
import MenuView from './stand_ins/MenuView';
import {createRecognizer} from './stand_ins/recognizer';
import {createShare} from './stand_ins/share';
import StylusView from './stand_ins/StylusView';
import {createSyncStore} from './stand_ins/sync_store';
import {textRenderer} from './stand_ins/text_renderer';
import {toast} from './stand_ins/toast';

export function createPreviewServices(
  registry,
  {promptServerUrl, entitlement},
) {
  const storage = AsyncStorage;
  const files = createFiles();
  return {
    billing: createBilling(registry, {storage, entitlement}),
    // IndexedDB: the default export is limited to 5 MB in a browser.
    syncStore: createSyncStore(registry, {
      storage: createAsyncStorage('fakeCloud'),
    }),
    recognizer: createRecognizer(registry),
    authentication: createAuthentication(registry),
    ...addDiskFailures(registry, {database: browserDatabase, files}),
    share: createShare(registry, files),
    settingsStorage: storage,
    promptService: new PromptService({baseUrl: promptServerUrl}),
    documentPicker,
    textRenderer,
    fonts,
    toast,
    views: {DatePicker, MenuView, StylusView},
  };
}
