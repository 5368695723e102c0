import { finishPalettes, houseColors } from '../../../constants/sceneTheme.js';
import { SPLASH_HEIGHTS } from '../../estimate/takeoff/allowances.js';
import { getFinishColorKey, resolveFinish } from '../../project/finishes.js';
import { createMatteSurfaces, createSurface } from '../mesh/mesh.js';

export const HOUSE_SURFACES = createMatteSurfaces(houseColors);

const TILE_MATERIALS = {
  floor: 'floorTile',
  ceiling: 'floorTile',
  wall: 'wallTile',
  facade: 'stone',
};

const createFinishSurface = (surfaceName, finish) =>
  createSurface(
    finishPalettes[finish.kind][getFinishColorKey(surfaceName, finish)],
    { render: 'render', paint: 'matte', tile: TILE_MATERIALS[surfaceName] }[
      finish.kind
    ],
  );

export const getFinishSurface = (project, surfaceName, roomId) =>
  createFinishSurface(surfaceName, resolveFinish(project, surfaceName, roomId));

export const SPLASH_TILES = createFinishSurface('wall', {
  kind: 'tile',
  color: 'sky',
});

/** Returns the height to which the estimate tiles a painted `room`. */
export const getSplashHeight = (project, room) =>
  resolveFinish(project, 'wall', room.id).kind === 'paint'
    ? (SPLASH_HEIGHTS[room.type] ?? 0)
    : 0;
