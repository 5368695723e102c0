/** Horizontal regions of a building level. Each is computed on request, so a drag pays only for what it draws. */
import {
  flattenRingTree,
  intersectRegions,
  offsetRegions,
  subtractRegions,
  subtractRings,
  unionRings,
} from '../geometry/clipping.js';
import { TOLERANCE } from '../geometry/point.js';
import {
  createRegion,
  findNearbyRegions,
  getTotalArea,
  measureRegions,
} from '../geometry/region.js';
import { getAxisRectangle } from '../geometry/segment.js';
import { joinWalls } from './joins.js';
import { memoizeByObject } from './memoize.js';
import { getChainRings } from './outlines.js';
import { getEnclosure } from './spaces.js';
import { listSolidWalls } from './walls.js';

const getSolidRings = ({ bodies }) =>
  getChainRings(bodies.filter(body => !body.isOpen));

const getWallRings = level =>
  getSolidRings(getEnclosure(level.source.walls).joins);

/** Returns the union of the solid walls. */
export const getWallRegions = memoizeByObject(level =>
  flattenRingTree(unionRings(getWallRings(level))),
);

/** Returns the union of the solid walls with a gap at every opening, as a plan shows it. */
export const getWallSection = memoizeByObject(level => {
  const gaps = level.walls.flatMap(wall =>
    wall.cuts.map(({ from, to }) =>
      getAxisRectangle(wall, from, to, wall.thickness + TOLERANCE / 5),
    ),
  );
  return subtractRings(getWallRings(level), gaps);
});

const subtractVoids = (regions, voids) =>
  measureRegions(voids.length > 0 ? subtractRegions(regions, voids) : regions);

const toRegions = outlines => outlines.map(outline => createRegion(outline));

const subtractFromRoom = (room, outlines) =>
  subtractVoids(
    [room.region],
    findNearbyRegions(toRegions(outlines), room.bounds),
  );

/** Returns the slab that the level stands on: its footprint less the stairs from below. */
export const getSlab = memoizeByObject(level =>
  subtractVoids(level.footprint.regions, toRegions(level.stairVoids)),
);

export const getRoomFloor = (level, room) =>
  subtractFromRoom(room, level.stairVoids);

export const getRoomCeiling = (level, room) =>
  subtractFromRoom(
    room,
    level.stairs.filter(stair => stair.toLevelId).map(stair => stair.outline),
  );

/** Returns the part of a room's ceiling area that is the underside of the level above. */
export const getSoffitArea = (building, level, room) => {
  const levelAbove = building.levels[level.index + 1];
  return levelAbove
    ? getTotalArea(
        intersectRegions(
          [room.region],
          findNearbyRegions(getSlab(levelAbove).regions, room.bounds),
        ),
      )
    : 0;
};

/** Returns the footprint grown by `margin`, such as the ground to clear. */
export const getGrownFootprint = (level, margin) =>
  measureRegions(offsetRegions(level.footprint.regions, margin));

/**
 * Returns a layer of `width` centred under every solid wall, such as a trench.
 * `length` counts each junction once; `innerArea` is the footprint left uncovered.
 */
export const getStrip = (level, width) => {
  const stripWalls = listSolidWalls(level).map(({ startJoin, endJoin }) => ({
    x1: startJoin.point[0],
    y1: startJoin.point[1],
    x2: endJoin.point[0],
    y2: endJoin.point[1],
    thickness: width,
  }));
  const regions = flattenRingTree(
    unionRings(getSolidRings(joinWalls(stripWalls))),
  );
  const area = getTotalArea(regions);
  return {
    regions,
    area,
    length: area / width,
    innerArea: getTotalArea(subtractRegions(level.footprint.regions, regions)),
  };
};
