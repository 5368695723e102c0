import { describe, test } from 'node:test';
import { expect } from 'expect';
import jpeg from 'jpeg-js';
import { getWorkingSize } from '../../../../src/domain/detection/index.js';
import { validateProject } from '../../../../src/domain/project/validateProject.js';
import {
  degradeAsPhoto,
  drawPlanImage,
  encodeJpeg,
} from '../../../support/planImage.js';
import { createRandom } from '../../../support/planImageCanvas.js';
import { runDetection } from '../../../support/planImageDetection.js';
import {
  compareRooms,
  createTwoRoomLevel,
} from '../../../support/planImageLevels.js';
import { createPlanProject } from '../../../support/plans.js';

const LEVEL = createTwoRoomLevel();
const NOTHING = { walls: [], openings: [] };

const createGreyImage = (width, height, getValue) => {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let index = 0; index < data.length; index += 4) {
    data.fill(getValue(), index, index + 3);
  }
  return { width, height, data, metresPerPixel: 0.014 };
};

const makePaperTransparent = image => ({
  ...image,
  data: image.data.map((value, index) =>
    index % 4 === 3 ? 255 - image.data[index - 1] : 0,
  ),
});

const GRID_SPACING_PIXELS = 22;
const GRID_BRIGHTNESS = 0.75;

const addGrid = image => ({
  ...image,
  data: image.data.map((value, index) => {
    const pixelIndex = Math.floor(index / 4);
    const isOnLine = [
      pixelIndex % image.width,
      Math.floor(pixelIndex / image.width),
    ].some(position => position % GRID_SPACING_PIXELS < 2);
    return isOnLine && index % 4 < 3 ? GRID_BRIGHTNESS * value : value;
  }),
});

const recompress = (image, quality) => ({
  ...image,
  data: jpeg.decode(encodeJpeg(image, quality), { useTArray: true }).data,
});

describe('detectPlan', () => {
  const imageFactories = {
    'white on blue': () =>
      drawPlanImage(LEVEL, {
        style: 'hollow',
        inkColor: [240, 245, 255],
        paperColor: [20, 60, 140],
      }),
    'red walls': () => drawPlanImage(LEVEL, { inkColor: [200, 30, 60] }),
    'faint grey ink': () => drawPlanImage(LEVEL, { inkColor: [170, 170, 170] }),
    'black on dark grey': () =>
      drawPlanImage(LEVEL, { paperColor: [80, 80, 80] }),
    'transparent paper': () => makePaperTransparent(drawPlanImage(LEVEL)),
    'a coarse image': () => drawPlanImage(LEVEL, { metresPerPixel: 0.04 }),
    'a recompressed photo with a shadow': () =>
      recompress(degradeAsPhoto(drawPlanImage(LEVEL, { rotationDeg: -5 })), 40),
  };
  for (const [name, createImage] of Object.entries(imageFactories)) {
    test(`finds the rooms within 2% in ${name}`, () => {
      expect(compareRooms(LEVEL, createImage()).maxAreaError).toBeLessThan(
        0.02,
      );
    });
  }

  test('ignores the lines of squared paper', () => {
    const { walls } = runDetection(
      addGrid(drawPlanImage(LEVEL, { style: 'pen' })),
    );

    expect(walls).toHaveLength(5);
  });

  for (const rotationDeg of [-5, 0, 0.7, 5]) {
    test(`reports a page turned by ${rotationDeg} degrees`, () => {
      const { skewDeg } = runDetection(drawPlanImage(LEVEL, { rotationDeg }));

      expect(skewDeg).toBeCloseTo(rotationDeg, 1);
    });
  }

  test('finds nothing in a photo of a blank page', () => {
    expect(
      runDetection(degradeAsPhoto(createGreyImage(600, 400, () => 255))),
    ).toMatchObject(NOTHING);
  });

  test('finds nothing in a black image', () => {
    expect(runDetection(createGreyImage(300, 200, () => 0))).toMatchObject(
      NOTHING,
    );
  });

  test('finds nothing in noise', () => {
    const random = createRandom(7);

    expect(
      runDetection(createGreyImage(500, 400, () => 255 * random())),
    ).toMatchObject(NOTHING);
  });

  test('finds nothing in an image of one pixel', () => {
    expect(runDetection(createGreyImage(1, 1, () => 128))).toMatchObject(
      NOTHING,
    );
  });

  test('yields a progress that rises from 0 to 1', () => {
    const values = [0];
    runDetection(drawPlanImage(LEVEL), progress => values.push(progress));

    expect(values).toEqual([...values].sort((a, b) => a - b));
    expect(values.at(-1)).toBe(1);
  });

  test('returns entities that a project document accepts', () => {
    const { walls, openings } = runDetection(
      drawPlanImage(LEVEL, { rotationDeg: 2 }),
    );

    const project = createPlanProject([{ walls, openings }]);

    expect(validateProject(project)).toBe(project);
  });

  test('leaves the image unchanged', () => {
    const image = drawPlanImage(LEVEL);
    const original = Buffer.from(image.data);
    runDetection(image);

    expect(original.equals(Buffer.from(image.data))).toBe(true);
  });

  test('throws for a scale that is not positive', () => {
    expect(() =>
      runDetection({ ...createGreyImage(1, 1, () => 0), metresPerPixel: 0 }),
    ).toThrow('metresPerPixel must be a positive number: 0');
  });
});

describe('getWorkingSize', () => {
  test('downscales a fine image to 1.4 cm a pixel', () => {
    expect(
      getWorkingSize({ width: 4000, height: 3000, metresPerPixel: 0.0035 }),
    ).toEqual({ width: 1000, height: 750 });
  });

  test('limits a large plan to 1.5 megapixels', () => {
    expect(
      getWorkingSize({ width: 6000, height: 4000, metresPerPixel: 0.01 }),
    ).toEqual({ width: 1500, height: 1000 });
  });

  test('does not enlarge a coarse image', () => {
    expect(
      getWorkingSize({ width: 400, height: 300, metresPerPixel: 0.04 }),
    ).toEqual({ width: 400, height: 300 });
  });
});
