import { furnitureColors } from '../../../constants/sceneTheme.js';
import { createSurface } from '../mesh/mesh.js';
import { getSpan } from '../mesh/solids.js';
import {
  addFronts,
  addRim,
  addTap,
  createProfile,
  SIDES,
  SURFACES,
} from './parts.js';

const { ceramic, darkSteel, lightOak, oak, steel, water } = SURFACES;

const SHOWER_GLASS = createSurface(furnitureColors.water, 'glass', 0.28);

const addToilet = ({ addBox, addLathe }, { width, depth, height }) => {
  const bowlCenter = [0, depth - 0.25];
  const elongation = 1.3;
  addBox(ceramic, getSpan(width), [0, 0.18], [0.38, height - 0.01], 0.03);
  addBox(darkSteel, getSpan(0.06), getSpan(0.04, 0.09), [
    height - 0.02,
    height,
  ]);
  addBox(ceramic, getSpan(0.22), [0.02, 0.4], [0, 0.4], 0.03);
  addLathe(
    ceramic,
    bowlCenter,
    createProfile(0.12, 0, 0.11, 0.16, 0.185, 0.36, 0.19, 0.42, 0.125, 0.425),
    elongation,
  );
  addLathe(
    water,
    bowlCenter,
    createProfile(0.125, 0.425, 0, 0.405),
    elongation,
  );
};

const addBasin = (frame, size) => {
  const { width, depth, height } = size;
  const bottom = height - 0.12;
  frame.addBox(oak, getSpan(width - 0.02), [0, depth - 0.04], [0, bottom]);
  addFronts(frame, lightOak, size, 2, [0.08, bottom - 0.01]);
  frame.addBox(
    water,
    getSpan(width - 0.04),
    [0.02, depth - 0.02],
    [bottom, bottom + 0.04],
  );
  addRim(frame, ceramic, getSpan(width), [0, depth], [bottom, height], 0.07);
  addTap(frame, 0, height - 0.02, 0.14);
};

const addShower = (frame, { width, depth, height }) => {
  const { addBox, addLathe } = frame;
  const heights = [0.08, height - 0.05];
  addBox(ceramic, getSpan(width - 0.04), [0.02, depth - 0.02], [0, 0.04]);
  addRim(frame, ceramic, getSpan(width), [0, depth], [0, 0.09], 0.06);
  addLathe(darkSteel, [0, depth / 2], createProfile(0.045, 0.04, 0, 0.055));
  addBox(
    SHOWER_GLASS,
    getSpan(width - 0.06),
    getSpan(0.008, depth - 0.03),
    heights,
  );
  SIDES.forEach(side => {
    const x = side * (width / 2 - 0.03);
    addBox(SHOWER_GLASS, getSpan(0.008, x), [0, depth - 0.03], heights);
    addBox(steel, getSpan(0.025, x), getSpan(0.025, depth - 0.03), heights);
  });
  addRim(
    frame,
    steel,
    getSpan(width - 0.035),
    [0, depth - 0.018],
    [height - 0.06, height - 0.035],
    0.025,
  );
  addTap(frame, 0, 1, height - 1);
  addBox(darkSteel, getSpan(0.2), [0.02, 0.09], getSpan(0.05, 1), 0.015);
  addLathe(
    darkSteel,
    [0, 0.22],
    createProfile(0, height - 0.05, 0.1, height - 0.05, 0, height - 0.01),
  );
};

const addBathtub = (frame, { width, depth, height }) => {
  addRim(frame, ceramic, getSpan(width), [0, depth], [0, height], 0.1);
  frame.addBox(
    water,
    getSpan(width - 0.1),
    [0.05, depth - 0.05],
    [0, height - 0.18],
  );
  addTap(frame, 0, height, 0.12);
};

export const BATHROOM_MODELS = {
  toilet: addToilet,
  basin: addBasin,
  shower: addShower,
  bathtub: addBathtub,
};
