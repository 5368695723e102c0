import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { spawnExpo } from '../web/tooling/expoCli.js';

const POLL_INTERVAL_MS = 250;

const findFreePort = async () => {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

const isListening = url =>
  fetch(`${url}/status`).then(
    response => response.ok,
    () => false,
  );

/** Starts Metro for the life of this process, and resolves to its URL. */
export const startMetro = async () => {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const metro = spawnExpo(['start', '--port', String(port)]);
  metro.on('exit', exitCode => process.exit(exitCode ?? 0));
  process.on('exit', () => metro.kill());
  process.on('SIGTERM', () => process.exit(0));

  while (!(await isListening(url))) {
    await sleep(POLL_INTERVAL_MS);
  }
  return url;
};
