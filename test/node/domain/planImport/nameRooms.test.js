import { test } from 'node:test';
import { expect } from 'expect';

import { getBuilding } from '../../../../src/domain/building/index.js';
import {
  numberRooms,
  startNaming,
  updateDraftRoom,
} from '../../../../src/domain/planImport/nameRooms.js';
import { suggestRoomTypes } from '../../../../src/domain/planImport/suggestRoomTypes.js';
import { TEMPLATES } from '../../../../src/domain/templates/index.js';
import { createDetectedJob } from '../../../support/importFixtures.js';
import {
  createPlanProject,
  createTemplateProject,
} from '../../../support/plans.js';

const project = createPlanProject([{}]);
const job = startNaming(createDetectedJob(project), project);
const findRoom = (level, type) => level.rooms.find(room => room.type === type);
const listTypes = ({ draft }) =>
  draft.level.rooms.map(room => room.type).sort();
const livingRoomId = findRoom(job.draft.level, 'living').id;

test('a two-room house is offered a living room and a bedroom', () => {
  expect(listTypes(job)).toEqual(['bedroom', 'living']);
});

test('the suggested type is right for over 75% of the rooms of the templates', () => {
  const results = TEMPLATES.flatMap(
    ({ id }) => getBuilding(createTemplateProject(id)).levels,
  ).flatMap(level => {
    const types = suggestRoomTypes(level);
    return level.rooms.map(room => types.get(room.id) === room.type);
  });
  expect(results.filter(Boolean).length / results.length).toBeGreaterThan(0.75);
});

test('a chosen type survives a return to the review', () => {
  const retypedJob = updateDraftRoom(job, livingRoomId, { type: 'other' });
  expect(listTypes(startNaming(retypedJob, project))).toEqual([
    'bedroom',
    'other',
  ]);
});

test('the only room of its type has no number', () => {
  expect(
    findRoom(numberRooms(project, job.draft.level), 'bedroom').nameNumber,
  ).toBeNull();
});

test('unnamed rooms of one type are numbered', () => {
  const { draft } = updateDraftRoom(job, livingRoomId, { type: 'bedroom' });
  expect(
    numberRooms(project, draft.level)
      .rooms.map(room => room.nameNumber)
      .sort(),
  ).toEqual([1, 2]);
});

test('numbers continue from the level below', () => {
  const level = numberRooms(
    createPlanProject([job.draft.level]),
    job.draft.level,
  );
  expect(findRoom(level, 'bedroom').nameNumber).toBe(2);
});
