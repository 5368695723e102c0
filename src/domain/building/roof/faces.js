/** Roof faces in 3D. A 3D point is `[x, y, elevation]`. */
import { doBoundsOverlap, getBounds } from '../../geometry/bounds.js';
import { intersectRegions, simplifyRegions } from '../../geometry/clipping.js';
import { groupBy } from '../../geometry/collections.js';
import { dot, scale, toDegrees, toRadians } from '../../geometry/point.js';
import {
  clipSegment,
  createRegion,
  getRegionArea,
  getRegionEdges,
} from '../../geometry/region.js';
import { getAxisPoint, getLateralOffset } from '../../geometry/segment.js';
import { isAbutting } from './sections.js';
import { createSlopes } from './slopes.js';

// A wing's roof may climb this fraction of the storey that it abuts, which keeps it under the upper eaves.
const MAX_ABUTMENT_FRACTION = 0.75;

// The roof's thickness and its flashing need this much height under a sill.
const SILL_CLEARANCE = 0.3;
const SILL_PROBE_DISTANCE = 0.01;

// A flatter roof would not drain, so a lower sill does not flatten it further.
const MIN_WING_GRADIENT = Math.tan(toRadians(5));

/** Returns the elevation of the plane of `face` above a plan `point`. */
export const getFaceElevation = ({ plane }, point) =>
  plane.originElevation + dot(plane.gradient, point);

export const liftPoint = (face, point) => [
  point[0],
  point[1],
  getFaceElevation(face, point),
];

const createFace = (region, plane) => {
  const liftRing = ring => ring.map(point => liftPoint({ plane }, point));
  const tangent = Math.hypot(...plane.gradient);
  const planArea = getRegionArea(region);
  return {
    region,
    plane,
    bounds: getBounds(region.outer),
    points: liftRing(region.outer),
    holes: region.holes.map(liftRing),
    pitchDeg: toDegrees(Math.atan(tangent)),
    planArea,
    slopeArea: planArea * Math.hypot(1, tangent),
  };
};

/** Returns the greatest plan distance from an eave to where its slope meets the storey above. */
const getAbutmentRun = (pieces, upperRegions) =>
  Math.max(
    0,
    ...pieces.flatMap(({ eave, region }) =>
      getRegionEdges(region)
        .filter(edge => isAbutting(edge, upperRegions))
        .flatMap(({ start, end }) => [
          getLateralOffset(eave, start),
          getLateralOffset(eave, end),
        ]),
    ),
  );

/** Returns, for each upper window over a slope, the steepest gradient that passes under its sill. */
const listSillGradients = (pieces, sills, baseElevation, overhang) =>
  sills.flatMap(sill =>
    [-1, 1].flatMap(side => {
      const face = {
        ...sill,
        start: getAxisPoint(
          sill,
          0,
          side * (sill.thickness / 2 + SILL_PROBE_DISTANCE),
        ),
        length: sill.width,
      };
      const rise = sill.elevation - SILL_CLEARANCE - baseElevation;
      return pieces
        .flatMap(({ eave, region }) =>
          clipSegment(region, face)
            .flatMap(({ from, to }) => [from, to])
            .map(
              offset =>
                getLateralOffset(eave, getAxisPoint(face, offset)) - overhang,
            ),
        )
        .filter(run => run > 0)
        .map(run => Math.max(rise / run, MIN_WING_GRADIENT));
    }),
  );

/** `upperStorey` is `{ regions, height, sills }`. Each plane passes through the wall top at the outer wall face. */
export const createFaces = (
  { outline, cover, baseElevation },
  roof,
  upperStorey,
) => {
  if (roof.type === 'flat' || roof.pitchDeg === 0) {
    return cover.map(region =>
      createFace(region, { gradient: [0, 0], originElevation: baseElevation }),
    );
  }
  const slopesByEave = groupBy(
    createSlopes(outline, roof),
    slope => slope.eave,
  );
  const pieces = Array.from(slopesByEave).flatMap(([eave, slopes]) => {
    const regions = intersectRegions(
      slopes.map(({ polygon }) => createRegion(polygon)),
      cover,
    );
    return simplifyRegions(regions).map(region => ({ eave, region }));
  });
  const abutmentRun =
    getAbutmentRun(pieces, upperStorey.regions) - roof.overhang;
  const outlineBounds = getBounds(outline.outer);
  const nearbySills = upperStorey.sills.filter(({ bounds }) =>
    doBoundsOverlap(bounds, outlineBounds, 2 * SILL_PROBE_DISTANCE),
  );
  const tangent = Math.min(
    Math.tan(toRadians(roof.pitchDeg)),
    abutmentRun > 0
      ? (MAX_ABUTMENT_FRACTION * upperStorey.height) / abutmentRun
      : Infinity,
    ...listSillGradients(pieces, nearbySills, baseElevation, roof.overhang),
  );
  return pieces.map(({ eave, region }) =>
    createFace(region, {
      gradient: scale(eave.normal, tangent),
      originElevation:
        baseElevation +
        (getLateralOffset(eave, [0, 0]) - roof.overhang) * tangent,
    }),
  );
};
