import {configure, renderAsync, screen} from '@testing-library/react-native';
import {createRegistry} from '../../dev/panel/registry';
import App from '../../src/screens/App';
import {createTestServices} from './test_services';

// The default of 1 s for findBy and waitFor is too short on a busy machine.
configure({asyncUtilTimeout: 20000});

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
  await screen.findAllByRole(/button|tab/);
  return {services, registry};
}
