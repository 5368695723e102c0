/** Steps for browser tests that need the real server. */
import { createDeployment } from '../server/serverProcess.js';
import { pressButton, waitForText } from './actions.js';

/**
 * Starts the release server with its own PostgreSQL database and SMTP listener.
 * Pass it on with `setUpWebApp({ startServer: () => server })`, which closes it.
 */
export const startRealServer = async () => {
  const { startServer, database, close } = await createDeployment();
  const { url, inbox } = await startServer();
  return { url, inbox, database, close };
};

export const enterCode = (page, code) =>
  page.getByLabel('6-digit code').fill(code);

/** Starts on the Account screen. Resolves to the code that was mailed. */
export const requestCodeInApp = async (page, server, email) => {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(page, 'Send code');
  await waitForText(page, 'Check your email');
  return server.inbox.readCode(email);
};

/** Starts on the Account screen, and ends there after the first sync. */
export const signInInApp = async (page, server, email) => {
  await enterCode(page, await requestCodeInApp(page, server, email));
  await waitForText(page, 'Up to date');
};
