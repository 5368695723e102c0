import { describe, test } from 'node:test';
import { expect } from 'expect';
import { rotatePoint } from '../../../../src/domain/geometry/point.js';
import { createLevel } from '../../../../src/domain/project/entities.js';
import {
  drawPlanImage,
  PLAN_IMAGE_STYLES,
} from '../../../support/planImage.js';
import { runDetection } from '../../../support/planImageDetection.js';
import {
  compareRooms,
  createTwoRoomLevel,
  detectLevel,
} from '../../../support/planImageLevels.js';
import {
  createRectangle,
  createWallBetween,
  createWallLoop,
  parsePolygon,
} from '../../../support/plans.js';

const drawTwoRooms = options => drawPlanImage(createTwoRoomLevel(), options);

const listThicknesses = image =>
  runDetection(image)
    .walls.map(({ thickness }) => thickness)
    .sort();

describe('detected walls', () => {
  for (const style of PLAN_IMAGE_STYLES) {
    test(`are one joined wall for each drawn wall, and none for clutter: ${style}`, () => {
      const { walls } = detectLevel(drawTwoRooms({ style }));

      expect(walls).toHaveLength(5);
      expect(
        walls.filter(
          ({ startJoin, endJoin }) => startJoin.isFree || endJoin.isFree,
        ),
      ).toEqual([]);
    });
  }

  for (const style of ['solid', 'hollow', 'hatched']) {
    test(`have their drawn thickness within 1 cm: ${style}`, () => {
      const expected = [0.12, 0.2, 0.2, 0.2, 0.2];
      const thicknesses = listThicknesses(drawTwoRooms({ style }));

      expected.forEach((thickness, index) =>
        expect(Math.abs(thicknesses[index] - thickness)).toBeLessThan(0.0101),
      );
    });

    test(`may run at any angle: ${style}`, () => {
      const level = createLevel({
        walls: createWallLoop(parsePolygon('0,0 5,0 7.5,2.5 6.5,6 0,4')),
      });

      expect(
        compareRooms(level, drawPlanImage(level, { style })).maxAreaError,
      ).toBeLessThan(0.01);
    });
  }

  test('include a 5 cm partition beside 30 cm outer walls', () => {
    const level = createLevel({
      walls: [
        ...createWallLoop(createRectangle(0, 0, 7, 4), { thickness: 0.3 }),
        createWallBetween([3, 0], [3, 4], { thickness: 0.05 }),
      ],
    });

    expect(detectLevel(drawPlanImage(level)).rooms).toHaveLength(2);
  });

  test('include those of a detached outbuilding', () => {
    const level = createLevel({
      walls: [
        createRectangle(0, 0, 7, 5),
        createRectangle(10, 1, 13, 4),
      ].flatMap(outline => createWallLoop(outline)),
    });

    expect(detectLevel(drawPlanImage(level)).rooms).toHaveLength(2);
  });

  test('of a pen sketch are 15 cm thick', () => {
    expect(new Set(listThicknesses(drawTwoRooms({ style: 'pen' })))).toEqual(
      new Set([0.15]),
    );
  });

  test('of a pen sketch are square once the page is straightened', () => {
    const { walls, skewDeg } = runDetection(
      drawTwoRooms({ style: 'pen', rotationDeg: 2 }),
    );
    const drifts = walls.map(({ x1, y1, x2, y2 }) =>
      Math.min(...rotatePoint([x2 - x1, y2 - y1], -skewDeg).map(Math.abs)),
    );

    expect(drifts).toEqual(Array(5).fill(expect.closeTo(0, 6)));
  });
});
