/** Joins the wall ends that stop short of another wall, where a column, a mass of masonry or a fitting hid the rest. */
import { maxBy, sumBy } from '../../geometry/collections.js';
import { getClosestSegmentPoint } from '../../geometry/segment.js';
import {
  areTouching,
  createBand,
  findCrossing,
  reverseBand,
  samplePixel,
  sliceBand,
} from '../band.js';
import { listSteps } from '../statistics.js';

const MAX_INKED_DISTANCE = 3;
const MAX_BLANK_DISTANCE = 0.4;
const MAX_LINK_DISTANCE = 0.5;
const MIN_INKED_SHARE = 0.85;
const MIN_WALL_LENGTH = 0.8;
const OVERLAP = 0.02;

const isInked = (mask, band) => {
  const steps = listSteps(0, band.length, mask.metresPerPixel);
  return (
    sumBy(
      steps,
      along =>
        samplePixel(mask, band, along, -band.thickness / 3) *
        samplePixel(mask, band, along, band.thickness / 3),
    ) >=
    MIN_INKED_SHARE * steps.length
  );
};

/** Returns the walls that replace `wall` once its end is joined, or null if it stays as it is. */
const joinEnd = (wall, others, mask) => {
  const tip = sliceBand(wall, wall.length - 0.05, wall.length);
  if (others.some(other => areTouching(tip, other, 0.005))) return null;
  const ahead = others
    .map(other => findCrossing(wall, other, -0.01)?.from - wall.length)
    .filter(distance => distance > 0);
  const distance = Math.min(...ahead);
  if (
    distance <= MAX_BLANK_DISTANCE ||
    (distance <= MAX_INKED_DISTANCE &&
      isInked(mask, sliceBand(wall, wall.length, wall.length + distance)))
  ) {
    return [sliceBand(wall, 0, wall.length + distance + OVERLAP)];
  }
  const links = others
    .filter(
      other =>
        other.length >= MIN_WALL_LENGTH && !areTouching(wall, other, 0.02),
    )
    .map(other => ({
      ...createBand(
        wall.end,
        getClosestSegmentPoint(wall.end, other.start, other.end),
        Math.min(wall.thickness, other.thickness),
      ),
      gaps: [],
      slack: other.thickness / 2,
    }))
    .filter(link => link.length - link.slack <= MAX_LINK_DISTANCE);
  return links.length > 0 ? [wall, maxBy(links, link => -link.length)] : null;
};

export function* closeLeaks(openWalls, mask) {
  const walls = [...openWalls];
  for (let index = 0; index < openWalls.length; index++) {
    for (
      let endCount = 0;
      endCount < 2 && walls[index].length >= MIN_WALL_LENGTH;
      endCount++
    ) {
      const wall = reverseBand(walls[index]);
      const [joined, ...links] = joinEnd(
        wall,
        walls.filter(other => other !== walls[index]),
        mask,
      ) ?? [wall];
      walls[index] = joined;
      walls.push(...links);
    }
    yield;
  }
  return walls;
}
