import { createWebServices } from '../src/services/web/createWebServices.js';
import { registerServiceWorker } from './registerServiceWorker.js';

export const services = {
  ...createWebServices({ serverUrl: window.location.origin }),
  appUpdates: registerServiceWorker(),
};
