import { test } from 'node:test';
import { expect } from 'expect';
import fc from 'fast-check';

import { rotatePoint } from '../../../../../src/domain/geometry/point.js';
import { updateRoom } from '../../../../../src/domain/plan/edits/rooms.js';
import { getTypedRoomState } from '../../../../../src/domain/plan/tools/roomTool.js';
import { createLevel } from '../../../../../src/domain/project/entities.js';
import {
  FINGER,
  openEditor,
  openEditorWithRooms,
} from '../../../../support/planEditor.js';
import {
  createRectangle,
  createWallLoop,
  rotatePolygon,
} from '../../../../support/plans.js';
import { createFinalizedProject } from '../../../../support/storedProjects.js';

const openRoomByFinger = () => openEditorWithRooms(undefined, FINGER);

const placeTypedRoom = (editor, sizes, point) => {
  editor.actions.setTool('room');
  editor.actions.setToolState(getTypedRoomState(sizes));
  editor.tap(point);
};

test('a typed 5 x 4 m room is 20 m², 18 m round and 5.40 x 4.40 m outside', () => {
  const editor = openEditor();
  editor.actions.setTool('room');
  editor.actions.submitToTool({ sizes: [5, 4] });
  expect(editor.getContext().element).toMatchObject({
    area: 20,
    perimeter: 18,
  });
  expect(editor.getOutsideSize()).toEqual([5.4, 4.4]);
});

test('a second room added with no pointer goes against the first', () => {
  const editor = openEditorWithRooms();
  editor.actions.setTool('room');
  editor.actions.submitToTool({ sizes: [3, 2] });
  expect(editor.getContext().element.bounds).toEqual({
    minX: 5.2,
    minY: 0,
    maxX: 8.2,
    maxY: 2,
  });
});

test('two taps make a room', () => {
  const editor = openEditor();
  editor.tapWith('room', [5, 4], [0, 0]);
  expect(editor.getAreas()).toEqual([20]);
});

test('a room dragged roughly against another shares its wall', () => {
  const editor = openRoomByFinger();
  editor.dragWith('room', [4.8, 0.15], [8.2, 3.9]);
  expect(editor.getAreas()).toEqual([12, 20]);
  expect(editor.getLevel().walls).toHaveLength(7);
});

test('a deeper neighbour gets only the missing part of the shared wall', () => {
  const editor = openRoomByFinger();
  editor.dragWith('room', [5.1, 0], [8.2, 6]);
  expect(editor.getAreas()).toEqual([18, 20]);
  expect(editor.findWall([5.1, 5]).length).toBeCloseTo(2);
});

for (const thickness of [0.05, 0.1, 0.4]) {
  test(`a room with ${thickness} m walls keeps its size against a 0.2 m wall`, () => {
    const editor = openRoomByFinger();
    editor.actions.updateSettings('wall', { thickness });
    placeTypedRoom(editor, [3, 4], [6.5, 2]);
    expect(editor.getAreas()).toEqual([12, 20]);
  });
}

test('a room in the corner of another is divided off it', () => {
  const editor = openRoomByFinger();
  const { id } = editor.findRoom([4, 3]);
  editor.dragWith('room', [0.1, 0.1], [2, 1.5]);
  expect(editor.findRoom([1, 1]).area).toBeCloseTo(3);
  expect(editor.findRoom([4, 3]).id).toBe(id);
});

test('a typed room tapped on an outer wall goes outside it', () => {
  const editor = openRoomByFinger();
  placeTypedRoom(editor, [2, 2], [5, 1]);
  expect(editor.getAreas()).toEqual([4, 20]);
});

test('a room against a slanted house follows its walls', () => {
  const walls = createWallLoop(
    rotatePolygon(createRectangle(-0.1, -0.1, 5.1, 4.1), 30),
  );
  const editor = openEditor(
    createFinalizedProject({ levels: [createLevel({ walls })] }),
    FINGER,
  );
  placeTypedRoom(editor, [3, 4], rotatePoint([6.5, 2], 30));
  expect(editor.getContext().element.area).toBeCloseTo(12, 2);
  expect(editor.getLevel().walls).toHaveLength(7);
});

test('a room with open sides against the house is a veranda', () => {
  const editor = openRoomByFinger();
  editor.actions.setTool('room');
  editor.actions.updateSettings('wall', { material: 'open' });
  placeTypedRoom(editor, [3, 2], [1.5, 5]);
  expect(editor.getContext().element).toMatchObject({
    isOutdoor: true,
    nameKey: 'veranda',
  });
  expect(editor.getAreas()).toEqual([6, 20]);
});

for (const [name, from, to] of [
  ['roomOverlaps', [3, 2], [8, 7]],
  ['roomExists', [0, 0], [5, 4]],
  ['roomTooSmall', [8, 8], [8.2, 12]],
]) {
  test(`a room from ${from} to ${to} is refused as ${name}`, () => {
    const editor = openEditorWithRooms();
    editor.dragWith('room', from, to);
    expect(editor.refusalKeys).toEqual([`plan:refusals.${name}`]);
  });
}

test('a three-bedroom sketch is copied to the centimetre with one rough tap a room', () => {
  const sketch = [
    { sizes: [5.25, 4.37], tap: [2.6, 2.2] },
    { sizes: [3.42, 3.07], tap: [6.6, 1.2] },
    { sizes: [3.18, 3.07], tap: [10.9, 1.9] },
    { sizes: [6.8, 1.1], tap: [8.4, 4] },
    { sizes: [2.95, 3.33], tap: [1.2, 6] },
    { sizes: [2.1, 3.33], tap: [4.4, 6.5] },
    { sizes: [4.15, 3.33], tap: [7.2, 6] },
    { sizes: [2.45, 3.33], tap: [11.2, 6.4] },
  ];
  const editor = openEditor(undefined, FINGER);
  sketch.forEach(({ sizes, tap }) => placeTypedRoom(editor, sizes, tap));
  sketch.forEach(({ sizes: [width, depth], tap }) =>
    expect(editor.findRoom(tap)).toMatchObject({
      width: expect.closeTo(width, 3),
      depth: expect.closeTo(depth, 3),
    }),
  );
  expect(editor.getOutsideSize()).toEqual([12.65, 8.3]);
  expect(editor.getLevel().footprint.area).toBeCloseTo(12.65 * 8.3);
});

test('a room against the open side of a veranda gets a wall there', () => {
  const editor = openRoomByFinger();
  editor.actions.setTool('room');
  editor.actions.updateSettings('wall', { material: 'open' });
  placeTypedRoom(editor, [3, 3], [1.5, 5.5]);
  editor.actions.updateSettings('wall', { material: 'default' });
  placeTypedRoom(editor, [2, 2], [3.9, 5.2]);
  expect(editor.getContext().element).toMatchObject({
    isOutdoor: false,
    area: expect.closeTo(4),
  });
  expect(editor.findRoom([1.5, 5.5]).isOutdoor).toBe(true);
});

test('rooms dragged roughly in a row and then typed all get their exact sizes', () => {
  const sizeArbitrary = fc
    .integer({ min: 280, max: 340 })
    .map(centimetres => centimetres / 100);
  const roomArbitrary = fc.record({
    width: sizeArbitrary,
    depth: sizeArbitrary,
    draggedSize: sizeArbitrary,
  });
  fc.assert(
    fc.property(
      fc.array(roomArbitrary, { minLength: 4, maxLength: 4 }),
      rooms => {
        const editor = openEditor(undefined, FINGER);
        const roomIds = rooms.map(({ width, depth, draggedSize }) => {
          const x = editor.getLevel().bounds?.maxX ?? 0;
          editor.dragWith('room', [x, 0.1], [x + draggedSize, draggedSize]);
          const { id } = editor.getContext().element;
          editor.edit(updateRoom, id, { width, depth });
          return id;
        });
        expect(
          roomIds.map(id => editor.getLevel().roomsById.get(id).area),
        ).toEqual(
          rooms.map(({ width, depth }) => expect.closeTo(width * depth, 3)),
        );
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});
