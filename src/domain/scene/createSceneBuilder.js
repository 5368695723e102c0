/** Turns a project into batches of triangles. Each layer is rebuilt only when its inputs change. */
import { mapInSlices } from '../../utils/slices.js';
import {
  getBuilding,
  getRoofInSlices,
  listSolidWalls,
} from '../building/index.js';
import { createGeneratorCache, memoizeByObject } from '../building/memoize.js';
import { GROUND_ELEVATION, OPEN_MODEL_CUT_HEIGHT } from './dimensions.js';
import { addFurniture } from './furniture/addFurniture.js';
import { addCeiling, addFloors } from './house/floors.js';
import { addOpening } from './house/openings.js';
import { addRailingsAndPosts } from './house/railings.js';
import { addRoof, getCoveringSurface } from './house/roof.js';
import { addStair } from './house/stairs.js';
import { addWall } from './house/walls.js';
import { liftTo } from './mesh/faces.js';
import { createMesh, listBatches } from './mesh/mesh.js';
import { addGarden, buildTrees, measureSite } from './site/garden.js';
import { addSky } from './site/sky.js';

export const VIEWS = ['overview', 'openModel', 'eyeLevel'];

export const hasVisibleBuilding = project =>
  getBuilding(project).levels.some(
    level => level.rooms.length > 0 || level.walls.some(wall => !wall.isOpen),
  );

/** The open model cuts one level, and keeps the levels under it as its base. */
const listStoreys = (building, view, levelIndex) =>
  building.levels
    .filter(level => view !== 'openModel' || level.index <= levelIndex)
    .map(level => ({
      level,
      cutHeight:
        view === 'openModel' && level.index === levelIndex
          ? OPEN_MODEL_CUT_HEIGHT
          : Infinity,
      isOpenModel: view === 'openModel',
      areEntrancesOpen: view !== 'overview',
    }));

function* addStorey(context) {
  const { level, isOpenModel } = context;
  const addEach = (elements, addElement) =>
    mapInSlices(elements, element => addElement(context, element));
  yield* addFloors(context);
  yield* addEach(listSolidWalls(level), addWall);
  yield* addEach(level.openings, addOpening);
  yield* addEach(level.stairs, addStair);
  yield* addRailingsAndPosts(context);
  if (!isOpenModel) {
    yield* addEach(level.rooms, addCeiling);
  }
}

function* addHouse(mesh, project, storeys) {
  const building = getBuilding(project);
  for (const storey of storeys) {
    yield* addStorey({ mesh, project, building, ...storey });
  }
}

function* addAllFurniture(mesh, project, storeys) {
  for (const { level } of storeys) {
    yield* addFurniture(mesh, project, level);
  }
}

function* buildLayer(addShapes) {
  const mesh = createMesh();
  yield* addShapes(mesh);
  return listBatches(mesh);
}

const getSite = memoizeByObject(measureSite);

const listWallPoints = ({ level, cutHeight }) =>
  level.walls.flatMap(({ start, end, height }) =>
    [start, end].flatMap(point => [
      liftTo(point, level.elevation + GROUND_ELEVATION),
      liftTo(point, level.elevation + Math.min(height, cutHeight)),
    ]),
  );

/** Returns the 3D points that the camera frames. */
const listFramedPoints = (building, roof, storeys) => {
  const topStorey = storeys[storeys.length - 1];
  return topStorey.isOpenModel && topStorey.level.walls.length > 0
    ? listWallPoints(topStorey)
    : [
        ...listStoreys(building, 'overview').flatMap(listWallPoints),
        ...[...roof.faces, ...roof.parapets].flatMap(({ points }) => points),
      ];
};

/**
 * Returns the generator `buildScene(project, { view, levelIndex, hasFurniture })`, for a
 * project with a visible building. The layers are cached for as long as it is kept.
 */
export const createSceneBuilder = () => {
  const getCached = createGeneratorCache();
  const getLayer = (key, dependencies, addShapes) =>
    getCached(key, dependencies, () => buildLayer(addShapes));

  return function* buildScene(
    project,
    { view, levelIndex = 0, hasFurniture = true },
  ) {
    const { finishes, furniture } = project;
    const building = getBuilding(project);
    const site = getSite(building);
    const storeys = listStoreys(building, view, levelIndex);
    const roof = yield* getRoofInSlices(project);
    return {
      view,
      building,
      site,
      framedPoints: listFramedPoints(building, roof, storeys),
      sky: yield* getLayer(addSky, [], addSky),
      trees: yield* getCached(buildTrees, [site], () => buildTrees(site)),
      garden: yield* getLayer(addGarden, [site], mesh =>
        addGarden(mesh, building.levels[0], site),
      ),
      house: yield* getLayer(
        addHouse,
        [building, finishes, view, storeys.length],
        mesh => addHouse(mesh, project, storeys),
      ),
      roof:
        view === 'openModel'
          ? []
          : yield* getLayer(
              addRoof,
              [building, finishes, roof, getCoveringSurface(project)],
              mesh => addRoof(mesh, project, roof),
            ),
      furniture: hasFurniture
        ? yield* getLayer(
            addAllFurniture,
            [building, furniture, storeys.length],
            mesh => addAllFurniture(mesh, project, storeys),
          )
        : [],
    };
  };
};
