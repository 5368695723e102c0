/**
 * The notation of the template plans. A room is a rectangle on wall centre
 * lines, followed by its features. Sides are N (top), E, S (the street) and W.
 *
 * A `position` is `start` (west or north), `center`, `end`, or the distance in
 * metres from the room's inside corner at the start of that side.
 */

/** `kind` is a room type or a key of `templates:roomNames`. */
export const room = (kind, [minX, minY, maxX, maxY], ...features) => ({
  kind,
  minX,
  minY,
  maxX,
  maxY,
  features,
});

const defineOpening =
  (type, defaultWidth, height, sillHeight = 0) =>
  (side, position = 'center', width = defaultWidth) => ({
    type,
    side,
    position,
    width,
    height,
    sillHeight,
  });

// A door swings into the room that lists it, towards the nearer corner.
export const door = defineOpening('door', 0.8, 2.1);
export const narrowDoor = defineOpening('door', 0.7, 2.1);
export const entranceDoor = defineOpening('door', 1, 2.1);
export const passage = defineOpening('passage', 1, 2.1);
export const standardWindow = defineOpening('window', 1.2, 1.2, 0.9);
export const wideWindow = defineOpening('window', 1.8, 1.2, 0.9);
export const counterWindow = defineOpening('window', 1.2, 1, 1.1);
export const highWindow = defineOpening('window', 0.6, 0.6, 1.5);

export const openSide = side => ({ type: 'openSide', side });

/** Gives a veranda a wall on a side that no indoor room shares. */
export const walledSide = side => ({ type: 'walledSide', side });

/** A flight that climbs north along `side` and ends `landingDepth` from the room's north wall. */
export const stair = (side, landingDepth) => ({
  type: 'stair',
  side,
  landingDepth,
});

const MIRRORED_SIDES = { E: 'W', W: 'E' };

const mirrorFeature = feature =>
  MIRRORED_SIDES[feature.side]
    ? { ...feature, side: MIRRORED_SIDES[feature.side] }
    : { ...feature, isReversed: true };

/** Returns `rooms` followed by their mirror images about the line x = `axisX`. */
export const addMirrorImage = (axisX, rooms) => [
  ...rooms,
  ...rooms.map(original => ({
    ...original,
    minX: 2 * axisX - original.maxX,
    maxX: 2 * axisX - original.minX,
    features: original.features.map(mirrorFeature),
  })),
];
