/** The roof over every part of the building that has no level above it. */
import { unionRegions } from '../../geometry/clipping.js';
import { sumBy } from '../../geometry/collections.js';
import { getBuilding } from '../getBuilding.js';
import { createDependencyCache } from '../memoize.js';
import { createFaces } from './faces.js';
import { findRoofEdges, ROOF_EDGE_KINDS } from './roofEdges.js';
import { createGables, createParapets } from './roofWalls.js';
import { findSections } from './sections.js';

const buildLevelSections = (level, levelsAbove, roof) => {
  const upperStorey = {
    regions: unionRegions(
      levelsAbove.flatMap(({ footprint }) => footprint.regions),
    ),
    height: levelsAbove[0]?.floorHeight ?? 0,
    sills: (levelsAbove[0]?.openings ?? [])
      .filter(({ type, isExternal }) => type === 'window' && isExternal)
      .map(opening => ({
        ...opening,
        elevation: levelsAbove[0].elevation + opening.sillHeight,
      })),
  };
  const addLevelId = items =>
    items.map(item => ({ ...item, levelId: level.id }));
  return findSections(level, upperStorey.regions, roof.overhang).map(
    section => {
      const { cover, baseElevation } = section;
      const faces = createFaces(section, roof, upperStorey);
      return {
        levelId: level.id,
        regions: cover,
        baseElevation,
        faces: addLevelId(faces),
        edges: addLevelId(findRoofEdges(faces, cover, upperStorey.regions)),
        gables: addLevelId(createGables(level, faces, baseElevation)),
        parapets:
          roof.type === 'flat'
            ? addLevelId(createParapets(level, faces, baseElevation))
            : [],
      };
    },
  );
};

const buildRoof = ({ levels }, roof) => {
  const sections = levels.flatMap((level, index) =>
    buildLevelSections(level, levels.slice(index + 1), roof),
  );
  const [faces, edges, gables, parapets] = [
    'faces',
    'edges',
    'gables',
    'parapets',
  ].map(key => sections.flatMap(section => section[key]));
  return {
    ...roof,
    sections,
    faces,
    edges,
    gables,
    parapets,
    planArea: sumBy(faces, face => face.planArea),
    slopeArea: sumBy(faces, face => face.slopeArea),
    gableArea: sumBy(gables, gable => gable.area),
    parapetArea: sumBy(parapets, parapet => parapet.area),
    parapetLength: sumBy(parapets, parapet => parapet.length),
    edgeLengths: Object.fromEntries(
      ROOF_EDGE_KINDS.map(kind => [
        kind,
        sumBy(edges, edge => (edge.kind === kind ? edge.length : 0)),
      ]),
    ),
    topElevation: [...faces, ...parapets]
      .flatMap(({ points }) => points)
      .reduce((top, point) => Math.max(top, point[2]), 0),
  };
};

const getCachedRoof = createDependencyCache();

/** What a roof depends on. Upper openings count because a wing's roof stays under their sills. */
const listRoofInputs = ({ id, index, floorHeight, footprint, source }) => [
  id,
  floorHeight,
  source.walls,
  footprint.regions,
  index > 0 && source.openings,
];

export const getRoof = project => {
  const building = getBuilding(project);
  return getCachedRoof(
    project.levels[0].walls,
    [
      project.roof,
      building.levels.length,
      ...building.levels.flatMap(listRoofInputs),
    ],
    () => buildRoof(building, project.roof),
  );
};
