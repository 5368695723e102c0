import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { expect } from 'expect';

import { runExpo } from '../../web/tooling/expoCli.js';

/** Exports the web app with source maps, and resolves to the path of every bundled module. */
const listBundledPaths = async outputDirectory => {
  await runExpo([
    'export',
    '--platform',
    'web',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  const fileNames = await readdir(outputDirectory, { recursive: true });
  const sourceMaps = await Promise.all(
    fileNames
      .filter(fileName => fileName.endsWith('.js.map'))
      .map(fileName => readFile(join(outputDirectory, fileName))),
  );
  return sourceMaps.flatMap(sourceMap => JSON.parse(sourceMap).sources);
};

test('the web release holds nothing from dev/, test/ or server/', async t => {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'lintel-release-'));
  t.after(() => rm(outputDirectory, { recursive: true }));
  const paths = await listBundledPaths(outputDirectory);
  expect(paths).toEqual(
    expect.arrayContaining(['/web/index.js', '/src/screens/AccountScreen.js']),
  );
  expect(paths.filter(path => /^\/(dev|test|server)\//.test(path))).toEqual([]);
});
