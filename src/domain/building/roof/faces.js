/** Roof faces in 3D. A 3D point is `[x, y, elevation]`. */
import { getBounds } from '../../geometry/bounds.js';
import { intersectRegions, simplifyRegions } from '../../geometry/clipping.js';
import { groupBy } from '../../geometry/collections.js';
import { dot, scale, toDegrees, toRadians } from '../../geometry/point.js';
import {
  createRegion,
  getRegionArea,
  getRegionEdges,
} from '../../geometry/region.js';
import { getLateralOffset } from '../../geometry/segment.js';
import { isAbutting } from './sections.js';
import { createSlopes } from './slopes.js';

// A wing's roof may climb this fraction of the storey that it abuts, which keeps it under the upper eaves.
const MAX_ABUTMENT_FRACTION = 0.75;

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

/** `upperStorey` is `{ regions, height }`. Each plane passes through the wall top at the outer wall face. */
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
  const tangent = Math.min(
    Math.tan(toRadians(roof.pitchDeg)),
    abutmentRun > 0
      ? (MAX_ABUTMENT_FRACTION * upperStorey.height) / abutmentRun
      : Infinity,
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
