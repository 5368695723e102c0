/** Adds to each wall of a layout what depends on its rooms: which faces are outdoors. */
import { sumBy } from '../geometry/collections.js';
import { getBackToBackLength } from './spurs.js';
import { isOpenAirFace, isOutdoorFace } from './rooms.js';

// Shorter stretches are the steps left where walls of different thickness meet.
const MIN_EXPOSED_LENGTH = 0.05;

/** Returns the side that `isOuter` faces cover most while backing onto other faces, or 0. */
const findOuterSide = (faces, isOuter) => {
  const innerFaces = faces.filter(face => !isOuter(face));
  const balance = sumBy(
    faces.filter(isOuter),
    face => face.side * getBackToBackLength([face], innerFaces),
  );
  return Math.abs(balance) < MIN_EXPOSED_LENGTH ? 0 : Math.sign(balance);
};

export const buildWall = (layoutWall, rooms) => {
  const faces = layoutWall.faces.map(face => ({
    side: face.side,
    from: face.from,
    to: face.to,
    roomId: face.spaceIndex === null ? null : rooms[face.spaceIndex].id,
    isOutdoor: isOutdoorFace(face, rooms),
  }));
  const isExternal = faces.some(
    face => face.isOutdoor && face.to - face.from >= MIN_EXPOSED_LENGTH,
  );
  const outerSide = isExternal
    ? findOuterSide(faces, face => face.isOutdoor) ||
      findOuterSide(faces, face => face.roomId === null)
    : 0;
  return {
    ...layoutWall,
    faces,
    isExternal,
    isFreeStanding:
      isExternal && layoutWall.faces.every(face => isOpenAirFace(face, rooms)),
    outerSide,
    openings: [],
    cuts: [],
  };
};

export const listSolidWalls = level => level.walls.filter(wall => !wall.isOpen);
