/** The works of the shell, by lot: `code: [unit, recipe per unit]`. Waste is in the recipe. */
import {
  FOOTING_CONCRETE,
  getFoundationWallRecipe,
  getWallRecipe,
  getWallReinforcementRecipe,
  LEAN_CONCRETE,
} from './wallRecipes.js';

const FRAME_CONCRETE = {
  cement: 7.35,
  sand: 0.525,
  gravel: 0.735,
  mixer: 0.08,
  skilled: 0.24,
  labourer: 3.65,
};
const STEEL = {
  rebar: 1.05,
  bindingWire: 0.015,
  skilled: 0.01,
  labourer: 0.01,
};
const FORMWORK = { timber: 0.013, nails: 0.2, skilled: 0.16, labourer: 0.32 };
const ROOF_TILING = { nails: 0.03, skilled: 0.1, labourer: 0.12 };

export const SHELL_WORKS = {
  sitePrep: {
    clearSite: ['m²', { labourer: 0.017 }],
    stripTopsoil: ['m²', { labourer: 0.124 }],
    setOut: ['m', { timber: 0.002, skilled: 0.03, labourer: 0.03 }],
    siteSetup: ['unit', { siteSetup: 1 }],
    siteWater: ['m³', { water: 1 }],
    removeSoil: ['m³', { labourer: 0.21 }],
  },
  foundations: {
    digTrenches: ['m³', { labourer: 0.75 }],
    digPads: ['m³', { labourer: 0.75 }],
    blinding: ['m³', LEAN_CONCRETE],
    stripFooting: ['m³', FOOTING_CONCRETE],
    padFooting: ['m³', FOOTING_CONCRETE],
    footingSteel: ['kg', STEEL],
    foundationWall: ['m²', getFoundationWallRecipe],
    backfill: ['m³', { labourer: 0.29 }],
    floorFill: ['m³', { fill: 1.25, labourer: 0.23 }],
    hardcore: ['m³', { hardcore: 1.25, labourer: 0.6 }],
    termiteTreatment: ['m²', { termiteTreatment: 1 }],
    dampProofMembrane: ['m²', { polythene: 1.15, labourer: 0.01 }],
    groundSlab: ['m³', FOOTING_CONCRETE],
    slabMesh: ['m²', { rebar: 2.53, skilled: 0.01, labourer: 0.01 }],
  },
  structure: {
    plinthBeam: ['m³', FRAME_CONCRETE],
    columns: ['m³', FRAME_CONCRETE],
    lintels: ['m³', FRAME_CONCRETE],
    ringBeams: ['m³', FRAME_CONCRETE],
    suspendedSlab: ['m³', FRAME_CONCRETE],
    stairs: ['m³', FRAME_CONCRETE],
    columnSteel: ['kg', STEEL],
    beamSteel: ['kg', STEEL],
    slabSteel: ['kg', STEEL],
    frameFormwork: ['m²', FORMWORK],
    slabFormwork: ['m²', FORMWORK],
  },
  masonry: {
    dampProofCourse: ['m', { dampProofCourse: 1 }],
    externalWalls: ['m²', getWallRecipe],
    internalWalls: ['m²', getWallRecipe],
    gables: ['m²', getWallRecipe],
    parapets: ['m²', getWallRecipe],
    wallReinforcement: ['m²', getWallReinforcementRecipe],
    sills: ['m', { sill: 1 }],
    scaffolding: ['m²', { scaffolding: 1 }],
  },
  roofing: {
    wallPlate: [
      'm',
      { timber: 0.0055, strap: 1, skilled: 0.03, labourer: 0.03 },
    ],
    trusses: [
      'm³',
      { timber: 1.1, nails: 15, preservative: 1, skilled: 6, labourer: 6 },
    ],
    purlins: [
      'm',
      { timber: 0.00275, nails: 0.02, skilled: 0.012, labourer: 0.012 },
    ],
    battens: [
      'm',
      { timber: 0.0016, nails: 0.01, skilled: 0.008, labourer: 0.008 },
    ],
    metalSheets: [
      'm²',
      { metalSheet: 1.2, roofScrew: 8, skilled: 0.06, labourer: 0.06 },
    ],
    clayTiles: ['m²', { clayTile: 14.7, ...ROOF_TILING }],
    concreteTiles: ['m²', { concreteTile: 10.5, ...ROOF_TILING }],
    ridgeTiles: [
      'm',
      {
        ridgeTile: 3,
        cement: 0.04,
        sand: 0.006,
        skilled: 0.06,
        labourer: 0.06,
      },
    ],
    flashings: ['m', { metalSheet: 0.5, skilled: 0.03, labourer: 0.03 }],
    fascia: ['m', { timber: 0.006, skilled: 0.05, labourer: 0.05 }],
    gutters: ['m', { gutter: 1.05, skilled: 0.04, labourer: 0.04 }],
    flatRoofing: [
      'm²',
      {
        cement: 0.456,
        sand: 0.0642,
        bitumenMembrane: 1.15,
        skilled: 0.12,
        labourer: 0.1692,
      },
    ],
    downpipes: ['m', { soilPipe: 1.3, skilled: 0.05, labourer: 0.05 }],
  },
};
