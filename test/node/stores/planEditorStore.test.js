import { test } from 'node:test';
import { expect } from 'expect';

import { getBuilding } from '../../../src/domain/building/index.js';
import { summarizeEstimate } from '../../../src/domain/estimate/summarizeEstimate.js';
import { createLevelEdit } from '../../../src/domain/plan/edits/document.js';
import { addLevel } from '../../../src/domain/plan/edits/levels.js';
import { updateRoom } from '../../../src/domain/plan/edits/rooms.js';
import { openEditor, openEditorWithRooms } from '../../support/planEditor.js';

const typeRoomWidth = width => {
  const editor = openEditorWithRooms();
  editor.tap([2, 2]);
  const { id } = editor.getContext().element;
  editor.actions.setPendingEdit(
    createLevelEdit(level => updateRoom(level, id, { width })),
  );
  return editor;
};

test('a cancelled stroke adds no wall and no undo step', () => {
  const editor = openEditor();
  editor.actions.setTool('wall');
  editor.press([0, 0]);
  editor.move([3, 0]);
  editor.actions.cancelPointer();
  editor.release([3, 0]);
  expect(editor.getLevel().walls).toEqual([]);
  expect(editor.getUndoCount()).toBe(0);
  expect(editor.getState().preview).toBeNull();
});

test('a drag is previewed without changing the project', () => {
  const editor = openEditorWithRooms();
  editor.press([5.1, 2]);
  editor.move([6.1, 2]);
  expect(getBuilding(editor.getState().preview.project).floorArea).toBe(24);
  expect(editor.getAreas()).toEqual([20]);
});

test('one Undo after a drag of 60 moves restores walls, rooms and total', () => {
  const editor = openEditorWithRooms();
  const project = editor.getProject();
  editor.drag([5.1, 2], [8.1, 2], 60);
  expect(summarizeEstimate(editor.getProject()).grandTotal).toBeGreaterThan(
    summarizeEstimate(project).grandTotal,
  );
  editor.actions.undo();
  expect(editor.getProject()).toStrictEqual(project);
});

test('a wall dragged away and back adds no undo step', () => {
  const editor = openEditorWithRooms();
  editor.press([5.1, 2]);
  editor.move([7, 2]);
  editor.release([5.1, 2]);
  expect(editor.getUndoCount()).toBe(0);
});

test('typed values are previewed before they are saved', () => {
  const editor = typeRoomWidth(6);
  expect(getBuilding(editor.getState().preview.project).floorArea).toBe(24);
  expect(editor.getUndoCount()).toBe(0);
});

test('tapping elsewhere saves the typed values', () => {
  const editor = typeRoomWidth(6);
  editor.tap([20, 20]);
  expect(editor.getAreas()).toEqual([24]);
});

test('Esc discards the typed values', () => {
  const editor = typeRoomWidth(6);
  editor.actions.escape();
  expect(editor.getAreas()).toEqual([20]);
  expect(editor.getState()).toMatchObject({ preview: null, selection: null });
});

test('Esc ends a chain of walls first, and then leaves the tool', () => {
  const editor = openEditor();
  editor.tapWith('wall', [0, 0]);
  editor.actions.escape();
  expect(editor.getState()).toMatchObject({
    toolName: 'wall',
    toolState: { phase: 'idle' },
  });
  editor.actions.escape();
  expect(editor.getState().toolName).toBe('select');
});

test('undoing the selected element clears the selection', () => {
  const editor = openEditor();
  editor.dragWith('room', [0, 0], [5, 4]);
  editor.actions.undo();
  expect(editor.getContext().selection).toBeNull();
});

test('undoing the open level opens the one below', () => {
  const editor = openEditorWithRooms();
  const { levels } = editor.actions.runEdit(({ project, level }) =>
    addLevel(project, level.source, 'copy'),
  );
  editor.actions.setLevel(levels[1].id);
  editor.actions.undo();
  expect(editor.getLevel().id).toBe(levels[0].id);
});

test('Undo opens the level that it changes', () => {
  const editor = openEditorWithRooms();
  const { levels } = editor.actions.runEdit(({ project, level }) =>
    addLevel(project, level.source, 'copy'),
  );
  editor.actions.setLevel(levels[0].id);
  editor.drag([5.1, 2], [6.1, 2]);
  editor.actions.setLevel(levels[1].id);
  editor.actions.undo();
  expect(editor.getLevel().id).toBe(levels[0].id);
});

test('a nudge moves the selected wall by exactly that much', () => {
  const editor = openEditorWithRooms();
  editor.tap([5.1, 2]);
  editor.actions.nudgeSelection([0.01, 0]);
  expect(editor.getAreas()).toEqual([20.04]);
});

test('open sides end when the tool changes', () => {
  const editor = openEditor();
  editor.actions.setTool('room');
  editor.actions.updateSettings('wall', { material: 'open' });
  editor.dragWith('wall', [0, 0], [3, 0]);
  expect(editor.findWall([0, 0]).isOpen).toBe(false);
});
