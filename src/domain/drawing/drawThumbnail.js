import { getBuilding } from '../building/index.js';
import { drawFloors, drawSolidWalls } from './drawStructure.js';

// Centimetres keep the stored summary small.
const roundPoint = point => point.map(value => Math.round(value * 100) / 100);

const roundArea = area => ({
  ...area,
  rings: area.rings.map(ring => ring.map(roundPoint)),
});

/** Returns a drawing of the lowest level that has walls, or null. */
export const drawThumbnail = project => {
  const level = getBuilding(project).levels.find(
    ({ walls }) => walls.length > 0,
  );
  if (!level) {
    return null;
  }
  return {
    bounds: level.bounds,
    shapes: [...drawFloors(level), ...drawSolidWalls(level)].map(roundArea),
  };
};
