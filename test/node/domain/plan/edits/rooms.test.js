import { test } from 'node:test';
import { expect } from 'expect';

import {
  deleteRoom,
  getRoomTypeFields,
  updateRoom,
} from '../../../../../src/domain/plan/edits/rooms.js';
import { TEMPLATES } from '../../../../../src/domain/templates/index.js';
import { isRefusal } from '../../../../../src/utils/refusal.js';
import {
  openEditor,
  openEditorWithRooms,
  TWO_ROOMS,
} from '../../../../support/planEditor.js';
import { createFinalizedTemplate } from '../../../../support/storedProjects.js';

const updateRoomAt = (editor, point, changes) =>
  editor.edit(updateRoom, editor.findRoom(point).id, changes);

for (const [point, areas] of [
  [
    [1, 1],
    [7.5, 12],
  ],
  [
    [6, 1],
    [7.5, 20],
  ],
]) {
  test(`a typed size for the room at ${point} leaves its neighbour alone`, () => {
    const editor = openEditorWithRooms(TWO_ROOMS);
    updateRoomAt(editor, point, { width: 2.5, depth: 3 });
    expect(editor.getAreas()).toEqual(areas);
  });
}

test('a typed depth keeps the side that is in line with a neighbour', () => {
  const editor = openEditorWithRooms([
    [0, 0, 5, 4],
    [5.2, 1, 8.2, 4],
  ]);
  updateRoomAt(editor, [6, 3], { depth: 2 });
  expect(editor.findRoom([6, 3]).bounds).toMatchObject({ minY: 2, maxY: 4 });
});

test('a room widened until it touches another shares its wall', () => {
  const editor = openEditorWithRooms([
    [0, 0, 3, 4],
    [5.2, 0, 8.2, 4],
  ]);
  updateRoomAt(editor, [1, 1], { width: 5 });
  expect(editor.getAreas()).toEqual([12, 20]);
  expect(editor.getLevel().walls).toHaveLength(7);
});

for (const { id } of TEMPLATES) {
  test(`every bedroom of ${id} can be made 0.2 m wider and deeper`, () => {
    const editor = openEditor(createFinalizedTemplate(id));
    editor.actions.setLevel(editor.getProject().levels.at(-1).id);
    const bedrooms = editor
      .getLevel()
      .rooms.filter(({ type }) => type === 'bedroom');
    bedrooms.forEach(room => {
      if (
        !isRefusal(
          editor.edit(updateRoom, room.id, {
            width: room.width + 0.2,
            depth: room.depth + 0.2,
          }),
        )
      ) {
        editor.actions.undo();
      }
    });
    expect(bedrooms).not.toEqual([]);
    expect(editor.refusalKeys).toEqual([]);
  });
}

test('the second room of a type gets the number 2', () => {
  const editor = openEditorWithRooms(TWO_ROOMS);
  const points = [
    [1, 1],
    [6, 1],
  ];
  points.forEach(point =>
    updateRoomAt(
      editor,
      point,
      getRoomTypeFields(editor.getProject(), editor.findRoom(point), 'bedroom'),
    ),
  );
  expect(points.map(point => editor.findRoom(point).nameNumber)).toEqual([
    null,
    2,
  ]);
});

test('deleting a room keeps the wall that its neighbour needs', () => {
  const editor = openEditorWithRooms(TWO_ROOMS);
  editor.edit(deleteRoom, editor.findRoom([1, 1]).id);
  expect(editor.getAreas()).toEqual([12]);
  expect(editor.getLevel().source.rooms).toHaveLength(1);
});

test('a room surrounded by others cannot be deleted', () => {
  const editor = openEditor(createFinalizedTemplate('bedroom3'));
  editor.edit(
    deleteRoom,
    editor.getLevel().rooms.find(({ type }) => type === 'corridor').id,
  );
  expect(editor.refusalKeys).toEqual(['plan:refusals.roomWallsShared']);
});
