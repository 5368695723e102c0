import { test } from 'node:test';

import { expect } from 'expect';

import {
  checkPlan,
  describeCheck,
} from '../../../../src/domain/plan/checks/index.js';
import { createI18n } from '../../../../src/locales/createI18n.js';
import {
  createPlanProject,
  createRectangle,
  createTemplateProject,
  createWallBetween,
  createWallLoop,
  replaceLevelFields,
} from '../../../support/plans.js';

const boxWalls = createWallLoop(createRectangle(0, 0, 8, 4));

const getCodes = project => checkPlan(project).map(check => check.code);

const getWallCodes = walls => getCodes(createPlanProject([{ walls }]));

const editTemplate = (templateId, key, edit) => {
  const project = createTemplateProject(templateId);
  return replaceLevelFields(project, 0, {
    [key]: edit(project.levels[0][key]),
  });
};

const removeType = type => items => items.filter(item => item.type !== type);

test('an empty plan has no findings', () => {
  expect(getWallCodes([])).toEqual([]);
});

test('a gap in the outer walls is reported once', () => {
  expect(
    getWallCodes([...boxWalls.slice(1), createWallBetween([0, 0], [7, 0])]),
  ).toEqual(['wallNotClosed']);
});

test('a partition is reported only when it stops just short of a wall', () => {
  expect(
    getWallCodes([...boxWalls, createWallBetween([4, 0], [4, 3.7])]),
  ).toContain('wallNotClosed');
  expect(
    getWallCodes([...boxWalls, createWallBetween([4, 0], [4, 2])]),
  ).not.toContain('wallNotClosed');
});

test('a room with no doorway is reported', () => {
  expect(
    checkPlan(editTemplate('studio', 'openings', removeType('passage'))),
  ).toMatchObject([
    { code: 'roomUnreachable', params: { room: { type: 'kitchen' } } },
  ]);
});

test('rooms that connect only to each other are all reported', () => {
  expect(
    getCodes(editTemplate('bedroom2', 'openings', removeType('passage'))),
  ).toEqual(Array(4).fill('roomUnreachable'));
});

test('a bedroom with no window is reported by name, in each language', () => {
  const [check] = checkPlan(
    editTemplate('studio', 'openings', removeType('window')),
  );
  expect(describeCheck(check, createI18n('en').t).title).toBe(
    'Main room has no window',
  );
  expect(describeCheck(check, createI18n('fr').t).title).toBe(
    'Pièce principale\u00a0: aucune fenêtre',
  );
});

test('a missing stair is reported once, not for each room above', () => {
  expect(getCodes(editTemplate('villa', 'stairs', () => []))).toEqual([
    'levelWithoutStair',
  ]);
});

test('a stair that arrives outside the level above is reported', () => {
  expect(
    getCodes(
      editTemplate('villa', 'stairs', ([stair]) => [{ ...stair, x: 30 }]),
    ),
  ).toContain('stairWithoutLanding');
});

test('a stair that stands in a wall is reported', () => {
  const project = editTemplate('villa', 'stairs', ([stair]) => [
    { ...stair, width: 4 * stair.width },
  ]);
  expect(getCodes(project)).toContain('stairCrossesWall');
});

test('an opening that does not fit is reported', () => {
  const project = editTemplate('studio', 'openings', ([first, ...others]) => [
    { ...first, height: 4 },
    ...others,
  ]);
  expect(getCodes(project)).toEqual(['openingDoesNotFit']);
});

for (const [type, code] of [
  ['kitchen', 'noKitchen'],
  ['bath', 'noBathroom'],
]) {
  test(`a house with no ${type} is reported`, () => {
    expect(getCodes(editTemplate('studio', 'rooms', removeType(type)))).toEqual(
      [code],
    );
  });
}
