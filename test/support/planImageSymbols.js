/** Draws the parts of a building level on a canvas from `planImageCanvas.js`, by the usual drafting conventions. */
import { getWallSection } from '../../src/domain/building/index.js';
import {
  add,
  addScaled,
  rotatePoint,
} from '../../src/domain/geometry/point.js';
import { getRings } from '../../src/domain/geometry/region.js';
import {
  clamp,
  createAxis,
  getAxisPoint,
  getAxisRectangle,
} from '../../src/domain/geometry/segment.js';

// Metres on the plan.
const THIN_LINE = 0.014;
const OUTLINE = 0.024;
const PEN_LINE = 0.04;
const PEN_WOBBLE = 0.015;
const PEN_DRIFT = 0.12;
const PEN_STEP = 0.5;
const HATCH_SPACING = 0.12;
const DASH_PERIOD = 0.15;
const DASH_LENGTH = 0.1;
const LETTER_HEIGHT = 0.2;
const DIMENSION_OFFSET = 0.7;
const TICK_SIZE = 0.08;
const MIN_FURNISHED_WIDTH = 2.8;

const ARC_STEP_COUNT = 16;

// Each letter is one stroke through a box of 1 x 2.
const LETTERS = [
  '0,2 0,0 1,0 1,1 0,1 1,2',
  '0,0 1,0 1,2 0,2 0,0',
  '0,2 0,0 0.5,1 1,0 1,2',
  '0,0 0,2 1,2',
  '1,0 0,0 0,1 1,1 1,2 0,2',
  '0,0 0.5,2 1,0',
].map(path => path.split(' ').map(point => point.split(',').map(Number)));

const strokeRing = (canvas, ring, lineWidth) =>
  canvas.strokePath([...ring, ring[0]], lineWidth);

const strokeAlong = (canvas, axis, from, to, lateralOffset) =>
  canvas.strokePath(
    [
      getAxisPoint(axis, from, lateralOffset),
      getAxisPoint(axis, to, lateralOffset),
    ],
    THIN_LINE,
  );

const drawSolidWalls = (canvas, level) =>
  getWallSection(level).forEach(region => canvas.fillRegion(region));

const drawHollowWalls = (canvas, level) =>
  getWallSection(level)
    .flatMap(getRings)
    .forEach(ring => strokeRing(canvas, ring, OUTLINE));

const drawHatchedWalls = (canvas, level, { metresPerPixel }) => {
  const period = HATCH_SPACING / metresPerPixel;
  const getHatchInk = (x, y) =>
    clamp(1.3 - Math.abs(((x + y) % period) - period / 2), 0, 1);
  getWallSection(level).forEach(region =>
    canvas.fillRegion(region, getHatchInk),
  );
  drawHollowWalls(canvas, level);
};

const drawPenWalls = (canvas, level, { random }) => {
  for (const wall of level.walls.filter(({ isOpen }) => !isOpen)) {
    const slant = ((2 * random() - 1) * PEN_DRIFT) / wall.length;
    const cuts = [...wall.cuts].sort((a, b) => a.from - b.from);
    [0, ...cuts.map(cut => cut.to)].forEach((from, cutIndex) => {
      const length = (cuts[cutIndex]?.from ?? wall.length) - from;
      const stepCount = Math.max(1, Math.round(length / PEN_STEP));
      const points = Array.from({ length: stepCount + 1 }, (_, index) => {
        const offset = from + (index * length) / stepCount;
        return getAxisPoint(
          wall,
          offset,
          slant * (offset - wall.length / 2) + (2 * random() - 1) * PEN_WOBBLE,
        );
      });
      canvas.strokePath(points, PEN_LINE);
    });
  }
};

export const WALL_PAINTERS = {
  solid: drawSolidWalls,
  hollow: drawHollowWalls,
  hatched: drawHatchedWalls,
  pen: drawPenWalls,
};

const drawDoor = (canvas, axis, { hinge, swingSide }, halfThickness) => {
  const pivot = getAxisPoint(
    axis,
    hinge === 'start' ? 0 : axis.length,
    swingSide * halfThickness,
  );
  const tip = addScaled(pivot, axis.normal, swingSide * axis.length);
  const closingDeg = (hinge === 'start' ? -90 : 90) * swingSide;
  const arc = Array.from({ length: ARC_STEP_COUNT + 1 }, (_, index) =>
    rotatePoint(tip, (closingDeg * index) / ARC_STEP_COUNT, pivot),
  );
  canvas.strokePath([pivot, ...arc], THIN_LINE);
};

const drawWindow = (canvas, axis, { thickness }) =>
  [-1, 0, 1].forEach(side =>
    strokeAlong(canvas, axis, 0, axis.length, (side * thickness) / 2),
  );

/** A passage shows its lintel, which is above the section, in dashes. */
const drawPassage = (canvas, axis, passage, halfThickness) => {
  for (let from = 0; from < axis.length; from += DASH_PERIOD) {
    const to = Math.min(axis.length, from + DASH_LENGTH);
    [-1, 1].forEach(side =>
      strokeAlong(canvas, axis, from, to, side * halfThickness),
    );
  }
};

const OPENING_PAINTERS = {
  door: drawDoor,
  window: drawWindow,
  passage: drawPassage,
};

export const drawOpenings = (canvas, level, style) =>
  level.openings.forEach(opening =>
    OPENING_PAINTERS[opening.type](
      canvas,
      createAxis(opening.start, opening.end),
      opening,
      style === 'pen' ? 0 : opening.thickness / 2,
    ),
  );

const drawWord = (canvas, [centerX, centerY], letterCount, random) => {
  const unit = LETTER_HEIGHT / 2;
  for (let index = 0; index < letterCount; index++) {
    const left = centerX + (index - letterCount / 2) * 1.6 * unit;
    const letter = LETTERS[Math.floor(random() * LETTERS.length)];
    canvas.strokePath(
      letter.map(([x, y]) => [left + x * unit, centerY + (y - 1) * unit]),
      OUTLINE,
    );
  }
};

const drawDimension = (canvas, start, end, random) => {
  const axis = createAxis(start, end);
  strokeAlong(canvas, axis, 0, axis.length, -DIMENSION_OFFSET);
  for (const offset of [0, axis.length]) {
    const point = getAxisPoint(axis, offset, -DIMENSION_OFFSET);
    canvas.strokePath(
      [-1, 1].map(sign => addScaled(point, [1, 1], sign * TICK_SIZE)),
      THIN_LINE,
    );
  }
  drawWord(
    canvas,
    getAxisPoint(axis, axis.length / 2, -DIMENSION_OFFSET - LETTER_HEIGHT),
    2,
    random,
  );
};

const drawStair = (canvas, stair) => {
  for (let index = 0; index < stair.steps; index++) {
    strokeRing(
      canvas,
      getAxisRectangle(
        stair,
        index * stair.going,
        (index + 1) * stair.going,
        stair.width,
      ),
      THIN_LINE,
    );
  }
};

/** Draws what a detector has to ignore: labels, a table in each large room, stairs and dimension lines. */
export const drawClutter = (canvas, level, random) => {
  for (const { labelPoint, width, depth } of level.rooms) {
    drawWord(canvas, labelPoint, Math.min(7, Math.floor(width * 2.5)), random);
    if (Math.min(width, depth) >= MIN_FURNISHED_WIDTH) {
      const table = createAxis(
        add(labelPoint, [-0.6, 0.65]),
        add(labelPoint, [0.6, 0.65]),
      );
      strokeRing(
        canvas,
        getAxisRectangle(table, 0, table.length, 0.7),
        THIN_LINE,
      );
    }
  }
  level.stairs.forEach(stair => drawStair(canvas, stair));
  const { minX, minY, maxX, maxY } = level.bounds;
  drawDimension(canvas, [minX, minY], [maxX, minY], random);
  drawDimension(canvas, [minX, maxY], [minX, minY], random);
};
