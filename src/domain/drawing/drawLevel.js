import { getFurnitureOutline, getFurnitureSymbol } from '../furniture/index.js';
import { drawDimensionChains } from './drawDimensionChains.js';
import { drawRoomLabels } from './drawRoomLabels.js';
import { drawFloors, drawStructure } from './drawStructure.js';
import { drawOpeningMarks } from './openingSchedule.js';
import {
  createArea,
  createDrawing,
  createLine,
  getLabelOutline,
} from './shapes.js';

const drawFurniture = piece =>
  getFurnitureSymbol(piece).map(({ points, isClosed }) =>
    isClosed
      ? createArea('furniture', points)
      : createLine('furnitureDetail', points),
  );

/** Returns the plan of a building `level`. docs/drawing.md lists the `options`. */
export const drawLevel = (level, options) => {
  const {
    hasDimensions = true,
    hasRoomLabels = true,
    furniture = [],
  } = options;
  const marks = drawOpeningMarks(level, options);
  return createDrawing([
    ...drawFloors(level),
    ...furniture.flatMap(drawFurniture),
    ...drawStructure(level),
    ...(hasDimensions ? drawDimensionChains(level, options) : []),
    ...marks,
    ...(hasRoomLabels
      ? drawRoomLabels(level, {
          ...options,
          markOutlines: marks.map(getLabelOutline),
          furnitureOutlines: furniture.map(getFurnitureOutline),
        })
      : []),
  ]);
};
