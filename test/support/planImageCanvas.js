/** A small anti-aliased rasteriser. It takes metres, and holds the ink coverage of each pixel from 0 to 1. */
import { getBounds } from '../../src/domain/geometry/bounds.js';
import { createRegion, getChords } from '../../src/domain/geometry/region.js';
import {
  createAxis,
  getAxisRectangle,
} from '../../src/domain/geometry/segment.js';

const SCANLINES_PER_PIXEL = 4;

/** Returns a seeded generator of numbers from 0 to 1, so that an image is the same on every run. */
export const createRandom = seed => {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
};

/** `toPixel` maps a point in metres to the image. */
export const createCanvas = (width, height, toPixel) => {
  const coverage = new Float32Array(width * height);
  const row = new Float32Array(width);

  const addScanline = (region, y) => {
    for (const { from, to } of getChords(region, createAxis([0, y], [1, y]))) {
      for (
        let x = Math.max(0, Math.floor(from));
        x < Math.min(width, to);
        x++
      ) {
        row[x] +=
          (Math.min(to, x + 1) - Math.max(from, x)) / SCANLINES_PER_PIXEL;
      }
    }
  };

  /** `getInk(x, y)` gives the ink at a pixel, for a pattern. */
  const fillRegion = ({ outer, holes }, getInk = () => 1) => {
    const region = createRegion(
      outer.map(toPixel),
      holes.map(hole => hole.map(toPixel)),
    );
    const { minX, minY, maxX, maxY } = getBounds(region.outer);
    for (
      let y = Math.max(0, Math.floor(minY));
      y < Math.min(height, maxY);
      y++
    ) {
      for (let index = 0; index < SCANLINES_PER_PIXEL; index++) {
        addScanline(region, y + (index + 0.5) / SCANLINES_PER_PIXEL);
      }
      for (
        let x = Math.max(0, Math.floor(minX));
        x < Math.min(width, maxX);
        x++
      ) {
        const index = y * width + x;
        coverage[index] = Math.max(coverage[index], row[x] * getInk(x, y));
        row[x] = 0;
      }
    }
  };

  const strokePath = (points, lineWidth) =>
    points.slice(1).forEach((point, index) => {
      const axis = createAxis(points[index], point);
      const cap = lineWidth / 2;
      fillRegion(
        createRegion(
          getAxisRectangle(axis, -cap, axis.length + cap, lineWidth),
        ),
      );
    });

  return { coverage, fillRegion, strokePath };
};
