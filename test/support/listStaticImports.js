import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const IMPORT_STATEMENT = /^(?:import|export) (?:[^;']*? from )?'([^']+)'/gm;

const resolveWebPath = path =>
  [path, `${path}.web.js`, `${path}.js`].find(existsSync);

/** Returns every file and package that a browser evaluates together with `entryPath`. */
export const listStaticImports = entryPath => {
  const paths = new Set([entryPath]);
  const packageNames = new Set();
  for (const path of paths) {
    const source = readFileSync(path, 'utf8');
    for (const [, specifier] of source.matchAll(IMPORT_STATEMENT)) {
      if (specifier.startsWith('.')) {
        paths.add(resolveWebPath(join(dirname(path), specifier)));
      } else {
        packageNames.add(specifier);
      }
    }
  }
  return [...paths, ...packageNames];
};
