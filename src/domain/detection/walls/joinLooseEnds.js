/** Joins the wall ends that stop short of another wall, where a column, a mass of masonry or a fitting hid the rest. */
import { maxBy } from '../../geometry/collections.js';
import { getSegmentDistance } from '../../geometry/segment.js';
import {
  areTouching,
  findCrossing,
  reverseBand,
  samplePixel,
  sliceBand,
} from '../band.js';
import { listSteps } from '../statistics.js';
import { createLink } from './link.js';

const MIN_WALL_LENGTH = 0.8;
const TIP_LENGTH = 0.05;
const TOUCH_MARGIN = 0.005;
const MAX_INKED_DISTANCE = 3;
const MAX_BLANK_DISTANCE = 0.4;
const MAX_LINK_DISTANCE = 0.5;
const MIN_INKED_SHARE = 0.85;
const OVERLAP = 0.02;

const isInked = (mask, band) => {
  const steps = listSteps(0, band.length, mask.metresPerPixel);
  const inked = steps.filter(along =>
    [-1, 1].every(side =>
      samplePixel(mask, band, along, (side * band.thickness) / 3),
    ),
  );
  return inked.length >= MIN_INKED_SHARE * steps.length;
};

/** Returns the wall, extended if need be, followed by a short linking wall if its end needs one. */
const joinEnd = (wall, others, mask) => {
  const tip = sliceBand(wall, wall.length - TIP_LENGTH, wall.length);
  if (others.some(other => areTouching(tip, other, TOUCH_MARGIN))) {
    return [wall];
  }
  const next = Math.min(
    ...others
      .map(other => findCrossing(wall, other, -OVERLAP / 2)?.from)
      .filter(from => from > wall.length),
  );
  const distance = next - wall.length;
  if (
    distance <= MAX_BLANK_DISTANCE ||
    (distance <= MAX_INKED_DISTANCE &&
      isInked(mask, sliceBand(wall, wall.length, next)))
  ) {
    return [sliceBand(wall, 0, next + OVERLAP)];
  }
  const links = others
    .filter(
      other =>
        other.length >= MIN_WALL_LENGTH &&
        getSegmentDistance(wall.end, other.start, other.end) <=
          MAX_LINK_DISTANCE + other.thickness / 2 &&
        !areTouching(wall, other, OVERLAP),
    )
    .map(other => createLink(wall, wall.end, other));
  return links.length > 0 ? [wall, maxBy(links, link => -link.length)] : [wall];
};

export function* joinLooseEnds(merged, mask) {
  const walls = [...merged];
  // Reversing the wall each time brings its other end forward.
  const joinOtherEnd = index => {
    const [joined, ...links] = joinEnd(
      reverseBand(walls[index]),
      walls.filter(other => other !== walls[index]),
      mask,
    );
    walls[index] = joined;
    walls.push(...links);
  };
  for (const [index, { length }] of merged.entries()) {
    if (length >= MIN_WALL_LENGTH) {
      joinOtherEnd(index);
      joinOtherEnd(index);
      yield;
    }
  }
  return walls;
}
