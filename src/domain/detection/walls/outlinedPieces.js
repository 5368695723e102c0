/** Reads hollow and hatched walls. Filling their outlines also fills parts of fittings, which are sorted out here. */
import { sumBy } from '../../geometry/collections.js';
import { toRadians } from '../../geometry/point.js';
import {
  getIntervalOverlap,
  getLateralOffset,
} from '../../geometry/segment.js';
import { areParallel, getCenter, projectBand } from '../band.js';
import { filterInSlices, mapInSlices } from '../slices.js';
import { getWeightedQuantile } from '../statistics.js';
import { refineFaces } from './faces.js';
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
const SURE_THICKNESS = 0.085;

const MIN_COMPOSITE_SUPPORT_RATIO = 0.4;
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
        piece.inkWidth >=
          Math.min(minInkWidth, MIN_RESEMBLANCE * reference.inkWidth),
    );
    return (
      isOutlined(piece) &&
      sumBy(resembled, ({ support }) => support) >= MIN_TOTAL_REFERENCE_SUPPORT
    );
  };
};

/** A piece of the tight mask inside a well-traced piece of the filled mask is one layer of a composite wall. */
const getPrecedence = ({ support, isTight }) =>
  isTight ? MIN_COMPOSITE_SUPPORT_RATIO * support : support;

/** True if `piece` is a second reading of part of `other`, as where a sill or an open door widens a wall. */
const isDuplicateOf = (piece, other) =>
  getPrecedence(other) > getPrecedence(piece) &&
  areParallel(piece, other) &&
  Math.abs(getLateralOffset(other, getCenter(piece))) <
    Math.max(piece.thickness, other.thickness) / 2 &&
  getIntervalOverlap({ from: 0, to: piece.length }, projectBand(piece, other)) >
    (piece.isTight ? 0.7 * piece.length : piece.length - 0.15);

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
    piece => !candidates.some(other => isDuplicateOf(piece, other)),
  );
  return { style: 'outlined', mask: filled, pieces: pieces.map(removeOutline) };
}
