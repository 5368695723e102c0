/** The roof over every part of the building that has no level above it. */
import { mapInSlices, runToEnd } from '../../../utils/slices.js';
import { getBounds } from '../../geometry/bounds.js';
import { unionRegions } from '../../geometry/clipping.js';
import { sumBy, sumLengths } from '../../geometry/collections.js';
import { getBuilding } from '../getBuilding.js';
import { createGeneratorCache } from '../memoize.js';
import { createFaces } from './faces.js';
import { findRoofEdges, ROOF_EDGE_KINDS } from './roofEdges.js';
import { createGables, createParapets, isParapetDrawn } from './roofWalls.js';
import { findSections } from './sections.js';

const describeUpperStorey = levelsAbove => ({
  regions: unionRegions(
    levelsAbove.flatMap(({ footprint }) => footprint.regions),
  ),
  height: levelsAbove[0]?.floorHeight ?? 0,
  terraceWalls: (levelsAbove[0]?.walls ?? []).filter(
    wall => wall.isFreeStanding && !wall.isOpen,
  ),
  sills: (levelsAbove[0]?.openings ?? [])
    .filter(({ type, isExternal }) => type === 'window' && isExternal)
    .map(opening => ({
      ...opening,
      bounds: getBounds(opening.outline),
      elevation: levelsAbove[0].elevation + opening.sillHeight,
    })),
});

const buildSection = (section, level, upperStorey, roof) => {
  const { cover, baseElevation } = section;
  const faces = createFaces(section, roof, upperStorey);
  const parapets =
    roof.type === 'flat' ? createParapets(level, faces, baseElevation) : [];
  const addLevelId = items =>
    items.map(item => ({ ...item, levelId: level.id }));
  return {
    levelId: level.id,
    regions: cover,
    baseElevation,
    faces: addLevelId(faces),
    edges: addLevelId(findRoofEdges(faces, cover, upperStorey.regions)),
    gables: addLevelId(createGables(level, faces, baseElevation)),
    parapets: addLevelId(
      parapets.filter(
        parapet => !isParapetDrawn(parapet, upperStorey.terraceWalls),
      ),
    ),
    parapetLength: sumLengths(parapets),
  };
};

function* buildLevelSections(level, levelsAbove, roof) {
  const upperStorey = describeUpperStorey(levelsAbove);
  const sections = yield* findSections(
    level,
    upperStorey.regions,
    roof.overhang,
  );
  return yield* mapInSlices(sections, section =>
    buildSection(section, level, upperStorey, roof),
  );
}

function* buildRoof({ levels }, roof) {
  const sections = [];
  for (const level of levels) {
    const levelsAbove = levels.slice(level.index + 1);
    sections.push(...(yield* buildLevelSections(level, levelsAbove, roof)));
  }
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
    parapetLength: sumBy(sections, section => section.parapetLength),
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
}

const getCachedRoof = createGeneratorCache();

/** What a roof depends on. Upper openings count because a wing's roof stays under their sills. */
const listRoofInputs = ({ id, index, floorHeight, footprint, source }) => [
  id,
  floorHeight,
  source.walls,
  footprint.regions,
  index > 0 && source.openings,
];

export function* getRoofInSlices(project) {
  const building = getBuilding(project);
  return yield* getCachedRoof(
    project.levels[0].walls,
    [
      project.roof,
      building.levels.length,
      ...building.levels.flatMap(listRoofInputs),
    ],
    () => buildRoof(building, project.roof),
  );
}

export const getRoof = project => runToEnd(getRoofInSlices(project));
