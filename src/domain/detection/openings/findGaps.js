/** Lists the spans where an opening could be: from the end of a wall piece to the next piece in its way. */
import {
  getAxisOffset,
  getAxisPoint,
  getLateralOffset,
  intersectLines,
} from '../../geometry/segment.js';
import {
  areParallel,
  containsPoint,
  createBand,
  findCrossing,
  getCentre,
  getSine,
  reverseBand,
  sliceBand,
} from '../band.js';

const MAX_GAP = 7.5;
const MAX_CORNER_LEG = 2.5;
const MAX_DOOR = 1.4;
const MIN_DOOR = 0.55;
const MAX_PIER_LENGTH = 0.6;
const PROBE = 0.05;

/** A jamb is free if no other piece meets it from the side. */
const isFreeEnd = (ray, others) =>
  [-1, 1].every(side => {
    const point = getAxisPoint(
      ray,
      ray.length - 0.025,
      side * (ray.thickness / 2 + PROBE),
    );
    return !others.some(other => containsPoint(other, point));
  });

const getWidthAcross = (ray, piece) =>
  areParallel(ray, piece) ? piece.thickness : piece.length;

const isPierOf = (ray, piece) =>
  getWidthAcross(ray, piece) >= 0.7 * ray.thickness &&
  Math.abs(getLateralOffset(ray, getCentre(piece))) <=
    0.03 + 0.3 * ray.thickness;

const castRay = (ray, others, maxLength) => {
  let distance = maxLength;
  let target = null;
  for (const other of others) {
    const crossing = findCrossing(
      ray,
      other,
      ray.thickness < 0.12 ? 0.01 : -0.15 * ray.thickness,
    );
    if (
      crossing &&
      crossing.to > ray.length + 0.04 &&
      (!other.isDetached || isPierOf(ray, other)) &&
      crossing.from - ray.length < distance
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
  const isAligned =
    (target.isMinor && isPierOf(ray, target)) ||
    (areParallel(ray, target) &&
      Math.abs(getLateralOffset(target, gap.end)) <=
        Math.max(ray.thickness, target.thickness) / 2);
  const width = getWidthAcross(ray, target);
  const farJamb = {
    ...sliceBand(gap, 0, gap.length + 0.05),
    thickness:
      isAligned && width < 1.6 * ray.thickness
        ? Math.max(width, ray.thickness) +
          2 * Math.min(0.05, Math.abs(getLateralOffset(target, gap.end)))
        : ray.thickness,
  };
  return {
    ...gap,
    target,
    isAligned,
    isMatched: Math.abs(width - ray.thickness) <= 0.03 + 0.25 * ray.thickness,
    isTargetFree: isFreeEnd(farJamb, others),
  };
};

const listRays = piece => {
  const rays = [piece, reverseBand(piece)].map(ray => ({
    ...ray,
    kind: 'axial',
  }));
  const half = piece.thickness / 2;
  const addSideways = (along, thickness, kind) => {
    const ray = {
      ...createBand(
        getAxisPoint(piece, along, -half),
        getAxisPoint(piece, along, half),
        thickness,
      ),
      kind,
    };
    rays.push(ray, reverseBand(ray));
  };
  if (piece.length <= MAX_PIER_LENGTH && piece.length < 2 * piece.thickness) {
    addSideways(piece.length / 2, piece.length, 'axial');
  } else {
    const thickness = Math.min(piece.thickness, 0.2);
    addSideways(thickness / 2, thickness, 'sideways');
    addSideways(piece.length - thickness / 2, thickness, 'sideways');
  }
  return rays;
};

/** Returns the two legs of a corner that holds a window or a column instead of masonry. */
const findCornerGaps = (first, second) => {
  if (
    !first.isFree ||
    !second.isFree ||
    Math.abs(getSine(first.ray, second.ray)) < 0.5
  )
    return [];
  const corner = intersectLines(first.ray, second.ray);
  const isReached = ({ ray, reach }) => {
    const distance = getAxisOffset(ray, corner) - ray.length;
    return distance > 0 && distance < Math.min(reach, MAX_CORNER_LEG);
  };
  if (!isReached(first) || !isReached(second)) return [];
  const legs = [first, second].map(({ ray, source }) => ({
    ...createBand(ray.end, corner, ray.thickness),
    kind: 'corner',
    source,
    isSourceFree: true,
  }));
  return legs.map((leg, index) => ({ ...leg, otherLeg: legs[1 - index] }));
};

export function* findGaps(pieces, style) {
  const gaps = [];
  const ends = [];
  // A detached pier casts rays only once a ray from a wall has reached it.
  const sources = new Set(pieces.filter(piece => !piece.isDetached));
  for (const source of sources) {
    const others = pieces.filter(piece => piece !== source);
    for (const ray of listRays(source)) {
      const gap = castRay(
        ray,
        style === 'outlined'
          ? others.filter(
              other =>
                !other.isDetached &&
                !(
                  ray.kind === 'axial' &&
                  areParallel(ray, other) &&
                  other.thickness < 0.4 * ray.thickness &&
                  other.length < 3
                ),
            )
          : others,
        MAX_GAP,
      );
      const isSourceFree = ray.kind === 'axial' && isFreeEnd(ray, others);
      if (gap) {
        if (ray.kind === 'axial') sources.add(gap.target);
        gaps.push({ ...gap, source, kind: ray.kind, isSourceFree });
      }
      if (
        ray.kind === 'axial' &&
        !others.some(other =>
          containsPoint(other, getAxisPoint(ray, ray.length + 0.06)),
        )
      ) {
        ends.push({
          source,
          ray,
          isFree: isSourceFree,
          reach: gap?.length ?? MAX_GAP,
          point: getAxisPoint(
            ray,
            ray.length - Math.min(0.04, ray.thickness / 2),
          ),
        });
      }
    }
    yield;
  }
  for (const [index, first] of ends.entries()) {
    for (const second of ends.slice(index + 1)) {
      gaps.push(...findCornerGaps(first, second));
      if (
        Math.abs(first.point[0] - second.point[0]) > MAX_DOOR ||
        !(first.isFree || second.isFree)
      )
        continue;
      const gap = createBand(
        first.point,
        second.point,
        Math.min(first.ray.thickness, second.ray.thickness),
      );
      if (
        gap.length < MIN_DOOR ||
        gap.length > MAX_DOOR ||
        getAxisOffset(first.ray, second.point) < first.ray.length - 0.2 ||
        getAxisOffset(second.ray, first.point) < second.ray.length - 0.2
      )
        continue;
      if (
        [0.25, 0.5, 0.75].some(share =>
          pieces.some(piece =>
            containsPoint(piece, getAxisPoint(gap, share * gap.length), 0.05),
          ),
        )
      )
        continue;
      gaps.push({
        ...gap,
        kind: 'oblique',
        source: first.source,
        target: second.source,
        isSourceFree: first.isFree,
        isTargetFree: second.isFree,
      });
    }
    yield;
  }
  return gaps;
}
