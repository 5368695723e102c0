// The browser entry point.
import { registerRootComponent } from 'expo';

import App from '../App.js';
import { createWebServices } from '../src/services/web/createWebServices.js';
import { guardDoubleClicks } from './guardDoubleClicks.js';
import { preloadApp } from './preloadApp.js';
import { registerServiceWorker } from './registerServiceWorker.js';

const services = {
  ...createWebServices({ serverUrl: window.location.origin }),
  appUpdates: registerServiceWorker(),
};

guardDoubleClicks();
registerRootComponent(() => <App services={services} onReady={preloadApp} />);
