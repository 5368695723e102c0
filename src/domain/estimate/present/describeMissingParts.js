/** What a total lacks because the plan or the room list is unfinished. */
import { getBuilding } from '../../building/index.js';
import { summarizeEstimate } from '../summarizeEstimate.js';

/** A part is missing when the estimate has none of its works. */
const WORK_CODES_BY_PART = {
  doors: [
    'entranceDoors',
    'internalDoors',
    'wideEntranceDoors',
    'wideInternalDoors',
  ],
  windows: ['windows'],
  kitchen: ['sinks'],
  bathroom: ['showers'],
  stairs: ['stairs'],
};

const isMeasuredWork = ({ kind, isCustom, status }) =>
  kind === 'labour' && !isCustom && status !== 'orphaned';

const hasUpperRooms = project =>
  getBuilding(project).levels.some(
    level => level.index > 0 && level.rooms.length > 0,
  );

/** Returns a sentence, or null when nothing is missing or nothing is measured. */
export const describeMissingParts = (project, { t }) => {
  const workCodes = new Set(
    project.estimateLines.filter(isMeasuredWork).map(line => line.code),
  );
  if (workCodes.size === 0) {
    return null;
  }
  if (summarizeEstimate(project).floorArea === 0) {
    return t('estimate:missing.rooms');
  }
  const names = Object.entries(WORK_CODES_BY_PART)
    .filter(([, codes]) => !codes.some(code => workCodes.has(code)))
    .filter(([part]) => part !== 'stairs' || hasUpperRooms(project))
    .map(([part]) => t(`estimate:missing.parts.${part}`));
  return names.length > 0
    ? t('estimate:missing.message', { names: names.join(', ') })
    : null;
};
