// npm run dev
import { createServer } from '../server/createServer.js';
import { POLICY } from '../server/policy.js';
import { createMemoryStore } from './backend/memoryStore.js';
import { addSwitches, SWITCHES_PATH } from './backend/switches.js';
import { createTerminalMailer } from './backend/terminalMailer.js';
import { seedTestLogin, TEST_LOGIN_EMAIL } from './backend/testLogin.js';
import { DEV_BUNDLE_PATH, serveDevPages } from './devPages.js';
import { startMetro } from './metro.js';

const port = Number(process.env.PORT ?? 3000);
const url = `http://localhost:${port}`;

const metroUrl = await startMetro();
console.log('Bundling. The first run takes a minute or two.');
await (await fetch(metroUrl + DEV_BUNDLE_PATH)).arrayBuffer();

const context = {
  store: createMemoryStore(),
  mailer: createTerminalMailer(),
  policy: POLICY,
  getNow: Date.now,
};
await seedTestLogin(context);

const server = await createServer(context);
await addSwitches(server, context.mailer);
await server.register(serveDevPages, { metroUrl });
await server.listen({ port, host: 'localhost' });

console.log(`
Lintel is running at ${url}

Sign in with any address, or with ${TEST_LOGIN_EMAIL}, which has sample projects.
Codes are printed here. Accounts are in memory and end with this process.
Delay, offline, 401 and 429 switches: ${url}${SWITCHES_PATH}
`);
