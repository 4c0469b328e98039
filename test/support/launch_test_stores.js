import {createRegistry} from '../../dev/panel/registry';
import {launchStores} from '../../src/stores/use_launch';
import {createTestServices} from './test_services';

const launches = [];

afterEach(() => Promise.all(launches.splice(0).map(({close}) => close())));

/**
 * Launches the stores, with the options of `createTestServices`, and closes them
 * after the test. Returns `{root, services, registry}`.
 */
export async function launchTestStores({
  registry = createRegistry(),
  ...options
} = {}) {
  const services = createTestServices({registry, ...options});
  const launch = await launchStores(services);
  launches.push(launch);
  return {root: launch.root, services, registry};
}
