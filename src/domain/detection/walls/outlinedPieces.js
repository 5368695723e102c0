/** Reads hollow and hatched walls. Filling their outlines also fills parts of fittings, which are sorted out here. */
import { filterInSlices, mapInSlices } from '../../../utils/slices.js';
import { sumBy } from '../../geometry/collections.js';
import { TOLERANCE, toRadians } from '../../geometry/point.js';
import { getLateralOffset } from '../../geometry/segment.js';
import { subtractIntervals } from '../../geometry/intervals.js';
import { areParallel, getCenter, projectBand } from '../band.js';
import { getWeightedQuantile } from '../statistics.js';
import { isHollow, refineFaces } from './faces.js';
import { growPieces } from './growPieces.js';
import { getAxisDeviation } from './skew.js';
import { traceBands } from './traceBands.js';

const MAX_THICKNESS = 0.7;

// A piece's support is the length over which both of its faces were traced.
const MIN_SQUARE_SUPPORT = 0.08;
const MIN_OBLIQUE_SUPPORT = 0.3;
const MIN_ASKEW_SUPPORT = 1.5;
const MIN_PARTITION_SUPPORT = 0.5;
const MIN_SUPPORT_SHARE = 0.12;
const MAX_SQUARE_DEVIATION = toRadians(1.7);
const MAX_ASKEW_DEVIATION = toRadians(17);

const MIN_FACE_WEIGHT_RATIO = 0.5;
const MIN_THICKNESS_IN_LINES = 1.5;
const MIN_REFERENCE_LENGTH = 1.5;
const MIN_REFERENCE_SUPPORT = 1.2;
const MIN_TOTAL_REFERENCE_SUPPORT = 4;
const MIN_RESEMBLANCE = 0.75;
const MAX_THICKNESS_RATIO = 1.4;
const SURE_THICKNESS = 0.085;
// Two hairlines that happen to run side by side hold less ink than a thin wall.
const MIN_THIN_INK_WIDTH = 0.04;
const MIN_GLAZED_THICKNESS = 0.13;
const MIN_GLAZED_SUPPORT_SHARE = 0.7;
const THICKNESS_TOLERANCE = 0.02;

const MIN_COMPOSITE_SUPPORT_RATIO = 0.4;
const MIN_HEAVIER_RATIO = 1.8;
const MAX_LAYER_OVERHANG_SHARE = 0.35;
const MAX_OVERHANG = 0.15;

const MAX_OUTLINE_WIDTH = 0.04;
const MIN_SOLID_INK_SHARE = 0.8;

/** A strip that is a few degrees off square is more often the side of a car or a bath than a wall. */
const hasSupport = (piece, skew) => {
  const deviation = Math.abs(getAxisDeviation(piece, skew));
  const obliqueSupport =
    deviation < MAX_ASKEW_DEVIATION ? MIN_ASKEW_SUPPORT : MIN_OBLIQUE_SUPPORT;
  return (
    piece.support >=
    Math.max(
      deviation < MAX_SQUARE_DEVIATION ? MIN_SQUARE_SUPPORT : obliqueSupport,
      piece.thickness / 2,
      MIN_SUPPORT_SHARE * Math.min(MIN_REFERENCE_LENGTH, piece.length),
    )
  );
};

const areCommon = references =>
  sumBy(references, ({ support }) => support) >= MIN_TOTAL_REFERENCE_SUPPORT;

/** Returns a test for whether a piece is drawn as heavily, and is as thick, as some of the plan's long walls. */
const createResemblanceTest = (pieces, lineLimit) => {
  const long = pieces.filter(({ support }) => support >= MIN_REFERENCE_SUPPORT);
  const lineWeight =
    getWeightedQuantile(
      long,
      0.5,
      piece => piece.faceWeight,
      piece => piece.support * piece.thickness,
    ) ?? 0;
  const minInkWidth = MIN_THICKNESS_IN_LINES * lineWeight;
  const isOutlined = piece =>
    (piece.thickness >= SURE_THICKNESS ||
      piece.inkWidth >= MIN_THIN_INK_WIDTH) &&
    piece.faceWeight >= MIN_FACE_WEIGHT_RATIO * lineWeight &&
    piece.thickness >= Math.max(lineLimit, minInkWidth);
  const references = long.filter(
    piece => piece.length >= MIN_REFERENCE_LENGTH && isOutlined(piece),
  );
  return piece => {
    const resembled = references.filter(
      reference =>
        piece.thickness >=
          Math.min(SURE_THICKNESS, MIN_RESEMBLANCE * reference.thickness) &&
        (piece.thickness <= MAX_THICKNESS_RATIO * reference.thickness ||
          piece.support >= MIN_REFERENCE_SUPPORT) &&
        piece.inkWidth >=
          Math.min(minInkWidth, MIN_RESEMBLANCE * reference.inkWidth),
    );
    // A stretch that is mostly window is drawn lightly, but is exactly as thick as other walls.
    const isWellTraced =
      piece.thickness >= MIN_GLAZED_THICKNESS &&
      piece.support >=
        Math.max(
          MIN_REFERENCE_SUPPORT,
          MIN_GLAZED_SUPPORT_SHARE * piece.length,
        );
    const equallyThick = references.filter(
      ({ thickness }) =>
        Math.abs(thickness - piece.thickness) <= THICKNESS_TOLERANCE,
    );
    return (
      (isOutlined(piece) && areCommon(resembled)) ||
      (isWellTraced && areCommon(equallyThick))
    );
  };
};

/**
 * A piece of the tight mask is usually one layer of a composite wall. If its outline is much heavier than that of its
 * `rival`, it is the wall, and the rival has taken in a row of floor tiles.
 */
const getPrecedence = (piece, rival) => {
  if (!piece.isTight) {
    return piece.support;
  }
  const isHeavier =
    isHollow(piece) && piece.faceWeight > MIN_HEAVIER_RATIO * rival.faceWeight;
  return isHeavier
    ? piece.support / MIN_COMPOSITE_SUPPORT_RATIO
    : piece.support * MIN_COMPOSITE_SUPPORT_RATIO;
};

/** True if `piece` is a second reading of part of other pieces, as where a sill or an open door widens a wall. */
const isDuplicate = (piece, pieces) => {
  const rivals = pieces.filter(
    other =>
      areParallel(piece, other) &&
      Math.abs(getLateralOffset(other, getCenter(piece))) <
        Math.max(piece.thickness, other.thickness) / 2 &&
      getPrecedence(other, piece) > getPrecedence(piece, other),
  );
  const uncovered = subtractIntervals(
    { from: 0, to: piece.length },
    rivals.map(rival => projectBand(piece, rival)),
  );
  return (
    sumBy(uncovered, ({ from, to }) => to - from) <
    Math.min(
      piece.length - TOLERANCE,
      piece.isTight ? MAX_LAYER_OVERHANG_SHARE * piece.length : MAX_OVERHANG,
    )
  );
};

/** An outline is centred on the face that it shows. */
const removeOutline = piece =>
  piece.inkWidth >= MIN_SOLID_INK_SHARE * piece.thickness
    ? piece
    : {
        ...piece,
        thickness:
          piece.thickness -
          Math.min(MAX_OUTLINE_WIDTH, piece.outlineWidth, piece.thickness / 3),
      };

export function* findOutlinedPieces(
  { filled, tight, filledFragments, lineLimit, skew },
  ink,
) {
  const limits = { minThickness: lineLimit, maxThickness: MAX_THICKNESS, skew };
  const refinePieces = pieces =>
    mapInSlices(
      pieces.filter(piece => hasSupport(piece, skew)),
      piece => refineFaces(piece, ink.darkness),
    );
  const whole = yield* refinePieces(
    yield* growPieces(filledFragments, filled, limits),
  );
  // A partition beside a filled fitting shows both of its faces only in the tight mask.
  const partitions = (yield* refinePieces(
    yield* growPieces(yield* traceBands(tight), tight, limits),
  ))
    .filter(({ support }) => support >= MIN_PARTITION_SUPPORT)
    .map(piece => ({ ...piece, isTight: true }));
  const candidates = yield* filterInSlices(
    [...whole, ...partitions],
    createResemblanceTest(whole, lineLimit),
  );
  const pieces = yield* filterInSlices(
    candidates,
    piece => !isDuplicate(piece, candidates),
  );
  return { style: 'outlined', mask: filled, pieces: pieces.map(removeOutline) };
}
