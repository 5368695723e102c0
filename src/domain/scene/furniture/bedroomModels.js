import { getSpan } from '../mesh/solids.js';
import { addFronts, addLegs, createProfile, SURFACES } from './parts.js';

const { accent, blanket, cushion, lightOak, linen, oak, rust, walnut } =
  SURFACES;

const createBed = (pillowCount, cover, runner) => (frame, size) => {
  const { addBox } = frame;
  const { width, depth, height } = size;
  addLegs(frame, walnut, size, 0.14, 0.06);
  addBox(walnut, getSpan(width), [0, 0.07], [0.14, height], 0.015);
  addBox(oak, getSpan(width - 0.02), [0.07, depth], [0.14, 0.3], 0.01);
  addBox(linen, getSpan(width - 0.08), [0.07, depth - 0.04], [0.28, 0.5], 0.05);
  addBox(
    cover,
    getSpan(width - 0.03),
    [0.66, depth - 0.015],
    [0.29, 0.54],
    0.05,
  );
  addBox(linen, getSpan(width - 0.01), [0.6, 0.86], [0.3, 0.56], 0.045);
  addBox(
    runner,
    getSpan(width),
    [depth - 0.58, depth - 0.18],
    [0.26, 0.555],
    0.04,
  );
  for (let index = 0; index < pillowCount; index++) {
    const x = ((index + 0.5) / pillowCount - 0.5) * (width - 0.16);
    addBox(linen, getSpan(0.62, x), [0.1, 0.5], [0.48, 0.64], 0.07);
  }
};

const addNightstand = (frame, size) => {
  const { width, depth, height } = size;
  const lampCenter = [0, depth / 2 - 0.02];
  addLegs(frame, walnut, { width, depth: depth - 0.04 }, 0.16, 0.035);
  frame.addBox(oak, getSpan(width), [0, depth - 0.04], [0.16, 0.48]);
  addFronts(frame, lightOak, size, 1, [0.18, 0.46]);
  frame.addLathe(
    rust,
    lampCenter,
    createProfile(0.04, 0.48, 0.06, 0.55, 0.012, 0.68),
  );
  frame.addLathe(
    linen,
    lampCenter,
    createProfile(0.12, 0.67, 0.08, height, 0, height),
  );
};

const addWardrobe = (frame, size) => {
  const { width, depth, height } = size;
  frame.addBox(oak, getSpan(width), [0, depth - 0.04], [0, height]);
  addFronts(frame, lightOak, size, Math.round(width / 0.5), [
    0.08,
    height - 0.02,
  ]);
};

export const BEDROOM_MODELS = {
  doubleBed: createBed(2, blanket, accent),
  singleBed: createBed(1, cushion, rust),
  nightstand: addNightstand,
  wardrobe: addWardrobe,
  narrowWardrobe: addWardrobe,
};
