/** Turns detected bands into walls and openings that pass the document's rules. */
import {
  WALL_LENGTH_RANGE,
  WALL_THICKNESS_RANGE,
} from '../../constants/limits.js';
import { createOpening, createWall } from '../project/entities.js';
import { getAlong, projectBand } from './band.js';

export const createEntities = bands => {
  const walls = [];
  const openings = [];
  for (const band of bands.filter(
    ({ length }) => length >= WALL_LENGTH_RANGE.min,
  )) {
    const wall = createWall({
      x1: band.start[0],
      y1: band.start[1],
      x2: band.end[0],
      y2: band.end[1],
      thickness: Math.min(
        WALL_THICKNESS_RANGE.max,
        Math.max(WALL_THICKNESS_RANGE.min, band.thickness),
      ),
    });
    walls.push(wall);
    for (const gap of band.gaps) {
      const [from, to] = projectBand(band, gap);
      const isReversed = getAlong(band, gap.start) > getAlong(band, gap.end);
      const offset = Math.max(0, from);
      openings.push(
        createOpening({
          wallId: wall.id,
          type: gap.type,
          offset,
          width: Math.min(band.length, to) - offset,
          hinge: (gap.swing.hinge === 'start') === isReversed ? 'end' : 'start',
          swingSide: isReversed ? -gap.swing.swingSide : gap.swing.swingSide,
        }),
      );
    }
  }
  return { walls, openings };
};
