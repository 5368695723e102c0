/** Finds the parts of a level that need a roof. A section is one connected roof. */
import { mapInSlices } from '../../../utils/slices.js';
import { doBoundsOverlap } from '../../geometry/bounds.js';
import {
  intersectRegions,
  offsetRegions,
  removeNarrowParts,
  simplifyRegions,
  subtractRegions,
  unionRegions,
} from '../../geometry/clipping.js';
import { maxBy } from '../../geometry/collections.js';
import {
  clipSegment,
  createRegion,
  findInteriorPoint,
  findNearbyRegions,
  getRegionArea,
  getRegionEdges,
  getRegionsBounds,
  isPointInRegion,
  isPointInRegions,
} from '../../geometry/region.js';
import { getAxisPoint } from '../../geometry/segment.js';
import { isOpenSided } from '../rooms.js';
import { fillSmallSteps } from './fillSmallSteps.js';

// A narrower setback of the storey above is a ledge on the wall top.
const MIN_ROOF_WIDTH = 0.25;
const OUTLINE_TOLERANCE = 0.002;
const PROBE_DISTANCE = 0.01;

/** True when one of `upperRegions` lies just outside the middle of `edge`. */
export const isAbutting = (edge, upperRegions) =>
  isPointInRegions(
    getAxisPoint(edge, edge.length / 2, -PROBE_DISTANCE),
    upperRegions,
  );

/**
 * Continues a wing under the storey above. The roof of that larger shape rises
 * against the upper wall, where the wing's own would drain into it.
 */
const extendUnderUpperStorey = (parts, level, upperRegions) => {
  const extensions = parts.flatMap(getRegionEdges).flatMap(edge => {
    const probe = { ...edge, start: getAxisPoint(edge, 0, -PROBE_DISTANCE) };
    return upperRegions
      .flatMap(region => clipSegment(region, probe))
      .filter(({ from, to }) => to - from > MIN_ROOF_WIDTH)
      .map(({ from, to }) =>
        createRegion([
          getAxisPoint(edge, from, PROBE_DISTANCE),
          getAxisPoint(edge, to, PROBE_DISTANCE),
          getAxisPoint(edge, to, from - to),
          getAxisPoint(edge, from, from - to),
        ]),
      );
  });
  return extensions.length > 0
    ? unionRegions([
        ...parts,
        ...intersectRegions(
          extensions,
          findNearbyRegions(
            level.footprint.regions,
            getRegionsBounds(extensions),
          ),
        ),
      ])
    : parts;
};

/** The roof bears on the tallest wall under it. */
const getBearingHeight = (parts, level) => {
  const bounds = getRegionsBounds(parts);
  const heights = level.walls
    .filter(
      wall =>
        bounds &&
        doBoundsOverlap(wall.bounds, bounds) &&
        !isOpenSided(wall, level.floorHeight) &&
        parts.some(part =>
          clipSegment(part, wall).some(
            ({ from, to }) => to - from > MIN_ROOF_WIDTH,
          ),
        ),
    )
    .map(wall => wall.height);
  return heights.length > 0 ? Math.max(...heights) : level.floorHeight;
};

const addOverhang = (regions, overhang) =>
  simplifyRegions(
    offsetRegions(
      simplifyRegions(regions, OUTLINE_TOLERANCE).map(fillSmallSteps),
      overhang,
    ),
    OUTLINE_TOLERANCE,
  );

/** `parts` are the exposed regions of `level` under the overhanging `extent`. */
const createSection = (extent, parts, level, upperRegions, overhang) => {
  const outline =
    maxBy(
      addOverhang(extendUnderUpperStorey(parts, level, upperRegions), overhang),
      getRegionArea,
    ) ?? extent;
  return {
    outline,
    cover: simplifyRegions(
      subtractRegions(intersectRegions([extent], [outline]), upperRegions),
    ),
    baseElevation: level.elevation + getBearingHeight(parts, level),
  };
};

/**
 * Returns the sections over `level`. `outline` gives a section its shape,
 * `cover` is the part of it that is built, and `baseElevation` is the wall top.
 */
export function* findSections(level, upperRegions, overhang) {
  const exposedRegions =
    upperRegions.length > 0
      ? removeNarrowParts(
          subtractRegions(level.footprint.regions, upperRegions),
          MIN_ROOF_WIDTH,
        )
      : level.footprint.regions;
  const interiorPoints = yield* mapInSlices(exposedRegions, region =>
    findInteriorPoint(region),
  );
  const sections = yield* mapInSlices(
    addOverhang(exposedRegions, overhang),
    extent =>
      createSection(
        extent,
        exposedRegions.filter((_, index) =>
          isPointInRegion(interiorPoints[index], extent),
        ),
        level,
        findNearbyRegions(
          upperRegions,
          getRegionsBounds([extent]),
          MIN_ROOF_WIDTH,
        ),
        overhang,
      ),
  );
  return sections.filter(({ cover }) => cover.length > 0);
}
