// The browser entry point. The services come first, so that the database opens while the app is evaluated.
import { services } from './services.js';

import { registerRootComponent } from 'expo';

import App from '../App.js';
import { guardDoubleClicks } from './guardDoubleClicks.js';
import { preloadApp } from './preloadApp.js';

guardDoubleClicks();
registerRootComponent(() => <App services={services} onReady={preloadApp} />);
