// The phone entry point.
import './src/services/phone/polyfills.js';

import { registerRootComponent } from 'expo';

import App from './App.js';
import { createPhoneServices } from './src/services/phone/createPhoneServices.js';

const services = createPhoneServices({
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
});

registerRootComponent(() => <App services={services} />);
