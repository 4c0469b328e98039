import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {getPromptServerUrl} from './src/platform/build_configuration';
import {createPlatformServices} from './src/platform/services';
import App from './src/screens/App';

const services = createPlatformServices({
  promptServerUrl: getPromptServerUrl(),
});

function Dayleaf() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Dayleaf);
