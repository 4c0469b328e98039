/** The entry of debug builds: the real adapters, with fake purchases and sync. */
import {AppRegistry, DevSettings, NativeModules} from 'react-native';
import {name as appName} from '../app.json';
import {createPlatformServices} from '../src/platform/services';
import App from '../src/screens/App';
import DevPanel from './panel/DevPanel';
import {createRegistry} from './panel/registry';
import {DEFAULT_PORTS} from './ports';
import {seedSampleJournal} from './sample_journal/seed';
import {createBilling} from './stand_ins/billing';
import {addDiskFailures} from './stand_ins/disk_failures';
import {createSyncStore} from './stand_ins/sync_store';

/** The prompt server runs on the computer that serves the bundle. */
function getPromptServerUrl() {
  const {scriptURL} = NativeModules.SourceCode.getConstants();
  return `http://${new URL(scriptURL).hostname}:${DEFAULT_PORTS.api}`;
}

const registry = createRegistry();
const platformServices = createPlatformServices({
  promptServerUrl: getPromptServerUrl(),
});
const storage = platformServices.settingsStorage;
const services = {
  ...platformServices,
  billing: createBilling(registry, {storage}),
  syncStore: createSyncStore(registry, {storage}),
  ...addDiskFailures(registry, platformServices),
};

registry.addAction({
  name: 'journal.seed',
  label: 'Fill an empty journal with samples',
  async run() {
    await seedSampleJournal(services);
    DevSettings.reload();
  },
});

function DebugApp() {
  return (
    <>
      <App services={services} />
      <DevPanel registry={registry} />
    </>
  );
}

AppRegistry.registerComponent(appName, () => DebugApp);
