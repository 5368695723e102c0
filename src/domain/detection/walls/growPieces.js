/** Joins traced fragments into pieces: straight stretches of masonry between openings and corners. */
import { mapInSlices } from '../../../utils/slices.js';
import { WALL_THICKNESS_RANGE } from '../../../constants/limits.js';
import { sumBy } from '../../geometry/collections.js';
import { toRadians } from '../../geometry/point.js';
import {
  clamp,
  getIntervalOverlap,
  getLateralOffset,
} from '../../geometry/segment.js';
import {
  areParallel,
  findCrossing,
  getLength,
  keepLongest,
  paintBand,
  projectBand,
  reverseBand,
  samplePixel,
  sliceBand,
  turnBand,
} from '../band.js';
import { createRaster } from '../raster/raster.js';
import { listSteps } from '../statistics.js';
import { fitBands } from './fitBands.js';
import { getAxisDeviation } from './skew.js';

// Bounds the quadratic work on an image that is no plan.
const MAX_FRAGMENT_COUNT = 3000;

const TOLERANCE_PIXELS = 1.6;
const THICKNESS_TOLERANCE_SHARE = 0.12;
const MIN_SEED_LENGTH = 0.04;
const MIN_OBLIQUE_SUPPORT = 0.12;
const MAX_ALIGNED_DEVIATION = toRadians(23);

const SEARCH_HALF_WIDTH = 0.3;
const MAX_JOIN_DISTANCE = 3;
const JOIN_REACH_IN_TOLERANCES = 3;
// How far the axis may be out, for each metre beyond its ends.
const AXIS_SLOPE_ERROR = 0.01;
const MIN_JOIN_COSINE = 0.8;

const MAX_EXTENSION = 1;
const PROBE_THICKNESS_SHARE = 0.38;
const OVERLAP = 0.01;

const MIN_UNCOVERED_SHARE = 0.3;
const ALONG_SHARES = listSteps(1 / 18, 1, 1 / 9);
const ACROSS_SHARES = [-0.3, 0, 0.3];

/** Returns how far past its end the band's whole section stays inside the mask. */
const measureExtension = (mask, band) => {
  const step = mask.metresPerPixel;
  const across = clamp(
    band.thickness / 2 - step,
    0,
    PROBE_THICKNESS_SHARE * band.thickness,
  );
  const isInsideAt = along =>
    samplePixel(mask, band, along, 0) &&
    samplePixel(mask, band, along, across) &&
    samplePixel(mask, band, along, -across);
  let extension = 0;
  while (
    extension < MAX_JOIN_DISTANCE &&
    isInsideAt(band.length + extension + step / 2)
  ) {
    extension += step;
  }
  return extension;
};

/** A short band's angle is mostly pixel noise, so it takes the page's axis if that fits as well. */
const alignWithPage = (band, { skew, tolerance }) => {
  const deviation = getAxisDeviation(band, skew);
  return Math.abs(deviation) <=
    Math.min(tolerance / band.length, MAX_ALIGNED_DEVIATION)
    ? { ...turnBand(band, -deviation), isSquare: true }
    : band;
};

/** True if the fragment lies on the axis of `core`, within the interval over which the mask is unbroken. */
const continuesCore = ({ core, from, to }, fragment, tolerance) => {
  const span = projectBand(core, fragment);
  const maxOffset =
    tolerance +
    AXIS_SLOPE_ERROR * Math.max(0, span.to - core.length, -span.from);
  return (
    getIntervalOverlap(span, { from, to }) >=
      -JOIN_REACH_IN_TOLERANCES * tolerance &&
    span.to - span.from > MIN_JOIN_COSINE * fragment.length &&
    Math.abs(getLateralOffset(core, fragment.start)) <= maxOffset &&
    Math.abs(getLateralOffset(core, fragment.end)) <= maxOffset
  );
};

/**
 * Takes the fragments that continue `seed` out of `unused`. Returns the `core` that they span, that core `extended`
 * into corners and junctions, and the `support`: the length over which both faces were traced.
 */
function* growSeed(seed, unused, mask, options) {
  const { tolerance } = options;
  const thicknessTolerance = Math.max(
    tolerance,
    THICKNESS_TOLERANCE_SHARE * seed.thickness,
  );
  const members = [seed];
  let core = alignWithPage(seed, options);
  const nearby = Array.from(unused).filter(
    other =>
      Math.abs(other.thickness - seed.thickness) <= thicknessTolerance &&
      Math.abs(getLateralOffset(core, other.start)) < SEARCH_HALF_WIDTH,
  );
  for (;;) {
    yield;
    const from = -measureExtension(mask, reverseBand(core));
    const to = core.length + measureExtension(mask, core);
    const reach = { core, from, to };
    const found = nearby.filter(
      other => unused.has(other) && continuesCore(reach, other, tolerance),
    );
    if (found.length === 0) {
      const extended = sliceBand(
        core,
        Math.max(from, -MAX_EXTENSION),
        Math.min(to, core.length + MAX_EXTENSION),
      );
      return { core, extended, support: sumBy(members, getLength) };
    }
    found.forEach(other => unused.delete(other));
    members.push(...found);
    core = alignWithPage(fitBands(core, members), options);
  }
}

const measureUncoveredShare = (covered, band) => {
  const samples = ALONG_SHARES.flatMap(along =>
    ACROSS_SHARES.map(across =>
      samplePixel(covered, band, along * band.length, across * band.thickness),
    ),
  );
  return samples.filter(sample => sample === 0).length / samples.length;
};

/** A pier is traced both ways. The more elongated reading comes first and covers the other. */
function* removeCovered(candidates, mask) {
  const getElongation = ({ support, extended }) =>
    (support + extended.length) / extended.thickness;
  const covered = createRaster(mask);
  const kept = [];
  for (const candidate of candidates.sort(
    (a, b) => getElongation(b) - getElongation(a),
  )) {
    if (measureUncoveredShare(covered, candidate.core) >= MIN_UNCOVERED_SHARE) {
      kept.push(candidate);
      paintBand(covered, candidate.extended, 1, mask.metresPerPixel);
    }
    yield;
  }
  return kept;
}

/** Stops a piece's extensions where they run into a thicker piece that goes the same way. */
const trimExtensions = ({ core, extended, support }, candidates) => {
  let { from, to } = projectBand(core, extended);
  for (const { extended: other } of candidates) {
    const crossing =
      other.thickness > core.thickness &&
      areParallel(core, other) &&
      findCrossing(core, other, -core.thickness / 4);
    if (crossing && crossing.to > core.length && crossing.from > 0) {
      to = Math.min(to, crossing.from + OVERLAP);
    }
    if (crossing && crossing.from < 0 && crossing.to < core.length) {
      from = Math.max(from, crossing.to - OVERLAP);
    }
  }
  return { ...sliceBand(core, from, to), support };
};

export function* growPieces(
  fragments,
  mask,
  {
    skew,
    minThickness,
    maxThickness = WALL_THICKNESS_RANGE.max,
    tolerance = TOLERANCE_PIXELS * mask.metresPerPixel,
  },
) {
  const unused = new Set(
    keepLongest(
      fragments.filter(
        ({ thickness }) =>
          thickness >= minThickness && thickness <= maxThickness,
      ),
      MAX_FRAGMENT_COUNT,
    ),
  );
  const candidates = [];
  for (const seed of unused) {
    unused.delete(seed);
    if (seed.length >= MIN_SEED_LENGTH) {
      candidates.push(yield* growSeed(seed, unused, mask, { skew, tolerance }));
    }
  }
  const kept = yield* removeCovered(
    candidates.filter(
      ({ core, support }) => core.isSquare || support >= MIN_OBLIQUE_SUPPORT,
    ),
    mask,
  );
  return yield* mapInSlices(kept, candidate => trimExtensions(candidate, kept));
}
