/** The lawn, paving and planting. They set the scene, and are not part of the estimate. */
import { siteColors } from '../../../constants/sceneTheme.js';
import { mapInSlices } from '../../../utils/slices.js';
import { getGrownFootprint } from '../../building/index.js';
import { getBoundsCorners } from '../../geometry/bounds.js';
import { unionRegions } from '../../geometry/clipping.js';
import {
  add,
  addScaled,
  getDistance,
  getMidpoint,
  isSamePoint,
  rotatePoint,
} from '../../geometry/point.js';
import {
  clipSegment,
  createRegion,
  isPointInRegions,
} from '../../geometry/region.js';
import {
  createAxis,
  getAxisOffset,
  getAxisPoint,
  getAxisRectangle,
  getSegmentDistance,
} from '../../geometry/segment.js';
import { GROUND_ELEVATION } from '../dimensions.js';
import { findEntrance, getApproaches } from '../house/entrances.js';
import {
  addLevelFaces,
  addSides,
  addStrip,
  createShadeSurface,
  getOutwardEdges,
  liftTo,
} from '../mesh/faces.js';
import { addFoliage } from '../mesh/foliage.js';
import { createMesh, createSurface, listBatches } from '../mesh/mesh.js';
import { hashToUnit } from '../mesh/noise.js';
import { createFrame } from '../mesh/solids.js';

const LAWN = createSurface(siteColors.lawn, 'lawn');
const PAVING = createSurface(siteColors.paving, 'stone');
const TRUNK = createSurface(siteColors.trunk);
const PLINTH_SHADE = createShadeSurface([0.22, 0.22, 0, 0]);

const LAWN_ELEVATION = GROUND_ELEVATION - 0.04;
const APRON_WIDTH = 0.8;
const PATH_LENGTH = 5;
const FOOTWAY_WIDTH = 1.8;
const MAX_SHRUB_CORNER_COUNT = 8;

// Bearing from the front of the house in degrees, distance beyond the house, and height.
const TREES = [
  [-78, 3.5, 5],
  [-128, 6, 6.6],
  [176, 9, 7.4],
  [142, 4, 5.8],
  [104, 6.5, 6.4],
];

// The clumps of a crown, as x, y, z and radius in tree heights.
const CROWN = [
  [0, 0, 0.76, 0.27],
  [0.19, 0.05, 0.58, 0.2],
  [-0.15, 0.14, 0.6, 0.21],
  [-0.04, -0.18, 0.56, 0.19],
];

/** Returns the house's plan `center` and `radius`, and the unit vector that its `front` faces. */
export const measureSite = building => {
  const [min, , max] = getBoundsCorners(building.bounds);
  return {
    center: getMidpoint(min, max),
    radius: Math.max(2, getDistance(min, max) / 2),
    front: findEntrance(building.levels[0])?.outward ?? [0, 1],
  };
};

/** Nested squares keep the triangles near the house small, and so their depth exact. */
const addLawn = (mesh, { center, radius }) => {
  const squares = [2, 6, 20, 60, 200].map(factor =>
    [0, 90, 180, 270].map(degrees =>
      add(center, rotatePoint([factor * radius, 0], degrees)),
    ),
  );
  addLevelFaces(
    mesh,
    LAWN,
    squares.map((square, index) =>
      createRegion(square, index > 0 ? [squares[index - 1]] : []),
    ),
    LAWN_ELEVATION,
  );
};

const facesStreet = (approach, level, { front, radius }) => {
  const path = createAxis(
    addScaled(approach.center, front, 0.1),
    addScaled(approach.center, front, 2 * radius),
  );
  return (
    isSamePoint(approach.normal, front) &&
    level.footprint.regions.every(
      region => clipSegment(region, path).length === 0,
    )
  );
};

/** Returns the footway in front of the house, and a path to it from each of `approaches`. */
const createPathRegions = (approaches, level, { center, radius, front }) => {
  const axis = createAxis(center, add(center, front));
  const frontOffsets = level.outsideEdges.map(edge =>
    getAxisOffset(axis, edge.start),
  );
  const footwayOffset = Math.max(...frontOffsets) + PATH_LENGTH;
  const footway = createAxis(
    getAxisPoint(axis, footwayOffset),
    getAxisPoint(axis, footwayOffset, 1),
  );
  return [
    getAxisRectangle(footway, -20 * radius, 20 * radius, FOOTWAY_WIDTH),
    ...approaches.map(approach =>
      getAxisRectangle(
        { ...axis, start: approach.center },
        0,
        footwayOffset - getAxisOffset(axis, approach.center),
        approach.length,
      ),
    ),
  ].map(outline => createRegion(outline));
};

const addShrub = (mesh, point, radius, hex) =>
  addFoliage(mesh, hex, liftTo(point, LAWN_ELEVATION + 0.55 * radius), radius);

const addShrubs = (mesh, level, frontApproaches) => {
  const { leaves, blossom } = siteColors;
  const isClear = point =>
    !isPointInRegions(point, level.footprint.regions) &&
    getApproaches(level).every(
      ({ center, normal, length }) =>
        getSegmentDistance(
          point,
          center,
          addScaled(center, normal, PATH_LENGTH),
        ) >
        length / 2 + 0.5,
    );
  getOutwardEdges(getGrownFootprint(level, APRON_WIDTH + 0.5).regions)
    .filter(edge => edge.length > 3)
    .slice(0, MAX_SHRUB_CORNER_COUNT)
    .flatMap(edge => [0.5, 1.25].map(offset => getAxisPoint(edge, offset)))
    .filter(isClear)
    .forEach((point, index) =>
      addShrub(
        mesh,
        point,
        (index % 2 ? 0.34 : 0.5) + 0.1 * hashToUnit(index),
        leaves[index % leaves.length],
      ),
    );
  frontApproaches.forEach(approach =>
    [leaves[0], blossom, leaves[1]].forEach((hex, index) =>
      [-0.55, approach.length + 0.55]
        .map(offset => getAxisPoint(approach, offset, 1.3 + 0.7 * index))
        .filter(isClear)
        .forEach(point => addShrub(mesh, point, 0.38 - 0.04 * index, hex)),
    ),
  );
};

export function* addGarden(mesh, level, site) {
  const frontApproaches = getApproaches(level).filter(approach =>
    facesStreet(approach, level, site),
  );
  yield;
  const paving = unionRegions([
    ...getGrownFootprint(level, APRON_WIDTH).regions,
    ...(frontApproaches.length > 0
      ? createPathRegions(frontApproaches, level, site)
      : []),
  ]);
  addLawn(mesh, site);
  addLevelFaces(mesh, PAVING, paving, GROUND_ELEVATION);
  addSides(mesh, PAVING, paving, LAWN_ELEVATION, GROUND_ELEVATION);
  getOutwardEdges(level.footprint.regions).forEach(edge =>
    addStrip(mesh, PLINTH_SHADE, edge, 0.5, GROUND_ELEVATION),
  );
  yield;
  addShrubs(mesh, level, frontApproaches);
}

/** Each tree has its own batches, so that the viewer can fade one that hides the house. */
export const buildTrees = ({ center, radius, front }) =>
  mapInSlices(TREES, ([bearing, distance, height], index) => {
    const direction = rotatePoint(front, bearing);
    const point = addScaled(center, direction, radius + distance);
    const mesh = createMesh();
    const { addLathe, getPoint } = createFrame(
      mesh,
      createAxis(point, center),
      LAWN_ELEVATION,
    );
    addLathe(
      TRUNK,
      [0, 0],
      [
        [0.035 * height, 0],
        [0.018 * height, 0.6 * height],
      ],
    );
    CROWN.map(clump => clump.map(value => value * height)).forEach(
      ([x, y, z, clumpRadius]) =>
        addFoliage(
          mesh,
          siteColors.leaves[index % siteColors.leaves.length],
          getPoint(x, y, z),
          clumpRadius,
        ),
    );
    return { direction, batches: listBatches(mesh) };
  });
