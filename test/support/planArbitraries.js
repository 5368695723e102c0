/** fast-check arbitraries of outlines and walls. */
import fc from 'fast-check';

import { unionRegions } from '../../src/domain/geometry/clipping.js';
import { rotatePoint } from '../../src/domain/geometry/point.js';
import { createRegion } from '../../src/domain/geometry/region.js';
import { createRectangle, createWallBetween, rotatePolygon } from './plans.js';

const createIntegerArbitrary = (min, max) => fc.integer({ min, max });

export const angleArbitrary = fc.oneof(
  fc.constant(0),
  createIntegerArbitrary(0, 359),
);

// Whole-metre sizes make many skeleton events simultaneous.
const rectangleArbitrary = fc
  .tuple(
    createIntegerArbitrary(0, 10),
    createIntegerArbitrary(0, 10),
    createIntegerArbitrary(3, 10),
    createIntegerArbitrary(3, 10),
  )
  .map(([x, y, width, depth]) =>
    createRegion(createRectangle(x, y, x + width, y + depth)),
  );

export const rectilinearOutlineArbitrary = fc
  .array(rectangleArbitrary, { minLength: 1, maxLength: 6 })
  .map(rectangles => unionRegions(rectangles)[0].outer);

const slantedOutlineArbitrary = fc
  .array(createIntegerArbitrary(4, 10), { minLength: 3, maxLength: 10 })
  .map(radii =>
    radii.map((radius, index) =>
      rotatePoint([radius, 0], (360 * index) / radii.length),
    ),
  );

export const outlineArbitrary = fc
  .tuple(
    fc.oneof(rectilinearOutlineArbitrary, slantedOutlineArbitrary),
    angleArbitrary,
  )
  .map(([polygon, degrees]) => rotatePolygon(polygon, degrees));

// Near misses around a coarse grid, as a finger or the plan importer makes them.
const coordinateArbitrary = fc
  .tuple(
    createIntegerArbitrary(0, 3),
    fc.constantFrom(0, 0, 0, 0.0004, 0.015, -0.1, 0.25),
  )
  .map(([gridIndex, error]) => 3 * gridIndex + error);

const pointArbitrary = fc.tuple(coordinateArbitrary, coordinateArbitrary);

export const wallsArbitrary = fc.array(
  fc
    .tuple(
      pointArbitrary,
      pointArbitrary,
      fc.constantFrom(0.05, 0.15, 0.2, 0.2, 1),
      fc.constantFrom('default', 'default', 'default', 'open'),
    )
    .map(([start, end, thickness, material]) =>
      createWallBetween(start, end, { thickness, material }),
    ),
  { maxLength: 16, size: 'max' },
);
