import { findEnclosedSpaces } from '../../src/domain/building/index.js';
import { getWorkingSize } from '../../src/domain/detection/index.js';
import { indexById } from '../../src/domain/geometry/collections.js';
import { addScaled } from '../../src/domain/geometry/point.js';
import { createAxis, getAxisPoint } from '../../src/domain/geometry/segment.js';
import { runDetection } from '../../test/support/planImageDetection.js';
import { cropAndResize } from './images.js';

/** Runs the app's detection on the `crop` of an image, and returns its walls, openings and rooms in pixels of the full image. */
export const detectImage = (image, { crop, metresPerPixel }) => {
  const [left, top, width, height] = crop;
  const size = getWorkingSize({ width, height, metresPerPixel });
  const { walls, openings } = runDetection({
    ...cropAndResize(image, crop, size),
    metresPerPixel: (metresPerPixel * width) / size.width,
  });
  const wallsById = indexById(walls);
  const toPixel = point => addScaled([left, top], point, 1 / metresPerPixel);
  return {
    walls: walls.map(wall => {
      const [x1, y1] = toPixel([wall.x1, wall.y1]);
      const [x2, y2] = toPixel([wall.x2, wall.y2]);
      return { x1, y1, x2, y2, thickness: wall.thickness / metresPerPixel };
    }),
    openings: openings.map(opening => {
      const { x1, y1, x2, y2 } = wallsById.get(opening.wallId);
      const [x, y] = toPixel(
        getAxisPoint(
          createAxis([x1, y1], [x2, y2]),
          opening.offset + opening.width / 2,
        ),
      );
      // The output format has no passages.
      const type = opening.type === 'window' ? 'window' : 'door';
      return { type, x, y, width: opening.width / metresPerPixel };
    }),
    rooms: findEnclosedSpaces(walls).map(({ outer }) => ({
      polygon: outer.map(toPixel),
    })),
  };
};
