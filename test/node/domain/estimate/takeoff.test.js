import { test } from 'node:test';
import { expect } from 'expect';

import {
  summarizeEstimate,
  updateEstimateSettings,
} from '../../../../src/domain/estimate/index.js';
import {
  createOpening,
  createRoom,
  createStair,
} from '../../../../src/domain/project/entities.js';
import {
  FINISH_KINDS,
  FINISH_SURFACES,
  WALL_SYSTEMS,
} from '../../../../src/domain/project/enums.js';
import {
  HOUSE_TARGET_ID,
  setFinish,
} from '../../../../src/domain/project/finishes.js';
import {
  applyEdit,
  createEstimatedPlan,
  getLotSubtotal,
  getMaterialQuantity,
  getWorkQuantity,
} from '../../../support/estimates.js';
import {
  createRectangle,
  createWallBetween,
  createWallLoop,
  rotatePolygon,
} from '../../../support/plans.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from '../../../support/storedProjects.js';

const house = createFinalizedTemplate('bedroom3');

const createBoxWalls = fields =>
  createWallLoop(createRectangle(0, 0, 10, 6), fields);
const createBox = (wallFields, roofFields) =>
  createEstimatedPlan([{ walls: createBoxWalls(wallFields) }], roofFields);
const changeSettings = changes =>
  applyEdit(house, updateEstimateSettings, changes);

const createVerandaWalls = (fields = { material: 'open' }) => [
  ...createBoxWalls(),
  ...createWallLoop(createRectangle(0, 6, 4, 8), fields).slice(1),
];

const createTwoRooms = openingTypes => {
  const partition = createWallBetween([5, 0], [5, 6]);
  const openings = openingTypes.map(type =>
    createOpening({ wallId: partition.id, type, offset: 2 }),
  );
  return createEstimatedPlan([
    { walls: [...createBoxWalls(), partition], openings },
  ]);
};

test('an empty plan has no lines', () => {
  expect(createFinalizedProject().estimateLines).toEqual([]);
});

test('a 1.2 x 2.1 m passage takes 2.52 m² off the wall, prices no door and leaves two rooms', () => {
  const project = createTwoRooms(['passage']);
  expect(
    getWorkQuantity(createTwoRooms([]), 'internalWalls') -
      getWorkQuantity(project, 'internalWalls'),
  ).toBeCloseTo(2.52, 6);
  expect(getLotSubtotal(project, 'joinery')).toBe(0);
  expect(project.levels[0].rooms).toHaveLength(2);
});

[0, 17, 45, 90, 133, 270].forEach(degrees => {
  test(`a 5 x 2.8 m wall with a door and a window is 10.67 m² at ${degrees} degrees`, () => {
    const [start, end] = rotatePolygon(
      [
        [1, 1],
        [6, 1],
      ],
      degrees,
    );
    const wall = createWallBetween(start, end, { height: 2.8 });
    const openings = [
      createOpening({ wallId: wall.id, type: 'door', offset: 0.5 }),
      createOpening({ wallId: wall.id, type: 'window', offset: 3 }),
    ];
    const project = createEstimatedPlan([{ walls: [wall], openings }]);
    expect(getWorkQuantity(project, 'externalWalls')).toBe(10.67);
  });
});

test('each wall system has a different cost', () => {
  const costs = WALL_SYSTEMS.map(wallSystem =>
    getLotSubtotal(changeSettings({ wallSystem }), 'masonry'),
  );
  expect(new Set(costs).size).toBe(WALL_SYSTEMS.length);
});

test("a wall's own material wins over the wall system", () => {
  const project = createBox({ material: 'clayBrick' });
  const line = project.estimateLines.find(
    ({ code }) => code === 'externalWalls',
  );
  expect(line.variant).toEqual({ material: 'clayBrick', thicknessMm: 200 });
});

WALL_SYSTEMS.forEach(material => {
  test(`a thicker ${material} wall costs more`, () => {
    const costs = [0.1, 0.15, 0.2, 0.25, 0.3, 0.45].map(thickness =>
      getLotSubtotal(createBox({ material, thickness }), 'masonry'),
    );
    expect(costs).toEqual([...new Set(costs)].sort((a, b) => a - b));
  });
});

FINISH_SURFACES.forEach(surface => {
  test(`on the ${surface}, paint costs more than render, and tile more than paint`, () => {
    const [render, paint, tile] = FINISH_KINDS.map(kind =>
      getLotSubtotal(
        applyEdit(house, setFinish, {
          targetId: HOUSE_TARGET_ID,
          surface,
          kind,
        }),
        'finishes',
      ),
    );
    expect(paint).toBeGreaterThan(render);
    expect(tile).toBeGreaterThan(paint);
  });
});

test("one room's finish leaves the other rooms as they were", () => {
  const project = createTwoRooms([]);
  const targetId = project.levels[0].rooms[0].id;
  const editedProject = applyEdit(project, setFinish, {
    targetId,
    surface: 'floor',
    kind: 'paint',
  });
  expect(getWorkQuantity(editedProject, 'floorPainting')).toBe(27.84);
  expect(getWorkQuantity(editedProject, 'floorTiling')).toBe(27.84);
});

test("a plan room's premium finish multiplies the price of its finishes by 1.3", () => {
  const rooms = [
    createRoom({
      finishLevel: 'premium',
      polygon: createRectangle(0, 0, 10, 6),
    }),
  ];
  const project = createEstimatedPlan([{ walls: createBoxWalls(), rooms }]);
  expect(
    getLotSubtotal(project, 'finishes') /
      getLotSubtotal(createBox(), 'finishes'),
  ).toBeCloseTo(1.3, 4);
});

test('a gable roof adds two triangles of masonry', () => {
  const project = createBox({}, { type: 'gable', pitchDeg: 45 });
  expect(getWorkQuantity(project, 'gables')).toBeCloseTo(6.2 ** 2 / 2, 1);
});

test('a flat roof has a slab, a parapet and a membrane instead of trusses', () => {
  const project = createBox({}, { type: 'flat', overhang: 0 });
  expect(
    ['suspendedSlab', 'parapets', 'flatRoofing', 'trusses'].map(code =>
      getWorkQuantity(project, code),
    ),
  ).toEqual([9.49, 19.68, 73.08, 0]);
});

test('a tiled roof buys tiles and more timber, and no sheets', () => {
  const project = applyEdit(createBox(), updateEstimateSettings, {
    roofCovering: 'clayTile',
  });
  expect(getMaterialQuantity(project, 'clayTile')).toBeGreaterThan(1000);
  expect(getMaterialQuantity(project, 'timber')).toBeGreaterThan(
    getMaterialQuantity(createBox(), 'timber'),
  );
  expect(getMaterialQuantity(project, 'metalSheet')).toBe(0);
});

test('an upper slab is measured less its stair void', () => {
  const stairs = [createStair({ x: 2, y: 3, length: 3, steps: 16 })];
  const project = createEstimatedPlan([
    { walls: createBoxWalls(), stairs },
    { walls: createBoxWalls() },
  ]);
  expect(getWorkQuantity(project, 'suspendedSlab')).toBeCloseTo(
    (10.2 * 6.2 - 3) * 0.15,
    2,
  );
});

test('a veranda adds floor, roof and posts, but no trench, wall or plaster', () => {
  const project = createEstimatedPlan([{ walls: createVerandaWalls() }]);
  const box = createBox();
  const grownCodes = [
    'groundSlab',
    'floorTiling',
    'metalSheets',
    'columns',
    'digTrenches',
    'externalWalls',
    'plaster',
  ].filter(code => getWorkQuantity(project, code) > getWorkQuantity(box, code));
  expect(grownCodes).toEqual([
    'groundSlab',
    'floorTiling',
    'metalSheets',
    'columns',
  ]);
});

test('a veranda with a low wall still has a beam under its roof', () => {
  const project = createEstimatedPlan([
    { walls: createVerandaWalls({ height: 1 }) },
  ]);
  expect(getWorkQuantity(project, 'ringBeams')).toBeCloseTo(
    (32 + 8) * 0.2 * 0.2,
    2,
  );
});

test('a balcony has a rail along its open edges, and the veranda under it has none', () => {
  const project = createEstimatedPlan([
    { walls: createVerandaWalls() },
    { walls: createVerandaWalls() },
  ]);
  expect(getMaterialQuantity(project, 'railing')).toBeCloseTo(4 + 2 * 1.9, 1);
});

test('a courtyard has no slab', () => {
  const polygon = createRectangle(3, 2, 7, 4);
  const project = createEstimatedPlan([
    {
      walls: [...createBoxWalls(), ...createWallLoop(polygon)],
      rooms: [createRoom({ polygon, isCourtyard: true })],
    },
  ]);
  expect(getWorkQuantity(project, 'groundSlab')).toBeCloseTo(
    (10.2 * 6.2 - 3.8 * 1.8) * 0.1,
    2,
  );
});

Object.entries({ bedroom3: 1, duplex: 2, apartmentBlock: 6 }).forEach(
  ([templateId, dwellingCount]) => {
    test(`${templateId} has a water tank and a board for each of its ${dwellingCount} dwellings`, () => {
      const project = createFinalizedTemplate(templateId);
      expect(getMaterialQuantity(project, 'waterTank')).toBe(dwellingCount);
      expect(getMaterialQuantity(project, 'distributionBoard')).toBe(
        dwellingCount,
      );
    });
  },
);

test('a house on a sewer has no septic tank', () => {
  expect(
    getMaterialQuantity(changeSettings({ drainage: 'sewer' }), 'septicTank'),
  ).toBe(0);
});

test('the trench follows the sizes that the user sets', () => {
  const project = applyEdit(createBox(), updateEstimateSettings, {
    trenchWidth: 0.5,
    trenchDepth: 1.2,
  });
  expect(getWorkQuantity(project, 'digTrenches')).toBe(19.2);
});

test('40 kg bags mean a quarter more bags and the same cost', () => {
  const project = changeSettings({ cementBagKg: 40 });
  expect(
    getMaterialQuantity(project, 'cement') /
      getMaterialQuantity(house, 'cement'),
  ).toBeCloseTo(1.25, 2);
  expect(
    summarizeEstimate(project).subtotal / summarizeEstimate(house).subtotal,
  ).toBeCloseTo(1, 3);
});

const createBoxWithDoor = width => {
  const walls = createBoxWalls();
  const door = {
    wallId: walls[0].id,
    type: 'door',
    offset: 1,
    width,
    height: 2.1,
  };
  return createEstimatedPlan([{ walls, openings: [createOpening(door)] }]);
};

test('a double door is priced by its area, and a single one by number', () => {
  const [single, double] = [0.8, 2.4].map(createBoxWithDoor);
  expect(getMaterialQuantity(single, 'entranceDoor')).toBe(1);
  expect(getMaterialQuantity(double, 'entranceDoor')).toBe(0);
  expect(getMaterialQuantity(double, 'wideEntranceDoor')).toBe(5.04);
  expect(getLotSubtotal(double, 'joinery')).toBeGreaterThan(
    2 * getLotSubtotal(single, 'joinery'),
  );
});

/** Returns how much a work grows when the upper floor of a 10 x 6 m box overhangs by `distance`. */
const getOverhangIncrease = (distance, code) => {
  const [flush, overhanging] = [0, distance].map(overhang =>
    createEstimatedPlan([
      { walls: createBoxWalls() },
      { walls: createWallLoop(createRectangle(0, 0, 10 + overhang, 6)) },
    ]),
  );
  return getWorkQuantity(overhanging, code) - getWorkQuantity(flush, code);
};

test('a floor that overhangs by 4 m stands on three posts, each with its pad', () => {
  expect(getOverhangIncrease(4, 'padFooting')).toBeCloseTo(
    3 * 1.2 * 1.2 * 0.3,
    1,
  );
});

test('a floor that overhangs by 1 m needs no post', () => {
  expect(getOverhangIncrease(1, 'padFooting')).toBe(0);
});

test('the underside of an overhanging floor is rendered', () => {
  const wallArea = 2 * 4 * 3;
  expect(getOverhangIncrease(4, 'render')).toBeCloseTo(wallArea + 4 * 6.2, 1);
});

test('a house above an empty ground floor has a pad under each of its columns', () => {
  const project = createEstimatedPlan([{}, { walls: createBoxWalls() }]);
  expect(getWorkQuantity(project, 'padFooting')).toBe(1.28);
});
