import { test } from 'node:test';
import { expect } from 'expect';

import {
  add,
  getDistance,
  rotatePoint,
} from '../../../../src/domain/geometry/point.js';
import { confirmImport } from '../../../../src/domain/planImport/confirmImport.js';
import {
  buildDraftLevel,
  findDraftProblem,
  resumeReview,
} from '../../../../src/domain/planImport/draft.js';
import { updateDraftRoom } from '../../../../src/domain/planImport/nameRooms.js';
import {
  rotateLevel,
  scaleLevel,
  translateLevel,
} from '../../../../src/domain/planImport/transformLevel.js';
import { validateProject } from '../../../../src/domain/project/validateProject.js';
import {
  createDetectedJob,
  createHouseLevel,
} from '../../../support/importFixtures.js';
import {
  createPlanProject,
  createRectangle,
  createTemplateProject,
  createWallLoop,
} from '../../../support/plans.js';

const DETAILS = { wallHeight: 2.7, roofType: 'gable', keepsImage: true };
const emptyProject = createPlanProject([{}]);
const houseProject = createPlanProject([createHouseLevel()]);
const houseJob = createDetectedJob(emptyProject);

/** Returns `level` as the detector would find it on a page turned by `skewDeg`. */
const placeOnPage = (level, skewDeg = 0) => ({
  ...rotateLevel(
    translateLevel(
      { ...level, underlay: houseJob.draft.level.underlay },
      [2.3, 1.1],
    ),
    skewDeg,
  ),
  skewDeg,
});

const getStart = ({ walls: [wall] }) => [wall.x1, wall.y1];

test('a plan on a turned page is straightened', () => {
  const { draft } = createDetectedJob(
    emptyProject,
    placeOnPage(createHouseLevel(), 4),
  );
  expect(buildDraftLevel(emptyProject, draft.level).bounds).toEqual({
    minX: expect.closeTo(0),
    minY: expect.closeTo(0),
    maxX: expect.closeTo(6.7),
    maxY: expect.closeTo(4.2),
  });
});

test('the straightened underlay still lies under its walls', () => {
  const plan = placeOnPage(createHouseLevel(), 4);
  const { level } = createDetectedJob(emptyProject, plan).draft;
  const { x, y, rotation } = level.underlay;
  const cornerOnUnderlay = add([x, y], rotatePoint(getStart(plan), rotation));
  expect(getDistance(cornerOnUnderlay, getStart(level))).toBeCloseTo(0, 6);
});

test('a detection with no walls fails, and keeps the scaled image', () => {
  expect(
    createDetectedJob(emptyProject, { walls: [], openings: [] }),
  ).toMatchObject({
    state: 'failed',
    error: 'planImport:detection.noWalls',
    draft: { level: { underlay: { width: 10, height: 8 } } },
  });
});

for (const templateId of ['villa', 'duplex', 'apartmentBlock']) {
  test(`the upper floor of ${templateId} lines up with the ground floor`, () => {
    const [ground, upper] = createTemplateProject(templateId).levels;
    const { draft } = createDetectedJob(
      createPlanProject([ground]),
      placeOnPage(upper, -3),
    );
    expect(getDistance(getStart(draft.level), getStart(upper))).toBeLessThan(
      0.001,
    );
  });
}

test('an upper floor with a scale error of 1% still lines up', () => {
  const [ground, upper] = createTemplateProject('villa').levels;
  const { draft } = createDetectedJob(
    createPlanProject([ground]),
    scaleLevel(placeOnPage(upper), 1.01),
  );
  expect(getDistance(getStart(draft.level), getStart(upper))).toBeLessThan(
    0.15,
  );
});

test('a smaller upper floor stands on the room of its size', () => {
  const walls = createWallLoop(createRectangle(0, 0, 2.7, 4));
  const { draft } = createDetectedJob(houseProject, { walls, openings: [] });
  expect(getStart(draft.level)).toEqual([
    expect.closeTo(3.8),
    expect.closeTo(0),
  ]);
});

test('a new scale resizes a corrected draft and keeps its room names', () => {
  const [room] = buildDraftLevel(emptyProject, houseJob.draft.level).rooms;
  const namedJob = updateDraftRoom(houseJob, room.id, { name: 'Studio' });
  const { draft } = resumeReview({ ...namedJob, knownLength: 8 }, emptyProject);
  expect(
    buildDraftLevel(emptyProject, draft.level).roomsById.get(room.id),
  ).toMatchObject({
    name: 'Studio',
    area: expect.closeTo(4 * room.area),
  });
});

test('a draft with an opening wider than its wall cannot be saved', () => {
  const { level } = houseJob.draft;
  const openings = [{ ...level.openings[0], width: 9 }];
  expect(
    findDraftProblem(buildDraftLevel(emptyProject, { ...level, openings }))
      .messageKey,
  ).toBe('planImport:refusals.openingDoesNotFit');
});

test('a confirmed import is a valid project', () => {
  const project = confirmImport(emptyProject, houseJob.draft.level, DETAILS);
  expect(validateProject(project)).toBe(project);
});

test('an import fills an empty ground level', () => {
  const { levels } = confirmImport(emptyProject, houseJob.draft.level, DETAILS);
  expect(levels.map(level => [level.id, level.walls.length])).toEqual([
    [emptyProject.levels[0].id, 5],
  ]);
});

test('an import adds a level above a drawn one', () => {
  const { levels } = confirmImport(houseProject, houseJob.draft.level, DETAILS);
  expect(levels.map(level => level.id)).toEqual([
    houseProject.levels[0].id,
    houseJob.draft.level.id,
  ]);
});

test('confirming sets the wall height and the roof type', () => {
  expect(
    confirmImport(emptyProject, houseJob.draft.level, DETAILS),
  ).toMatchObject({
    roof: { type: 'gable' },
    levels: [{ floorHeight: 2.7, walls: Array(5).fill({ height: 2.7 }) }],
  });
});

test('the image can be left out of the project', () => {
  const { levels } = confirmImport(emptyProject, houseJob.draft.level, {
    ...DETAILS,
    keepsImage: false,
  });
  expect(levels[0].underlay).toBeNull();
});

test('walls lower than their doors are refused', () => {
  expect(
    confirmImport(emptyProject, houseJob.draft.level, {
      ...DETAILS,
      wallHeight: 2,
    }),
  ).toMatchObject({
    messageKey: 'planImport:refusals.wallsTooLow',
    params: { limit: 2.1 },
  });
});
