// The dev entry point: the browser's services, the in-memory backend and no service worker.
import { registerRootComponent } from 'expo';

import App from '../App.js';
import { createWebServices } from '../src/services/web/createWebServices.js';

const services = createWebServices({ serverUrl: window.location.origin });

registerRootComponent(() => <App services={services} />);
