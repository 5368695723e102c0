/** Guesses each room's type from its size, shape and openings. Labels on the image are not read. */
import { maxBy } from '../geometry/collections.js';
import { getBoundaryDistance } from '../geometry/polygon.js';

// Areas are in m² and widths in metres.
const MAX_CUPBOARD_AREA = 1;
const MAX_WC_AREA = 2.6;
const MIN_BEDROOM_AREA = 6.2;
const MIN_BEDROOM_WIDTH = 2.25;
const MAX_BATH_AREA = 9;
const MIN_LIVING_AREA = 24;
const MAX_CORRIDOR_WIDTH = 1.6;
const MAX_HALL_WIDTH = 2.5;

const listDoors = room =>
  room.openings.filter(opening => opening.type !== 'window');

const hasWindow = room =>
  room.openings.some(opening => opening.type === 'window');

/** The short side of the rectangle with the room's area and perimeter, which also suits an L-shaped corridor. */
const getEquivalentWidth = ({ area, perimeter }) =>
  perimeter / 4 - Math.sqrt(Math.max(0, (perimeter / 4) ** 2 - area));

const suggestFromShape = room => {
  const doorCount = listDoors(room).length;
  // Wall stubs lengthen an open-plan room's perimeter, but leave it a wide middle.
  const width = Math.max(
    getEquivalentWidth(room),
    2 * getBoundaryDistance(room.labelPoint, room.polygon),
  );
  if (room.isOutdoor || room.area < MAX_CUPBOARD_AREA) {
    return 'other';
  }
  if (
    (doorCount >= 2 && width <= MAX_CORRIDOR_WIDTH) ||
    (doorCount >= 3 && width <= MAX_HALL_WIDTH && room.area < MIN_LIVING_AREA)
  ) {
    return 'corridor';
  }
  if (
    room.area <= (width < MIN_BEDROOM_WIDTH ? MAX_BATH_AREA : MIN_BEDROOM_AREA)
  ) {
    return room.area <= MAX_WC_AREA ? 'wc' : 'bath';
  }
  if (room.area >= MIN_LIVING_AREA || doorCount >= 4) {
    return 'living';
  }
  return width <= MAX_CORRIDOR_WIDTH ? 'corridor' : 'bedroom';
};

/** A kitchen tends to have a back door, to open on a living room, and to be smaller than a bedroom. */
const scoreAsKitchen = (room, types) => {
  const doors = listDoors(room);
  const neighborTypes = doors.flatMap(door => [
    types.get(door.frontRoomId),
    types.get(door.backRoomId),
  ]);
  return (
    2 * doors.some(door => door.isExternal) +
    neighborTypes.includes('living') +
    hasWindow(room) -
    room.area / MIN_LIVING_AREA
  );
};

/** Returns a Map from room id to type, for the rooms of a building `level`. */
export const suggestRoomTypes = level => {
  const types = new Map(
    level.rooms.map(room => [room.id, suggestFromShape(room)]),
  );
  const listBedrooms = () =>
    level.rooms.filter(room => types.get(room.id) === 'bedroom');
  const retypeBedroom = (type, getScore) =>
    types.set(maxBy(listBedrooms(), getScore).id, type);

  const hasLivingRoom = [...types.values()].includes('living');
  if (level.index === 0 && !hasLivingRoom && listBedrooms().length > 0) {
    retypeBedroom('living', room => room.area);
  }
  if (level.index === 0 && listBedrooms().length > 1) {
    retypeBedroom('kitchen', room => scoreAsKitchen(room, types));
  }
  return types;
};
