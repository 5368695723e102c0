import { after, afterEach } from 'node:test';

import { startWebApp } from './webApp.js';

/** `startWebApp` for a test file: pages close after each test, and the browser after the last. */
export const setUpWebApp = async options => {
  const webApp = await startWebApp(options);
  afterEach(webApp.closePages);
  after(webApp.close);
  return webApp;
};
