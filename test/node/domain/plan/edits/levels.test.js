import { test } from 'node:test';
import { expect } from 'expect';

import { MAX_LEVEL_COUNT } from '../../../../../src/constants/limits.js';
import { getBuilding } from '../../../../../src/domain/building/index.js';
import { sumBy } from '../../../../../src/domain/geometry/collections.js';
import {
  addLevel,
  deleteLevel,
  updateLevel,
} from '../../../../../src/domain/plan/edits/levels.js';
import { updateWall } from '../../../../../src/domain/plan/edits/walls.js';
import { TEMPLATES } from '../../../../../src/domain/templates/index.js';
import {
  openEditor,
  openEditorWithRooms,
} from '../../../../support/planEditor.js';
import { createFinalizedTemplate } from '../../../../support/storedProjects.js';

const addLevelIn = (editor, content) =>
  editor.actions.runEdit(({ project, level }) =>
    addLevel(project, level.source, content),
  );

const buildWithNewLevel = (templateId, content) => {
  const project = addLevelIn(
    openEditor(createFinalizedTemplate(templateId)),
    content,
  );
  const { levels } = getBuilding(project);
  return { project, ground: levels[0], top: levels.at(-1) };
};

for (const { id } of TEMPLATES) {
  test(`the outer walls of ${id} make one room over the house without its veranda`, () => {
    const { ground, top } = buildWithNewLevel(id, 'outerWalls');
    const verandaArea = sumBy(ground.rooms, room =>
      room.isOutdoor ? room.area : 0,
    );
    expect(top.rooms).toHaveLength(1);
    expect(top.footprint.area).toBeCloseTo(
      ground.footprint.area - verandaArea,
      0,
    );
  });
}

test('a courtyard stays open to the sky in a level made from the outer walls', () => {
  const { ground, top } = buildWithNewLevel('bedroom6', 'outerWalls');
  expect(top.courtyards).toMatchObject([{ area: ground.courtyards[0].area }]);
});

test('a copy has the same rooms under new ids', () => {
  const { ground, top } = buildWithNewLevel('bedroom3', 'copy');
  const describeRooms = level =>
    level.rooms.map(({ type, area }) => [type, area]);
  expect(describeRooms(top)).toEqual(describeRooms(ground));
  expect(top.rooms.filter(({ id }) => ground.roomsById.has(id))).toEqual([]);
});

test('a copy has no door that opens onto the drop', () => {
  const { ground, top } = buildWithNewLevel('bedroom3', 'copy');
  const hasOutsideDoor = level =>
    level.openings.some(
      door => door.type === 'door' && !(door.frontRoomId && door.backRoomId),
    );
  expect([ground, top].map(hasOutsideDoor)).toEqual([true, false]);
});

test('a level past the limit is refused', () => {
  const editor = openEditor();
  for (let count = 0; count < MAX_LEVEL_COUNT; count++) {
    addLevelIn(editor, 'empty');
  }
  expect(editor.getProject().levels).toHaveLength(MAX_LEVEL_COUNT);
  expect(editor.refusalKeys).toEqual(['plan:refusals.tooManyLevels']);
});

test('deleting a middle level links the stair below to the next one', () => {
  const project = createFinalizedTemplate('apartmentBlock');
  const { levels } = deleteLevel(project, project.levels[1].id);
  expect(levels[0].stairs[0].toLevelId).toBe(project.levels[2].id);
});

test('the only level cannot be deleted', () => {
  const project = createFinalizedTemplate('studio');
  expect(deleteLevel(project, project.levels[0].id).messageKey).toBe(
    'plan:refusals.lastLevel',
  );
});

test('a new floor height raises full walls and leaves a low wall', () => {
  const editor = openEditorWithRooms();
  editor.edit(updateWall, editor.getLevel().walls[0].id, { height: 1 });
  editor.edit(updateLevel, { floorHeight: 3.5 });
  expect(editor.getLevel().walls.map(wall => wall.height)).toEqual([
    1, 3.5, 3.5, 3.5,
  ]);
});

test('a new floor height gives the stair more steps of the same going', () => {
  const editor = openEditor(createFinalizedTemplate('villa'));
  const { end } = editor.getLevel().stairs[0];
  editor.edit(updateLevel, { floorHeight: 3.5 });
  expect(editor.getLevel().stairs).toMatchObject([
    { steps: 20, going: 0.25, end: end.map(value => expect.closeTo(value)) },
  ]);
});
