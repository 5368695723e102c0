/**
 * A raster whose bits tell which ways the edges near each pixel run, so that testing for a stroke
 * of a given direction is one lookup.
 */
import { paintBand } from '../band.js';
import { forEachRow } from '../raster/raster.js';

const BIN_COUNT = 16;
const BINS_PER_RADIAN = BIN_COUNT / Math.PI;
const MIN_EDGE_CONTRAST = 12;

/** Returns the bit for edges that run along `[dx, dy]`. */
export const getDirectionBit = (dx, dy) =>
  1 << (Math.round(Math.atan2(dy, dx) * BINS_PER_RADIAN) & (BIN_COUNT - 1));

function* findEdgeDirections(darkness) {
  const directions = {
    ...darkness,
    data: new Uint16Array(darkness.data.length),
  };
  const { height } = darkness;
  yield* forEachRow(darkness, (start, end, y) => {
    if (y === 0 || y === height - 1) {
      return;
    }
    const { data: source, width } = darkness;
    const target = directions.data;
    const minSquare = MIN_EDGE_CONTRAST ** 2;
    for (let index = start + 1; index < end - 1; index++) {
      const dx = source[index + 1] - source[index - 1];
      const dy = source[index + width] - source[index - width];
      if (dx * dx + dy * dy >= minSquare) {
        const falling = source[index + width + 1] - source[index - width - 1];
        const rising = source[index - width + 1] - source[index + width - 1];
        // The edge runs at a right angle to the Sobel gradient.
        const angle = Math.atan2(
          2 * dx + falling + rising,
          rising - falling - 2 * dy,
        );
        const bin = (angle * BINS_PER_RADIAN + BIN_COUNT) & (BIN_COUNT - 1);
        const twoBins = 3 << bin;
        target[index] = twoBins | (twoBins >> BIN_COUNT);
      }
    }
  });
  return directions;
}

// A shorter piece may be a door leaf.
const MIN_ERASED_LENGTH = 1.3;
const ERASED_MARGIN_PIXELS = 1.5;

/** Returns the edge directions without those of the walls, which would pass for door leaves. */
export function* findSymbolEdges(darkness, pieces) {
  const edges = yield* findEdgeDirections(darkness);
  for (const piece of pieces.filter(
    ({ length }) => length > MIN_ERASED_LENGTH,
  )) {
    paintBand(edges, piece, 0, ERASED_MARGIN_PIXELS * edges.metresPerPixel);
    yield;
  }
  return edges;
}
