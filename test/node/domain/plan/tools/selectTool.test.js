import { test } from 'node:test';
import { expect } from 'expect';

import { getLevelFurniture } from '../../../../../src/domain/furniture/index.js';
import { updateRoom } from '../../../../../src/domain/plan/edits/rooms.js';
import { splitWall } from '../../../../../src/domain/plan/edits/walls.js';
import {
  FINGER,
  openEditor,
  openEditorWithRooms,
  TWO_ROOMS,
} from '../../../../support/planEditor.js';
import { createFinalizedTemplate } from '../../../../support/storedProjects.js';

const getSelectedType = editor => editor.getContext().selection?.type;

const getOpening = editor => editor.getLevel().openings[0];

const openRoomWithWindow = (point, device) => {
  const editor = openEditorWithRooms(undefined, device);
  editor.tapWith('window', point);
  editor.actions.setTool('select');
  return editor;
};

for (const pixelsPerMetre of [10, 30, 150]) {
  test(`a wall is a 44 px target at ${pixelsPerMetre} px a metre`, () => {
    const editor = openEditorWithRooms(undefined, {
      ...FINGER,
      metresPerPixel: 1 / pixelsPerMetre,
    });
    editor.tap([5.1 + 21.9 / pixelsPerMetre, 2]);
    expect(getSelectedType(editor)).toBe('wall');
  });
}

test('the middle of a room narrower than a finger selects the room', () => {
  const editor = openEditorWithRooms([[0, 0, 0.9, 1.4]], FINGER);
  editor.tap([0.45, 0.7]);
  expect(getSelectedType(editor)).toBe('room');
});

test('a second tap on a window selects its wall', () => {
  const editor = openRoomWithWindow([2.5, -0.1], FINGER);
  editor.tap([2.5, -0.1]);
  expect(getSelectedType(editor)).toBe('opening');
  editor.tap([2.5, -0.1]);
  expect(getSelectedType(editor)).toBe('wall');
});

test('a tap on nothing clears the selection', () => {
  const editor = openEditorWithRooms();
  editor.tap([2, 2], [9, 9]);
  expect(getSelectedType(editor)).toBeUndefined();
});

test('a drag from the middle of a room asks to pan', () => {
  const editor = openEditorWithRooms();
  editor.press([2, 2]);
  expect(editor.move([3, 2])).toBe(true);
});

test('a dragged wall stretches the walls joined to it', () => {
  const editor = openEditorWithRooms();
  editor.drag([5.1, 2], [6.1, 2.7]);
  expect(editor.getAreas()).toEqual([24]);
  expect(editor.getLevel().walls).toHaveLength(4);
});

test('a dragged wall takes its window along', () => {
  const editor = openRoomWithWindow([5.1, 1]);
  editor.drag([5.1, 3], [6.1, 3]);
  expect(getOpening(editor).center).toEqual([6.1, expect.closeTo(1)]);
});

for (const [from, to] of [
  [-0.1, -1.1],
  [5.1, 6.1],
]) {
  test(`a window stays put while its wall is stretched to x = ${to}`, () => {
    const editor = openRoomWithWindow([1.5, -0.1]);
    editor.drag([from, 2], [to, 2]);
    expect(getOpening(editor).center[0]).toBeCloseTo(1.5);
  });
}

test('a dragged wall pushes aside a window that has space to move', () => {
  const editor = openRoomWithWindow([4, -0.1]);
  editor.drag([5.1, 2], [3.1, 2]);
  expect(editor.getAreas()).toEqual([12]);
  expect(getOpening(editor).center[0]).toBeCloseTo(2.3);
});

test('a wall dragged too short for its window shows the window as a misfit', () => {
  const editor = openRoomWithWindow([0.7, -0.1]);
  editor.press([5.1, 2]);
  editor.move([1.1, 2]);
  const { project, refusal } = editor.getState().preview;
  expect(getOpening(openEditor(project)).problem).toBe('tooWide');
  expect(refusal.messageKey).toBe('plan:refusals.opening.tooWide');
});

test('a wall released too short for its window is not saved', () => {
  const editor = openRoomWithWindow([0.7, -0.1]);
  const project = editor.getProject();
  editor.drag([5.1, 2], [1.1, 2]);
  expect(editor.getProject()).toBe(project);
});

test('a shared wall gives one room what it takes from the other', () => {
  const editor = openEditorWithRooms(TWO_ROOMS);
  editor.drag([5.1, 2], [4.1, 2]);
  expect(editor.getAreas()).toEqual([16, 16]);
  expect(editor.getLevel().walls).toHaveLength(7);
});

for (const [y, area] of [
  [5.1, 15],
  [3.1, 9],
]) {
  test(`one room's part of a facade moves alone to y = ${y}`, () => {
    const editor = openEditorWithRooms(TWO_ROOMS);
    editor.drag([7, 4.1], [7, y]);
    expect(editor.getAreas()).toEqual([area, 20]);
  });
}

test('a wall moved out and then in past its neighbour leaves both rooms closed', () => {
  const editor = openEditorWithRooms(TWO_ROOMS);
  editor.drag([7, 4.1], [7, 5.1]);
  editor.drag([7, 5.1], [7, 3.1]);
  expect(editor.getAreas()).toEqual([9, 20]);
});

const openRoomWithBay = () => {
  const editor = openEditorWithRooms();
  editor.edit(splitWall, editor.findWall([2, 4.1]).id, 2.6);
  editor.drag([4, 4.1], [4, 5.1]);
  return editor;
};

test('dragging half of a split wall makes a bay', () => {
  expect(openRoomWithBay().getAreas()).toEqual([22.4]);
});

test('dragging a bay back into line removes its side wall', () => {
  const editor = openRoomWithBay();
  editor.drag([4, 5.1], [4, 4.13]);
  expect(editor.getAreas()).toEqual([20]);
  expect(editor.getLevel().walls).toHaveLength(5);
});

test('dragging a bay past the facade makes a recess', () => {
  const editor = openRoomWithBay();
  editor.drag([4, 5.1], [4, 3.1]);
  expect(editor.getAreas()).toEqual([17.4]);
});

test('a wall dragged through the opposite wall is refused', () => {
  const editor = openEditorWithRooms();
  editor.drag([5.1, 2], [-2, 2]);
  expect(editor.refusalKeys).toEqual(['plan:refusals.roomLost']);
});

test('a dragged corner moves both of its walls', () => {
  const editor = openEditorWithRooms();
  editor.drag([5.1, 4.1], [7.1, 4.1]);
  expect(editor.findRoom([5.5, 3.5]).polygon).toHaveLength(4);
});

test('a partition stays joined to a wall whose corner is dragged', () => {
  const editor = openEditorWithRooms();
  editor.tapWith('wall', [2, -0.1], [2, 4.1]);
  editor.dragWith('select', [5.1, 4.1], [5.1, 6.1]);
  expect(editor.refusalKeys).toEqual([]);
  expect(editor.getAreas()).toHaveLength(2);
});

test('a corner dragged across its own room is refused', () => {
  const editor = openEditorWithRooms();
  editor.drag([5.1, 4.1], [2, -3]);
  expect(editor.refusalKeys).toEqual(['plan:refusals.selfCrossing']);
});

test('a wall end dragged past its door and back leaves the door where it began', () => {
  const editor = openEditor();
  editor.dragWith('wall', [0, 0], [6, 0]);
  editor.tapWith('door', [2, 0]);
  const { center } = getOpening(editor);
  editor.actions.setTool('select');
  editor.press([0, 0]);
  [4, 1, -1].forEach(x => editor.move([x, 0]));
  editor.release([-1, 0]);
  expect(editor.findWall([0, 0]).length).toBe(7);
  expect(getOpening(editor).center).toEqual(center);
});

test('a window slides along its wall and stops at the corner', () => {
  const editor = openRoomWithWindow([2.5, -0.1]);
  editor.drag([2.5, -0.1], [9, 1]);
  expect(getOpening(editor).center).toEqual([expect.closeTo(4.4), -0.1]);
});

test('a room keeps its name when its wall moves', () => {
  const editor = openEditorWithRooms(TWO_ROOMS);
  editor.edit(updateRoom, editor.findRoom([6, 1]).id, { name: 'Kitchen' });
  editor.drag([5.1, 2], [2.1, 2]);
  expect(editor.findRoom([3, 1]).name).toBe('Kitchen');
});

test('furniture can be selected only while it is shown', () => {
  const editor = openEditor(createFinalizedTemplate('bedroom3'));
  const { x, y } = getLevelFurniture(
    editor.getProject(),
    editor.getLevel(),
  ).find(({ model }) => /bed$/i.test(model));
  editor.tap([x, y]);
  expect(getSelectedType(editor)).toBe('room');
  editor.actions.setFurnitureShown(true);
  editor.tap([x, y]);
  expect(getSelectedType(editor)).toBe('furniture');
});
