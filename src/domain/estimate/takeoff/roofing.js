/** The roof's timber, covering and rainwater goods. A flat roof's slab is in the structure. */
import { PLINTH_HEIGHT } from './allowances.js';
import { createWork } from './work.js';

const AREA_PER_DOWNPIPE = 40;
const MIN_DOWNPIPE_COUNT = 2;
const MEMBRANE_UPSTAND = 0.3;

// Rates are per m² of slope. Tiles weigh about ten times more than sheets, and need more timber.
const TILE_FRAME = {
  trussRate: 0.02,
  supportCode: 'battens',
  supportRate: 3.1,
  ridgeCode: 'ridgeTiles',
};

const COVERINGS = {
  metalSheet: {
    code: 'metalSheets',
    trussRate: 0.012,
    supportCode: 'purlins',
    supportRate: 1.3,
    ridgeCode: 'flashings',
  },
  clayTile: { code: 'clayTiles', ...TILE_FRAME },
  concreteTile: { code: 'concreteTiles', ...TILE_FRAME },
};

const listPitchedRoofWorks = (roof, covering) => {
  const { slopeArea: roofSlope } = roof;
  const { ridge, hip, valley, abutment, eave, verge } = roof.edgeLengths;
  return [
    createWork('wallPlate', [{ wall: roof.wallPlateLength }]),
    createWork('trusses', [{ roofSlope, volumeRate: covering.trussRate }]),
    createWork(covering.supportCode, [
      { roofSlope, lengthRate: covering.supportRate },
    ]),
    createWork(covering.code, [{ roofSlope }]),
    createWork(covering.ridgeCode, [{ ridge: ridge + hip }]),
    createWork('flashings', [{ valley }, { abutment }]),
    createWork('fascia', [{ eaves: eave }, { verge }]),
    createWork('gutters', [{ eaves: eave }]),
  ];
};

const listFlatRoofWorks = roof => [
  createWork('flatRoofing', [
    { roofSlab: roof.planArea },
    { parapetEdge: roof.parapetLength, height: MEMBRANE_UPSTAND },
  ]),
];

export const listRoofingWorks = ({ roof, height }, { roofCovering }) => {
  if (roof.planArea === 0) {
    return [];
  }
  const downpipes = Math.max(
    MIN_DOWNPIPE_COUNT,
    Math.ceil(roof.planArea / AREA_PER_DOWNPIPE),
  );
  return [
    ...(roof.isFlat
      ? listFlatRoofWorks(roof)
      : listPitchedRoofWorks(roof, COVERINGS[roofCovering])),
    createWork('downpipes', [{ downpipes, height: height + PLINTH_HEIGHT }]),
  ];
};
