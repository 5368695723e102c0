/** Regions, as `{ outer, holes }`. In a clipping result, every edge's normal points into the region. */
import { doBoundsOverlap, getBounds } from './bounds.js';
import { maxBy, sumBy } from './collections.js';
import { add, addScaled, getMidpoint, interpolate } from './point.js';
import {
  getBoundaryDistance,
  getOrientedBox,
  getPolygonArea,
  getPolygonEdges,
  getPolygonPerimeter,
  isPointInPolygon,
} from './polygon.js';
import {
  createAxis,
  getAxisOffset,
  getAxisPoint,
  getLateralOffset,
} from './segment.js';

const LABEL_SCANLINE_FRACTIONS = [0, -0.2, 0.2, -0.4, 0.4];

export const createRegion = (outer, holes = []) => ({ outer, holes });

export const getRings = region => [region.outer, ...region.holes];

export const getRegionEdges = region =>
  getRings(region).flatMap(getPolygonEdges);

export const getRegionArea = region =>
  getPolygonArea(region.outer) - sumBy(region.holes, getPolygonArea);

export const getTotalArea = regions => sumBy(regions, getRegionArea);

/** Includes the perimeters of the holes. */
export const getRegionPerimeter = region =>
  getPolygonPerimeter(region.outer) + sumBy(region.holes, getPolygonPerimeter);

export const measureRegions = regions => ({
  regions,
  area: getTotalArea(regions),
  perimeter: sumBy(regions, getRegionPerimeter),
});

/** Returns null for no regions. */
export const getRegionsBounds = regions =>
  getBounds(regions.flatMap(region => region.outer));

/** Clipping against the others would make a large level quadratic in its parts. */
export const findNearbyRegions = (regions, bounds, margin = 0) =>
  regions.filter(({ outer }) =>
    doBoundsOverlap(getBounds(outer), bounds, margin),
  );

export const isPointInRegion = (point, region) =>
  isPointInPolygon(point, region.outer) &&
  !region.holes.some(hole => isPointInPolygon(point, hole));

export const isPointInRegions = (point, regions) =>
  regions.some(region => isPointInRegion(point, region));

/** Returns the ascending `{ from, to }` intervals in which the infinite line of `axis` is inside the region. */
export const getChords = (region, axis) => {
  const offsets = [];
  getRings(region).forEach(ring =>
    ring.forEach((start, index) => {
      const end = ring[(index + 1) % ring.length];
      const startSide = getLateralOffset(axis, start);
      const endSide = getLateralOffset(axis, end);
      if (startSide > 0 !== endSide > 0) {
        offsets.push(
          getAxisOffset(
            axis,
            interpolate(start, end, startSide / (startSide - endSide)),
          ),
        );
      }
    }),
  );
  offsets.sort((a, b) => a - b);
  const chords = [];
  for (let index = 0; index < offsets.length; index += 2) {
    chords.push({ from: offsets[index], to: offsets[index + 1] });
  }
  return chords;
};

/** Returns the `{ from, to }` intervals of `axis`, within its length, that are inside the region. */
export const clipSegment = (region, axis) =>
  getChords(region, axis)
    .map(({ from, to }) => ({
      from: Math.max(from, 0),
      to: Math.min(to, axis.length),
    }))
    .filter(({ from, to }) => to > from);

const findLongestChordMidpoint = (region, point, direction) => {
  const axis = createAxis(point, add(point, direction));
  const chord = maxBy(getChords(region, axis), ({ from, to }) => to - from);
  return chord
    ? getMidpoint(getAxisPoint(axis, chord.from), getAxisPoint(axis, chord.to))
    : point;
};

/** Returns an interior point far from the boundary. The centroid of an L or a U can lie outside it. */
export const findInteriorPoint = (
  region,
  box = getOrientedBox(region.outer),
) => {
  const candidates = LABEL_SCANLINE_FRACTIONS.map(fraction => {
    const origin = addScaled(box.center, box.yAxis, fraction * box.depth);
    return findLongestChordMidpoint(
      region,
      findLongestChordMidpoint(region, origin, box.xAxis),
      box.yAxis,
    );
  });
  return maxBy(candidates, point =>
    Math.min(...getRings(region).map(ring => getBoundaryDistance(point, ring))),
  );
};
