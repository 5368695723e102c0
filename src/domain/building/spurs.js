/** A spur is a wall with open air on both sides, like a garden wall. It carries no slab or roof. */
import { removeNarrowParts, unionRegions } from '../geometry/clipping.js';
import { sumBy } from '../geometry/collections.js';
import { TOLERANCE } from '../geometry/point.js';
import { getIntervalOverlap } from '../geometry/segment.js';

const SPUR_WIDTH_MARGIN = 0.01;

/** Returns the length over which a face in `faces` has a face in `otherFaces` on the wall's other side. */
export const getBackToBackLength = (faces, otherFaces) =>
  sumBy(faces, face =>
    sumBy(otherFaces, other =>
      other.side === face.side
        ? 0
        : Math.max(0, getIntervalOverlap(face, other)),
    ),
  );

/** Returns `regions` less the spurs among `walls`. `isOpenAir(face)` tells which wall faces have no room before them. */
export const removeSpurs = (regions, { walls, roomRegions, isOpenAir }) => {
  const spurThicknesses = walls
    .filter(({ faces }) => {
      const openAirFaces = faces.filter(isOpenAir);
      return getBackToBackLength(openAirFaces, openAirFaces) > TOLERANCE;
    })
    .map(wall => wall.thickness);
  if (spurThicknesses.length === 0) {
    return regions;
  }
  // Removing a thick spur must not take the sharp corner of a room with it.
  return unionRegions([
    ...removeNarrowParts(
      regions,
      Math.max(...spurThicknesses) + SPUR_WIDTH_MARGIN,
    ),
    ...roomRegions,
  ]);
};
