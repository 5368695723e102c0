// The phone entry point.
import { registerRootComponent } from 'expo';

// After expo, whose globals it replaces, and before the libraries that need it.
import './src/services/phone/polyfills.js';
import App from './App.js';
import { createPhoneServices } from './src/services/phone/createPhoneServices.js';

const services = createPhoneServices({
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
});

registerRootComponent(() => <App services={services} />);
