// npm run server
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createServer } from './createServer.js';
import { MINUTE_MS, POLICY } from './policy.js';
import { migrateDatabase } from './postgres/migrateDatabase.js';
import { createPostgresStore } from './postgres/postgresStore.js';
import { removeExpiredData } from './removeExpiredData.js';
import { registerWebApp } from './routes/webApp.js';
import { readSettings } from './settings.js';
import { createSmtpMailer } from './smtpMailer.js';

const WEB_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));
const CLEANUP_INTERVAL_MS = 60 * MINUTE_MS;
const SHUTDOWN_TIMEOUT_MS = 8000;

const scheduleCleanup = (server, context) => {
  const runCleanup = () =>
    removeExpiredData(context).catch(error =>
      server.log.error({ code: error.code }, 'cleanup failed'),
    );
  runCleanup();
  setInterval(runCleanup, CLEANUP_INTERVAL_MS).unref();
};

/** Lets requests in progress finish, then lets the process exit. */
const shutDown = async (server, store) => {
  server.log.info('shutting down');
  setTimeout(
    () => server.server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  ).unref();
  await server.close();
  await store.close();
};

const startServer = async () => {
  const settings = readSettings(process.env);
  await migrateDatabase(settings.DATABASE_URL);

  const context = {
    store: createPostgresStore(settings.DATABASE_URL),
    mailer: createSmtpMailer({
      smtpUrl: settings.SMTP_URL,
      from: settings.MAIL_FROM,
    }),
    policy: POLICY,
    getNow: Date.now,
  };
  const server = await createServer(context, {
    logger: true,
    trustProxy: settings.TRUST_PROXY,
  });
  if (existsSync(`${WEB_DIRECTORY}/index.html`)) {
    await server.register(registerWebApp, { root: WEB_DIRECTORY });
  } else {
    server.log.warn(
      'dist/ is missing, so only the API is served. Run npm run build:web.',
    );
  }

  let shutdown = null;
  // Without this, a keep-alive connection that is busy at shutdown stays open until the timeout.
  server.addHook('onResponse', async () => {
    if (shutdown) {
      server.server.closeIdleConnections();
    }
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      shutdown ??= shutDown(server, context.store);
    });
  }
  await server.listen({ port: settings.PORT, host: settings.HOST });
  scheduleCleanup(server, context);
};

try {
  await startServer();
} catch (error) {
  console.error(`The server did not start.\n${error.message}`);
  process.exit(1);
}
