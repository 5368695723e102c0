import { describe, test } from 'node:test';
import { expect } from 'expect';
import {
  buildTemplateFields,
  TEMPLATES,
} from '../../../../src/domain/templates/index.js';
import { degradeAsPhoto, drawPlanImage } from '../../../support/planImage.js';
import { compareRooms } from '../../../support/planImageLevels.js';

const MAX_AREA_ERROR = 0.03;

const expectSameRooms = (level, image) => {
  const { maxAreaError, extraRoomCount } = compareRooms(level, image);
  expect(extraRoomCount).toBe(0);
  expect(maxAreaError).toBeLessThan(MAX_AREA_ERROR);
};

describe('a template drawn as an image', () => {
  for (const { id } of TEMPLATES) {
    test(`gives back the rooms of every level within 3%: ${id}`, () => {
      for (const level of buildTemplateFields(id).levels) {
        expectSameRooms(level, drawPlanImage(level));
      }
    });
  }

  for (const style of ['solid', 'hollow', 'hatched']) {
    test(`gives back its rooms within 3% from a turned photo of ${style} walls`, () => {
      const [level] = buildTemplateFields('bedroom3').levels;
      expectSameRooms(
        level,
        degradeAsPhoto(drawPlanImage(level, { style, rotationDeg: 3 })),
      );
    });
  }
});
