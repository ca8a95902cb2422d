import { buildData } from '../support/builders';
import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';

/** Renders the app on its Settings tab. The options are those of `renderApp`. */
export async function renderSettings({ settings, data = buildData({ settings }), services } = {}) {
  const renderedServices = await renderApp({ data, services });
  await pressControl('Settings', 'tab');
  return renderedServices;
}
