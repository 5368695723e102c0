/**
 * Parts that several models share. A model is `(frame, { width, depth, height })`,
 * with x measured from its centre, y from its back and z from the floor.
 */
import { furnitureColors } from '../../../constants/sceneTheme.js';
import { createMatteSurfaces } from '../mesh/mesh.js';
import { getSpan } from '../mesh/solids.js';

export const SURFACES = createMatteSurfaces(furnitureColors);

export const SIDES = [-1, 1];

export const addLegs = (
  { addBox },
  surface,
  { width, depth },
  height,
  size = 0.045,
) =>
  SIDES.forEach(side =>
    [size, depth - size].forEach(y =>
      addBox(
        surface,
        getSpan(size, side * (width / 2 - size)),
        getSpan(size, y),
        [0, height],
      ),
    ),
  );

/** Adds a row of `count` doors or drawers to the front of a carcass that is 0.04 m shallower than the model. */
export const addFronts = (
  { addBox },
  surface,
  { width, depth },
  count,
  heights,
) => {
  const frontWidth = width / count;
  const isTall = heights[1] - heights[0] > 1;
  for (let index = 0; index < count; index++) {
    const x = (index + 0.5) * frontWidth - width / 2;
    addBox(
      surface,
      getSpan(frontWidth - 0.014, x),
      [depth - 0.04, depth - 0.02],
      heights,
    );
    addBox(
      SURFACES.black,
      isTall
        ? getSpan(0.016, x + (index % 2 ? -0.38 : 0.38) * frontWidth)
        : getSpan(0.14, x),
      [depth - 0.02, depth],
      isTall ? getSpan(0.24, 1) : getSpan(0.014, heights[1] - 0.06),
    );
  }
};

export const addTap = ({ addBox }, x, bottom, height) => {
  const top = bottom + height;
  addBox(
    SURFACES.darkSteel,
    getSpan(0.03, x),
    [0.05, 0.08],
    [bottom, top],
    0.008,
  );
  addBox(
    SURFACES.darkSteel,
    getSpan(0.03, x),
    [0.05, 0.21],
    [top - 0.025, top],
    0.008,
  );
};

/** Adds the four walls of an open vessel. */
export const addRim = (
  { addBox },
  surface,
  [left, right],
  [back, front],
  heights,
  thickness,
) => {
  const bevel = thickness / 4;
  addBox(surface, [left, right], [back, back + thickness], heights, bevel);
  addBox(surface, [left, right], [front - thickness, front], heights, bevel);
  addBox(surface, [left, left + thickness], [back, front], heights, bevel);
  addBox(surface, [right - thickness, right], [back, front], heights, bevel);
};

/** Reads a lathe profile from `radius, z` pairs. */
export const createProfile = (...values) =>
  values.flatMap((radius, index) =>
    index % 2 ? [] : [[radius, values[index + 1]]],
  );
