/** Walls, gables and parapets. */
import { sumBy } from '../../geometry/collections.js';
import { PLINTH_HEIGHT } from './allowances.js';
import { getFrameArea } from './structure.js';
import { createWallVariant, createWork, sumQuantities } from './work.js';

const SILL_OVERRUN = 0.1;

/** Columns and beams come off a wall's blocks and mortar, not off its measured area. */
const listLevelWallWorks = (level, settings) => {
  const createWallWork = (code, wall, { length, openingArea }) =>
    createWork(code, [{ wall: length, height: wall.height }], {
      deductions: [{ openings: openingArea }],
      variant: createWallVariant(wall, settings),
    });
  const works = level.walls.flatMap(wall => [
    createWallWork('externalWalls', wall, wall.external),
    createWallWork('internalWalls', wall, wall.internal),
  ]);
  const materialFraction = Math.max(
    0,
    1 - getFrameArea(level, settings) / sumQuantities(works),
  );
  return works.map(work => ({ ...work, materialFraction }));
};

const listRoofWallWorks = ({ gables, parapets }, settings) => [
  ...gables.map(wall =>
    createWork('gables', [{ gable: wall.area }], {
      variant: createWallVariant(wall, settings),
    }),
  ),
  ...parapets.map(wall =>
    createWork('parapets', [{ parapet: wall.area }], {
      variant: createWallVariant(wall, settings),
    }),
  ),
];

export const listMasonryWorks = (house, settings) => {
  const { levels, ground, openings } = house;
  const wallWorks = [
    ...levels.flatMap(level => listLevelWallWorks(level, settings)),
    ...listRoofWallWorks(house.roof, settings),
  ];
  const windows = openings.filter(opening => opening.type === 'window');
  return [
    ...wallWorks,
    ...wallWorks
      .filter(work => work.variant.material === 'reinforcedBlock')
      .map(({ quantity, variant, materialFraction }) =>
        createWork('wallReinforcement', [{ wallArea: quantity }], {
          variant,
          materialFraction,
        }),
      ),
    createWork('dampProofCourse', [
      { wall: sumBy(levels[0].walls, wall => wall.length) },
    ]),
    createWork('sills', [
      { windowWidth: sumBy(windows, opening => opening.width) },
      { windows: windows.length, lengthEach: SILL_OVERRUN },
    ]),
    createWork('scaffolding', [
      { perimeter: ground.perimeter, height: house.height + PLINTH_HEIGHT },
    ]),
  ];
};
