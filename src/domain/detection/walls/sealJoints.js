/**
 * The building draws each wall end back to the centre line that it meets. Where walls of different thickness meet
 * off centre, that can open a slit between two rooms, which a short wall closes again.
 */
import { WALL_LENGTH_RANGE } from '../../../constants/limits.js';
import { findEnclosedSpaces } from '../../building/index.js';
import { TOLERANCE } from '../../geometry/point.js';
import { getPolygonEdges } from '../../geometry/polygon.js';
import {
  getClosestSegmentPoint,
  intersectSegments,
} from '../../geometry/segment.js';
import { containsPoint, createBand, sliceBand } from '../band.js';
import { buildLevel, toWallEntity } from '../createEntities.js';

const REACH = 0.08;

const doOutlinesTouch = (first, second) =>
  getPolygonEdges(first.outline).some(edge =>
    getPolygonEdges(second.outline).some(other =>
      intersectSegments(edge, other),
    ),
  );

/** Returns a band from the wall's end into each wall that is near that end and does not touch the wall. */
const listLinks = (wall, end, walls) =>
  walls
    .filter(
      other =>
        other !== wall &&
        containsPoint(
          other,
          end,
          (wall.thickness + other.thickness) / 2 + REACH,
        ) &&
        !doOutlinesTouch(wall, other),
    )
    .map(other => {
      const link = createBand(
        end,
        getClosestSegmentPoint(end, other.startJoin.point, other.endJoin.point),
        Math.min(wall.thickness, other.thickness),
      );
      const shortfall = Math.max(
        0,
        WALL_LENGTH_RANGE.min + TOLERANCE - link.length,
      );
      return {
        ...sliceBand(link, -shortfall / 2, link.length + shortfall / 2),
        gaps: [],
      };
    });

export function* sealJoints(bands) {
  const level = buildLevel(bands.map(toWallEntity));
  const sealed = [...bands];
  let roomCount = level.rooms.length;
  for (const wall of level.walls) {
    yield;
    for (const link of [wall.startJoin, wall.endJoin].flatMap(({ point }) =>
      listLinks(wall, point, level.walls),
    )) {
      const { length } = findEnclosedSpaces(
        [...sealed, link].map(toWallEntity),
      );
      if (length > roomCount) {
        sealed.push(link);
        roomCount = length;
      }
      yield;
    }
  }
  return sealed;
}
