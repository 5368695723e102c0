/** Small levels to draw as images, and a way to compare them with what is detected there. */
import { findRoomAt } from '../../src/domain/building/index.js';
import { maxBy } from '../../src/domain/geometry/collections.js';
import { getDistance, scale } from '../../src/domain/geometry/point.js';
import {
  createLevel,
  createOpening,
} from '../../src/domain/project/entities.js';
import { runDetection } from './planImageDetection.js';
import {
  buildSingleLevel,
  createRectangle,
  createWallBetween,
  createWallLoop,
} from './plans.js';

/** Returns a house of 8 x 5 m with two windows, an entrance, and one opening in its partition. */
export const createTwoRoomLevel = (partitionOpeningFields = {}) => {
  const outerWalls = createWallLoop(createRectangle(0, 0, 8, 5));
  const partition = createWallBetween([3.5, 0], [3.5, 5], { thickness: 0.12 });
  const [north, , south] = outerWalls;
  return createLevel({
    walls: [...outerWalls, partition],
    openings: [
      createOpening({
        wallId: partition.id,
        type: 'door',
        offset: 1.2,
        ...partitionOpeningFields,
      }),
      createOpening({ wallId: south.id, type: 'door', offset: 1 }),
      createOpening({ wallId: north.id, type: 'window', offset: 1.1 }),
      createOpening({ wallId: north.id, type: 'window', offset: 5.2 }),
    ],
  });
};

/** Returns the building level of what is detected in an image. */
export const detectLevel = image => {
  const { walls, openings } = runDetection(image);
  return buildSingleLevel({ walls, openings });
};

const toImageMetres = (image, point) =>
  scale(image.toPixel(point), image.metresPerPixel);

/** Returns `{ drawn, detected, distance }` for each opening of the level that `image` shows. */
export const matchOpenings = (documentLevel, image) => {
  const { openings } = detectLevel(image);
  return buildSingleLevel(documentLevel).openings.map(drawn => {
    const getOffset = ({ center }) =>
      getDistance(center, toImageMetres(image, drawn.center));
    const detected = maxBy(openings, opening => -getOffset(opening));
    return { drawn, detected, distance: getOffset(detected) };
  });
};

/**
 * Returns the largest relative error in the area of a drawn room, and the number of rooms too many. A wall of material
 * `open` is not drawn, so the rooms that it divides count as one, and a veranda as none.
 */
export const compareRooms = (documentLevel, image) => {
  const drawn = buildSingleLevel({
    walls: documentLevel.walls.filter(({ material }) => material !== 'open'),
  });
  const detected = detectLevel(image);
  const errors = drawn.rooms.map(room => {
    const area =
      findRoomAt(detected, toImageMetres(image, room.labelPoint))?.area ?? 0;
    return Math.abs(area / room.area - 1);
  });
  return {
    maxAreaError: Math.max(...errors),
    extraRoomCount: detected.rooms.length - drawn.rooms.length,
  };
};
