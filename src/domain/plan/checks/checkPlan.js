/** Finds what would make the estimate wrong or the house unusable. */
import { findRoomAt, getBuilding } from '../../building/index.js';
import { memoizeByObject } from '../../building/memoize.js';
import { maxBy } from '../../geometry/collections.js';
import { findReachableRooms } from './reachability.js';
import { doesStairCrossWall } from './stairClearance.js';
import { findUnclosedEnds } from './unclosedWalls.js';

const REQUIRED_ROOMS = [
  { code: 'noKitchen', type: 'kitchen' },
  { code: 'noBathroom', type: 'bath' },
];

const createCheck = (code, level, elementId, point, params = {}) => ({
  code,
  levelId: level.id,
  elementId,
  point,
  params,
});

const createRoomCheck = (
  code,
  level,
  { id, labelPoint, name, nameKey, nameNumber, type },
) =>
  createCheck(code, level, id, labelPoint, {
    room: { name, nameKey, nameNumber, type },
  });

const createLevelCheck = (code, level) =>
  createCheck(
    code,
    level,
    null,
    maxBy(level.rooms, room => room.area).labelPoint,
    {
      level: { name: level.name, index: level.index },
    },
  );

const lacksStair = (level, levelBelow) =>
  level.rooms.length > 0 && levelBelow?.stairs.length === 0;

const hasLanding = (stair, levelAbove) =>
  Boolean(levelAbove && findRoomAt(levelAbove, stair.landingPoint));

const lacksWindow = room =>
  room.type === 'bedroom' &&
  !room.openings.some(
    ({ type, isExternal }) => type === 'window' && isExternal,
  );

const checkRequiredRooms = levels => {
  const lowestLevel = levels.find(level => level.rooms.length > 0);
  const hasRoom = type =>
    levels.some(level => level.rooms.some(room => room.type === type));
  return lowestLevel
    ? REQUIRED_ROOMS.filter(({ type }) => !hasRoom(type)).map(({ code }) =>
        createLevelCheck(code, lowestLevel),
      )
    : [];
};

const checkBuilding = memoizeByObject(building => {
  const { levels } = building;
  const stairlessLevels = levels.filter((level, index) =>
    lacksStair(level, levels[index - 1]),
  );
  // A missing stair is reported once, not again for each room that it cuts off.
  const reachableRooms = findReachableRooms(
    building,
    stairlessLevels.flatMap(level => level.rooms),
  );

  const checkLevel = level => [
    ...findUnclosedEnds(level).map(({ wall, point }) =>
      createCheck('wallNotClosed', level, wall.id, point),
    ),
    ...level.openings
      .filter(({ problem }) => problem)
      .map(({ id, center }) =>
        createCheck('openingDoesNotFit', level, id, center),
      ),
    ...level.stairs
      .filter(stair => doesStairCrossWall(stair, level))
      .map(({ id, center }) =>
        createCheck('stairCrossesWall', level, id, center),
      ),
    ...level.stairs
      .filter(stair => !hasLanding(stair, levels[level.index + 1]))
      .map(({ id, center }) =>
        createCheck('stairWithoutLanding', level, id, center),
      ),
    ...level.rooms
      .filter(room => room.mayBeYard)
      .map(room => createRoomCheck('roomMayBeYard', level, room)),
    ...level.rooms
      .filter(room => !reachableRooms.has(room))
      .map(room => createRoomCheck('roomUnreachable', level, room)),
    ...level.rooms
      .filter(lacksWindow)
      .map(room => createRoomCheck('bedroomWithoutWindow', level, room)),
  ];
  return [
    ...levels.flatMap(checkLevel),
    ...stairlessLevels.map(level =>
      createLevelCheck('levelWithoutStair', level),
    ),
    ...checkRequiredRooms(levels),
  ];
});

/**
 * Returns `{ code, levelId, elementId, point, params }` for each finding.
 * `elementId` is null when it concerns a whole level or the whole house.
 */
export const checkPlan = project => checkBuilding(getBuilding(project));
