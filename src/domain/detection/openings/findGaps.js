/**
 * Lists the spans where an opening could be. A gap is a band from a `source` piece to a `target` piece. Its `kind` is
 * `axial` if it continues its source, `sideways` if it turns off the source's end, or a kind from `endGaps.js`.
 */
import { getAxisPoint, getLateralOffset } from '../../geometry/segment.js';
import {
  areParallel,
  containsPoint,
  createBand,
  findCrossing,
  getCenter,
  reverseBand,
  sliceBand,
} from '../band.js';
import { findEndGaps } from './endGaps.js';

const MAX_GAP_LENGTH = 7.5;
const MAX_PIER_LENGTH = 0.6;
const MAX_SIDEWAYS_THICKNESS = 0.2;
const PROBE_DISTANCE = 0.05;

// A thin wall may miss its other jamb by a little, and a thick one may graze a piece that is not its jamb.
const MAX_THIN_THICKNESS = 0.12;
const THIN_MARGIN = 0.01;
const THICK_MARGIN_SHARE = -0.15;

const ALIGNMENT_TOLERANCE = 0.03;
const ALIGNMENT_TOLERANCE_SHARE = 0.27;
const MIN_PIER_WIDTH_SHARE = 0.7;
const MAX_JAMB_WIDTH_SHARE = 1.6;
const MAX_FRAME_THICKNESS_SHARE = 0.4;
const MAX_FRAME_LENGTH = 3;

const isCovered = (point, pieces) =>
  pieces.some(piece => containsPoint(piece, point));

/** An end is free if no other piece meets it from the side. */
const hasFreeEnd = (ray, others) =>
  [-1, 1].every(
    side =>
      !isCovered(
        getAxisPoint(
          ray,
          ray.length - PROBE_DISTANCE / 2,
          side * (ray.thickness / 2 + PROBE_DISTANCE),
        ),
        others,
      ),
  );

const getTolerance = ray =>
  ALIGNMENT_TOLERANCE + ALIGNMENT_TOLERANCE_SHARE * ray.thickness;

const getWidthAcross = (ray, piece) =>
  areParallel(ray, piece) ? piece.thickness : piece.length;

const isPierOf = (ray, piece) =>
  getWidthAcross(ray, piece) >= MIN_PIER_WIDTH_SHARE * ray.thickness &&
  Math.abs(getLateralOffset(ray, getCenter(piece))) <= getTolerance(ray);

/** In an outlined plan, a window's frame is traced as a thin piece inside the gap. */
const isWindowFrame = (ray, piece) =>
  ray.kind === 'axial' &&
  areParallel(ray, piece) &&
  piece.thickness < MAX_FRAME_THICKNESS_SHARE * ray.thickness &&
  piece.length < MAX_FRAME_LENGTH;

const canBeJamb = (ray, piece, style) =>
  style === 'outlined'
    ? !piece.isDetached && !isWindowFrame(ray, piece)
    : !piece.isDetached || isPierOf(ray, piece);

/** Returns whether the far jamb is in line with the gap, as thick as it, and free. */
const describeTarget = (gap, target, others) => {
  const width = getWidthAcross(gap, target);
  const misalignment = Math.abs(getLateralOffset(target, gap.end));
  const isAligned =
    (target.isMinor && isPierOf(gap, target)) ||
    (areParallel(gap, target) &&
      misalignment <= Math.max(gap.thickness, target.thickness) / 2);
  const jambWidth =
    isAligned && width < MAX_JAMB_WIDTH_SHARE * gap.thickness
      ? Math.max(width, gap.thickness) +
        2 * Math.min(PROBE_DISTANCE, misalignment)
      : gap.thickness;
  return {
    isAligned,
    isMatched: Math.abs(width - gap.thickness) <= getTolerance(gap),
    isTargetFree: hasFreeEnd(
      {
        ...sliceBand(gap, 0, gap.length + PROBE_DISTANCE),
        thickness: jambWidth,
      },
      others,
    ),
  };
};

/** Returns the gap from the end of `ray` to the first piece in its way, or null. */
const castRay = (ray, others, style) => {
  const margin =
    ray.thickness < MAX_THIN_THICKNESS
      ? THIN_MARGIN
      : THICK_MARGIN_SHARE * ray.thickness;
  let distance = MAX_GAP_LENGTH;
  let target = null;
  for (const other of others) {
    const crossing = findCrossing(ray, other, margin);
    if (
      crossing &&
      crossing.to > ray.length + PROBE_DISTANCE &&
      crossing.from - ray.length < distance &&
      canBeJamb(ray, other, style)
    ) {
      distance = crossing.from - ray.length;
      target = other;
    }
  }
  if (!target || distance <= 0) {
    return null;
  }
  const gap = createBand(
    ray.end,
    getAxisPoint(ray, ray.length + distance),
    ray.thickness,
  );
  return {
    ...gap,
    ...describeTarget(gap, target, others),
    target,
    kind: ray.kind,
  };
};

/** Returns a band for each direction in which an opening may leave the piece. A pier has no direction of its own. */
const listRays = piece => {
  const { length, thickness } = piece;
  const createCrossRay = (along, width, kind) => ({
    ...createBand(
      getAxisPoint(piece, along, -thickness / 2),
      getAxisPoint(piece, along, thickness / 2),
      width,
    ),
    kind,
  });
  const width = Math.min(thickness, MAX_SIDEWAYS_THICKNESS);
  const crossRays =
    length <= Math.min(MAX_PIER_LENGTH, 2 * thickness)
      ? [createCrossRay(length / 2, length, 'axial')]
      : [width / 2, length - width / 2].map(along =>
          createCrossRay(along, width, 'sideways'),
        );
  return [{ ...piece, kind: 'axial' }, ...crossRays].flatMap(ray => [
    ray,
    reverseBand(ray),
  ]);
};

export function* findGaps({ pieces, style }) {
  const gaps = [];
  const ends = [];
  // A detached pier casts rays only once a ray from a wall has reached it.
  const sources = new Set(pieces.filter(piece => !piece.isDetached));
  for (const source of sources) {
    const others = pieces.filter(piece => piece !== source);
    for (const ray of listRays(source)) {
      const isAxial = ray.kind === 'axial';
      const isSourceFree = isAxial && hasFreeEnd(ray, others);
      const gap = castRay(ray, others, style);
      if (gap) {
        gaps.push({ ...gap, source, isSourceFree });
      }
      if (gap && isAxial) {
        sources.add(gap.target);
      }
      if (
        isAxial &&
        !isCovered(getAxisPoint(ray, ray.length + PROBE_DISTANCE), others)
      ) {
        ends.push({
          source,
          ray,
          isFree: isSourceFree,
          clearance: gap?.length ?? MAX_GAP_LENGTH,
        });
      }
      yield;
    }
  }
  return [...gaps, ...(yield* findEndGaps(ends, pieces))];
}
