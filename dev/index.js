import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createBrowserServices } from './browser/createBrowserServices';
import { createDevControls } from './browser/createDevControls';
import './browser/safeArea.css';
import { DevPage } from './panel/DevPage';

const DEV_PAGE_MIN_WIDTH = 760;

function startApp(services) {
  registerRootComponent(() => <App services={services} />);
}

// A wide window shows the dev panel beside a frame, which loads this entry point at phone size.
if (window.innerWidth >= DEV_PAGE_MIN_WIDTH && window.parent === window) {
  registerRootComponent(DevPage);
} else {
  const services = createBrowserServices();
  window.setlightDev = createDevControls(services);

  // A journey defines this function to prepare storage and the clock before the first render.
  Promise.resolve(window.prepareSetlight?.()).then(() => startApp(services));
}
