import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

import { copyPdfJs } from './copyPdfJs.js';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

// Without the first four, the CLI contacts Expo's services.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_PUBLIC_FOLDER: 'web/public',
};

export const spawnExpo = args => {
  copyPdfJs(EXPO_ENVIRONMENT.EXPO_PUBLIC_FOLDER);
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
};

export const runExpo = async args => {
  const [exitCode] = await once(spawnExpo(args), 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo ${args.join(' ')} exited with code ${exitCode}`);
  }
};
