import { test } from 'node:test';
import { expect } from 'expect';

import { getBuilding } from '../../../../src/domain/building/index.js';
import { findDraftWarning } from '../../../../src/domain/planImport/findDraftWarning.js';
import { scaleLevel } from '../../../../src/domain/planImport/transformLevel.js';
import { TEMPLATES } from '../../../../src/domain/templates/index.js';
import { METRES_PER_FOOT } from '../../../../src/utils/units.js';
import { createDetectedJob } from '../../../support/importFixtures.js';
import {
  buildSingleLevel,
  createPlanProject,
  createTemplateProject,
  createWallLoop,
  parsePolygon,
} from '../../../support/plans.js';

const { level } = createDetectedJob(createPlanProject([{}])).draft;

test('no template gets a warning', () => {
  const levels = TEMPLATES.flatMap(
    ({ id }) => getBuilding(createTemplateProject(id)).levels,
  );
  expect(new Set(levels.map(findDraftWarning))).toEqual(new Set([null]));
});

for (const [mistake, factor] of [
  ['feet typed as metres', 1 / METRES_PER_FOOT],
  ['metres typed as feet', METRES_PER_FOOT],
]) {
  test(`${mistake} get a warning about the scale`, () => {
    expect(findDraftWarning(buildSingleLevel(scaleLevel(level, factor)))).toBe(
      'scale',
    );
  });
}

test('walls that converge get a warning about a tilted photo', () => {
  const walls = createWallLoop(parsePolygon('0.5,0 9.5,0 10,8 0,8'));
  expect(findDraftWarning(buildSingleLevel({ walls }))).toBe('tilt');
});
