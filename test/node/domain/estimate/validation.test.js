import { test } from 'node:test';
import { expect } from 'expect';

import { validateProject } from '../../../../src/domain/project/validateProject.js';
import {
  addCustomLine,
  createCalibratedHouse,
} from '../../../support/estimates.js';

const project = addCustomLine(createCalibratedHouse());

const replaceLines = fields => ({
  estimateLines: [{ ...project.estimateLines[0], ...fields }],
});

test('a project with a custom line is valid', () => {
  expect(validateProject(project)).toBe(project);
});

[
  ['an unknown work', replaceLines({ code: 'moat' }), 'estimateLines[0]'],
  [
    'a wall with no thickness',
    replaceLines({ code: 'gables' }),
    'estimateLines[0]',
  ],
  [
    'a custom line with no price',
    replaceLines({ code: null }),
    'estimateLines[0]',
  ],
  [
    'a negative typed quantity',
    replaceLines({ overrides: { quantity: -1 } }),
    'estimateLines[0].overrides.quantity',
  ],
  [
    'a line whose price item is missing',
    { ...replaceLines({}), priceItems: [] },
    'estimateLines[0]',
  ],
  [
    'an unknown covering',
    { estimateSettings: { roofCovering: 'thatch' } },
    'estimateSettings.roofCovering',
  ],
  [
    'a trench of no width',
    { estimateSettings: { trenchWidth: 0 } },
    'estimateSettings.trenchWidth',
  ],
  [
    'a tick with no quantity',
    { materialRows: [{ rowId: 'sand', lot: 'masonry' }] },
    'materialRows[0].quantity',
  ],
].forEach(([name, fields, field]) => {
  test(`${name} is refused`, () => {
    expect(validateProject({ ...project, ...fields }).params).toEqual({
      field,
    });
  });
});
