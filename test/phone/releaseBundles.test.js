import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { expect } from 'expect';

import { runExpo } from '../../web/tooling/expoCli.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';

const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';

const outputDirectory = createTemporaryDirectory();
await runExpo([
  'export',
  '--platform=android',
  '--platform=ios',
  `--output-dir=${outputDirectory}`,
  '--source-maps',
]);

const readOutput = path => readFileSync(join(outputDirectory, path));
const { fileMetadata } = JSON.parse(readOutput('metadata.json'));

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} release bundle`, () => {
    const { bundle, assets } = fileMetadata[platform];
    const { sources } = JSON.parse(readOutput(`${bundle}.map`));

    test('is Hermes bytecode', () => {
      expect(readOutput(bundle).toString('hex', 0, 8)).toBe(
        HERMES_BYTECODE_MAGIC,
      );
    });

    test('holds the phone adapters', () => {
      expect(sources).toContain('/src/services/phone/sqliteDatabase.js');
    });

    test('holds no dev, test, server or browser code', () => {
      expect(
        sources.filter(path =>
          /^\/(dev|test|server|web|src\/services\/web)\//.test(path),
        ),
      ).toEqual([]);
    });

    test('ships four text fonts and the icon font', () => {
      expect(assets.filter(asset => asset.ext === 'ttf')).toHaveLength(5);
    });
  });
}
