import { describe, test } from 'node:test';
import { expect } from 'expect';
import { dot, scale } from '../../../../src/domain/geometry/point.js';
import { buildTemplateFields } from '../../../../src/domain/templates/index.js';
import {
  degradeAsPhoto,
  drawPlanImage,
  PLAN_IMAGE_STYLES,
} from '../../../support/planImage.js';
import {
  createTwoRoomLevel,
  detectLevel,
  matchOpenings,
} from '../../../support/planImageLevels.js';

const matchTwoRoomOpenings = (partitionOpeningFields, imageOptions) => {
  const level = createTwoRoomLevel(partitionOpeningFields);
  return matchOpenings(level, drawPlanImage(level, imageOptions));
};

const getHingeDirection = ({ direction, hinge }) =>
  scale(direction, hinge === 'start' ? -1 : 1);

const getSwingDirection = ({ normal, swingSide }) => scale(normal, swingSide);

describe('detected openings', () => {
  for (const style of PLAN_IMAGE_STYLES) {
    test(`are doors and windows as drawn: ${style}`, () => {
      const matches = matchTwoRoomOpenings({}, { style });

      expect(matches.map(({ detected }) => detected.type)).toEqual([
        'door',
        'door',
        'window',
        'window',
      ]);
    });

    const maxError = style === 'pen' ? 0.15 : 0.1;
    test(`have their drawn position and width within ${maxError} m: ${style}`, () => {
      const errors = matchTwoRoomOpenings({}, { style }).flatMap(
        ({ drawn, detected, distance }) => [
          distance,
          Math.abs(detected.width - drawn.width),
        ],
      );

      expect(Math.max(...errors)).toBeLessThan(maxError);
    });
  }

  for (const hinge of ['start', 'end']) {
    for (const swingSide of [1, -1]) {
      test(`keep the swing of a door: hinge ${hinge}, swingSide ${swingSide}`, () => {
        const [{ drawn, detected }] = matchTwoRoomOpenings({
          hinge,
          swingSide,
        });

        expect(
          dot(getHingeDirection(detected), getHingeDirection(drawn)),
        ).toBeCloseTo(1);
        expect(
          dot(getSwingDirection(detected), getSwingDirection(drawn)),
        ).toBeCloseTo(1);
      });
    }
  }

  test('include a passage under a dashed lintel', () => {
    const [{ detected }] = matchTwoRoomOpenings({ type: 'passage' });

    expect(detected.type).toBe('passage');
  });

  test("all pass the building's fit rules", () => {
    const [level] = buildTemplateFields('bedroom4').levels;
    const { openings } = detectLevel(
      degradeAsPhoto(
        drawPlanImage(level, { style: 'hollow', rotationDeg: -4 }),
      ),
    );

    expect(new Set(openings.map(({ problem }) => problem))).toEqual(
      new Set([null]),
    );
  });
});
