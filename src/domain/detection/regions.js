/** A coarse map of the spaces between bands. Unlike the building's rooms, it tolerates bands that are not yet joined. */
import { forEachInSlices } from '../../utils/slices.js';
import { paintBand, samplePixel } from './band.js';
import { createRaster, MAX_VALUE } from './raster/raster.js';
import { fillRuns, findComponents } from './raster/runs.js';

const CELL_METRES = 0.06;
const PROBE_CELL_COUNTS = [2, 3, 4, 5, 6, 7];
const WALL_LABEL = 1;

/** Returns a raster of `labels` and the `areas` of the labels. Label 0, all that reaches the border, has an infinite area. */
export function* mapRegions(bands, { width, height, metresPerPixel }) {
  const cellSize = Math.max(CELL_METRES, metresPerPixel);
  const scale = metresPerPixel / cellSize;
  const labels = createRaster({
    width: Math.ceil(width * scale),
    height: Math.ceil(height * scale),
    metresPerPixel: cellSize,
  });
  yield* forEachInSlices(bands, band =>
    paintBand(labels, band, WALL_LABEL, cellSize),
  );
  const areas = [Infinity, 0];
  for (const { runs, area, left, top, right, bottom } of yield* findComponents(
    labels,
    0,
  )) {
    if (left > 0 && top > 0 && right < labels.width && bottom < labels.height) {
      fillRuns(labels, runs, Math.min(MAX_VALUE, areas.length));
      areas.push(area * cellSize ** 2);
    }
  }
  return { labels, areas };
}

/** Returns the areas of the regions on the band's two sides. */
export const getSideAreas = ({ labels, areas }, band) =>
  [-1, 1].map(side => {
    const probed = PROBE_CELL_COUNTS.map(count =>
      samplePixel(
        labels,
        band,
        band.length / 2,
        side * (band.thickness / 2 + count * labels.metresPerPixel),
      ),
    );
    return areas[probed.find(label => label !== WALL_LABEL) ?? WALL_LABEL];
  });

export const isExternal = (regions, band) =>
  getSideAreas(regions, band).includes(Infinity);
