import {renderAsync, screen} from '@testing-library/react-native';
import {createRegistry} from '../../dev/panel/registry';
import App from '../../src/screens/App';
import {createTestServices} from './test_services';

const LAUNCH_TIMEOUT_MS = 10000;

/**
 * Renders the whole app, with the options of `createTestServices`, and waits
 * until its first screen offers a control. Returns `{services, registry}`.
 */
export async function renderApp({
  registry = createRegistry(),
  ...options
} = {}) {
  const services = createTestServices({registry, ...options});
  await renderAsync(<App services={services} />);
  await screen.findAllByRole(/button|tab/, {}, {timeout: LAUNCH_TIMEOUT_MS});
  return {services, registry};
}
