import { getSpan } from '../mesh/solids.js';
import {
  addFronts,
  addRim,
  addTap,
  createProfile,
  SIDES,
  SURFACES,
} from './parts.js';

const { black, cabinet, darkSteel, screen, steel, worktop } = SURFACES;

const addCounter = (frame, size) => {
  const { width, depth, height } = size;
  const doorCount = Math.round(width / 0.55);
  frame.addBox(black, getSpan(width), [0, depth - 0.09], [0, 0.1]);
  frame.addBox(
    cabinet,
    getSpan(width),
    [0, depth - 0.04],
    [0.1, height - 0.04],
  );
  addFronts(frame, cabinet, size, doorCount, [0.11, 0.67]);
  addFronts(frame, cabinet, size, doorCount, [0.685, height - 0.05]);
  frame.addBox(worktop, getSpan(width), [0, depth], [height - 0.04, height]);
};

const addSinkUnit = (frame, size) => {
  const top = size.height;
  addCounter(frame, size);
  frame.addBox(darkSteel, [-0.39, 0.03], [0.13, 0.51], [top, top + 0.008]);
  addRim(frame, steel, [-0.41, 0.05], [0.11, 0.53], [top, top + 0.022], 0.03);
  frame.addBox(steel, [0.05, 0.42], [0.11, 0.53], [top, top + 0.01]);
  [0.2, 0.28, 0.36, 0.44].forEach(y =>
    frame.addBox(darkSteel, [0.1, 0.37], getSpan(0.012, y), [top, top + 0.018]),
  );
  addTap(frame, -0.18, top, 0.2);
};

const addCooker = ({ addBox, addLathe }, { width, depth, height }) => {
  const front = depth - 0.04;
  addBox(steel, getSpan(width), [0, front], [0, height - 0.02]);
  addBox(black, getSpan(width), [0, front], [height - 0.02, height]);
  addBox(screen, getSpan(width - 0.1), [front, front + 0.012], [0.22, 0.62]);
  addBox(darkSteel, getSpan(width - 0.1), [front, depth], getSpan(0.02, 0.68));
  [-0.2, -0.07, 0.07, 0.2].forEach(x =>
    addBox(
      black,
      getSpan(0.04, x),
      [front, front + 0.025],
      getSpan(0.04, 0.79),
      0.01,
    ),
  );
  SIDES.forEach(side =>
    [0.15, 0.41].forEach(y =>
      addLathe(
        darkSteel,
        [side * 0.14, y],
        createProfile(0.085, height, 0.07, height + 0.015, 0, height + 0.015),
      ),
    ),
  );
};

const addFridge = ({ addBox }, { width, depth, height }) => {
  addBox(darkSteel, getSpan(width), [0, depth - 0.08], [0, height], 0.01);
  [
    [0.05, 1.18],
    [1.2, height],
  ].forEach(heights =>
    addBox(
      steel,
      getSpan(width),
      [depth - 0.08, depth - 0.025],
      heights,
      0.015,
    ),
  );
  [
    [0.78, 1.12],
    [1.26, 1.5],
  ].forEach(heights =>
    addBox(
      black,
      getSpan(0.02, 0.07 - width / 2),
      [depth - 0.025, depth],
      heights,
    ),
  );
};

export const KITCHEN_MODELS = {
  counter: addCounter,
  sinkUnit: addSinkUnit,
  cooker: addCooker,
  fridge: addFridge,
};
