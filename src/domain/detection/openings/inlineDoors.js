/** Finds the doors whose jambs are not known, by sliding a hinge along a band. */
import { forEachInSlices, mapInSlices } from '../../../utils/slices.js';
import { TOLERANCE } from '../../geometry/point.js';
import {
  clamp,
  getAxisPoint,
  getIntervalOverlap,
} from '../../geometry/segment.js';
import { createSpanBand } from '../band.js';
import { listSteps } from '../statistics.js';
import {
  listLeafRays,
  measureStroke,
  scoreArc,
  scoreLeaf,
} from './doorStrokes.js';
import { findSwing, hasDoorSymbol } from './swing.js';

const DOOR_WIDTH_RANGE = { min: 0.55, max: 1.2 };
const ARC_RADII = listSteps(DOOR_WIDTH_RANGE.min, DOOR_WIDTH_RANGE.max, 0.04);
const HINGE_STEP = 0.04;
const DEPTH_STEP = 0.05;
const MAX_HINGE_DEPTH = 0.2;
const MIN_ARC_SCORE = 0.84;
const MIN_LEAF_SCORE = 0.9;
const MIN_LEAF_LENGTH = 0.36;
const SLANT_RANGE_DEG = { min: 18, max: 62 };
const MAX_OVERHANG = 0.12;
const MAX_OVERLAP = 0.15;
const MAX_TWIN_DIFFERENCE = 0.2;
const MAX_TWIN_OVERLAP_SHARE = 0.7;

export const doSpansOverlap = (first, second) =>
  getIntervalOverlap(first, second) >= MAX_OVERLAP;

/** Returns `{ radius, rank }` for each arc and slanted leaf around a pivot. Arcs rank first, then the longer leaves. */
const listStrokes = (edges, pivot, rays, slantedRays) => {
  const strokes = [];
  for (const radius of ARC_RADII) {
    const score = scoreArc(edges, pivot, rays, radius, MIN_ARC_SCORE);
    if (score >= MIN_ARC_SCORE) {
      strokes.push({ radius, rank: DOOR_WIDTH_RANGE.max + score });
    }
  }
  for (const ray of slantedRays) {
    if (scoreLeaf(edges, pivot, ray, MIN_LEAF_LENGTH) > MIN_LEAF_SCORE) {
      const radius = measureStroke(edges, pivot, ray, MIN_LEAF_LENGTH);
      strokes.push({ radius, rank: radius });
    }
  }
  return strokes;
};

/** Returns the stretch `{ from, to }` that each stroke would close, for leaves that close in the direction `alongSign`. */
function* slideHinge(band, edges, side, alongSign) {
  const rays = listLeafRays(band, alongSign, side);
  const slantedRays = rays.filter(
    ({ degrees }) =>
      degrees >= SLANT_RANGE_DEG.min && degrees <= SLANT_RANGE_DEG.max,
  );
  const spans = [];
  for (const depth of listSteps(
    0,
    Math.min(MAX_HINGE_DEPTH, band.thickness / 2),
    DEPTH_STEP,
  )) {
    yield* forEachInSlices(
      listSteps(0, band.length, Math.max(HINGE_STEP, edges.metresPerPixel)),
      along => {
        const pivot = getAxisPoint(
          band,
          along,
          side * (band.thickness / 2 - depth),
        );
        for (const { radius, rank } of listStrokes(
          edges,
          pivot,
          rays,
          slantedRays,
        )) {
          const tip = along + alongSign * radius;
          const jamb = clamp(tip, 0, band.length);
          if (
            radius <= DOOR_WIDTH_RANGE.max &&
            Math.abs(tip - jamb) < MAX_OVERHANG
          ) {
            spans.push({
              from: Math.min(along, jamb),
              to: Math.max(along, jamb),
              radius,
              rank,
              side,
              alongSign,
            });
          }
        }
      },
    );
  }
  return spans;
}

/** The two leaves of a double or a folding door close towards each other. */
const areTwinLeaves = (first, second) => {
  const [left, right] = first.alongSign > 0 ? [first, second] : [second, first];
  return (
    first.alongSign === -second.alongSign &&
    first.side === second.side &&
    Math.abs(first.radius - second.radius) < MAX_TWIN_DIFFERENCE &&
    right.from - left.to < MAX_TWIN_DIFFERENCE &&
    left.to - right.from < MAX_TWIN_OVERLAP_SHARE * first.radius
  );
};

/** Keeps the best of each set of overlapping spans, and joins twin leaves into one span. */
const selectSpans = candidates => {
  const spans = [];
  for (const candidate of candidates.sort((a, b) => b.rank - a.rank)) {
    const twin = spans.find(other => areTwinLeaves(other, candidate));
    if (
      spans.some(other => other !== twin && doSpansOverlap(candidate, other))
    ) {
      continue;
    }
    if (twin) {
      spans[spans.indexOf(twin)] = {
        from: Math.min(twin.from, candidate.from),
        to: Math.max(twin.to, candidate.to),
      };
    } else {
      spans.push(candidate);
    }
  }
  return spans;
};

/** Returns a gap with its `swing` for each door symbol along the band. */
export function* findInlineDoors(band, edges) {
  const candidates = [];
  for (const side of [1, -1]) {
    for (const alongSign of [1, -1]) {
      candidates.push(yield* slideHinge(band, edges, side, alongSign));
    }
  }
  const spans = selectSpans(candidates.flat()).filter(
    ({ from, to }) => to - from >= DOOR_WIDTH_RANGE.min - TOLERANCE,
  );
  const gaps = yield* mapInSlices(spans, span => {
    const gap = createSpanBand(band, span);
    return { ...gap, swing: findSwing(edges, gap) };
  });
  return gaps.filter(hasDoorSymbol);
}
