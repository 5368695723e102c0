import { test } from 'node:test';

import { expect } from 'expect';
import fc from 'fast-check';

import {
  FURNITURE_MODELS,
  getFurnitureSymbol,
  moveFurniture,
  turnFurniture,
} from '../../../../src/domain/furniture/index.js';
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
  createTemplateProject,
  createWallLoop,
} from '../../../support/plans.js';
import {
  placeAllFurniture,
  mapWallX,
  expectRulesKept,
} from '../../../support/furnishedHouse.js';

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
