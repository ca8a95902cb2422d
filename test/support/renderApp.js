import { App } from '../../App';
import { seedStorage } from '../../dev/seedStorage';
import { navigationRef } from '../../src/components/navigationRef';
import { createTestServices, renderWithServices } from './renderWithServices';

/**
 * Renders the real App on stand-ins and returns the services once it has loaded.
 * - `data`: `{ settings, exercises, routineDays, checkIns, sessions }`; omit it for a new install.
 * - `services`: options of `createStandInServices`, such as `now`, `preferences` or a service.
 *   To relaunch, call `screen.unmount()` and pass the services of the first render.
 */
export async function renderApp({ data, services: serviceOptions } = {}) {
  const services = createTestServices(serviceOptions);
  if (data) await seedStorage(services.storage, data);
  await renderWithServices(<App services={services} />, services);
  return services;
}

export function getRouteName() {
  return navigationRef.getCurrentRoute().name;
}
