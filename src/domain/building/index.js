/** The building's public interface. docs/building.md describes each result. */
export {
  DEFAULT_COLUMN_SPACING,
  getColumns,
  getOpenEdges,
  getPosts,
} from './columns.js';
export { findRoomAt, getBuilding, getLevelPlan } from './getBuilding.js';
export { getWallDistance } from './getWallDistance.js';
export { MAX_JOIN_GAP, MIN_CROSSING_SINE } from './joins.js';
export { getMasonry, getRoomWallArea, getWallMasonry } from './masonry.js';
export { isInSolidWall, MAX_LEAF_WIDTH } from './openings.js';
export { reconcileLevelRooms, reconcileRooms } from './reconcileRooms.js';
export { getFaceElevation } from './roof/faces.js';
export { getRoof, getRoofInSlices } from './roof/getRoof.js';
export { findEnclosedSpaces, MIN_ROOM_WIDTH } from './spaces.js';
export {
  getGrownFootprint,
  getRoomCeiling,
  getRoomFloor,
  getSlab,
  getSoffitArea,
  getStrip,
  getWallRegions,
  getWallSection,
} from './surfaces.js';
export { listSolidWalls } from './walls.js';
