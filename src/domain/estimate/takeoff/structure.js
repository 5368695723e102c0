/** The concrete frame: beams, columns, lintels, slabs and stairs, with their steel and formwork. */
import { sumBy } from '../../geometry/collections.js';
import { getFoundationWallHeight } from './allowances.js';
import { createWork, evaluateTerm, sumQuantities } from './work.js';

/** The size of a column, lintel or ring beam in the plane of its wall. */
const MEMBER_SIZE = 0.2;
const DOWNSTAND_DEPTH = 0.25;
const LINTEL_BEARING = 0.2;
const STAIR_WAIST = 0.15;

/** In kg per m³ of concrete. */
const STEEL_RATES = {
  singleStoreyColumn: 120,
  column: 160,
  beam: 110,
  slab: 80,
  stair: 100,
};

/** `member` is a wall or a column. One that is free-standing, as in a boundary wall, carries nothing. */
const carriesSlab = (level, member) =>
  level.isUnderSlab && !member.isFreeStanding;

const getBeamDepth = (level, member) =>
  carriesSlab(level, member) ? DOWNSTAND_DEPTH : MEMBER_SIZE;

/** The depth of concrete at the top of a wall. */
const getHeadDepth = (level, member, settings) =>
  getBeamDepth(level, member) +
  (carriesSlab(level, member) ? settings.upperSlabThickness : 0);

const listLintelTerms = level =>
  level.openings
    .filter(opening => opening.hasLintel)
    .map(opening => ({
      lintel: opening.width + 2 * LINTEL_BEARING,
      width: opening.thickness,
      depth: MEMBER_SIZE,
    }));

const listBeamTerms = level =>
  [
    ...level.walls.filter(wall => wall.hasBeam),
    {
      length: level.openEdgeLength + level.balustradeLength,
      thickness: MEMBER_SIZE,
    },
  ].map(wall => ({
    beam: wall.length,
    width: wall.thickness,
    depth: getBeamDepth(level, wall),
  }));

const createColumnTerm = ({ count, thickness, height }, extraHeight) => ({
  columns: count,
  width: MEMBER_SIZE,
  thickness,
  height: Math.max(0, height + extraHeight),
});

/** Returns the elevation area of a level's walls that is concrete instead of blocks. */
export const getFrameArea = (level, settings) =>
  sumBy(level.walls, wall =>
    wall.hasBeam ? wall.length * getHeadDepth(level, wall, settings) : 0,
  ) +
  sumBy(listLintelTerms(level), term => term.lintel * term.depth) +
  sumBy(
    level.columns,
    column =>
      column.count *
      MEMBER_SIZE *
      Math.max(0, column.height - getHeadDepth(level, column, settings)),
  );

const listColumnTerms = (levels, settings, getColumns) =>
  levels.flatMap((level, index) => {
    const buriedHeight = index === 0 ? getFoundationWallHeight(settings) : 0;
    return getColumns(level).map(column =>
      createColumnTerm(
        column,
        buriedHeight - getHeadDepth(level, column, settings),
      ),
    );
  });

const listFrameWorks = ({ ground, levels }, settings) => {
  const plinthTerm = {
    beam: ground.foundationWallLength,
    width: ground.foundationWallThickness,
    depth: MEMBER_SIZE,
  };
  const lintelTerms = levels.flatMap(listLintelTerms);
  const beamTerms = levels.flatMap(listBeamTerms);
  const columnTerms = listColumnTerms(levels, settings, level => level.columns);
  const postTerms = listColumnTerms(levels, settings, level => [
    {
      count: level.postCount,
      thickness: MEMBER_SIZE,
      height: level.floorHeight,
    },
  ]);
  const sumColumnFaces = terms =>
    sumBy(terms, term => term.columns * term.width * term.height);

  const columns = createWork('columns', [...columnTerms, ...postTerms]);
  const freeStandingConcrete = sumBy(
    listColumnTerms(levels, settings, level =>
      level.columns.filter(column => column.isFreeStanding),
    ),
    evaluateTerm,
  );
  const beams = [
    createWork('plinthBeam', [plinthTerm]),
    createWork('lintels', lintelTerms),
    createWork('ringBeams', beamTerms),
  ];
  return [
    columns,
    ...beams,
    createWork('columnSteel', [
      {
        concrete: columns.quantity - freeStandingConcrete,
        steelRate: levels[0].isUnderSlab
          ? STEEL_RATES.column
          : STEEL_RATES.singleStoreyColumn,
      },
      {
        concrete: freeStandingConcrete,
        steelRate: STEEL_RATES.singleStoreyColumn,
      },
    ]),
    createWork('beamSteel', [
      { concrete: sumQuantities(beams), steelRate: STEEL_RATES.beam },
    ]),
    createWork('frameFormwork', [
      ...[plinthTerm, ...beamTerms, ...lintelTerms].map(term => ({
        beamFaces: 2 * (term.beam ?? term.lintel) * term.depth,
      })),
      {
        columnFaces:
          2 * sumColumnFaces(columnTerms) + 4 * sumColumnFaces(postTerms),
      },
      ...lintelTerms.map(({ lintel, width }) => ({
        lintelSoffits: (lintel - 2 * LINTEL_BEARING) * width,
      })),
      { slabEdge: ground.perimeter, height: settings.groundSlabThickness },
    ]),
  ];
};

const listSlabWorks = ({ levels, roof }, { upperSlabThickness }) => {
  const floorSlabs = levels.slice(1).map(level => level.slab);
  const areaTerms = [
    { upperFloor: sumBy(floorSlabs, slab => slab.area) },
    { roofSlab: roof.isFlat ? roof.planArea : 0 },
  ];
  const slabEdge =
    sumBy(floorSlabs, slab => slab.perimeter) + roof.parapetLength;
  const flights = levels.flatMap(level => level.stairs);
  const stairSoffit = sumBy(flights, stair => stair.width * stair.slopeLength);

  const slabs = createWork(
    'suspendedSlab',
    areaTerms.map(term => ({ ...term, thickness: upperSlabThickness })),
  );
  const stairs = createWork('stairs', [
    { stairSoffit, thickness: STAIR_WAIST },
    ...flights.map(({ width, steps, rise, going }) => ({
      stairSteps: (width * steps * rise * going) / 2,
    })),
  ]);
  return [
    slabs,
    stairs,
    createWork('slabSteel', [
      { concrete: slabs.quantity, steelRate: STEEL_RATES.slab },
      { concrete: stairs.quantity, steelRate: STEEL_RATES.stair },
    ]),
    createWork('slabFormwork', [
      ...areaTerms,
      { slabEdge, height: upperSlabThickness },
      { stairSoffit },
      { risers: sumBy(flights, stair => stair.width * stair.height) },
    ]),
  ];
};

export const listStructureWorks = (house, settings) => [
  ...listFrameWorks(house, settings),
  ...listSlabWorks(house, settings),
];
