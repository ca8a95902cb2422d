import { fireEvent, screen } from '@testing-library/react-native';

import { buildData } from '../support/builders';
import { advanceTimers, renderApp } from '../support/renderApp';

/** Presses the control, and runs the work that it starts. */
export async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(100);
}

export const pressButton = (name) => pressControl('button', name);

/** Renders the app on its Settings tab. The options are those of `renderApp`. */
export async function renderSettings({ settings, data = buildData({ settings }), services } = {}) {
  const renderedServices = await renderApp({ data, services });
  await pressControl('tab', 'Settings');
  return renderedServices;
}
