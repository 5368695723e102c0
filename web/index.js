// The browser entry point.
import { registerRootComponent } from 'expo';

import App from '../App.js';
import { preloadScreens } from '../src/navigation/routes.js';
import { createWebServices } from '../src/services/web/createWebServices.js';
import { guardDoubleClicks } from './guardDoubleClicks.js';
import { registerServiceWorker } from './registerServiceWorker.js';

// Long enough for the projects list to render first.
const PRELOAD_DELAY_MS = 1000;

const services = {
  ...createWebServices({ serverUrl: window.location.origin }),
  appUpdates: registerServiceWorker(),
};

guardDoubleClicks();
registerRootComponent(() => <App services={services} />);
setTimeout(preloadScreens, PRELOAD_DELAY_MS);
