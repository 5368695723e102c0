/** Runs `npm run server`'s entry point as a child process. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { waitUntil } from '../waitUntil.js';
import { startSmtpListener } from './smtpListener.js';
import { createTestDatabase } from './testDatabase.js';

const ENTRY_PATH = fileURLToPath(
  new URL('../../../server/start.js', import.meta.url),
);

export const spawnServer = settings => {
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      MAIL_FROM: 'Lintel <sign-in@example.com>',
      ...settings,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => {
      output += chunk;
    });
  }
  const exit = once(child, 'close').then(([exitCode]) => exitCode);

  return {
    getOutput: () => output,
    waitForExit: () => exit,

    waitForUrl: () =>
      waitUntil(() => {
        if (child.exitCode !== null) {
          throw new Error(`The server exited:\n${output}`);
        }
        return output.match(/listening at (http:[^"]+)/)?.[1];
      }),

    /** Resolves to the exit code. */
    kill: signal => {
      child.kill(signal);
      return exit;
    },
  };
};

/** A new database and an SMTP listener, on which `startServer` starts any number of server processes. */
export const createDeployment = async () => {
  const database = await createTestDatabase();
  const smtp = await startSmtpListener();
  const servers = [];

  return {
    database,
    inbox: smtp.inbox,

    startServer: async settings => {
      const server = spawnServer({
        DATABASE_URL: database.url,
        SMTP_URL: smtp.url,
        ...settings,
      });
      servers.push(server);
      return { ...server, url: await server.waitForUrl(), inbox: smtp.inbox };
    },

    close: async () => {
      await Promise.all(servers.map(server => server.kill('SIGKILL')));
      await smtp.close();
      await database.drop();
    },
  };
};
