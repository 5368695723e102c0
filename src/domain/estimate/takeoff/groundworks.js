/** Site prep and foundations. */
import { sumBy } from '../../geometry/collections.js';
import {
  BLINDING_THICKNESS,
  getBuriedWallHeight,
  getFoundationWallHeight,
} from './allowances.js';
import { createWallVariant, createWork, sumQuantities } from './work.js';

const PROFILE_ALLOWANCE = 8;
const WATER_PER_BUILT_AREA = 0.4;
const BULKING_FACTOR = 1.25;
const FOOTING_STEEL_RATE = 40;
const FILL_THICKNESS = 0.3;
const HARDCORE_THICKNESS = 0.15;

/** A pad's area grows with the storeys that it carries: 0.8 m square for one, 1.2 m for two. */
const getPadSize = (storeyCount, { footingThickness }) => {
  if (storeyCount <= 1) {
    return { side: 0.8, thickness: footingThickness };
  }
  const side = Math.round(8.5 * Math.sqrt(storeyCount)) / 10;
  return { side, thickness: Math.max(side / 4, footingThickness) };
};

const listSiteWorks = ({ ground, builtArea }) =>
  builtArea > 0
    ? [
        createWork('clearSite', [{ clearedGround: ground.clearedArea }]),
        createWork('stripTopsoil', [{ strippedGround: ground.strippedArea }]),
        createWork('setOut', [
          { perimeter: ground.perimeter },
          { profileAllowance: PROFILE_ALLOWANCE },
        ]),
        createWork('siteSetup', [{ buildings: 1 }]),
        createWork('siteWater', [
          { builtArea, volumeRate: WATER_PER_BUILT_AREA },
        ]),
      ]
    : [];

/** Returns the pads of the house, and those of its free-standing walls. `padArea` lies outside the strip. */
const listPads = ({ levels, storeyCount }, settings) => {
  const { columns, postCount } = levels[0];
  const measurePads = (pad, padColumns, padPostCount) => {
    const columnCount = sumBy(padColumns, column => column.count);
    const padOverStrip =
      columnCount * pad.side * Math.min(pad.side, settings.trenchWidth);
    return {
      padOverStrip,
      padArea: (columnCount + padPostCount) * pad.side ** 2 - padOverStrip,
      thickness: pad.thickness,
    };
  };
  return [
    measurePads(
      getPadSize(storeyCount, settings),
      columns.filter(column => !column.isFreeStanding),
      postCount,
    ),
    measurePads(
      getPadSize(1, settings),
      columns.filter(column => column.isFreeStanding),
      0,
    ),
  ];
};

const listFootingWorks = (house, settings) => {
  const { ground } = house;
  const { trenchWidth, trenchDepth, footingThickness } = settings;
  const pads = listPads(house, settings);
  const padArea = sumBy(pads, pad => pad.padArea);
  const trench = { trench: ground.trenchLength, width: trenchWidth };

  const digging = [
    createWork('digTrenches', [{ ...trench, depth: trenchDepth }]),
    createWork('digPads', [{ padArea, depth: trenchDepth }]),
  ];
  const blinding = createWork('blinding', [
    { ...trench, thickness: BLINDING_THICKNESS },
    { padArea, thickness: BLINDING_THICKNESS },
  ]);
  const footings = [
    createWork('stripFooting', [{ ...trench, thickness: footingThickness }]),
    createWork(
      'padFooting',
      pads.flatMap(pad => [
        { padArea: pad.padArea, thickness: pad.thickness },
        {
          padOverStrip: pad.padOverStrip,
          thickness: pad.thickness - footingThickness,
        },
      ]),
    ),
  ];
  const excavation = sumQuantities(digging);
  const backfill = createWork('backfill', [{ excavation }], {
    deductions: [
      { concrete: sumQuantities([blinding, ...footings]) },
      {
        buriedWall:
          ground.foundationWallLength *
          ground.foundationWallThickness *
          getBuriedWallHeight(settings),
      },
    ],
  });
  return [
    ...digging,
    blinding,
    ...footings,
    backfill,
    createWork('footingSteel', [
      { concrete: sumQuantities(footings), steelRate: FOOTING_STEEL_RATE },
    ]),
    createWork('removeSoil', [
      { surplusSoil: excavation - backfill.quantity, bulking: BULKING_FACTOR },
    ]),
  ];
};

const listGroundFloorWorks = ({ ground }, settings) => {
  const { area: footprint, innerArea } = ground;
  const variant = createWallVariant(
    { material: 'default', thickness: ground.foundationWallThickness },
    settings,
  );
  const height = getFoundationWallHeight(settings);
  return [
    createWork(
      'foundationWall',
      [{ wall: ground.foundationWallLength, height }],
      { variant },
    ),
    createWork('floorFill', [{ innerArea, thickness: FILL_THICKNESS }]),
    createWork('hardcore', [{ innerArea, thickness: HARDCORE_THICKNESS }]),
    createWork('termiteTreatment', [{ footprint }]),
    createWork('dampProofMembrane', [{ footprint }]),
    createWork('groundSlab', [
      { footprint, thickness: settings.groundSlabThickness },
    ]),
    createWork('slabMesh', [{ footprint }]),
  ];
};

export const listGroundworks = (house, settings) => [
  ...listSiteWorks(house),
  ...listFootingWorks(house, settings),
  ...listGroundFloorWorks(house, settings),
];
