import { test } from 'node:test';

import { expect } from 'expect';
import fc from 'fast-check';

import {
  getBuilding,
  reconcileRooms,
} from '../../../../src/domain/building/index.js';
import {
  autoPlaceFurniture,
  FURNITURE_MODELS,
  getFurnitureOutline,
  getFurnitureSymbol,
  getLevelFurniture,
  hasEditedFurniture,
  moveFurniture,
  reconcileFurniture,
  removeFurniture,
  turnFurniture,
} from '../../../../src/domain/furniture/index.js';
import { getBounds } from '../../../../src/domain/geometry/bounds.js';
import {
  intersectRegions,
  subtractRegions,
  unionRegions,
} from '../../../../src/domain/geometry/clipping.js';
import { getBoundaryDistance } from '../../../../src/domain/geometry/polygon.js';
import {
  createRegion,
  getTotalArea,
} from '../../../../src/domain/geometry/region.js';
import { getAxisRectangle } from '../../../../src/domain/geometry/segment.js';
import {
  createOpening,
  createRoom,
  createStair,
} from '../../../../src/domain/project/entities.js';
import {
  OPENING_TYPES,
  ROOM_TYPES,
} from '../../../../src/domain/project/enums.js';
import { validateProject } from '../../../../src/domain/project/validateProject.js';
import { TEMPLATES } from '../../../../src/domain/templates/index.js';
import en from '../../../../src/locales/en/viewer.js';
import { isRefusal } from '../../../../src/utils/refusal.js';
import { outlineArbitrary } from '../../../support/planArbitraries.js';
import {
  createPlanProject,
  createRectangle,
  createTemplateProject,
  createWallBetween,
  createWallLoop,
  replaceLevelFields,
} from '../../../support/plans.js';

const WALL_MODELS =
  /Bed|ardrobe|sofa|tvUnit|counter|sink|cooker|fridge|toilet|basin|shower|bathtub/;
const AREA_TOLERANCE = 0.005;

const placeAllFurniture = draft => {
  const project = reconcileRooms(null, draft);
  return reconcileFurniture(project, project);
};

const editLevel = (project, fields) =>
  reconcileFurniture(
    project,
    reconcileRooms(project, replaceLevelFields(project, 0, fields)),
  );

const mapWallX = (project, getX) =>
  editLevel(project, {
    walls: project.levels[0].walls.map(wall => ({
      ...wall,
      x1: getX(wall.x1),
      x2: getX(wall.x2),
    })),
  });

const moveWestWall = (project, westX) =>
  mapWallX(project, x => (x === 0 ? westX : x));

const findPiece = (project, model) =>
  getLevelFurniture(project, getBuilding(project).levels[0]).find(
    piece => piece.model === model,
  );

/** A 6 x 5 m bedroom with a north window and a south door, and a living room east of it. */
const createHouse = () => {
  const walls = [
    ...createWallLoop(createRectangle(0, 0, 13, 5)),
    createWallBetween([6, 0], [6, 5]),
  ];
  return placeAllFurniture(
    createPlanProject([
      {
        walls,
        openings: [
          createOpening({ wallId: walls[0].id, type: 'window', offset: 2.4 }),
          createOpening({ wallId: walls[2].id, type: 'door', offset: 8 }),
        ],
        rooms: [
          createRoom({ type: 'bedroom', polygon: createRectangle(0, 0, 6, 5) }),
          createRoom({ type: 'living', polygon: createRectangle(6, 0, 13, 5) }),
        ],
      },
    ]),
  );
};

/** Checks the rules with Clipper, which shares no code with the placement's own overlap test. */
const expectRulesKept = project =>
  getBuilding(project).levels.forEach(level => {
    const pieces = getLevelFurniture(project, level);
    const regions = pieces.map(piece =>
      createRegion(getFurnitureOutline(piece)),
    );
    expect(
      getTotalArea(regions) - getTotalArea(unionRegions(regions)),
    ).toBeLessThan(AREA_TOLERANCE);
    pieces.forEach((piece, index) => {
      const room = level.roomsById.get(piece.roomId);
      const clearances = [
        ...room.openings
          .filter(
            ({ type, sillHeight }) =>
              type !== 'window' ||
              FURNITURE_MODELS[piece.model].height > sillHeight,
          )
          .map(opening =>
            getAxisRectangle(
              opening,
              0,
              opening.width,
              opening.thickness + (opening.type === 'window' ? 0.8 : 1.2),
            ),
          ),
        ...level.stairs.map(stair =>
          getAxisRectangle(stair, -0.8, stair.length, stair.width),
        ),
        ...level.stairVoids,
      ].map(outline => createRegion(outline));
      expect(
        getTotalArea(subtractRegions([regions[index]], [room.region])),
      ).toBeLessThan(AREA_TOLERANCE);
      expect(
        getTotalArea(intersectRegions([regions[index]], clearances)),
      ).toBeLessThan(AREA_TOLERANCE);
      if (piece.placement === 'auto' && WALL_MODELS.test(piece.model)) {
        regions[index].outer
          .slice(0, 2)
          .forEach(backCorner =>
            expect(getBoundaryDistance(backCorner, room.polygon)).toBeLessThan(
              0.03,
            ),
          );
      }
    });
  });

test('every model has a name and a plan symbol', () => {
  Object.keys(FURNITURE_MODELS).forEach(model => {
    expect(en.furniture.models[model]).toBeTruthy();
    expect(
      getFurnitureSymbol({ model, x: 0, y: 0, rotation: 0 })[0].isClosed,
    ).toBe(true);
  });
});

const ESSENTIAL_MODELS = {
  bedroom: [/Bed/, /ardrobe/],
  kitchen: [/sinkUnit/, /cooker/, /fridge/],
  bath: [/shower|bathtub/, /toilet/, /basin/],
  wc: [/toilet/, /basin/],
  living: [/sofa|diningTable/],
};

for (const { id } of TEMPLATES) {
  test(`the furniture of the ${id} template keeps the rules`, () => {
    expectRulesKept(placeAllFurniture(createTemplateProject(id)));
  });

  test(`every room of the ${id} template gets its essential pieces`, () => {
    const { levels, furniture } = placeAllFurniture(createTemplateProject(id));
    levels
      .flatMap(level => level.rooms)
      .forEach(room => {
        const models = furniture
          .filter(piece => piece.roomId === room.id)
          .map(piece => piece.model);
        ESSENTIAL_MODELS[room.type]?.forEach(pattern =>
          expect(models.join()).toMatch(pattern),
        );
      });
  });
}

test('furniture keeps the rules in a random room, through random edits', () => {
  const coordinate = fc.integer({ min: -40, max: 80 }).map(value => value / 10);
  const openingsArbitrary = fc.array(
    fc.record({
      wallIndex: fc.nat(),
      type: fc.constantFrom(...OPENING_TYPES),
      offset: fc.constantFrom(0.2, 0.7, 1.5),
      swingSide: fc.constantFrom(1, -1),
    }),
    { maxLength: 5 },
  );
  const stairsArbitrary = fc.array(
    fc.record({ x: coordinate, y: coordinate, rotation: fc.nat(359) }),
    { maxLength: 1 },
  );
  const editsArbitrary = fc.array(
    fc.tuple(fc.nat(), fc.boolean(), coordinate, coordinate),
    { maxLength: 6 },
  );
  let pieceCount = 0;

  fc.assert(
    fc.property(
      outlineArbitrary,
      fc.constantFrom(...ROOM_TYPES),
      openingsArbitrary,
      stairsArbitrary,
      editsArbitrary,
      (outline, type, openings, stairs, edits) => {
        const polygon = outline.map(([x, y]) => [0.6 * x, 0.6 * y]);
        const walls = createWallLoop(polygon);
        let project = placeAllFurniture(
          createPlanProject([
            {
              walls,
              openings: openings.map(({ wallIndex, ...fields }) =>
                createOpening({
                  wallId: walls[wallIndex % walls.length].id,
                  ...fields,
                }),
              ),
              stairs: stairs.map(fields =>
                createStair({ length: 3, steps: 15, ...fields }),
              ),
              rooms: [createRoom({ type, polygon })],
            },
          ]),
        );
        const pieces = project.furniture;
        pieceCount += pieces.length;
        expectRulesKept(project);

        edits.slice(0, pieces.length).forEach(([index, isTurn, dx, dy]) => {
          const { id, x, y } = pieces[index % pieces.length];
          const result = isTurn
            ? turnFurniture(project, id, 45)
            : moveFurniture(project, id, [x + dx / 4, y + dy / 4]);
          project = isRefusal(result) ? project : result;
        });
        expectRulesKept(project);

        project = mapWallX(project, x => 0.85 * x);
        expectRulesKept(project);
        expect(new Set(project.furniture.map(piece => piece.id)).size).toBe(
          project.furniture.length,
        );
        expect(isRefusal(validateProject(project))).toBe(false);
      },
    ),
    { seed: 1, numRuns: 150 },
  );
  expect(pieceCount).toBeGreaterThan(300);
});

test('a bed follows the wall that it stands against', () => {
  const project = createHouse();
  const bed = findPiece(project, 'doubleBed');
  expect(findPiece(moveWestWall(project, -0.5), 'doubleBed')).toEqual({
    ...bed,
    x: expect.closeTo(bed.x - 0.5),
  });
});

test('an edit leaves the pieces of other rooms as they are', () => {
  const project = createHouse();
  expect(findPiece(moveWestWall(project, -0.5), 'sofa')).toBe(
    findPiece(project, 'sofa'),
  );
});

test('a moved piece stays where the user put it when a wall moves', () => {
  const project = createHouse();
  const moved = moveFurniture(
    project,
    findPiece(project, 'wardrobe').id,
    [4, 2],
  );
  expect(findPiece(moveWestWall(moved, -0.5), 'wardrobe')).toMatchObject({
    x: 4,
    y: 2,
  });
});

test('a moved piece travels with its whole room', () => {
  const project = createHouse();
  const moved = moveFurniture(
    project,
    findPiece(project, 'wardrobe').id,
    [4, 2],
  );
  expect(
    findPiece(
      mapWallX(moved, x => x + 1),
      'wardrobe',
    ),
  ).toMatchObject({ x: 5, y: 2 });
});

test('a moved piece that a wall now crosses is placed again', () => {
  const project = createHouse();
  const moved = moveFurniture(
    project,
    findPiece(project, 'wardrobe').id,
    [1, 0.5],
  );
  expect(findPiece(moveWestWall(moved, 0.8), 'wardrobe').placement).toBe(
    'auto',
  );
});

test('a removed piece stays removed when its room changes', () => {
  const project = createHouse();
  const edited = removeFurniture(project, findPiece(project, 'wardrobe').id);
  expect(findPiece(moveWestWall(edited, -0.5), 'wardrobe')).toBeUndefined();
});

test('automatic placement brings a removed piece back', () => {
  const project = createHouse();
  const { id, roomId, x, y } = findPiece(project, 'wardrobe');
  const restored = autoPlaceFurniture(removeFurniture(project, id), roomId);
  expect(findPiece(restored, 'wardrobe')).toMatchObject({ x, y });
  expect(hasEditedFurniture(restored, roomId)).toBe(false);
});

test('a piece moved to another room is not replaced in its own', () => {
  const project = createHouse();
  const moved = moveFurniture(project, findPiece(project, 'sofa').id, [4, 2]);
  const edited = mapWallX(moved, x => (x === 13 ? 14 : x));
  expect(
    getLevelFurniture(edited, getBuilding(edited).levels[0]).filter(
      piece => piece.model === 'sofa',
    ),
  ).toMatchObject([{ x: 4, y: 2 }]);
});

test('a room gets the furniture of its new type', () => {
  const project = createHouse();
  const [bedroom, living] = project.levels[0].rooms;
  const edited = editLevel(project, {
    rooms: [{ ...bedroom, type: 'kitchen' }, living],
  });
  expect(findPiece(edited, 'cooker').roomId).toBe(bedroom.id);
  expect(findPiece(edited, 'doubleBed')).toBeUndefined();
});

test('a moved piece returns when its room closes again', () => {
  const project = createHouse();
  const { walls } = project.levels[0];
  const moved = moveFurniture(
    project,
    findPiece(project, 'wardrobe').id,
    [4, 2],
  );
  const opened = editLevel(moved, {
    walls: walls.filter(wall => wall !== walls[3]),
  });
  expect(findPiece(opened, 'wardrobe')).toBeUndefined();
  expect(findPiece(editLevel(opened, { walls }), 'wardrobe')).toMatchObject({
    x: 4,
    y: 2,
  });
});

test('a piece dragged into a wall stands against it', () => {
  const project = createHouse();
  const moved = moveFurniture(
    project,
    findPiece(project, 'wardrobe').id,
    [4.8, 0.2],
  );
  expect(
    getBounds(getFurnitureOutline(findPiece(moved, 'wardrobe'))).minY,
  ).toBeCloseTo(0.12);
});

test('a bed takes its nightstands with it', () => {
  const project = createHouse();
  const bed = findPiece(project, 'doubleBed');
  const moved = moveFurniture(project, bed.id, [bed.x, bed.y - 0.4]);
  expect(findPiece(moved, 'nightstand').y).toBeCloseTo(
    findPiece(project, 'nightstand').y - 0.4,
  );
});

test('a piece against a wall can be turned', () => {
  const project = createHouse();
  const wardrobe = findPiece(project, 'wardrobe');
  const turned = turnFurniture(project, wardrobe.id);
  expect(findPiece(turned, 'wardrobe').rotation).toBe(
    (wardrobe.rotation + 90) % 360,
  );
  expectRulesKept(turned);
});

for (const [problem, center] of [
  ['outsideRoom', [-2, 2]],
  ['blocksWindow', [3, 0.4]],
  ['blocksDoor', [4.5, 4.5]],
  ['overlapsPiece', [1.2, 2.5]],
]) {
  test(`a move is refused with ${problem}`, () => {
    const project = createHouse();
    expect(
      moveFurniture(project, findPiece(project, 'wardrobe').id, center)
        .messageKey,
    ).toBe(`viewer:furniture.refusals.${problem}`);
  });
}
