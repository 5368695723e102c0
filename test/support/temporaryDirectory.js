import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns a new directory that is removed when the process exits. */
export const createTemporaryDirectory = () => {
  const directory = mkdtempSync(join(tmpdir(), 'lintel-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
};
