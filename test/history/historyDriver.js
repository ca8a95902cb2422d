import { buildData } from '../support/builders';
import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';

/** Launches the app on `buildData(dataOptions)`, on 11 January 2027, and opens History. */
export async function openHistory(dataOptions) {
  const services = await renderApp({ data: buildData(dataOptions) });
  await pressControl('History', 'tab');
  return services;
}
