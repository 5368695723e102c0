import { test } from 'node:test';
import { expect } from 'expect';

import {
  addLine,
  adoptLine,
  calibratePrices,
  checkLineTotal,
  deleteLine,
  discardLine,
  editLine,
  findLine,
  getLineCalibration,
  getPriceItem,
  listResettableFields,
  previewLineTotal,
  refreshEstimate,
  resetLineField,
  restoreLine,
  summarizeEstimate,
} from '../../../../src/domain/estimate/index.js';
import {
  applyEdit,
  CEMENT_LINE_ID,
  getLotSubtotal,
  getMaterialQuantity,
  moveEastWall,
  SLAB_LINE_ID,
  TRENCH_LINE_ID,
} from '../../../support/estimates.js';
import { replaceLevelFields } from '../../../support/plans.js';
import { createFinalizedTemplate } from '../../../support/storedProjects.js';

const SLAB_CEMENT_BAGS = 6.72;

const house = createFinalizedTemplate('bedroom3');
const slabVolume = findLine(house, SLAB_LINE_ID).quantity;

const editSlab = changes => applyEdit(house, editLine, SLAB_LINE_ID, changes);
const removeWalls = project =>
  applyEdit(project, replaceLevelFields, 0, { walls: [], openings: [] });

/** Expects the foundations' cement to differ from the house's by `expectedBags`, to the nearest bag. */
const expectCementChange = (project, expectedBags) => {
  const change =
    findLine(project, CEMENT_LINE_ID).quantity -
    findLine(house, CEMENT_LINE_ID).quantity;
  expect(Math.abs(change - expectedBags)).toBeLessThan(1);
};

test('refreshing a reloaded project changes nothing', () => {
  const reloadedProject = JSON.parse(JSON.stringify(house));
  expect(reloadedProject).toStrictEqual(house);
  expect(refreshEstimate(reloadedProject)).toBe(reloadedProject);
});

test('a typed quantity stays when a wall moves, while the others follow', () => {
  const project = applyEdit(editSlab({ quantity: 20 }), moveEastWall, 1);
  expect(findLine(project, SLAB_LINE_ID)).toMatchObject({
    quantity: 20,
    quantityOverridden: true,
  });
  expect(findLine(project, TRENCH_LINE_ID).quantity).toBeGreaterThan(
    findLine(house, TRENCH_LINE_ID).quantity,
  );
});

test("a work's typed quantity changes its materials", () => {
  expectCementChange(
    editSlab({ quantity: slabVolume + 10 }),
    10 * SLAB_CEMENT_BAGS,
  );
});

test('deleting a work removes its materials', () => {
  expectCementChange(
    applyEdit(house, deleteLine, SLAB_LINE_ID),
    -slabVolume * SLAB_CEMENT_BAGS,
  );
});

test('a price that includes materials removes them', () => {
  expectCementChange(
    editSlab({ unitPrice: 150, includesMaterials: true }),
    -slabVolume * SLAB_CEMENT_BAGS,
  );
});

test('materials stay when no price of the line includes them', () => {
  expectCementChange(editSlab({ includesMaterials: true }), 0);
});

test('a lump sum for labour keeps the measured materials', () => {
  expectCementChange(
    editSlab({ unit: 'unit', quantity: 1, unitPrice: 500 }),
    0,
  );
});

test('a restored line keeps what was typed on it', () => {
  const editedProject = editSlab({ quantity: 20 });
  const project = applyEdit(
    applyEdit(editedProject, deleteLine, SLAB_LINE_ID),
    restoreLine,
    SLAB_LINE_ID,
  );
  expect(project).toEqual(editedProject);
});

Object.entries({
  description: 'Floor',
  quantity: 3,
  unit: 'day',
  unitPrice: 9,
  lot: 'structure',
}).forEach(([field, value]) => {
  test(`a line's ${field} can be changed and reset`, () => {
    const project = editSlab({ [field]: value });
    const line = findLine(project, SLAB_LINE_ID);
    expect(line[field]).toBe(value);
    expect(listResettableFields(project, line)).toEqual([field]);
    expect(applyEdit(project, resetLineField, SLAB_LINE_ID, field)).toEqual(
      house,
    );
  });
});

test("a price typed on an item's line reaches every line of that item", () => {
  const project = applyEdit(house, editLine, CEMENT_LINE_ID, { unitPrice: 11 });
  expect(findLine(project, 'masonry:material:cement')).toMatchObject({
    unitPrice: 11,
    estimated: false,
  });
});

test('a price typed in another unit leaves the item alone', () => {
  const project = applyEdit(house, editLine, CEMENT_LINE_ID, {
    unit: 'unit',
    quantity: 1,
    unitPrice: 2000,
  });
  expect(getPriceItem(project, 'cement')).toEqual(
    getPriceItem(house, 'cement'),
  );
});

test('an edited line whose work has left the plan is kept outside the totals', () => {
  const project = removeWalls(editSlab({ quantity: 20 }));
  expect(project.estimateLines).toMatchObject([
    { id: SLAB_LINE_ID, status: 'orphaned', quantity: 20 },
  ]);
  expect(summarizeEstimate(project).grandTotal).toBe(0);
});

test('an orphaned line counts again when its work returns', () => {
  const project = applyEdit(
    removeWalls(editSlab({ quantity: 20 })),
    replaceLevelFields,
    0,
    house.levels[0],
  );
  expect(findLine(project, SLAB_LINE_ID)).toMatchObject({
    status: 'active',
    quantity: 20,
  });
});

test('an adopted orphan counts in the totals, and its price stays estimated', () => {
  const project = applyEdit(
    removeWalls(editSlab({ quantity: 10 })),
    adoptLine,
    SLAB_LINE_ID,
    'Slab',
  );
  expect(getLotSubtotal(project, 'foundations')).toBe(346.2);
  expect(project.estimateLines).toMatchObject([
    { isCustom: true, description: 'Slab', estimated: true },
  ]);
});

test('a discarded orphan is forgotten', () => {
  const project = applyEdit(
    removeWalls(editSlab({ quantity: 10 })),
    discardLine,
    SLAB_LINE_ID,
  );
  expect(project.estimateLines).toEqual([]);
});

test('an added line of cement joins the cement on the materials list', () => {
  const project = applyEdit(house, addLine, {
    kind: 'material',
    lot: 'masonry',
    code: 'cement',
    quantity: 40,
  });
  expect(
    getMaterialQuantity(project, 'cement') -
      getMaterialQuantity(house, 'cement'),
  ).toBeCloseTo(40, 6);
});

test("a work's typed price implies a factor for the price list", () => {
  expect(
    getLineCalibration(editSlab({ unitPrice: 3462 }), SLAB_LINE_ID).factor,
  ).toBeCloseTo(100, 9);
});

test('an absurd line total is refused', () => {
  const editedProject = editLine(house, SLAB_LINE_ID, {
    quantity: 1e6,
    unitPrice: 1e9,
  });
  expect(checkLineTotal(editedProject, SLAB_LINE_ID).messageKey).toBe(
    'estimate:refusals.lineTooLarge',
  );
});

test('an adopted orphan follows a later calibration', () => {
  const orphanProject = removeWalls(editSlab({ quantity: 10 }));
  const adoptedProject = applyEdit(
    orphanProject,
    adoptLine,
    SLAB_LINE_ID,
    'Slab',
  );
  const project = applyEdit(adoptedProject, calibratePrices, 'cement', {
    price: 10_000,
  });
  expect(getLotSubtotal(project, 'foundations')).toBe(346_200);
});

test('the preview of a lump sum that returns to its own unit uses the measured quantity', () => {
  const lumpSumProject = editSlab({ unit: 'unit', quantity: 1, unitPrice: 5 });
  const editedProject = editLine(lumpSumProject, SLAB_LINE_ID, { unit: 'm³' });
  expect(previewLineTotal(editedProject, SLAB_LINE_ID)).toBe(
    summarizeEstimate(house).lines.find(({ id }) => id === SLAB_LINE_ID).total,
  );
});
