import { createProject } from '../project/entities.js';
import { linkStairs } from '../project/linkStairs.js';
import { buildLevel } from './buildLevel.js';
import { bedroom5, bedroom6 } from './largeHouses.js';
import { apartmentBlock, duplex, villa } from './multiStorey.js';
import { bedroom2, bedroom3, bedroom4, studio } from './smallHouses.js';

/** In picker order. Each has the texts `templates:<id>.name` and `templates:<id>.description`. */
export const TEMPLATES = [
  studio,
  bedroom2,
  bedroom3,
  bedroom4,
  bedroom5,
  bedroom6,
  villa,
  duplex,
  apartmentBlock,
];

/** Numbers the bedrooms that have no name of their own. A main bedroom counts as the first. */
const numberBedrooms = (levels, dwellingCount) => {
  const rooms = levels.flatMap(level => level.rooms);
  const bedrooms = rooms.filter(
    room => room.type === 'bedroom' && !room.nameKey,
  );
  const firstNumber = rooms.some(room => room.nameKey === 'mainBedroom')
    ? 2
    : 1;
  const countPerDwelling = bedrooms.length / dwellingCount;
  const addNumber = room =>
    bedrooms.includes(room)
      ? {
          ...room,
          nameNumber: firstNumber + (bedrooms.indexOf(room) % countPerDwelling),
        }
      : room;
  return levels.map(level => ({ ...level, rooms: level.rooms.map(addNumber) }));
};

/** Returns the fields to pass to `createProject`, with new element ids on each call. */
export const buildTemplateFields = templateId => {
  const template = TEMPLATES.find(({ id }) => id === templateId);
  if (!template) {
    throw new RangeError(`Unknown templateId: ${templateId}`);
  }
  const { wallThickness, dwellingCount = 1 } = template;
  const levels = template.levels.map(rooms => buildLevel(rooms, wallThickness));
  return {
    templateId,
    levels: linkStairs(numberBedrooms(levels, dwellingCount)),
    roof: { ...createProject().roof, ...template.roof },
    ...(dwellingCount > 1 && { estimateSettings: { dwellingCount } }),
  };
};
