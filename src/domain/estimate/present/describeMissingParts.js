/** What a total lacks because the plan or the room list is unfinished. */
import { getBuilding, isInSolidWall } from '../../building/index.js';
import { findUnclosedEnds } from '../../plan/checks/unclosedWalls.js';

const hasType = (elements, type) =>
  elements.some(element => element.type === type);

const listMissingRooms = rooms =>
  [
    !hasType(rooms, 'kitchen') && 'kitchen',
    !hasType(rooms, 'bath') && 'bathroom',
  ].filter(Boolean);

const listMissingPlanParts = levels => {
  const openings = levels
    .flatMap(level => level.openings)
    .filter(isInSolidWall);
  const needsStair = levels.slice(1).some(level => level.rooms.length > 0);
  const hasStair = levels.some(level => level.stairs.length > 0);
  return [
    !hasType(openings, 'door') && 'doors',
    !hasType(openings, 'window') && 'windows',
    ...listMissingRooms(levels.flatMap(level => level.rooms)),
    needsStair && !hasStair && 'stairs',
  ].filter(Boolean);
};

const describeParts = (parts, t) =>
  parts.length > 0
    ? t('estimate:missing.message', {
        names: parts
          .map(part => t(`estimate:missing.parts.${part}`))
          .join(', '),
      })
    : null;

const describePlan = ({ levels, floorArea }, t) => {
  if (levels.every(level => level.walls.length === 0)) {
    return null;
  }
  if (floorArea === 0) {
    return t('estimate:missing.rooms');
  }
  const sentences = [
    levels.some(level => findUnclosedEnds(level).length > 0) &&
      t('estimate:missing.unclosedWalls'),
    levels.some(level => level.rooms.some(room => room.mayBeYard)) &&
      t('estimate:missing.roofedYard'),
    describeParts(listMissingPlanParts(levels), t),
  ].filter(Boolean);
  return sentences.length > 0 ? sentences.join(' ') : null;
};

/** Returns a warning, or null when nothing is missing or nothing is measured. */
export const describeMissingParts = (project, { t }) => {
  if (project.kind === 'plan') {
    return describePlan(getBuilding(project), t);
  }
  return project.quickRooms.length > 0
    ? describeParts(listMissingRooms(project.quickRooms), t)
    : null;
};
