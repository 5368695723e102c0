import { test } from 'node:test';
import { expect } from 'expect';

import {
  addLine,
  editLine,
  listMaterials,
  presentMaterials,
  setItemPrice,
  setPurchased,
} from '../../../../src/domain/estimate/index.js';
import {
  addCustomLine,
  applyEdit,
  createContext,
  findMaterial,
} from '../../../support/estimates.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from '../../../support/storedProjects.js';

const house = createFinalizedTemplate('bedroom3');

/** One line of `code` in each lot, whose id is the lot. */
const createItemLines = (code, quantitiesByLot) =>
  Object.entries(quantitiesByLot).reduce(
    (project, [lot, quantity]) =>
      applyEdit(project, addLine, {
        id: lot,
        kind: 'material',
        lot,
        code,
        quantity,
      }),
    createFinalizedProject(),
  );

const tickCement = (project, fields) =>
  applyEdit(project, setPurchased, {
    rowId: 'cement',
    purchased: true,
    ...fields,
  });

const growTickedCement = quantity =>
  applyEdit(
    tickCement(createItemLines('cement', { masonry: 20.3 })),
    editLine,
    'masonry',
    { quantity },
  );

test('quantities are added up before they are rounded up', () => {
  const project = createItemLines('cement', { masonry: 10.2, finishes: 10.3 });
  expect(findMaterial(project, 'cement').shopQuantity).toBe(21);
});

test('materials are counted in what shops sell', () => {
  const rows = presentMaterials(house, createContext(house));
  expect(Object.fromEntries(rows.map(row => [row.id, row.unit]))).toMatchObject(
    {
      cement: 'bags',
      sandcrete150: 'blocks',
      rebar: 'bars',
      metalSheet: 'sheets',
      interiorPaint: 'buckets',
    },
  );
});

test('sand that is quoted by the lorry load is listed by the lorry load', () => {
  const project = applyEdit(
    createItemLines('sand', { masonry: 15 }),
    setItemPrice,
    'sand',
    {
      price: 200,
      pack: { name: 'lorry', size: 7 },
    },
  );
  expect(findMaterial(project, 'sand').shopQuantity).toBe(3);
});

test('hire and services stay off the list', () => {
  const groups = listMaterials(house).map(row => row.group);
  expect(house.estimateLines.map(line => line.priceCode)).toContain('mixer');
  expect(groups).not.toContain('services');
});

test("the user's own material line is a row", () => {
  const project = addCustomLine(createFinalizedProject(), { quantity: 2 });
  expect(presentMaterials(project, createContext(project))).toMatchObject([
    { name: 'Gate', quantity: 2 },
  ]);
});

test('a ticked row that grows shows how much more is needed', () => {
  expect(findMaterial(growTickedCement(30), 'cement')).toMatchObject({
    purchased: true,
    missingQuantity: 9,
  });
});

test('growth within the last bag needs nothing more', () => {
  expect(findMaterial(growTickedCement(20.9), 'cement')).toMatchObject({
    purchased: true,
    missingQuantity: 0,
  });
});

test("one lot's tick leaves the other lots to buy", () => {
  const project = tickCement(
    createItemLines('cement', { masonry: 20, finishes: 30 }),
    { lot: 'masonry' },
  );
  expect(findMaterial(project, 'cement', 'masonry').purchased).toBe(true);
  expect(findMaterial(project, 'cement', 'finishes').purchased).toBe(false);
  expect(findMaterial(project, 'cement')).toMatchObject({
    purchased: false,
    missingQuantity: 30,
  });
});

test("unticking one lot keeps the other lots' ticks", () => {
  const tickedProject = tickCement(
    createItemLines('cement', { masonry: 20, finishes: 30 }),
  );
  const project = tickCement(tickedProject, {
    lot: 'masonry',
    purchased: false,
  });
  expect(project.materialRows).toMatchObject([
    { lot: 'finishes', quantity: 30 },
  ]);
});
