/**
 * The building draws each wall end back to the centre line that it meets. Where walls of different thickness meet
 * off centre, that can open a slit between two rooms, which a short wall closes again.
 */
import { getPolygonEdges } from '../../geometry/polygon.js';
import { intersectSegments } from '../../geometry/segment.js';
import { containsPoint } from '../band.js';
import { buildWallLevel, findWallSpaces } from '../wallEntities.js';
import { createLink } from './link.js';

const REACH = 0.08;

const doOutlinesTouch = (first, second) =>
  getPolygonEdges(first.outline).some(edge =>
    getPolygonEdges(second.outline).some(other =>
      intersectSegments(edge, other),
    ),
  );

/** Returns a link from `point`, an end of the wall, to each wall that is near it and does not touch the wall. */
const listLinks = (wall, point, walls) =>
  walls
    .filter(
      other =>
        other !== wall &&
        containsPoint(
          other,
          point,
          (wall.thickness + other.thickness) / 2 + REACH,
        ) &&
        !doOutlinesTouch(wall, other),
    )
    .map(other =>
      createLink(wall, point, {
        start: other.startJoin.point,
        end: other.endJoin.point,
        thickness: other.thickness,
      }),
    );

export function* sealJoints(bands) {
  const level = yield* buildWallLevel(bands);
  const sealed = [...bands];
  let roomCount = level.rooms.length;
  for (const wall of level.walls) {
    yield;
    for (const link of [wall.startJoin, wall.endJoin].flatMap(({ point }) =>
      listLinks(wall, point, level.walls),
    )) {
      const { length } = findWallSpaces([...sealed, link]);
      if (length > roomCount) {
        sealed.push(link);
        roomCount = length;
      }
      yield;
    }
  }
  return sealed;
}
