/** Finds the doors whose jambs are not known, by sliding a hinge along a band. */
import { getAxisPoint, getIntervalOverlap } from '../../geometry/segment.js';
import { createBand } from '../band.js';
import { listSteps } from '../statistics.js';
import {
  findSwing,
  listLeafRays,
  measureStroke,
  scoreArc,
  scoreLeaf,
} from './swing.js';

const ARC_RADII = listSteps(0.55, 1.15, 0.04);
const HINGE_STEP = 0.04;
const DEPTH_STEP = 0.05;
const MAX_HINGE_DEPTH = 0.2;
const MIN_ARC_SCORE = 0.84;
const SLANTED_ANGLE_RANGE_DEG = { min: 18, max: 62 };
const MIN_LEAF = 0.36;
const MAX_LEAF = 1.2;
const MAX_OVERHANG = 0.12;
const MAX_OVERLAP = 0.15;
const MAX_LEAF_SPACING = 0.2;

const listSpansAt = (edges, pivot, rays) => {
  const spans = [];
  for (const radius of ARC_RADII) {
    const score = scoreArc(edges, pivot, rays, radius, MIN_ARC_SCORE);
    if (score >= MIN_ARC_SCORE) {
      spans.push({ radius, rank: MAX_LEAF + score });
    }
  }
  for (const ray of rays) {
    if (
      ray.degrees >= SLANTED_ANGLE_RANGE_DEG.min &&
      ray.degrees <= SLANTED_ANGLE_RANGE_DEG.max &&
      scoreLeaf(edges, pivot, ray, MIN_LEAF) > 0.9
    ) {
      const radius = measureStroke(edges, pivot, ray, MIN_LEAF);
      if (radius <= MAX_LEAF)
        spans.push({ radius, rank: radius, isSlanted: true });
    }
  }
  return spans;
};

/** Returns the stretches `{ from, to }` that a leaf or an arc would close, best first and without overlaps. */
function* findLeafSpans(band, edges) {
  const candidates = [];
  for (const side of [1, -1]) {
    for (const alongSign of [1, -1]) {
      const rays = listLeafRays(band, alongSign, side);
      for (const depth of listSteps(
        0,
        Math.min(MAX_HINGE_DEPTH, band.thickness / 2),
        DEPTH_STEP,
      )) {
        for (const along of listSteps(0, band.length, HINGE_STEP)) {
          const pivot = getAxisPoint(
            band,
            along,
            side * (band.thickness / 2 - depth),
          );
          for (const span of listSpansAt(edges, pivot, rays)) {
            const far = along + alongSign * span.radius;
            if (far > -MAX_OVERHANG && far < band.length + MAX_OVERHANG) {
              candidates.push({
                ...span,
                from: Math.max(0, Math.min(along, far)),
                to: Math.min(band.length, Math.max(along, far)),
                side,
                alongSign,
              });
            }
          }
        }
        yield;
      }
    }
  }
  const spans = [];
  for (const candidate of candidates.sort((a, b) => b.rank - a.rank)) {
    const twin = spans.find(other => areTwinLeaves(other, candidate));
    if (
      spans.every(
        other =>
          other === twin || getIntervalOverlap(candidate, other) < MAX_OVERLAP,
      )
    ) {
      if (twin) {
        Object.assign(twin, {
          from: Math.min(twin.from, candidate.from),
          to: Math.max(twin.to, candidate.to),
          alongSign: 0,
        });
      } else {
        spans.push(candidate);
      }
    }
  }
  return spans;
}

/** The two leaves of a double or a folding door close towards each other. */
const areTwinLeaves = (first, second) => {
  const [left, right] = first.alongSign > 0 ? [first, second] : [second, first];
  return (
    first.alongSign === -second.alongSign &&
    first.side === second.side &&
    Math.abs(first.radius - second.radius) < MAX_LEAF_SPACING &&
    right.from - left.to < MAX_LEAF_SPACING &&
    left.to - right.from < 0.7 * first.radius
  );
};

/** Returns a gap with its `swing` for each door symbol along the band. */
export function* findInlineDoors(band, edges, minScore) {
  const doors = [];
  for (const { from, to } of yield* findLeafSpans(band, edges)) {
    const gap = createBand(
      getAxisPoint(band, from),
      getAxisPoint(band, to),
      band.thickness,
    );
    const swing = findSwing(edges, gap);
    if (swing.score >= minScore) {
      doors.push({ ...gap, swing, lines: [], kind: 'inlineDoor' });
    }
    yield;
  }
  return doors;
}
