import { TOLERANCE } from './point.js';
import { createAxis, getAxisPoint } from './segment.js';

/** Returns the parts of a `{ from, to }` interval that lie in none of `gaps`. */
export const subtractIntervals = (interval, gaps) =>
  gaps.reduce(
    (parts, gap) =>
      parts
        .flatMap(({ from, to }) => [
          { from, to: Math.min(to, gap.from) },
          { from: Math.max(from, gap.to), to },
        ])
        .filter(({ from, to }) => to - from > TOLERANCE),
    [interval],
  );

/** Returns `from`, the distinct `values` between `from` and `to` in ascending order, and `to`. */
export const listStops = (from, to, values) => [
  from,
  ...values
    .filter(value => value > from + TOLERANCE && value < to - TOLERANCE)
    .sort((a, b) => a - b)
    .filter(
      (value, index, sorted) =>
        index === 0 || value - sorted[index - 1] > TOLERANCE,
    ),
  to,
];

export const getSubAxis = (axis, { from, to }, lateralOffset = 0) =>
  createAxis(
    getAxisPoint(axis, from, lateralOffset),
    getAxisPoint(axis, to, lateralOffset),
  );
