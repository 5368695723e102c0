import { furnitureColors } from '../../../constants/sceneTheme.js';
import { addFoliage } from '../mesh/foliage.js';
import { hashToUnit } from '../mesh/noise.js';
import { getSideSpan, getSpan } from '../mesh/solids.js';
import { addFronts, addLegs, createProfile, SIDES, SURFACES } from './parts.js';

const {
  accent,
  black,
  blanket,
  ceramic,
  cushion,
  lightOak,
  linen,
  oak,
  pot,
  rust,
  rustCushion,
  screen,
  steel,
  upholstery,
  walnut,
} = SURFACES;

const ARM_WIDTH = 0.16;
const BOOK_SURFACES = [rust, blanket, linen, upholstery, accent];

const createSeat = (seatCount, body, padding) => (frame, size) => {
  const { addBox } = frame;
  const { width, depth, height } = size;
  const seatWidth = (width - 2 * ARM_WIDTH) / seatCount;
  addLegs(frame, walnut, size, 0.12, 0.06);
  addBox(body, getSpan(width - 0.04), [0.02, depth - 0.03], [0.1, 0.3], 0.02);
  addBox(body, getSpan(width - 0.02), [0, 0.18], [0.1, height - 0.06], 0.05);
  SIDES.forEach(side =>
    addBox(
      body,
      getSideSpan(side, width / 2 - ARM_WIDTH, width / 2),
      [0.01, depth],
      [0.1, 0.6],
      0.05,
    ),
  );
  for (let index = 0; index < seatCount; index++) {
    const xs = getSpan(seatWidth, (index + 0.5 - seatCount / 2) * seatWidth);
    addBox(padding, xs, [0.18, depth], [0.29, 0.45], 0.045);
    addBox(padding, xs, [0.14, 0.33], [0.43, height], 0.06);
  }
  if (seatCount > 1) {
    SIDES.forEach(side =>
      addBox(
        side > 0 ? accent : linen,
        getSpan(0.36, side * (width / 2 - 0.37)),
        [0.31, 0.45],
        [0.44, 0.75],
        0.06,
      ),
    );
  }
};

const addTable = (frame, size, surface, legSurface) => {
  const { width, depth, height } = size;
  addLegs(frame, legSurface, size, height - 0.03, 0.055);
  frame.addBox(
    surface,
    getSpan(width),
    [0, depth],
    [height - 0.04, height],
    0.01,
  );
};

const createTableWithBowl = (surface, bowlSurface) => (frame, size) => {
  const top = size.height;
  addTable(frame, size, surface, walnut);
  frame.addLathe(
    bowlSurface,
    [0, size.depth / 2],
    createProfile(0.06, top, 0.14, top + 0.06, 0, top + 0.02),
  );
};

const addSideTable = ({ addLathe }, { width, height }) => {
  const radius = width / 2;
  addLathe(
    black,
    [0, radius],
    createProfile(0.17, 0, 0.025, 0.03, 0.025, height - 0.03),
  );
  addLathe(
    oak,
    [0, radius],
    createProfile(radius, height - 0.03, radius, height, 0, height),
  );
};

const addChair = (frame, size) => {
  const { addBox } = frame;
  const { width, depth, height } = size;
  addLegs(frame, walnut, size, 0.42, 0.035);
  addBox(walnut, getSpan(width - 0.02), [0.01, depth - 0.01], [0.39, 0.43]);
  addBox(linen, getSpan(width), [0.04, depth], [0.425, 0.475], 0.02);
  SIDES.forEach(side =>
    addBox(
      walnut,
      getSpan(0.035, side * (width / 2 - 0.035)),
      getSpan(0.035, 0.035),
      [0.42, height - 0.02],
    ),
  );
  addBox(walnut, getSpan(width), [0.025, 0.06], [height - 0.2, height], 0.012);
};

const addDesk = (frame, size) => {
  const top = size.height;
  addTable(frame, size, lightOak, black);
  frame.addBox(steel, getSpan(0.34), [0.2, 0.44], [top, top + 0.018], 0.006);
  frame.addBox(rust, getSpan(0.17, 0.4), [0.12, 0.36], [top, top + 0.04]);
};

const addTvUnit = (frame, size) => {
  const { addBox } = frame;
  const { width, depth, height } = size;
  addLegs(frame, black, { width, depth: depth - 0.04 }, 0.14, 0.035);
  addBox(walnut, getSpan(width), [0, depth - 0.04], [0.14, 0.48]);
  addFronts(frame, oak, size, 3, [0.16, 0.46]);
  addBox(black, getSpan(0.4), [0.08, 0.28], [0.48, 0.495]);
  addBox(black, getSpan(0.06), [0.14, 0.17], [0.48, 0.6]);
  addBox(black, getSpan(1.1), [0.15, 0.19], [0.56, height], 0.006);
  addBox(screen, getSpan(1.06), [0.19, 0.196], [0.58, height - 0.02]);
};

const addBookcase = ({ addBox }, { width, depth, height }) => {
  const shelfCount = 5;
  const spacing = (height - 0.08) / shelfCount;
  addBox(walnut, getSpan(width - 0.05), [0, 0.015], [0, height - 0.03]);
  SIDES.forEach(side =>
    addBox(
      oak,
      getSideSpan(side, width / 2 - 0.025, width / 2),
      [0, depth],
      [0, height],
    ),
  );
  for (let shelf = 0; shelf <= shelfCount; shelf++) {
    const top = 0.08 + shelf * spacing;
    addBox(oak, getSpan(width - 0.05), [0, depth], [top - 0.025, top]);
    for (let book = 0; book < 6 && shelf < shelfCount; book++) {
      const x = (shelf % 2 ? 1 : -1) * (width / 2 - 0.07 - 0.075 * book);
      addBox(
        BOOK_SURFACES[(2 * shelf + book) % BOOK_SURFACES.length],
        getSpan(0.068, x),
        [0.04, depth - 0.06],
        [top, top + 0.19 + 0.08 * hashToUnit(shelf, book)],
      );
    }
  }
};

const addPlant = ({ mesh, addBox, addLathe, getPoint }, { depth, height }) => {
  const y = depth / 2;
  addLathe(pot, [0, y], createProfile(0.11, 0, 0.16, 0.34, 0.14, 0.34));
  addLathe(walnut, [0, y], createProfile(0.14, 0.34, 0, 0.3));
  addBox(walnut, getSpan(0.025), getSpan(0.025, y), [0.3, 0.7]);
  addFoliage(mesh, furnitureColors.leaf, getPoint(0, y, 0.72), y, 1);
  addFoliage(
    mesh,
    furnitureColors.leaf,
    getPoint(0.03, y, height - 0.19),
    0.16,
    1.2,
  );
};

export const LIVING_MODELS = {
  sofa: createSeat(3, upholstery, cushion),
  armchair: createSeat(1, rust, rustCushion),
  coffeeTable: createTableWithBowl(walnut, ceramic),
  diningTable: createTableWithBowl(oak, blanket),
  sideTable: addSideTable,
  chair: addChair,
  desk: addDesk,
  tvUnit: addTvUnit,
  bookcase: addBookcase,
  plant: addPlant,
};
