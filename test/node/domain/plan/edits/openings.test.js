import { test } from 'node:test';
import { expect } from 'expect';

import {
  getOpeningTypeFields,
  updateOpening,
} from '../../../../../src/domain/plan/edits/openings.js';
import { openEditorWithRooms } from '../../../../support/planEditor.js';

/** Adds a 1.2 m window centred at `x` on the top wall of a 5 m room, and applies `changes` to it. */
const editWindowAt = (x, changes) => {
  const editor = openEditorWithRooms();
  editor.tapWith('window', [x, -0.1]);
  editor.edit(updateOpening, editor.getLevel().openings[0].id, changes);
  return { ...editor, opening: editor.getLevel().openings[0] };
};

test('a centred window stays centred when it is widened', () => {
  expect(editWindowAt(2.5, { width: 2 }).opening.center[0]).toBeCloseTo(2.5);
});

for (const [x, expectedX] of [
  [0.6, 1],
  [4.4, 4],
]) {
  test(`a window at x = ${x} grows away from its corner`, () => {
    expect(editWindowAt(x, { width: 2 }).opening.center[0]).toBeCloseTo(
      expectedX,
    );
  });
}

test('a typed offset counts from the inside corner', () => {
  expect(editWindowAt(2.5, { clearOffset: 0.5 }).opening.offset).toBe(0.6);
});

test('a window that becomes a door reaches the floor', () => {
  const { opening } = editWindowAt(
    2.5,
    getOpeningTypeFields({ type: 'window' }, 'door'),
  );
  expect(opening).toMatchObject({
    type: 'door',
    width: 1.2,
    height: 2.1,
    sillHeight: 0,
  });
});

for (const [changes, problem] of [
  [{ width: 5.1 }, 'tooWide'],
  [{ clearOffset: 3.9 }, 'outsideWall'],
  [{ sillHeight: 2 }, 'tooTall'],
]) {
  test(`${JSON.stringify(changes)} is refused as ${problem}`, () => {
    expect(editWindowAt(2.5, changes).refusalKeys).toEqual([
      `plan:refusals.opening.${problem}`,
    ]);
  });
}
