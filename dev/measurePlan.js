/** Measures a plan file with the code that the app uses. docs/building.md describes the file. */
import {
  getBuilding,
  getMasonry,
  getRoof,
  getStrip,
} from '../src/domain/building/index.js';
import { sumBy } from '../src/domain/geometry/collections.js';
import {
  createLevel,
  createOpening,
  createProject,
  createWall,
} from '../src/domain/project/entities.js';

const readLevel = ({ floorHeight, walls: wallFields, openings }) => {
  const walls = wallFields.map(createWall);
  return createLevel({
    floorHeight,
    walls,
    openings: openings.map(({ wall: wallIndex, ...fields }) =>
      createOpening({ ...fields, wallId: walls[wallIndex].id }),
    ),
  });
};

export const createProjectFromPlan = plan => {
  const project = createProject({ levels: plan.levels.map(readLevel) });
  return { ...project, roof: { ...project.roof, ...plan.roof } };
};

export const measurePlan = plan => {
  const project = createProjectFromPlan(plan);
  const { levels } = getBuilding(project);
  return {
    levels: levels.map(level => ({
      roomAreas: level.rooms.map(room => room.area),
      footprintArea: level.footprint.area,
      wallVolume: sumBy(getMasonry(level), ({ volume }) => volume),
    })),
    roofArea: plan.roof ? getRoof(project).slopeArea : 0,
    trenchVolume: plan.trench
      ? getStrip(levels[0], plan.trench.width).area * plan.trench.depth
      : 0,
  };
};
