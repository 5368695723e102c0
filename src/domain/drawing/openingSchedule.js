/** The door and window schedule, and the marks that refer to it on the plan. */
import { groupBy } from '../geometry/collections.js';
import { addScaled } from '../geometry/point.js';
import { createLabel, getReadingRotation } from './shapes.js';

const SCHEDULED_TYPES = ['door', 'window'];

// In text sizes.
const MARK_SIZE = 0.8;
const MARK_OFFSET = 0.75;

const getSizeKey = ({ width, height, sillHeight, isExternal }) =>
  `${[width, height, sillHeight].map(size => size.toFixed(3))},${isExternal}`;

const compareGroups = ([a], [b]) =>
  b.isExternal - a.isExternal || b.width - a.width || b.height - a.height;

/**
 * Returns `rows`, one for each kind of door and window in the building, and
 * `marksById`, a Map from an opening's id to the mark of its row, such as "D1".
 */
export const getOpeningSchedule = (building, t) => {
  const openings = building.levels.flatMap(level => level.openings);
  const rows = SCHEDULED_TYPES.flatMap(type => {
    const openingsBySize = groupBy(
      openings.filter(opening => opening.type === type),
      getSizeKey,
    );
    return Array.from(openingsBySize.values())
      .sort(compareGroups)
      .map((group, index) => {
        const [{ width, height, sillHeight, isExternal }] = group;
        return {
          mark: t(`drawing:marks.${type}`, { number: index + 1 }),
          type,
          width,
          height,
          sillHeight,
          isExternal,
          count: group.length,
          openingIds: group.map(opening => opening.id),
        };
      });
  });
  const marksById = new Map(
    rows.flatMap(({ mark, openingIds }) => openingIds.map(id => [id, mark])),
  );
  return { rows, marksById };
};

/** A door's mark avoids its swing; a window's is outside. */
const getMarkSide = (opening, level) =>
  opening.type === 'door'
    ? -opening.swingSide
    : level.wallsById.get(opening.wallId).outerSide || 1;

export const drawOpeningMarks = (level, { marksById, textSize }) =>
  level.openings
    .filter(opening => marksById?.has(opening.id))
    .map(opening =>
      createLabel(
        'openingMark',
        marksById.get(opening.id),
        addScaled(
          opening.center,
          opening.normal,
          getMarkSide(opening, level) *
            (opening.thickness / 2 + MARK_OFFSET * textSize),
        ),
        MARK_SIZE * textSize,
        getReadingRotation(opening.direction),
      ),
    );
