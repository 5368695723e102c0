import { indexById } from '../../geometry/collections.js';
import { addScaled, projectOnAxis } from '../../geometry/point.js';
import { getAxisOffset, getAxisPoint } from '../../geometry/segment.js';
import { getWallAxis, roundMetres, toWallEnds } from '../wallGeometry.js';
import { checkRoomsKept } from './checkEdit.js';

/**
 * Moves everything beyond the line through `cutPoint` by `distance` along
 * `direction`. Only the rooms on that line change size.
 */
export const stretchLevel = (level, cutPoint, direction, distance) => {
  const movePoint = point =>
    projectOnAxis(point, cutPoint, direction) > 0
      ? addScaled(point, direction, distance).map(roundMetres)
      : point;
  const walls = level.walls.map(wall => {
    const { start, end } = getWallAxis(wall);
    return { ...wall, ...toWallEnds(movePoint(start), movePoint(end)) };
  });
  const previousWallsById = indexById(level.walls);
  const wallsById = indexById(walls);

  const moveOpening = opening => {
    const { wallId, offset, width } = opening;
    const center = getAxisPoint(
      getWallAxis(previousWallsById.get(wallId)),
      offset + width / 2,
    );
    const centerOffset = getAxisOffset(
      getWallAxis(wallsById.get(wallId)),
      movePoint(center),
    );
    return { ...opening, offset: roundMetres(centerOffset - width / 2) };
  };
  const moveStair = stair => {
    const [x, y] = movePoint([stair.x, stair.y]);
    return { ...stair, x, y };
  };

  return checkRoomsKept(level, {
    ...level,
    walls,
    openings: level.openings
      .filter(({ wallId }) => wallsById.has(wallId))
      .map(moveOpening),
    stairs: level.stairs.map(moveStair),
    // Rooms are matched by overlap, so one that moves must take its polygon along.
    rooms: level.rooms.map(room => ({
      ...room,
      polygon: room.polygon.map(movePoint),
    })),
  });
};
