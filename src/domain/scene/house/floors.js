/** The plinth, slabs, floors and ceilings. */
import { houseColors } from '../../../constants/sceneTheme.js';
import { mapInSlices } from '../../../utils/slices.js';
import {
  getRoomCeiling,
  getRoomFloor,
  getSlab,
  getSoffitArea,
  getWallRegions,
} from '../../building/index.js';
import { isOpenSided } from '../../building/rooms.js';
import { offsetRegions } from '../../geometry/clipping.js';
import { add } from '../../geometry/point.js';
import { createRegion } from '../../geometry/region.js';
import { createAxis } from '../../geometry/segment.js';
import { FLOOR_THICKNESS, GROUND_ELEVATION } from '../dimensions.js';
import {
  addLevelFaces,
  addPrism,
  addSides,
  addStrip,
  createShadeSurface,
  DOWN,
} from '../mesh/faces.js';
import { createSurface } from '../mesh/mesh.js';
import { createFrame } from '../mesh/solids.js';
import { getApproaches } from './entrances.js';
import { getFinishSurface, HOUSE_SURFACES } from './surfaces.js';

const SLAB_THICKNESS = 0.18;
const EDGE_PROJECTION = 0.03;
const CEILING_GAP = 0.02;
const STEP_GOING = 0.32;
const PLINTH = createSurface(houseColors.plinth, 'render');
const LAMP = createSurface(houseColors.lamp, 'glass');
const CEILING_SHADE = createShadeSurface([0.1, 0.1, 0, 0]);

/** Returns the height of the tallest full wall among `walls`, or else the floor height. */
const getWallTop = (level, walls) =>
  walls
    .filter(wall => !isOpenSided(wall, level.floorHeight))
    .reduce((top, wall) => Math.max(top, wall.height), 0) || level.floorHeight;

/** The slab over `level` deepens to meet walls that are lower than the storey. */
const getSoffitHeight = level =>
  Math.min(level.floorHeight - SLAB_THICKNESS, getWallTop(level, level.walls));

/** Returns the height of the slab or the roof structure over `room`. */
export const getRoomHeight = (building, level, room) =>
  getSoffitArea(building, level, room) > 0.01
    ? getSoffitHeight(level)
    : getWallTop(
        level,
        room.edges.map(edge => level.wallsById.get(edge.wallId)),
      );

const addPlinth = ({ mesh, level }) => {
  const regions = offsetRegions(
    [...level.footprint.regions, ...getWallRegions(level)],
    EDGE_PROJECTION,
  );
  addPrism(mesh, PLINTH, regions, GROUND_ELEVATION, 0);
  getApproaches(level).forEach(approach => {
    const { addBox } = createFrame(mesh, approach, 0);
    [-0.01, GROUND_ELEVATION / 2].forEach((top, index) =>
      addBox(
        HOUSE_SURFACES.step,
        [0, approach.length],
        [index * STEP_GOING, (index + 1) * STEP_GOING],
        [GROUND_ELEVATION, top],
      ),
    );
  });
};

/** The slab's edge projects from the facade as a string course. */
const addUpperSlab = ({ mesh, building, level }) => {
  const levelBelow = building.levels[level.index - 1];
  addPrism(
    mesh,
    HOUSE_SURFACES.trim,
    offsetRegions(getSlab(level).regions, EDGE_PROJECTION),
    levelBelow.elevation + getSoffitHeight(levelBelow),
    level.elevation + FLOOR_THICKNESS / 4,
  );
};

export function* addFloors(context) {
  const { mesh, project, level } = context;
  const addFloor = (roomId, regions) => {
    const surface = getFinishSurface(project, 'floor', roomId);
    addLevelFaces(mesh, surface, regions, level.elevation + FLOOR_THICKNESS);
    addSides(
      mesh,
      surface,
      regions,
      level.elevation,
      level.elevation + FLOOR_THICKNESS * 0.9,
    );
  };
  if (level.index === 0) {
    addPlinth(context);
  } else {
    addUpperSlab(context);
  }
  yield* mapInSlices(level.rooms, room =>
    addFloor(room.id, getRoomFloor(level, room).regions),
  );
  level.openings
    .filter(
      opening => opening.sillHeight <= FLOOR_THICKNESS && !opening.problem,
    )
    .forEach(({ frontRoomId, backRoomId, outline }) =>
      addFloor(frontRoomId ?? backRoomId, [createRegion(outline)]),
    );
}

export const addCeiling = ({ mesh, project, building, level }, room) => {
  const elevation =
    level.elevation + getRoomHeight(building, level, room) - CEILING_GAP;
  const ceiling = getRoomCeiling(level, room);
  addLevelFaces(
    mesh,
    getFinishSurface(project, 'ceiling', room.id),
    ceiling.regions,
    elevation,
    DOWN,
  );
  // Under a stair void, the lamp and the shading would hang in the air.
  if (room.area - ceiling.area > 0.01) {
    return;
  }
  room.edges
    .filter(edge => !edge.isOpen)
    .forEach(edge => addStrip(mesh, CEILING_SHADE, edge, 0.5, elevation, DOWN));
  const { addLathe } = createFrame(
    mesh,
    createAxis(room.labelPoint, add(room.labelPoint, [1, 0])),
    elevation,
  );
  addLathe(
    HOUSE_SURFACES.handle,
    [0, 0],
    [
      [0, -0.025],
      [0.18, -0.025],
      [0.18, 0],
    ],
  );
  addLathe(
    LAMP,
    [0, 0],
    [
      [0, -0.09],
      [0.11, -0.07],
      [0.16, -0.025],
    ],
  );
};
