import { getBuilding, getWallSection } from '../building/index.js';
import { getRings } from '../geometry/region.js';

// Centimetres keep the stored summary small.
const roundPoint = point => point.map(value => Math.round(value * 100) / 100);

const createArea = (style, region) => ({
  type: 'area',
  style,
  rings: getRings(region).map(ring => ring.map(roundPoint)),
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
    shapes: [
      ...level.rooms.map(room => createArea(room.type, room.region)),
      ...getWallSection(level).map(region => createArea('wall', region)),
    ],
  };
};
