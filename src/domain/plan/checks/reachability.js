/** Which rooms a person can walk to from outside. */
import { findRoomAt } from '../../building/index.js';
import { groupBy } from '../../geometry/collections.js';
import { getIntervalOverlap } from '../../geometry/segment.js';

const OUTSIDE = 'outside';
const MIN_OPEN_WALL_WIDTH = 0.5;

/** A graph node is a room, or `OUTSIDE`. The outside of an upper level is null, since nobody can stand there. */
const getNode = (level, roomId) =>
  level.roomsById.get(roomId) ?? (level.index === 0 ? OUTSIDE : null);

const getOpenWallLinks = ({ faces }) =>
  faces.flatMap(face =>
    faces
      .filter(
        other =>
          other.side < face.side &&
          getIntervalOverlap(face, other) >= MIN_OPEN_WALL_WIDTH,
      )
      .map(other => [face.roomId, other.roomId]),
  );

const getLevelLinks = (level, levelAbove) => {
  const roomIdPairs = [
    ...level.openings
      .filter(({ type }) => type !== 'window')
      .map(({ frontRoomId, backRoomId }) => [frontRoomId, backRoomId]),
    ...level.walls.filter(wall => wall.isOpen).flatMap(getOpenWallLinks),
  ];
  const stairLinks = (levelAbove ? level.stairs : []).map(
    ({ footPoint, landingPoint }) => [
      getNode(level, findRoomAt(level, footPoint)?.id),
      findRoomAt(levelAbove, landingPoint),
    ],
  );
  return [
    ...roomIdPairs.map(pair => pair.map(roomId => getNode(level, roomId))),
    ...stairLinks,
  ];
};

/** Returns the Set of rooms that connect to the outside or to one of `extraSources`. */
export const findReachableRooms = ({ levels }, extraSources) => {
  const links = levels
    .flatMap((level, index) => getLevelLinks(level, levels[index + 1]))
    .filter(([a, b]) => a && b)
    .flatMap(([a, b]) => [
      { from: a, to: b },
      { from: b, to: a },
    ]);
  const linksBySource = groupBy(links, link => link.from);
  const reachedNodes = new Set([OUTSIDE, ...extraSources]);
  // Set.forEach also visits the entries added during the loop.
  reachedNodes.forEach(node =>
    linksBySource.get(node)?.forEach(({ to }) => reachedNodes.add(to)),
  );
  return reachedNodes;
};
