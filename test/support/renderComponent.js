import { AppProviders } from '../../src/components/AppProviders';
import { AppShell } from '../../src/components/AppShell';
import { createAppStore } from '../../src/store/createAppStore';
import { createTestServices, renderWithServices } from './renderWithServices';

/** Renders `element` in the app's providers and shell, without navigation, and returns the store. */
export async function renderComponent(element, serviceOptions) {
  const services = createTestServices(serviceOptions);
  const store = createAppStore(services);
  store.setState({ isLoaded: true });
  await renderWithServices(
    <AppProviders store={store}>
      <AppShell>{element}</AppShell>
    </AppProviders>,
    services,
  );
  return store;
}
