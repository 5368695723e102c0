/** The lawn, paving and planting. They set the scene, and are not part of the estimate. */
import { siteColors } from '../../../constants/sceneTheme.js';
import { getGrownFootprint } from '../../building/index.js';
import { getBoundsCorners } from '../../geometry/bounds.js';
import { unionRegions } from '../../geometry/clipping.js';
import {
  add,
  addScaled,
  getDistance,
  getMidpoint,
  rotatePoint,
} from '../../geometry/point.js';
import { createRegion } from '../../geometry/region.js';
import {
  createAxis,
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
import { buildBatches, createSurface } from '../mesh/mesh.js';
import { hashToUnit } from '../mesh/noise.js';
import { createFrame } from '../mesh/solids.js';

const LAWN = createSurface(siteColors.lawn, 'lawn');
const PAVING = createSurface(siteColors.paving, 'stone');
const TRUNK = createSurface(siteColors.trunk);
const PLINTH_SHADE = createShadeSurface([0.22, 0.22, 0, 0]);

const LAWN_ELEVATION = GROUND_ELEVATION - 0.04;
const APRON_WIDTH = 0.8;
const PATH_LENGTH = 6;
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

/** Returns the path from the front steps, and the footway that it joins. */
const createPathRegions = (approach, { center, radius }) => {
  const path = createAxis(
    approach.center,
    add(approach.center, approach.normal),
  );
  const length = Math.max(
    PATH_LENGTH,
    radius + 2 - getDistance(center, approach.center),
  );
  const footway = createAxis(
    getAxisPoint(path, length),
    getAxisPoint(path, length, 1),
  );
  return [
    getAxisRectangle(path, 0, length, approach.length),
    getAxisRectangle(footway, -20 * radius, 20 * radius, FOOTWAY_WIDTH),
  ].map(outline => createRegion(outline));
};

const addShrub = (mesh, point, radius, hex) =>
  addFoliage(mesh, hex, liftTo(point, LAWN_ELEVATION + 0.55 * radius), radius);

const addShrubs = (mesh, level, mainApproach) => {
  const { leaves, blossom } = siteColors;
  const isClear = point =>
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
  if (mainApproach) {
    [-0.5, mainApproach.length + 0.5].forEach(offset =>
      [leaves[0], blossom, leaves[1]].forEach((hex, index) =>
        addShrub(
          mesh,
          getAxisPoint(mainApproach, offset, 1.3 + 0.7 * index),
          0.38 - 0.04 * index,
          hex,
        ),
      ),
    );
  }
};

export const addGarden = (mesh, level, site) => {
  const mainApproach = getApproaches(level).find(({ isMain }) => isMain);
  const paving = unionRegions([
    ...getGrownFootprint(level, APRON_WIDTH).regions,
    ...(mainApproach ? createPathRegions(mainApproach, site) : []),
  ]);
  addLawn(mesh, site);
  addLevelFaces(mesh, PAVING, paving, GROUND_ELEVATION);
  addSides(mesh, PAVING, paving, LAWN_ELEVATION, GROUND_ELEVATION);
  getOutwardEdges(level.footprint.regions).forEach(edge =>
    addStrip(mesh, PLINTH_SHADE, edge, 0.5, GROUND_ELEVATION),
  );
  addShrubs(mesh, level, mainApproach);
};

/** Each tree has its own batches, so that the viewer can fade one that hides the house. */
export const buildTrees = ({ center, radius, front }) =>
  TREES.map(([bearing, distance, height], index) => {
    const direction = rotatePoint(front, bearing);
    const point = addScaled(center, direction, radius + distance);
    const batches = buildBatches(mesh => {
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
    });
    return { direction, batches };
  });
