import { getWallDistance } from '../../building/index.js';
import { doBoundsOverlap, getBounds } from '../../geometry/bounds.js';
import { getDistance } from '../../geometry/point.js';
import { measureDimension } from '../measures.js';
import { findNearest } from '../snapping/tolerances.js';

const listDimensionTargets = dimensions =>
  dimensions.flatMap(dimension =>
    dimension.shapes
      .filter(({ type }) => type === 'label')
      .map(({ point }) => ({
        center: point,
        dimension,
      })),
  );

/** Returns the measure that a tap at `point` asks to change: a tag under it, or a figure within `reach` and nearer than any wall. */
export const findMeasureAt = ({ level, tags, dimensions }, point, reach) => {
  const editableTags = tags.filter(({ measure }) => measure.resize);
  const wallDistance = level.walls.reduce(
    (distance, wall) => Math.min(distance, getWallDistance(point, wall)),
    Infinity,
  );
  const target =
    editableTags.find(({ bounds }) =>
      doBoundsOverlap(bounds, getBounds([point])),
    ) ??
    findNearest(
      [...editableTags, ...listDimensionTargets(dimensions)],
      ({ center }) => getDistance(center, point),
      Math.min(reach, wallDistance),
    );
  return target?.dimension
    ? measureDimension(level, target.dimension)
    : target?.measure;
};
