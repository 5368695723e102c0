/** Places doors, windows and passages in their walls, and checks that they fit. */
import { groupBy } from '../geometry/collections.js';
import { dot, TOLERANCE } from '../geometry/point.js';
import {
  getAxisOffset,
  getAxisPoint,
  getAxisRectangle,
  getIntervalOverlap,
  projectSegment,
} from '../geometry/segment.js';

/** A wider door has two leaves. */
export const MAX_LEAF_WIDTH = 1.15;

/** An opening in an open side has no joinery, lintel or reveals. */
export const isInSolidWall = opening => opening.thickness > 0;

/** Returns the wall and the walls that continue or double it. */
const getInlineWalls = (wall, wallsById) => [
  wall,
  ...wall.inlineWallIds.map(id => wallsById.get(id)),
];

const getHeightInterval = ({ sillHeight, height }) => ({
  from: sillHeight,
  to: sillHeight + height,
});

const doOverlap = (a, b) => getIntervalOverlap(a, b) > TOLERANCE;

const findProblem = (opening, wallsById, openingsByWallId) => {
  const wall = wallsById.get(opening.wallId);
  const span = { from: opening.offset, to: opening.offset + opening.width };
  const heights = getHeightInterval(opening);
  if (wall.isOpen) {
    return 'openWall';
  }
  if (opening.width > wall.clearLength + TOLERANCE) {
    return 'tooWide';
  }
  if (
    span.from < wall.clearStart - TOLERANCE ||
    span.to > wall.clearEnd + TOLERANCE
  ) {
    return 'outsideWall';
  }
  if (heights.from < 0 || heights.to > wall.height + TOLERANCE) {
    return 'tooTall';
  }
  const isBlocking = junction =>
    doOverlap(junction, span) &&
    wallsById.get(junction.wallId).height > heights.from;
  if (wall.junctions.some(isBlocking)) {
    return 'crossesWall';
  }
  const hasClash = host =>
    openingsByWallId
      .get(host.id)
      ?.some(
        other =>
          other.id !== opening.id &&
          doOverlap(heights, getHeightInterval(other)) &&
          doOverlap(
            span,
            projectSegment(
              wall,
              getAxisPoint(host, other.offset),
              getAxisPoint(host, other.offset + other.width),
            ),
          ),
      );
  return getInlineWalls(wall, wallsById).some(hasClash)
    ? 'overlapsOpening'
    : null;
};

const groupByWallId = openings => groupBy(openings, opening => opening.wallId);

/** Of doubled walls only one owns a face, so every inline wall is searched. */
const findFace = (inlineWalls, point, side) => {
  for (const host of inlineWalls) {
    const offset = getAxisOffset(host, point);
    const hostSide =
      side * Math.sign(dot(host.direction, inlineWalls[0].direction));
    const hostFace = host.faces.find(
      face =>
        face.side === hostSide && face.from <= offset && offset <= face.to,
    );
    if (hostFace) {
      return hostFace;
    }
  }
  return null;
};

const buildOpening = (opening, wallsById, openingsByWallId) => {
  const { wallId, offset, width } = opening;
  const wall = wallsById.get(wallId);
  const inlineWalls = getInlineWalls(wall, wallsById);
  const center = getAxisPoint(wall, offset + width / 2);
  const frontFace = findFace(inlineWalls, center, 1);
  const backFace = findFace(inlineWalls, center, -1);
  return {
    ...opening,
    center,
    start: getAxisPoint(wall, offset),
    end: getAxisPoint(wall, offset + width),
    direction: wall.direction,
    normal: wall.normal,
    thickness: wall.thickness,
    outline: getAxisRectangle(wall, offset, offset + width, wall.thickness),
    frontRoomId: frontFace?.roomId ?? null,
    backRoomId: backFace?.roomId ?? null,
    isExternal: Boolean(frontFace?.isOutdoor || backFace?.isOutdoor),
    problem: findProblem(opening, wallsById, openingsByWallId),
  };
};

const addCut = (wall, opening) => {
  const span = projectSegment(wall, opening.start, opening.end);
  const cut = {
    openingId: opening.id,
    from: Math.max(span.from, 0),
    to: Math.min(span.to, wall.length),
    bottom: Math.max(opening.sillHeight, 0),
    top: Math.min(opening.sillHeight + opening.height, wall.height),
  };
  if (!wall.isOpen && cut.to - cut.from > TOLERANCE && cut.top > cut.bottom) {
    wall.cuts.push(cut);
  }
};

/** Returns the level's openings, and fills `openings` and `cuts` of the walls and rooms under construction. */
export const placeOpenings = (documentOpenings, wallsById, roomsById) => {
  const openingsByWallId = groupByWallId(documentOpenings);
  const openings = documentOpenings
    .filter(opening => wallsById.has(opening.wallId))
    .map(opening => buildOpening(opening, wallsById, openingsByWallId));
  openings.forEach(opening => {
    const wall = wallsById.get(opening.wallId);
    wall.openings.push(opening);
    getInlineWalls(wall, wallsById).forEach(host => addCut(host, opening));
    roomsById.get(opening.frontRoomId)?.openings.push(opening);
    roomsById.get(opening.backRoomId)?.openings.push(opening);
  });
  return openings;
};
