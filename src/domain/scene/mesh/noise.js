/** Deterministic noise, so that a house looks the same on every device. */

/** Returns a value in [0, 1) for two integers. */
export const hashToUnit = (a, b = 0) => {
  const mixed = Math.imul(a + 1, 0x9e3779b1) ^ Math.imul(b + 1, 0x85ebca6b);
  const hash = Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35);
  return ((hash ^ (hash >>> 13)) >>> 0) / 2 ** 32;
};

/** Returns smooth value noise over the unit square, which repeats without a seam. */
export const createTileableNoise = cellCount => {
  const stride = cellCount + 1;
  const values = Array.from({ length: stride * stride }, (_, index) =>
    hashToUnit(
      (index % stride) % cellCount,
      Math.floor(index / stride) % cellCount,
    ),
  );
  return (u, v) => {
    const x = (u * cellCount) % 1;
    const y = (v * cellCount) % 1;
    const index = ((v * cellCount) | 0) * stride + ((u * cellCount) | 0);
    return (
      (values[index] * (1 - x) + values[index + 1] * x) * (1 - y) +
      (values[index + stride] * (1 - x) + values[index + stride + 1] * x) * y
    );
  };
};
