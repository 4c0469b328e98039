/**
 * The browser preview. Query parameters: `journal=week|sample|decade`,
 * `entitlement=none|active|expired`, `panel=hidden`, and the initial value of
 * any stand-in state, such as `disk=full`.
 */
import './console_filter';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import App from '../src/screens/App';
import DevPanel from './panel/DevPanel';
import {createRegistry} from './panel/registry';
import {createPreviewServices} from './preview_services';
import {seedSampleJournal} from './sample_journal/seed';
import {loadFonts} from './stand_ins/fonts';

/** States survive a reload of the same address in the same tab. */
function createPersistentRegistry(query) {
  const storageKey = `states${location.search}`;
  const savedValues = JSON.parse(sessionStorage.getItem(storageKey) ?? '{}');
  const registry = createRegistry({...query, ...savedValues});
  registry.subscribe((name, value) => {
    savedValues[name] = value;
    sessionStorage.setItem(storageKey, JSON.stringify(savedValues));
  });
  return registry;
}

async function startPreview() {
  const query = Object.fromEntries(new URLSearchParams(location.search));
  const registry = createPersistentRegistry(query);
  const services = createPreviewServices(registry, {
    promptServerUrl: import.meta.env.PROMPT_SERVER_URL,
    entitlement: query.entitlement,
  });
  await Promise.all([
    loadFonts(),
    query.journal && seedSampleJournal(services, query.journal),
  ]);

  function Preview() {
    return (
      <>
        <App services={services} />
        {query.panel !== 'hidden' && <DevPanel registry={registry} />}
      </>
    );
  }
  AppRegistry.registerComponent(appName, () => Preview);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
  });
  // For browser tests and the browser's console.
  window.dayleaf = {registry, services};
}

startPreview();
