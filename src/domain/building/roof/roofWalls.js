/** Masonry above the wall tops: gables under a pitched roof, and parapets on a flat one. */
import {
  doBoundsOverlap,
  getBounds,
  mergeBounds,
} from '../../geometry/bounds.js';
import { sumBy } from '../../geometry/collections.js';
import { getMidpoint } from '../../geometry/point.js';
import { getPolygonArea, simplifyPolygon } from '../../geometry/polygon.js';
import { clipSegment, getRings } from '../../geometry/region.js';
import { getAxisPoint } from '../../geometry/segment.js';
import { findWallEdges } from '../edges.js';
import { getWallDistance } from '../getWallDistance.js';
import { memoizeByObject } from '../memoize.js';
import { isOpenSided } from '../rooms.js';
import { getEnclosure } from '../spaces.js';
import { getFaceElevation } from './faces.js';

export const PARAPET_HEIGHT = 0.6;

const THICKNESS_OVER_OPEN_WALL = 0.15;
const MIN_HEIGHT_OVER_OPEN_WALL = 0.2;
const PROBE_INSET = 0.005;
const MIN_SIZE = 0.02;

const getFootprintEdges = memoizeByObject(level =>
  findWallEdges(
    level.footprint.regions.flatMap(getRings).map(ring => [...ring].reverse()),
    getEnclosure(level.source.walls).joins,
  ).map(edge => ({ ...edge, bounds: getBounds([edge.start, edge.end]) })),
);

const findEdgesNearFaces = (level, faces) => {
  const bounds = mergeBounds(faces.map(face => face.bounds));
  return bounds
    ? getFootprintEdges(level).filter(edge =>
        doBoundsOverlap(edge.bounds, bounds, MIN_SIZE),
      )
    : [];
};

/** Returns the unbroken runs of `{ face, from, to }` stretches in which `faces` pass over `edge`. */
const findCoveredRuns = (edge, faces) => {
  // With no overhang the edge is the roof's border, so the probe runs just inside it.
  const probe = { ...edge, start: getAxisPoint(edge, 0, -PROBE_INSET) };
  const stretches = faces
    .flatMap(face =>
      clipSegment(face.region, probe).map(interval => ({ ...interval, face })),
    )
    .filter(({ from, to }) => to - from > MIN_SIZE)
    .sort((a, b) => a.from - b.from);
  const runs = [];
  stretches.forEach((stretch, index) => {
    if (index === 0 || stretch.from - stretches[index - 1].to > 2 * MIN_SIZE) {
      runs.push([]);
    }
    runs[runs.length - 1].push(stretch);
  });
  return runs;
};

/** `getProfile(wall, edge, run)` returns the wall's elevation as a polygon of `[offset, elevation]` points. */
const createRoofWalls = (level, faces, getProfile) =>
  findEdgesNearFaces(level, faces).flatMap(edge => {
    const wall = level.wallsById.get(edge.wallId);
    return findCoveredRuns(edge, faces)
      .map(run => {
        const profile = simplifyPolygon(getProfile(wall, edge, run));
        return {
          wallId: wall.id,
          points: profile.map(([offset, elevation]) => [
            ...getAxisPoint(edge, offset),
            elevation,
          ]),
          normal: edge.normal,
          thickness: wall.isOpen ? THICKNESS_OVER_OPEN_WALL : wall.thickness,
          length: sumBy(run, ({ from, to }) => to - from),
          area: getPolygonArea(profile),
        };
      })
      .filter(
        ({ area, length }) =>
          area / length >
          (wall.isOpen ? MIN_HEIGHT_OVER_OPEN_WALL : MIN_SIZE / 2),
      );
  });

const createProfile = (run, bottom, getTop) => [
  [run[run.length - 1].to, bottom],
  [run[0].from, bottom],
  ...run.flatMap(({ face, from, to }) =>
    [from, to].map(offset => [offset, Math.max(bottom, getTop(face, offset))]),
  ),
];

export const createGables = (level, faces, baseElevation) =>
  createRoofWalls(level, faces, (wall, edge, run) =>
    createProfile(
      run,
      isOpenSided(wall, level.floorHeight)
        ? baseElevation
        : level.elevation + wall.height,
      (face, offset) => getFaceElevation(face, getAxisPoint(edge, offset)),
    ),
  );

export const createParapets = (level, faces, baseElevation) =>
  createRoofWalls(level, faces, (wall, edge, run) =>
    createProfile(run, baseElevation, () => baseElevation + PARAPET_HEIGHT),
  );

/** Whether `upperWalls` stand along the whole `parapet`. */
export const isParapetDrawn = ({ points, thickness }, upperWalls) => {
  const { minX, minY, maxX, maxY } = getBounds(points);
  const center = getMidpoint([minX, minY], [maxX, maxY]);
  return [...points, center].every(point =>
    upperWalls.some(
      wall => getWallDistance(point, wall) <= thickness + wall.thickness,
    ),
  );
};
