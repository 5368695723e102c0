/** The works that follow the shell, in the form of shellWorks.js. */

const INTERIOR_PAINTING = { interiorPaint: 0.0095, skilled: 0.094 };
const PLASTERING = { sand: 0.0184, skilled: 0.08, labourer: 0.1021 };
const POINT_WIRING = { skilled: 0.4, labourer: 0.4 };

export const FIT_OUT_WORKS = {
  joinery: {
    entranceDoors: ['unit', { entranceDoor: 1, skilled: 1, labourer: 0.5 }],
    internalDoors: [
      'unit',
      { internalDoor: 1, lockset: 1, skilled: 0.75, labourer: 0.25 },
    ],
    wideEntranceDoors: [
      'm²',
      { wideEntranceDoor: 1, skilled: 0.53, labourer: 0.26 },
    ],
    wideInternalDoors: [
      'm²',
      { wideInternalDoor: 1, skilled: 0.4, labourer: 0.13 },
    ],
    windows: ['m²', { window: 1, skilled: 0.3, labourer: 0.15 }],
    grilles: ['m²', { grille: 1 }],
    counters: ['m', { counter: 1 }],
    railings: ['m', { railing: 1 }],
  },
  plumbing: {
    waterPipes: ['m', { waterPipe: 1.3, skilled: 0.1, labourer: 0.066 }],
    wastePipes: ['m', { wastePipe: 1.3, skilled: 0.1, labourer: 0.066 }],
    soilPipes: ['m', { soilPipe: 1.3, skilled: 0.1, labourer: 0.25 }],
    wcs: ['unit', { wc: 1, wcFittings: 1, skilled: 1.75, labourer: 1 }],
    basins: ['unit', { basin: 1, basinTap: 1, skilled: 0.63, labourer: 0.63 }],
    showers: ['unit', { showerSet: 1, skilled: 0.5, labourer: 0.5 }],
    sinks: ['unit', { sink: 1, sinkTap: 1, skilled: 0.63, labourer: 0.63 }],
    chambers: ['unit', { chamber: 1 }],
    septicTanks: ['unit', { septicTank: 1, skilled: 2, labourer: 8 }],
    soakPits: ['unit', { soakPit: 1 }],
    waterTanks: [
      'unit',
      { waterTank: 1, tankStand: 1, skilled: 1, labourer: 1 },
    ],
  },
  electrical: {
    lightPoints: [
      'unit',
      { lightingWire: 13.15, conduit: 4.73, lightFitting: 1, ...POINT_WIRING },
    ],
    socketPoints: [
      'unit',
      { socketWire: 18, conduit: 6, socket: 1, ...POINT_WIRING },
    ],
    dedicatedCircuits: [
      'unit',
      { socketWire: 54, conduit: 12, isolator: 1, skilled: 0.6, labourer: 0.6 },
    ],
    distributionBoards: [
      'unit',
      { distributionBoard: 1, skilled: 1, labourer: 1 },
    ],
    earthing: ['unit', { earthRod: 1 }],
    serviceCable: ['m', { serviceCable: 1 }],
  },
  finishes: {
    plaster: ['m²', { cement: 0.086, ...PLASTERING }],
    render: ['m²', { cement: 0.13072, ...PLASTERING }],
    soffitPlaster: [
      'm²',
      { cement: 0.07344, sand: 0.0077, skilled: 0.051, labourer: 0.0809 },
    ],
    boardCeiling: [
      'm²',
      {
        ceilingBoard: 1.1,
        timber: 0.006,
        nails: 0.1,
        skilled: 0.1,
        labourer: 0.1,
      },
    ],
    tileCeiling: ['m²', { ceilingTile: 1.05, skilled: 0.15, labourer: 0.15 }],
    screed: [
      'm²',
      { cement: 0.3344, sand: 0.04708, skilled: 0.052, labourer: 0.088 },
    ],
    floorTrowelling: ['m²', { cement: 0.044, skilled: 0.03 }],
    floorPainting: ['m²', { floorPaint: 0.0125, skilled: 0.05 }],
    floorTiling: [
      'm²',
      {
        floorTile: 1.1,
        tileAdhesive: 5,
        grout: 0.3,
        skilled: 0.08,
        labourer: 0.08,
      },
    ],
    skirting: [
      'm',
      { floorTile: 0.11, tileAdhesive: 0.4, skilled: 0.032, labourer: 0.032 },
    ],
    wallTiling: [
      'm²',
      {
        wallTile: 1.1,
        tileAdhesive: 4,
        grout: 0.3,
        skilled: 0.1,
        labourer: 0.1,
      },
    ],
    facadeTiling: [
      'm²',
      {
        facadeTile: 1.1,
        tileAdhesive: 5,
        grout: 0.4,
        skilled: 0.125,
        labourer: 0.125,
      },
    ],
    wallPainting: ['m²', INTERIOR_PAINTING],
    ceilingPainting: ['m²', INTERIOR_PAINTING],
    facadePainting: [
      'm²',
      { exteriorPaint: 0.012, skilled: 0.06, labourer: 0.03 },
    ],
  },
};
