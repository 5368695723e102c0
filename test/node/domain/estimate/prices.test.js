import { test } from 'node:test';
import { expect } from 'expect';

import {
  calibratePrices,
  changeCurrency,
  copyPrices,
  findLine,
  getPriceItem,
  listPricesToCheck,
  resetItemPrice,
  setItemPrice,
  summarizeEstimate,
  updateEstimateSettings,
} from '../../../../src/domain/estimate/index.js';
import { sumBy } from '../../../../src/domain/geometry/collections.js';
import {
  addCustomLine,
  applyEdit,
  createCalibratedHouse,
  SLAB_LINE_ID,
} from '../../../support/estimates.js';
import { createFinalizedTemplate } from '../../../support/storedProjects.js';

const referenceHouse = createFinalizedTemplate('bedroom3');
const house = createCalibratedHouse(12);

const setPrice = (project, code, price) =>
  applyEdit(project, setItemPrice, code, { price });
const changeToFrancs = (project, keepsTypedPrices) =>
  applyEdit(project, changeCurrency, { currency: 'XOF', keepsTypedPrices });

test('calibrating cement at 12 scales every other price by 1.2', () => {
  house.priceItems.forEach(({ code, price, basePrice, source }) => {
    expect(price).toBeCloseTo(basePrice * 1.2, 10);
    expect(source).toBe(code === 'cement' ? 'user' : 'scaled');
  });
});

test('calibrating again on the same item starts from the base prices', () => {
  const project = applyEdit(house, calibratePrices, 'cement', { price: 20 });
  expect(getPriceItem(project, 'sand').price).toBe(52);
});

test('a price by the tonne calibrates as its price by the kilogram', () => {
  const project = applyEdit(referenceHouse, calibratePrices, 'rebar', {
    price: 650_000,
    pack: { name: 'tonne', size: 1000 },
  });
  expect(getPriceItem(project, 'cement').price).toBe(5000);
});

test('one typed price with no calibration leaves the total in reference prices', () => {
  expect(
    summarizeEstimate(setPrice(referenceHouse, 'cement', 5000)),
  ).toMatchObject({
    isReferencePriced: true,
    range: null,
  });
});

test('a labour line is estimated until all of its wages are typed', () => {
  const project = setPrice(house, 'labourer', 10);
  expect(findLine(project, SLAB_LINE_ID).estimated).toBe(true);
  expect(
    findLine(setPrice(project, 'skilled', 30), SLAB_LINE_ID),
  ).toMatchObject({
    estimated: false,
    unitPrice: 26.3,
  });
});

test('a reset price returns to its scaled value', () => {
  expect(
    applyEdit(setPrice(house, 'sand', 99), resetItemPrice, 'sand'),
  ).toEqual(house);
});

test('the eight costliest prices, with cement, cover over 60% of the cost', () => {
  const weights = listPricesToCheck(house).slice(0, 8);
  expect(weights.slice(0, 2).map(({ item }) => item.code)).toEqual([
    'labourer',
    'skilled',
  ]);
  expect(
    summarizeEstimate(house).confirmedPct +
      100 * sumBy(weights, weight => weight.fraction),
  ).toBeGreaterThan(60);
});

test('the range narrows from 28% to 10% as prices are confirmed', () => {
  const confirmedProject = listPricesToCheck(house).reduce(
    (project, { item }) => setPrice(project, item.code, item.price),
    house,
  );
  expect(summarizeEstimate(house).range.pct).toBe(28);
  expect(summarizeEstimate(confirmedProject)).toMatchObject({
    confirmedPct: 100,
    range: { pct: 10 },
  });
});

[true, false].forEach(keepsTypedPrices => {
  test(`a new currency converts no price, with keepsTypedPrices ${keepsTypedPrices}`, () => {
    const listPrices = project =>
      project.estimateLines.map(line => line.unitPrice);
    const project = addCustomLine(house);
    expect(listPrices(changeToFrancs(project, keepsTypedPrices))).toEqual(
      listPrices(project),
    );
  });
});

test('prices that no longer hold in a new currency are all estimated', () => {
  const project = changeToFrancs(addCustomLine(house), false);
  expect(project.estimateLines.filter(line => !line.estimated)).toEqual([]);
  expect(summarizeEstimate(project).isReferencePriced).toBe(true);
});

test("recalibrating scales a line's price from the previous currency", () => {
  const project = applyEdit(
    changeToFrancs(addCustomLine(house, { id: 'gate', unitPrice: 120 }), false),
    calibratePrices,
    'cement',
    { price: 5000 },
  );
  expect(findLine(project, 'gate')).toMatchObject({
    unitPrice: 50_000,
    estimated: true,
  });
});

test('a new bag weight keeps the typed cement price and redoes its calibration', () => {
  const project = applyEdit(house, updateEstimateSettings, { cementBagKg: 40 });
  expect(getPriceItem(project, 'cement')).toMatchObject({
    price: 12,
    basePrice: 8,
  });
  expect(getPriceItem(project, 'sand').price).toBe(39);
});

test("taking another project's prices brings its currency and gives its total", () => {
  const sourceProject = createCalibratedHouse(5000, { currency: 'XOF' });
  const project = applyEdit(
    setPrice(house, 'sand', 30),
    copyPrices,
    sourceProject,
  );
  expect(project.currency).toBe('XOF');
  expect(summarizeEstimate(project).grandTotal).toBe(
    summarizeEstimate(sourceProject).grandTotal,
  );
});

test('taking prices in the same currency keeps a typed price that the source only estimates', () => {
  const project = applyEdit(
    setPrice(house, 'sand', 30),
    copyPrices,
    createCalibratedHouse(15),
  );
  expect(
    ['sand', 'cement'].map(code => getPriceItem(project, code).price),
  ).toEqual([30, 15]);
});
