import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { expect } from 'expect';

import { createTemporaryDirectory } from '../support/temporaryDirectory.js';

const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';

const readManifest = directory =>
  JSON.parse(readFileSync(`${directory}/package.json`));
const runNode = (...args) =>
  execFileSync(process.execPath, args, { encoding: 'utf8' });
const runAutolinking = (...args) =>
  JSON.parse(runNode('node_modules/expo/bin/autolinking', ...args, '--json'));

const nativePackages = Object.keys(readManifest('.').dependencies).filter(
  name => existsSync(`node_modules/${name}/android`),
);

for (const [platform, expoPlatform] of [
  ['android', 'android'],
  ['ios', 'apple'],
]) {
  describe(platform, () => {
    test('autolinks every dependency with native code', () => {
      const { dependencies } = runAutolinking(
        'react-native-config',
        `--platform=${platform}`,
      );
      const { modules } = runAutolinking(
        'resolve',
        `--platform=${expoPlatform}`,
      );
      const linkedPackages = [
        ...Object.keys(dependencies),
        ...modules.map(({ packageName }) => packageName),
      ];
      expect(linkedPackages).toEqual(expect.arrayContaining(nativePackages));
    });

    test('links one version of each native module', () => {
      expect(
        runAutolinking('verify', `--platform=${platform}`).duplicates,
      ).toEqual([]);
    });

    test('generates code for every native specification', () => {
      const outputDirectory = createTemporaryDirectory();
      runNode(
        CODEGEN_SCRIPT,
        '--path=.',
        `--targetPlatform=${platform}`,
        `--outputPath=${outputDirectory}`,
      );
      const generatedPaths = readdirSync(outputDirectory, {
        recursive: true,
      }).join('\n');
      const specNames = nativePackages
        .map(name => readManifest(`node_modules/${name}`).codegenConfig?.name)
        .filter(Boolean);
      expect(specNames.filter(name => !generatedPaths.includes(name))).toEqual(
        [],
      );
    });
  });
}
