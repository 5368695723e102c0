/** A coarse map of the spaces between walls. */
import { paintBand, samplePixel } from './band.js';
import { createRaster } from './raster/raster.js';
import { fillRuns, findComponents } from './raster/runs.js';

const CELL_METRES = 0.06;

export const OUTSIDE = 0;
const WALL = 1;

/** Returns a raster of labels. Everything that reaches the border is `OUTSIDE`. */
export function* mapRegions(bands, { width, height, metresPerPixel }) {
  const cellSize = Math.max(CELL_METRES, metresPerPixel);
  const scale = metresPerPixel / cellSize;
  const regions = createRaster({
    width: Math.ceil(width * scale),
    height: Math.ceil(height * scale),
    metresPerPixel: cellSize,
  });
  bands.forEach(band => paintBand(regions, band, WALL, cellSize));
  regions.areas = [Infinity, 0];
  for (const { runs, area, left, top, right, bottom } of yield* findComponents(
    regions,
    0,
  )) {
    if (
      left > 0 &&
      top > 0 &&
      right < regions.width &&
      bottom < regions.height
    ) {
      fillRuns(regions, runs, Math.min(255, regions.areas.length));
      regions.areas.push(area * cellSize ** 2);
    }
  }
  return regions;
}

/** Returns the labels of the regions on the band's two sides. */
export const getSideRegions = (regions, band) =>
  [-1, 1].map(side => {
    for (let count = 2; count < 8; count++) {
      const label = samplePixel(
        regions,
        band,
        band.length / 2,
        side * (band.thickness / 2 + count * regions.metresPerPixel),
      );
      if (label !== WALL) return label;
    }
    return WALL;
  });
