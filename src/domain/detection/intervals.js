/** Returns the parts of the interval `{ from, to }` that none of `obstacles` covers, in order. */
export const subtractIntervals = (interval, obstacles) => {
  const parts = [];
  let { from } = interval;
  for (const obstacle of [...obstacles].sort((a, b) => a.from - b.from)) {
    parts.push({ from, to: Math.min(obstacle.from, interval.to) });
    from = Math.max(from, obstacle.to);
  }
  return [...parts, { from, to: interval.to }].filter(
    part => part.to > part.from,
  );
};
