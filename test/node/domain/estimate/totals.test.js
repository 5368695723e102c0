import { test } from 'node:test';
import { expect } from 'expect';

import {
  summarizeEstimate,
  updateEstimateSettings,
} from '../../../../src/domain/estimate/index.js';
import {
  addCustomLine,
  applyEdit,
  createCalibratedHouse,
} from '../../../support/estimates.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from '../../../support/storedProjects.js';

const createLots = pricesByLot =>
  Object.entries(pricesByLot).reduce(
    (project, [lot, unitPrice]) => addCustomLine(project, { lot, unitPrice }),
    createFinalizedProject(),
  );

const listShares = project =>
  summarizeEstimate(project).lots.map(lot => lot.sharePct);

test('lots of 1000 and 3000 with 10% contingency total 4400, shared 25% and 75%', () => {
  const project = createLots({ masonry: 1000, roofing: 3000 });
  expect(summarizeEstimate(project).grandTotal).toBe(4400);
  expect(listShares(project)).toEqual([25, 75]);
});

test('the shares of three equal lots add up to 100', () => {
  expect(
    listShares(createLots({ masonry: 1, roofing: 1, joinery: 1 })),
  ).toEqual([34, 33, 33]);
});

test('margin, contingency and tax each apply to the sum before them', () => {
  const project = applyEdit(
    createLots({ masonry: 1000 }),
    updateEstimateSettings,
    { marginPct: 15, taxPct: 18 },
  );
  expect(summarizeEstimate(project)).toMatchObject({
    margin: 150,
    contingency: 115,
    tax: 227.7,
    grandTotal: 1492.7,
  });
});

[
  ['XOF', 2.5, 3],
  ['USD', 1.005, 1.01],
  ['KWD', 1.0005, 1.001],
].forEach(([currency, unitPrice, expectedTotal]) => {
  test(`${unitPrice} ${currency} rounds half-up to ${expectedTotal}`, () => {
    const project = addCustomLine(createFinalizedProject({ currency }), {
      unitPrice,
    });
    expect(summarizeEstimate(project).subtotal).toBe(expectedTotal);
  });
});

test('a budget shows how far over it the total is', () => {
  const project = applyEdit(
    createLots({ masonry: 1000 }),
    updateEstimateSettings,
    { budget: 900 },
  );
  expect(summarizeEstimate(project).budget.remainder).toBe(-200);
});

['studio', 'bedroom2', 'bedroom6'].forEach(templateId => {
  test(`the cost of ${templateId}, as the 3-bedroom house's budget, buys its area within 10%`, () => {
    const { grandTotal, floorArea } = summarizeEstimate(
      createFinalizedTemplate(templateId),
    );
    const project = applyEdit(
      createCalibratedHouse(10),
      updateEstimateSettings,
      { budget: grandTotal },
    );
    const { affordableArea } = summarizeEstimate(project).budget;
    expect(Math.abs(affordableArea / floorArea - 1)).toBeLessThan(0.1);
  });
});
