import { sumBy } from '../../geometry/collections.js';
import {
  getIntervalOverlap,
  getLateralOffset,
} from '../../geometry/segment.js';
import { areParallel, getCentre, projectBand, sliceBand } from '../band.js';
import { measureProfile } from '../profile.js';
import { getWeightedQuantile } from '../statistics.js';
import { getAxisDeviation } from './skew.js';

const FACE_MARGIN = 0.035;
const FACE_DEPTH = 0.06;
const MIN_FACE_WEIGHT_RATIO = 0.5;
const MIN_THICKNESS = 0.045;
const MIN_THICKNESS_LINES = 1.5;
const REF_LENGTH = 2;
const REF_SUPPORT = 1.2;
const REF_TOTAL = 4;
const SURE_THICKNESS = 0.085;
const SURE_INK = 1.5;
const THICKNESS_RATIO = 0.75;
const INK_RATIO = 0.75;
const SUPPORT_SHARE = 0.12;
const MAX_OUTLINE = 0.04;
const TIGHT_RATIO = 0.4;
const MIN_SUPPORT = 0.08;
const MIN_OBLIQUE_SUPPORT = 0.3;

/** Returns the offset at which the profile, read from outside, reaches half of its first peak, and the ink in that line. */
const findFace = (offsets, values) => {
  const step = Math.abs(offsets[1] - offsets[0]);
  const near = values.slice(0, Math.ceil((FACE_MARGIN + FACE_DEPTH) / step));
  const peak = Math.max(...near);
  let index = near.findIndex(value => value >= 0.75 * peak);
  const level = (peak + Math.min(...near.slice(0, index + 1))) / 2;
  while (index > 0 && near[index - 1] > level) {
    index--;
  }
  const share =
    index > 0 ? (near[index] - level) / (near[index] - near[index - 1]) : 0;
  const offset =
    index > 0
      ? offsets[index] + share * (offsets[index - 1] - offsets[index])
      : offsets[Math.round(FACE_MARGIN / step)];
  let last = index;
  while (near[last + 1] > level) last++;
  return {
    offset,
    width: (last - index + 1) * step,
    weight: (sumBy(near, value => value) * step) / 255,
  };
};

export const refineFaces = (piece, darkness) => {
  const { offsets, values } = measureProfile(darkness, piece, FACE_MARGIN, 0.5);
  const first = findFace(offsets, values);
  const second = findFace(offsets.reverse(), values.reverse());
  return {
    ...sliceBand(piece, 0, piece.length, (first.offset + second.offset) / 2),
    thickness: Math.max(0.01, second.offset - first.offset),
    inkWidth:
      (sumBy(values, value => value) * darkness.metresPerPixel) / 2 / 255,
    outlineWidth: Math.min(first.width, second.width),
    faceWeight: Math.min(first.weight, second.weight),
  };
};

export function* selectOutlinedPieces(candidates, { darkness }, skew) {
  const pieces = [];
  for (const piece of candidates) {
    const minSupport =
      Math.abs(getAxisDeviation(piece, skew)) < 0.03
        ? MIN_SUPPORT
        : Math.abs(getAxisDeviation(piece, skew)) < 0.3
          ? 1.5
          : MIN_OBLIQUE_SUPPORT;
    if (
      piece.support >=
      Math.max(
        minSupport,
        0.5 * piece.thickness,
        SUPPORT_SHARE * Math.min(2, piece.length),
      )
    ) {
      pieces.push(refineFaces(piece, darkness));
      yield;
    }
  }
  const typicalWeight =
    getWeightedQuantile(
      pieces.filter(piece => !piece.isTight && piece.support > 1),
      0.5,
      piece => piece.faceWeight,
      piece => piece.support * piece.thickness,
    ) ?? 0;
  const outlined = pieces.filter(
    piece =>
      piece.faceWeight >= MIN_FACE_WEIGHT_RATIO * typicalWeight &&
      piece.thickness >=
        Math.max(MIN_THICKNESS, MIN_THICKNESS_LINES * typicalWeight),
  );
  const references = outlined.filter(
    piece =>
      !piece.isTight &&
      piece.length >= REF_LENGTH &&
      piece.support >= REF_SUPPORT,
  );
  const resembling = outlined.filter(
    piece =>
      sumBy(
        references.filter(
          reference =>
            piece.thickness >=
              Math.min(SURE_THICKNESS, THICKNESS_RATIO * reference.thickness) &&
            piece.inkWidth >=
              Math.min(
                SURE_INK * typicalWeight,
                INK_RATIO * reference.inkWidth,
              ),
        ),
        reference => reference.support,
      ) >= REF_TOTAL,
  );
  const isDoubled = piece =>
    resembling.some(
      other =>
        (piece.isTight === other.isTight
          ? other.support > piece.support
          : piece.isTight
            ? other.support >= TIGHT_RATIO * piece.support
            : piece.support < TIGHT_RATIO * other.support) &&
        areParallel(piece, other) &&
        Math.abs(getLateralOffset(other, getCentre(piece))) <
          Math.max(piece.thickness, other.thickness) / 2 &&
        getIntervalOverlap(
          { from: 0, to: piece.length },
          projectBand(piece, other),
        ) > (piece.isTight ? 0.7 * piece.length : piece.length - 0.15),
    );
  return resembling
    .filter(piece => !isDoubled(piece))
    .map(piece => ({
      ...piece,
      thickness:
        piece.thickness -
        (piece.inkWidth < 0.8 * piece.thickness
          ? Math.min(MAX_OUTLINE, piece.outlineWidth, 0.3 * piece.thickness)
          : 0),
    }));
}
