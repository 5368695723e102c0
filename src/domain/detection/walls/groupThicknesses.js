/** A house has few wall thicknesses, and each becomes its own line of the estimate. Measured ones scatter around them. */
import { maxBy, sumBy, sumLengths } from '../../geometry/collections.js';

const MAX_THICKNESS_RATIO = 1.2;

// A group with less of the total wall length joins the nearest common one within this ratio.
const MIN_COMMON_FRACTION = 0.06;
const MAX_RARE_THICKNESS_RATIO = 1.6;

const getRatio = (first, second) =>
  Math.max(
    first.thickness / second.thickness,
    second.thickness / first.thickness,
  );

/** Returns `{ walls, length, thickness }` groups, the longest first. */
const findGroups = walls => {
  if (walls.length === 0) {
    return [];
  }
  const listSimilarWalls = wall =>
    walls.filter(other => getRatio(wall, other) <= MAX_THICKNESS_RATIO);
  const members = new Set(maxBy(walls.map(listSimilarWalls), sumLengths));
  const length = sumLengths([...members]);
  const thickness =
    sumBy([...members], wall => wall.length * wall.thickness) / length;
  return [
    { walls: members, length, thickness },
    ...findGroups(walls.filter(wall => !members.has(wall))),
  ];
};

export const groupThicknesses = walls => {
  const groups = findGroups(walls);
  const minCommonLength = MIN_COMMON_FRACTION * sumLengths(walls);
  const commonGroups = groups.filter(group => group.length >= minCommonLength);
  return walls.map(wall => {
    const group = groups.find(candidate => candidate.walls.has(wall));
    const nearestGroup = maxBy(
      commonGroups.filter(
        other => getRatio(group, other) <= MAX_RARE_THICKNESS_RATIO,
      ),
      other => -getRatio(group, other),
    );
    return { ...wall, thickness: (nearestGroup ?? group).thickness };
  });
};
