/** Draws a level of a project as a plan image, for tests and benchmarks of the import. */
import jpeg from 'jpeg-js';
import { PNG } from 'pngjs';
import { getBuilding } from '../../src/domain/building/index.js';
import {
  getBounds,
  getBoundsCorners,
} from '../../src/domain/geometry/bounds.js';
import {
  rotatePoint,
  scale,
  subtract,
} from '../../src/domain/geometry/point.js';
import { createCanvas, createRandom } from './planImageCanvas.js';
import {
  drawClutter,
  drawOpenings,
  WALL_PAINTERS,
} from './planImageSymbols.js';

export { degradeAsPhoto } from './planImagePhoto.js';

export const PLAN_IMAGE_STYLES = Object.keys(WALL_PAINTERS);

const MARGIN_METRES = 1.3;
const JPEG_QUALITY = 80;

/**
 * Returns the RGBA image `{ width, height, data }` of a document `level`, with its `metresPerPixel`, and
 * `toPixel(point)`, which gives the position in the image of a point of the level.
 */
export const drawPlanImage = (
  documentLevel,
  {
    style = 'solid',
    metresPerPixel = 0.014,
    rotationDeg = 0,
    hasClutter = true,
    inkColor = [0, 0, 0],
    paperColor = [255, 255, 255],
  } = {},
) => {
  const [level] = getBuilding({ levels: [documentLevel] }).levels;
  const bounds = getBounds(
    getBoundsCorners(level.bounds).map(corner =>
      rotatePoint(corner, rotationDeg),
    ),
  );
  const origin = [bounds.minX - MARGIN_METRES, bounds.minY - MARGIN_METRES];
  const toPixel = point =>
    scale(
      subtract(rotatePoint(point, rotationDeg), origin),
      1 / metresPerPixel,
    );
  const width = Math.ceil(
    (bounds.maxX + MARGIN_METRES - origin[0]) / metresPerPixel,
  );
  const height = Math.ceil(
    (bounds.maxY + MARGIN_METRES - origin[1]) / metresPerPixel,
  );

  const canvas = createCanvas(width, height, toPixel);
  const random = createRandom(1);
  WALL_PAINTERS[style](canvas, level, { metresPerPixel, random });
  drawOpenings(canvas, level, style);
  if (hasClutter) {
    drawClutter(canvas, level, random);
  }

  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  canvas.coverage.forEach((ink, index) => {
    for (let channel = 0; channel < 3; channel++) {
      data[index * 4 + channel] =
        paperColor[channel] + (inkColor[channel] - paperColor[channel]) * ink;
    }
  });
  return { width, height, data, metresPerPixel, toPixel };
};

export const encodeJpeg = (image, quality = JPEG_QUALITY) =>
  jpeg.encode(image, quality).data;

export const encodePng = ({ width, height, data }) =>
  PNG.sync.write({ width, height, data: Buffer.from(data) });
