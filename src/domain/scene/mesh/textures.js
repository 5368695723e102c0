/**
 * Grey patterns that multiply a surface's colour. `size` is one repeat in
 * metres, and `getBrightness(u, v, grain)` gets a random `grain` for each pixel.
 */
import { createTileableNoise, hashToUnit } from './noise.js';

const getCoarseNoise = createTileableNoise(6);

/** Tiles in a grid, each with its own tone. Odd rows shift by `bond` tiles. */
const createTilePattern =
  ({ columnCount, rowCount, joint, jointBrightness, variation, bond = 0 }) =>
  (u, v, grain) => {
    const y = v * rowCount;
    const x = (u * columnCount + (y & 1) * bond) % columnCount;
    return (x % 1) / columnCount < joint || (y % 1) / rowCount < joint
      ? jointBrightness
      : 1 - variation * hashToUnit(x | 0, y | 0) - 0.015 * grain;
  };

const getWave = phase => 0.5 + 0.5 * Math.cos(2 * Math.PI * phase);

export const TEXTURES = {
  render: {
    size: [0.8, 0.8],
    resolution: 64,
    getBrightness: (u, v, grain) =>
      1 - 0.1 * grain - 0.05 * getCoarseNoise(u, v),
  },
  floorTile: {
    size: [0.9, 0.9],
    resolution: 128,
    getBrightness: createTilePattern({
      columnCount: 2,
      rowCount: 2,
      joint: 1 / 128,
      jointBrightness: 0.55,
      variation: 0.07,
    }),
  },
  wallTile: {
    size: [0.4, 0.25],
    resolution: 64,
    getBrightness: createTilePattern({
      columnCount: 1,
      rowCount: 1,
      joint: 1 / 64,
      jointBrightness: 0.55,
      variation: 0,
    }),
  },
  stone: {
    size: [2, 1.8],
    resolution: 128,
    getBrightness: createTilePattern({
      columnCount: 4,
      rowCount: 8,
      joint: 1 / 128,
      jointBrightness: 0.55,
      variation: 0.2,
      bond: 0.5,
    }),
  },
  roofSheet: {
    size: [0.36, 1],
    resolution: 32,
    getBrightness: u => {
      if (u < 0.12) {
        return 1;
      }
      return u < 0.25 ? 0.45 : 0.74 + 0.04 * getWave(4 * u);
    },
  },
  roofTile: {
    size: [1.1, 1.4],
    resolution: 64,
    getBrightness: (u, v) =>
      (0.62 + 0.38 * Math.sqrt(1 - getWave(4 * u))) *
      ((4 * v) % 1 > 0.84 ? 0.5 : 1) *
      (1 - 0.2 * hashToUnit((4 * u) | 0, (4 * v) | 0)),
  },
  lawn: {
    size: [7, 7],
    resolution: 128,
    getBrightness: (u, v, grain) =>
      1 - 0.14 * grain - 0.11 * getCoarseNoise(u, v),
  },
};

/** Returns the RGBA bytes of a square texture. */
export const createTexturePixels = ({ resolution, getBrightness }) => {
  const pixels = new Uint8Array(4 * resolution * resolution).fill(255);
  for (let row = 0; row < resolution; row++) {
    for (let column = 0; column < resolution; column++) {
      const offset = 4 * (row * resolution + column);
      const value =
        255 *
        getBrightness(
          (column + 0.5) / resolution,
          (row + 0.5) / resolution,
          hashToUnit(column, row),
        );
      pixels[offset] = value;
      pixels[offset + 1] = value;
      pixels[offset + 2] = value;
    }
  }
  return pixels;
};
