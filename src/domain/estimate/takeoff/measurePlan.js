/** The measurements of a drawn plan. measureQuickRooms.js returns the same shape. */
import { mapInSlices } from '../../../utils/slices.js';
import {
  getBuilding,
  getGrownFootprint,
  getRoofInSlices,
  getStrip,
} from '../../building/index.js';
import { createGeneratorCache } from '../../building/memoize.js';
import { sumBy } from '../../geometry/collections.js';
import { MIN_FOUNDATION_WALL_THICKNESS } from './allowances.js';
import { measureLevel } from './measureLevel.js';
import { addOverhangs } from './measureOverhangs.js';

const CLEARING_MARGIN = 2;
const STRIPPING_MARGIN = 1;

function* measureGround(level, walls, trenchWidth) {
  const meanWallThickness =
    sumBy(walls, wall => wall.length * wall.thickness) /
    sumBy(walls, wall => wall.length);
  const foundationWallThickness = Math.max(
    MIN_FOUNDATION_WALL_THICKNESS,
    meanWallThickness || 0,
  );
  const [foundationWall, trench] = yield* mapInSlices(
    [foundationWallThickness, trenchWidth],
    width => getStrip(level, width),
  );
  return {
    area: level.footprint.area,
    perimeter: level.footprint.perimeter,
    clearedArea: getGrownFootprint(level, CLEARING_MARGIN).area,
    strippedArea: getGrownFootprint(level, STRIPPING_MARGIN).area,
    trenchLength: trench.length,
    foundationWallThickness,
    foundationWallLength: foundationWall.length,
    innerArea: foundationWall.innerArea,
  };
}

const measureRoof = (roof, building) => {
  const measureRoofWall = ({ levelId, wallId, thickness, area }) => ({
    material: building.levelsById.get(levelId).wallsById.get(wallId).material,
    thickness,
    area,
  });
  return {
    isFlat: roof.type === 'flat',
    planArea: roof.planArea,
    slopeArea: roof.slopeArea,
    edgeLengths: roof.edgeLengths,
    // The walls under the eaves are shorter than the eaves by an overhang at each outer corner.
    wallPlateLength: Math.max(
      0,
      roof.edgeLengths.eave - roof.overhang * (roof.type === 'hip' ? 8 : 4),
    ),
    parapetLength: roof.parapetLength,
    gables: roof.gables.map(measureRoofWall),
    parapets: roof.parapets.map(measureRoofWall),
  };
};

const getCachedGround = createGeneratorCache();

export function* measurePlan(project, settings) {
  const building = getBuilding(project);
  const measuredLevels = [];
  for (const level of building.levels) {
    measuredLevels.push(yield* measureLevel(building, level, settings));
  }
  const levels = addOverhangs(building, measuredLevels);
  const [groundLevel] = building.levels;
  const ground = yield* getCachedGround(
    groundLevel,
    [settings.trenchWidth],
    () => measureGround(groundLevel, levels[0].walls, settings.trenchWidth),
  );
  const roof = yield* getRoofInSlices(project);
  const topStorey = building.levels.findLast(level => level.rooms.length > 0);
  return {
    builtArea: building.builtArea,
    height: topStorey ? topStorey.elevation + topStorey.floorHeight : 0,
    levels,
    ground,
    roof: measureRoof(roof, building),
  };
}
