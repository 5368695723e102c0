import { test } from 'node:test';
import { expect } from 'expect';

import { ITEM_CODES } from '../../../../src/domain/estimate/catalog/items.js';
import { WORK_CODES } from '../../../../src/domain/estimate/catalog/works.js';
import {
  describeMissingParts,
  listQuoteUnits,
  presentBasis,
  presentEstimate,
  presentMaterials,
  presentWorking,
  toStoredFigures,
  updateEstimateSettings,
} from '../../../../src/domain/estimate/index.js';
import { createOpening } from '../../../../src/domain/project/entities.js';
import { LANGUAGES } from '../../../../src/locales/createI18n.js';
import catalog from '../../../../src/locales/en/catalog.js';
import {
  addCustomLine,
  applyEdit,
  createCalibratedHouse,
  createContext,
  createEstimatedPlan,
  createQuickProject,
} from '../../../support/estimates.js';
import {
  createRectangle,
  createWallBetween,
  createWallLoop,
} from '../../../support/plans.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from '../../../support/storedProjects.js';

const listLines = project =>
  presentEstimate(project, createContext(project)).lots.flatMap(
    lot => lot.lines,
  );

test('2.31 m at 50 is 7.58 ft at 15.24 in imperial, and still totals 115.50', () => {
  const project = addCustomLine(
    createFinalizedProject({ unitSystem: 'imperial' }),
    {
      quantity: 2.31,
      unit: 'm',
      unitPrice: 50,
    },
  );
  expect(listLines(project)).toMatchObject([
    {
      quantityText: '7.58',
      unit: 'ft',
      unitPriceText: '$15.24',
      totalText: '$115.50',
    },
  ]);
});

test('figures typed in imperial are shown as they were typed', () => {
  const figures = toStoredFigures(
    { quantity: 100, unitPrice: 2.5, unit: 'm²' },
    'm²',
    'imperial',
  );
  const project = addCustomLine(
    createFinalizedProject({ unitSystem: 'imperial' }),
    figures,
  );
  expect(listLines(project)).toMatchObject([
    { quantity: 100, unitPrice: 2.5, total: 250 },
  ]);
});

test('a rate shows the decimals that its total needs', () => {
  const project = addCustomLine(createFinalizedProject(), {
    quantity: 1000,
    unitPrice: 1.068,
  });
  expect(listLines(project)[0].unitPriceText).toBe('$1.068');
});

test('a premium line shows its price and its factor apart', () => {
  const lines = listLines(createQuickProject([['bedroom', 10, 'premium']]));
  expect(
    lines.find(line => line.description === 'Lay floor tiles (premium)'),
  ).toMatchObject({
    unitPriceText: '$2.72',
    finishFactorText: '× 1.3',
    totalText: '$35.36',
  });
});

test("a wall's working gives its length, height and openings", () => {
  const wall = createWallBetween([0, 0], [5, 0], { height: 2.8 });
  const openings = [
    createOpening({ wallId: wall.id, type: 'door', offset: 1 }),
  ];
  const project = createEstimatedPlan([{ walls: [wall], openings }]);
  const line = project.estimateLines.find(
    ({ code }) => code === 'externalWalls',
  );
  expect(presentWorking(project, line, createContext(project)).formula).toBe(
    '5.00 m of wall × 2.80 m high, less 1.89 m² of openings',
  );
});

test("nothing in a client's copy mentions the margin", () => {
  const project = applyEdit(createCalibratedHouse(), updateEstimateSettings, {
    marginPct: 15,
  });
  const context = createContext(project);
  const { totals } = presentEstimate(project, {
    ...context,
    isMarginFolded: true,
  });
  expect(JSON.stringify([totals, presentBasis(project, context)])).not.toMatch(
    /margin/i,
  );
});

test('every item and work has a name', () => {
  expect(Object.keys(catalog.items)).toEqual(ITEM_CODES);
  expect(Object.keys(catalog.works)).toEqual(WORK_CODES);
});

const VARIED_PROJECTS = Object.entries({
  bedroom6: {
    estimateSettings: {
      wallSystem: 'reinforcedBlock',
      roofCovering: 'clayTile',
    },
  },
  villa: { unitSystem: 'imperial' },
  apartmentBlock: { currency: 'XOF' },
}).map(([templateId, fields]) => createFinalizedTemplate(templateId, fields));

LANGUAGES.forEach(language =>
  VARIED_PROJECTS.forEach(project => {
    test(`every text of ${project.templateId} is complete in ${language}`, () => {
      const context = createContext(project, language);
      const texts = JSON.stringify([
        presentEstimate(project, context),
        presentMaterials(project, context),
        presentBasis(project, context),
        project.priceItems.map(item => listQuoteUnits(project, item, context)),
        project.estimateLines.map(line =>
          presentWorking(project, line, context),
        ),
      ]);
      // A missing message appears as its dotted key.
      expect(texts.match(/NaN|undefined|{{|[a-z]+\.[a-z]+/gi)).toBeNull();
    });
  }),
);

const createBareLevel = () => ({
  walls: createWallLoop(createRectangle(0, 0, 8, 6)),
});
const readMissingParts = project =>
  describeMissingParts(project, createContext(project));

test('the total of bare walls names the parts that it lacks', () => {
  const project = createEstimatedPlan([createBareLevel(), createBareLevel()]);
  expect(presentBasis(project, createContext(project)).notes).toContain(
    'Not in this total until you add them: doors, windows, a kitchen, a bathroom, a stair.',
  );
});

test('the total of walls that do not close says that it has no floor or roof', () => {
  const walls = createBareLevel().walls.slice(1);
  expect(readMissingParts(createEstimatedPlan([{ walls }]))).toContain(
    'no floor, roof',
  );
});

test('a complete house lacks no part', () => {
  expect(readMissingParts(createFinalizedTemplate('villa'))).toBeNull();
});

test('the total of a house with a space left open says so', () => {
  const walls = [
    ...createBareLevel().walls,
    createWallBetween([8, 0], [12, 0]),
    createWallBetween([12, 0], [12, 6]),
  ];
  expect(readMissingParts(createEstimatedPlan([{ walls }]))).toContain(
    'Some walls do not close',
  );
});
