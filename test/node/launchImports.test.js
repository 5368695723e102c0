import { test } from 'node:test';
import { expect } from 'expect';

import { listStaticImports } from '../support/listStaticImports.js';

const launchImports = listStaticImports('web/index.js');

test('the launch evaluates the project card', () => {
  expect(launchImports).toContain('src/components/Projects/ProjectCard.js');
});

for (const name of [
  '@react-native-picker/picker',
  'axios',
  'fflate',
  'formik',
  'src/components/Common/index.js',
  'src/domain/project/validateProject.js',
]) {
  test(`the launch does not evaluate ${name}`, () => {
    expect(launchImports).not.toContain(name);
  });
}
