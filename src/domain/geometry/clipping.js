/** Boolean operations and offsets on lists of regions. Inputs may overlap and have any winding. */
import {
  Clipper64,
  ClipType,
  EndType,
  FillRule,
  inflatePaths,
  JoinType,
  PolyTree64,
} from 'clipper2-ts';

import { orientPolygon, simplifyPolygon } from './polygon.js';

// Clipper computes on integers of 0.01 mm. Results are rounded to 0.1 mm.
const UNITS_PER_METRE = 100_000;
const RESULT_STEPS_PER_METRE = 10_000;
const UNITS_PER_RESULT_STEP = UNITS_PER_METRE / RESULT_STEPS_PER_METRE;
const RESULT_TOLERANCE = 2 / RESULT_STEPS_PER_METRE;
const MITRE_LIMIT = 4;

/** Growing outlines by this margin makes touching ones overlap. The rounding of results removes it. */
export const OVERLAP_MARGIN = 2 / UNITS_PER_METRE;

const toPath = ring =>
  ring.map(point => ({
    x: Math.round(point[0] * UNITS_PER_METRE),
    y: Math.round(point[1] * UNITS_PER_METRE),
  }));

const toPaths = regions =>
  regions.flatMap(({ outer, holes }) => [
    toPath(orientPolygon(outer)),
    ...holes.map(hole => toPath(orientPolygon(hole, -1))),
  ]);

// Adding zero turns a negative zero, which JSON does not preserve, into zero.
const toMetres = units =>
  Math.round(units / UNITS_PER_RESULT_STEP) / RESULT_STEPS_PER_METRE + 0;

const toRing = path =>
  simplifyPolygon(
    path.map(({ x, y }) => [toMetres(x), toMetres(y)]),
    RESULT_TOLERANCE,
  );

const readChildren = parent => {
  const nodes = [];
  for (let index = 0; index < parent.count; index++) {
    const child = parent.child(index);
    const ring = toRing(child.polygon);
    if (ring.length > 0) {
      nodes.push({ ring, children: readChildren(child) });
    }
  }
  return nodes;
};

const clipToTree = (clipType, subjectPaths, clipPaths = []) => {
  const clipper = new Clipper64();
  const tree = new PolyTree64();
  clipper.preserveCollinear = false;
  clipper.addSubject(subjectPaths);
  clipper.addClip(clipPaths);
  clipper.execute(clipType, FillRule.NonZero, tree);
  return readChildren(tree);
};

/** Converts the nodes that `unionRings` returns to regions. */
export const flattenRingTree = nodes =>
  nodes.flatMap(({ ring, children }) => [
    { outer: ring, holes: children.map(hole => hole.ring) },
    ...children.flatMap(hole => flattenRingTree(hole.children)),
  ]);

/**
 * Fills `rings` by the non-zero winding rule and returns `{ ring, children }`
 * nodes. An outline's children are its holes, and a hole's are its islands.
 */
export const unionRings = rings =>
  clipToTree(ClipType.Union, rings.map(toPath));

/** Returns the regions that `rings` fill and `removedRings` do not, by the non-zero winding rule. */
export const subtractRings = (rings, removedRings) =>
  flattenRingTree(
    clipToTree(
      ClipType.Difference,
      rings.map(toPath),
      removedRings.map(toPath),
    ),
  );

export const unionRegions = regions =>
  flattenRingTree(clipToTree(ClipType.Union, toPaths(regions)));

export const subtractRegions = (regions, removedRegions) =>
  flattenRingTree(
    clipToTree(ClipType.Difference, toPaths(regions), toPaths(removedRegions)),
  );

export const intersectRegions = (regions, otherRegions) =>
  flattenRingTree(
    clipToTree(ClipType.Intersection, toPaths(regions), toPaths(otherRegions)),
  );

/** Grows regions by `distance` with mitred corners; a negative distance shrinks them. */
export const offsetRegions = (regions, distance) =>
  flattenRingTree(
    clipToTree(
      ClipType.Union,
      inflatePaths(
        toPaths(regions),
        distance * UNITS_PER_METRE,
        JoinType.Miter,
        EndType.Polygon,
        MITRE_LIMIT,
      ),
    ),
  );

/** Applies `simplifyPolygon` to every ring, and drops the rings that vanish. */
export const simplifyRegions = (regions, tolerance) =>
  regions
    .map(({ outer, holes }) => ({
      outer: simplifyPolygon(outer, tolerance),
      holes: holes
        .map(hole => simplifyPolygon(hole, tolerance))
        .filter(hole => hole.length > 0),
    }))
    .filter(({ outer }) => outer.length > 0);

/** Removes every part narrower than `minWidth` (a morphological opening). */
export const removeNarrowParts = (regions, minWidth) => {
  const cores = simplifyRegions(offsetRegions(regions, -minWidth / 2));
  return simplifyRegions(
    intersectRegions(offsetRegions(cores, minWidth / 2), regions),
  );
};
