import { finishPalettes, houseColors } from '../../../constants/sceneTheme.js';
import { getFinishColorKey, resolveFinish } from '../../project/finishes.js';
import { createMatteSurfaces, createSurface } from '../mesh/mesh.js';

export const HOUSE_SURFACES = createMatteSurfaces(houseColors);

const TILE_MATERIALS = {
  floor: 'floorTile',
  ceiling: 'floorTile',
  wall: 'wallTile',
  facade: 'stone',
};

export const createFinishSurface = (surfaceName, finish) =>
  createSurface(
    finishPalettes[finish.kind][getFinishColorKey(surfaceName, finish)],
    { render: 'render', paint: 'matte', tile: TILE_MATERIALS[surfaceName] }[
      finish.kind
    ],
  );

export const getFinishSurface = (project, surfaceName, roomId) =>
  createFinishSurface(surfaceName, resolveFinish(project, surfaceName, roomId));
