import { test } from 'node:test';
import Big from 'big.js';
import { expect } from 'expect';
import fc from 'fast-check';

import {
  isSoldInShops,
  ITEM_CODES,
} from '../../../../src/domain/estimate/catalog/items.js';
import {
  calibratePrices,
  changeCurrency,
  deleteLine,
  editLine,
  findLine,
  getPriceItem,
  listMaterials,
  presentEstimate,
  refreshEstimate,
  ROOF_COVERINGS,
  setItemPrice,
  summarizeEstimate,
  updateEstimateSettings,
} from '../../../../src/domain/estimate/index.js';
import {
  LOTS,
  PRICE_UNITS,
  ROOF_TYPES,
  WALL_SYSTEMS,
} from '../../../../src/domain/project/enums.js';
import { validateProject } from '../../../../src/domain/project/validateProject.js';
import { getCurrencyDecimals } from '../../../../src/utils/currencyDecimals.js';
import {
  applyEdit,
  createContext,
  createEstimatedPlan,
  mergeFields,
  moveEastWall,
} from '../../../support/estimates.js';
import { wallsArbitrary } from '../../../support/planArbitraries.js';
import { createFinalizedTemplate } from '../../../support/storedProjects.js';

const house = createFinalizedTemplate('studio');

const assertProperty = (...propertyArguments) =>
  fc.assert(fc.property(...propertyArguments), { seed: 4, numRuns: 40 });

const amount = fc
  .integer({ min: 1, max: 5_000_000 })
  .map(value => value / 1000);
const percent = fc.integer({ min: 1, max: 300 }).map(value => value / 10);
const itemCode = fc.constantFrom(...ITEM_CODES);
const currency = fc.constantFrom('XOF', 'USD', 'KWD');
const pickLineId = lines => fc.constantFrom(...lines.map(line => line.id));
const lineId = pickLineId(house.estimateLines);
const createPartialRecord = fields =>
  fc.record(fields, { requiredKeys: [], noNullPrototype: true });

const typedFields = createPartialRecord({
  description: fc.constantFrom('Quoted by Ade', 'Fondations'),
  quantity: amount,
  unit: fc.constantFrom(...PRICE_UNITS),
  unitPrice: amount,
  lot: fc.constantFrom(...LOTS),
});

/** A step is an edit followed by its arguments. */
const createStep = (edit, ...editArguments) =>
  fc.tuple(fc.constant(edit), ...editArguments);

const recomputeSteps = [
  createStep(moveEastWall, fc.constantFrom(0.25, 1, 2.37)),
  createStep(
    mergeFields,
    fc
      .constantFrom(...ROOF_TYPES)
      .map(type => ({ roof: { ...house.roof, type } })),
  ),
  createStep(
    updateEstimateSettings,
    createPartialRecord({
      wallSystem: fc.constantFrom(...WALL_SYSTEMS),
      roofCovering: fc.constantFrom(...ROOF_COVERINGS),
      cementBagKg: fc.constantFrom(40, 50),
      drainage: fc.constantFrom('sewer', 'septicTank'),
      marginPct: percent,
      taxPct: percent,
    }),
  ),
  createStep(calibratePrices, itemCode, fc.record({ price: amount })),
  createStep(
    changeCurrency,
    fc.record({ currency, keepsTypedPrices: fc.constant(true) }),
  ),
];

const anySteps = fc.array(
  fc.oneof(
    ...recomputeSteps,
    createStep(editLine, lineId, typedFields),
    createStep(deleteLine, lineId),
    createStep(
      changeCurrency,
      fc.record({ currency, keepsTypedPrices: fc.constant(false) }),
    ),
  ),
  { minLength: 3, maxLength: 8 },
);

const applySteps = (initialProject, steps) =>
  steps.reduce((project, [edit, ...editArguments]) => {
    const isLineGone =
      [editLine, deleteLine].includes(edit) &&
      !findLine(project, editArguments[0]);
    return isLineGone ? project : applyEdit(project, edit, ...editArguments);
  }, initialProject);

/** Calibrating on an item types a new price for it. */
const applyRecomputes = (project, steps, typedCode) =>
  applySteps(
    project,
    steps.filter(
      ([edit, code]) => edit !== calibratePrices || code !== typedCode,
    ),
  );

const recomputes = fc.array(fc.oneof(...recomputeSteps), {
  minLength: 2,
  maxLength: 6,
});

const sumField = (items, field) =>
  items.reduce((sum, item) => sum.plus(item[field]), new Big(0)).toNumber();

test('no recompute, calibration or currency change loses what was typed on a line', () => {
  assertProperty(
    lineId,
    typedFields,
    amount,
    recomputes,
    (id, fields, quantity, steps) => {
      const typed = { quantity, ...fields };
      const project = applyRecomputes(
        applyEdit(house, editLine, id, typed),
        steps,
        findLine(house, id).priceCode,
      );
      expect(findLine(project, id)).toMatchObject(typed);
    },
  );
});

test("no recompute, calibration or currency change loses an item's typed price", () => {
  assertProperty(itemCode, amount, recomputes, (code, price, steps) => {
    const project = applyRecomputes(
      applyEdit(house, setItemPrice, code, { price }),
      steps,
      code,
    );
    expect(getPriceItem(project, code)).toMatchObject({
      price,
      source: 'user',
    });
  });
});

test('a deleted line stays deleted', () => {
  assertProperty(lineId, recomputes, (id, steps) => {
    const project = applySteps(applyEdit(house, deleteLine, id), steps);
    expect(findLine(project, id).status).toBe('deleted');
  });
});

test('lines, lots and totals add up, with the margin shown or folded', () => {
  assertProperty(
    anySteps,
    percent,
    fc.boolean(),
    (steps, marginPct, isMarginFolded) => {
      const project = applySteps(house, [
        ...steps,
        [updateEstimateSettings, { marginPct }],
      ]);
      const { lots, totals, costSplit } = presentEstimate(project, {
        ...createContext(project),
        isMarginFolded,
      });
      const halfMinorUnit =
        0.5001 * 10 ** -getCurrencyDecimals(project.currency);
      lots.forEach(lot => {
        lot.lines.forEach(({ quantity, unitPrice, finishFactor, total }) =>
          expect(
            Math.abs(quantity * unitPrice * finishFactor - total),
          ).toBeLessThan(halfMinorUnit),
        );
        expect(sumField(lot.lines, 'total')).toBe(lot.subtotal);
      });
      expect(sumField(lots, 'subtotal')).toBe(totals[0].amount);
      expect(sumField(costSplit, 'amount')).toBe(totals[0].amount);
      expect(sumField(lots, 'sharePct')).toBe(100);
      expect(sumField(totals.slice(0, -1), 'amount')).toBe(
        summarizeEstimate(project).grandTotal,
      );
    },
  );
});

test('the materials list agrees with the lines, for the house and lot by lot', () => {
  assertProperty(anySteps, steps => {
    const project = applySteps(house, steps);
    const lines = summarizeEstimate(project).lines.filter(
      line => line.kind === 'material' && isSoldInShops(line.code),
    );
    [
      listMaterials(project),
      LOTS.flatMap(lot => listMaterials(project, { lot })),
    ].forEach(rows => {
      expect(sumField(rows, 'quantity')).toBe(sumField(lines, 'quantity'));
      expect(sumField(rows, 'cost')).toBe(sumField(lines, 'total'));
    });
  });
});

test('an edited project is valid and up to date after a reload', () => {
  assertProperty(anySteps, steps => {
    const project = JSON.parse(JSON.stringify(applySteps(house, steps)));
    expect(validateProject(project)).toBe(project);
    expect(refreshEstimate(project)).toBe(project);
  });
});

test('any set of walls gives positive, finite quantities', () => {
  assertProperty(
    wallsArbitrary,
    wallsArbitrary,
    fc.constantFrom(...ROOF_TYPES),
    (groundWalls, upperWalls, type) => {
      const project = createEstimatedPlan(
        [{ walls: groundWalls }, { walls: upperWalls }],
        { type },
      );
      expect(
        project.estimateLines.filter(
          ({ quantity }) => !(quantity > 0 && quantity < Infinity),
        ),
      ).toEqual([]);
    },
  );
});
