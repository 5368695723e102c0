/** Joins traced fragments into wall pieces: straight stretches of masonry between openings and corners. */
import { sumBy } from '../../geometry/collections.js';
import {
  getAxisOffset,
  getAxisPoint,
  getLateralOffset,
} from '../../geometry/segment.js';
import {
  areParallel,
  createBand,
  findCrossing,
  getCentre,
  paintBand,
  projectBand,
  reverseBand,
  samplePixel,
  sliceBand,
  turnBand,
} from '../band.js';
import { createRaster } from '../raster/raster.js';
import { getWeightedQuantile } from '../statistics.js';
import { getAngle, getAxisDeviation } from './skew.js';

const MAX_THICKNESS = 1;
const MAX_EXTENSION = 1;
const MAX_JOIN_DISTANCE = 3;
const MIN_OBLIQUE_LENGTH = 0.12;
const MIN_SEED_LENGTH = 0.04;
const TOLERANCE_PIXELS = 1.6;
const THICKNESS_TOLERANCE = 0.12;
const MIN_NEW_SHARE = 0.3;
const SECTION_SHARES = [-0.3, 0, 0.3];

const isFilledAt = (mask, band, along) => {
  const reach = Math.max(
    0,
    Math.min(0.38 * band.thickness, band.thickness / 2 - mask.metresPerPixel),
  );
  return (
    samplePixel(mask, band, along, 0) &&
    samplePixel(mask, band, along, reach) &&
    samplePixel(mask, band, along, -reach)
  );
};

/** Returns how far past its end the band's whole section stays inside the mask. */
const measureExtension = (mask, band, limit) => {
  const step = mask.metresPerPixel;
  let extension = 0;
  while (
    extension < limit &&
    isFilledAt(mask, band, band.length + extension + step / 2)
  ) {
    extension += step;
  }
  return extension;
};

/** Returns the band that spans the fragments, by a length-weighted least-squares fit in the frame of `axis`. */
export const fitBands = (axis, fragments) => {
  const total = sumBy(fragments, ({ length }) => length);
  const getMean = getValue =>
    sumBy(fragments, band => band.length * getValue(band)) / total;
  const meanAlong = getMean(band => getAxisOffset(axis, getCentre(band)));
  const meanAcross = getMean(band => getLateralOffset(axis, getCentre(band)));
  const getLever = band => getAxisOffset(axis, getCentre(band)) - meanAlong;
  const variance = getMean(band => getLever(band) ** 2 + band.length ** 2 / 12);
  const covariance = getMean(
    band =>
      getLever(band) * getLateralOffset(axis, getCentre(band)) +
      ((getAxisOffset(axis, band.end) - getAxisOffset(axis, band.start)) *
        (getLateralOffset(axis, band.end) -
          getLateralOffset(axis, band.start))) /
        12,
  );
  const positions = fragments.flatMap(band =>
    Object.values(projectBand(axis, band)),
  );
  const getPoint = along =>
    getAxisPoint(
      axis,
      along,
      meanAcross + (covariance / variance) * (along - meanAlong),
    );
  return createBand(
    getPoint(Math.min(...positions)),
    getPoint(Math.max(...positions)),
    getWeightedQuantile(
      fragments,
      0.5,
      band => band.thickness,
      band => band.length,
    ),
  );
};

/** A short band's angle is mostly pixel noise, so it takes the page's axis if that fits as well. */
const alignWithPage = (band, skew, tolerance) => {
  const deviation = getAxisDeviation(band, skew);
  return Math.abs(deviation) * band.length <= tolerance &&
    Math.abs(deviation) < 0.4
    ? { ...turnBand(band, getAngle(band) - deviation), isSquare: true }
    : band;
};

const growSeed = (seed, unused, mask, { skew, tolerance }) => {
  const thicknessTolerance = Math.max(
    tolerance,
    THICKNESS_TOLERANCE * seed.thickness,
  );
  const members = [seed];
  let band = alignWithPage(seed, skew, tolerance);
  const nearby = [];
  for (const other of unused) {
    if (
      Math.abs(other.thickness - seed.thickness) <= thicknessTolerance &&
      Math.abs(getLateralOffset(band, other.start)) < 0.3
    ) {
      nearby.push(other);
    }
  }
  for (;;) {
    const from = -measureExtension(mask, reverseBand(band), MAX_JOIN_DISTANCE);
    const to = band.length + measureExtension(mask, band, MAX_JOIN_DISTANCE);
    const axis = band;
    const found = nearby.filter(other => {
      const { from: first, to: last } = projectBand(axis, other);
      const slack = tolerance + 0.01 * Math.max(0, last - axis.length, -first);
      return (
        unused.has(other) &&
        first <= to + 3 * tolerance &&
        last >= from - 3 * tolerance &&
        last - first > 0.8 * other.length &&
        Math.abs(getLateralOffset(axis, other.start)) <= slack &&
        Math.abs(getLateralOffset(axis, other.end)) <= slack
      );
    });
    if (found.length === 0) {
      return {
        core: band,
        from: Math.max(from, -MAX_EXTENSION),
        to: Math.min(to, band.length + MAX_EXTENSION),
        support: sumBy(members, ({ length }) => length),
      };
    }
    found.forEach(other => unused.delete(other));
    members.push(...found);
    band = alignWithPage(fitBands(band, members), skew, tolerance);
  }
};

const measureUncoveredShare = (covered, band) => {
  const count = 9;
  let uncoveredCount = 0;
  for (let index = 0; index < count; index++) {
    for (const share of SECTION_SHARES) {
      uncoveredCount +=
        1 -
        samplePixel(
          covered,
          band,
          ((index + 0.5) / count) * band.length,
          share * band.thickness,
        );
    }
  }
  return uncoveredCount / (count * SECTION_SHARES.length);
};

/** Stops a piece's extensions where they run into a thicker piece that goes the same way. */
const trimExtensions = (candidate, candidates) => {
  const { core, support } = candidate;
  let { from, to } = candidate;
  for (const other of candidates) {
    const crossing =
      other.core.thickness > core.thickness &&
      areParallel(core, other.core) &&
      findCrossing(core, other.extended, -core.thickness / 4);
    if (crossing && crossing.to > core.length && crossing.from > 0) {
      to = Math.min(to, crossing.from + 0.01);
    }
    if (crossing && crossing.from < 0 && crossing.to < core.length) {
      from = Math.max(from, crossing.to - 0.01);
    }
  }
  return { ...sliceBand(core, from, to), support };
};

export function* growPieces(
  fragments,
  mask,
  {
    minThickness,
    maxThickness = MAX_THICKNESS,
    skew,
    tolerance = TOLERANCE_PIXELS * mask.metresPerPixel,
  },
) {
  const unused = new Set(
    fragments
      .filter(
        ({ thickness }) =>
          thickness >= minThickness && thickness <= maxThickness,
      )
      .sort((a, b) => b.length - a.length),
  );
  const candidates = [];
  for (const seed of unused) {
    unused.delete(seed);
    if (seed.length >= MIN_SEED_LENGTH) {
      const candidate = growSeed(seed, unused, mask, { skew, tolerance });
      if (candidate.core.isSquare || candidate.support >= MIN_OBLIQUE_LENGTH) {
        candidates.push({
          ...candidate,
          extended: sliceBand(candidate.core, candidate.from, candidate.to),
        });
      }
      yield;
    }
  }

  // A pier is traced both ways. The more elongated reading comes first and covers the other.
  const getElongation = ({ support, core, extended }) =>
    (support + extended.length) / core.thickness;
  const covered = createRaster(mask);
  const accepted = [];
  for (const candidate of candidates.sort(
    (a, b) => getElongation(b) - getElongation(a),
  )) {
    if (measureUncoveredShare(covered, candidate.core) >= MIN_NEW_SHARE) {
      accepted.push(candidate);
      paintBand(covered, candidate.extended, 1, mask.metresPerPixel);
      yield;
    }
  }
  return accepted.map(candidate => trimExtensions(candidate, accepted));
}
