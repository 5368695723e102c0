/** Turns a project into batches of triangles. Each layer is rebuilt only when its inputs change. */
import { getBuilding, getRoof } from '../building/index.js';
import { createDependencyCache } from '../building/memoize.js';
import { GROUND_ELEVATION, OPEN_MODEL_CUT_HEIGHT } from './dimensions.js';
import { addFurniture } from './furniture/addFurniture.js';
import { addCeilings, addFloors } from './house/floors.js';
import { addOpenings } from './house/openings.js';
import { addRailingsAndPosts } from './house/railings.js';
import { addRoof, getCoveringSurface } from './house/roof.js';
import { addStairs } from './house/stairs.js';
import { addWalls } from './house/walls.js';
import { liftTo } from './mesh/faces.js';
import { buildBatches } from './mesh/mesh.js';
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

const addStorey = context => {
  addFloors(context);
  addWalls(context);
  addOpenings(context);
  addStairs(context);
  addRailingsAndPosts(context);
  if (!context.isOpenModel) {
    addCeilings(context);
  }
};

const listWallPoints = ({ level, cutHeight }) =>
  level.walls.flatMap(({ start, end, height }) =>
    [start, end].flatMap(point => [
      liftTo(point, level.elevation + GROUND_ELEVATION),
      liftTo(point, level.elevation + Math.min(height, cutHeight)),
    ]),
  );

/** Returns the 3D points that the camera frames. */
const listFramedPoints = (project, building, storeys) => {
  const topStorey = storeys[storeys.length - 1];
  return topStorey.isOpenModel && topStorey.level.walls.length > 0
    ? listWallPoints(topStorey)
    : [
        ...listStoreys(building, 'overview').flatMap(listWallPoints),
        ...[...getRoof(project).faces, ...getRoof(project).parapets].flatMap(
          ({ points }) => points,
        ),
      ];
};

/**
 * Returns `getScene(project, { view, levelIndex, hasFurniture })` for a project
 * with a visible building. The layers are cached for as long as the function is kept.
 */
export const createSceneBuilder = () => {
  const getCached = createDependencyCache();
  const getLayer = (key, dependencies, addShapes) =>
    getCached(key, dependencies, () => buildBatches(addShapes));

  return (project, { view, levelIndex = 0, hasFurniture = true }) => {
    const { finishes, furniture, roof } = project;
    const building = getBuilding(project);
    const site = getCached(measureSite, [building], () =>
      measureSite(building),
    );
    const storeys = listStoreys(building, view, levelIndex);
    return {
      view,
      building,
      site,
      framedPoints: listFramedPoints(project, building, storeys),
      sky: getLayer(addSky, [], addSky),
      trees: getCached(buildTrees, [site], () => buildTrees(site)),
      garden: getLayer(addGarden, [site], mesh =>
        addGarden(mesh, building.levels[0], site),
      ),
      house: getLayer(
        addStorey,
        [building, finishes, view, storeys.length],
        mesh =>
          storeys.forEach(storey =>
            addStorey({ mesh, project, building, ...storey }),
          ),
      ),
      roof:
        view === 'openModel'
          ? []
          : getLayer(
              addRoof,
              [building, finishes, roof, getCoveringSurface(project)],
              mesh => addRoof(mesh, project),
            ),
      furniture: hasFurniture
        ? getLayer(addFurniture, [building, furniture, storeys.length], mesh =>
            storeys.forEach(({ level }) => addFurniture(mesh, project, level)),
          )
        : [],
    };
  };
};
