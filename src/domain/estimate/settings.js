/** The way of building and the mark-ups. A project stores only the values that were changed. */

export const ROOF_COVERINGS = ['metalSheet', 'clayTile', 'concreteTile'];
export const DRAINAGE_TYPES = ['septicTank', 'sewer'];
export const CEMENT_BAG_WEIGHTS = [25, 40, 42.5, 50];

/** Recipes and the base price of cement are for bags of this weight. */
export const REFERENCE_BAG_KG = 50;

export const DEFAULT_METHOD = {
  wallSystem: 'sandcreteBlock',
  roofCovering: 'metalSheet',
  trenchWidth: 0.6,
  trenchDepth: 0.75,
  footingThickness: 0.2,
  groundSlabThickness: 0.1,
  upperSlabThickness: 0.15,
  columnSpacing: 4.5,
  cementBagKg: REFERENCE_BAG_KG,
  drainage: 'septicTank',
  dwellingCount: 1,
};

/** These are null until the user adds them. */
export const OPTIONAL_SETTINGS = ['budget', 'marginPct', 'taxPct'];

const DEFAULT_SETTINGS = {
  ...DEFAULT_METHOD,
  marginPct: null,
  taxPct: null,
  budget: null,
  priceFactor: null,
  referenceCode: null,
};

export const SIZE_RANGES = {
  trenchWidth: { min: 0.3, max: 1.5 },
  trenchDepth: { min: 0.45, max: 3 },
  footingThickness: { min: 0.1, max: 0.4 },
  groundSlabThickness: { min: 0.05, max: 0.3 },
  upperSlabThickness: { min: 0.1, max: 0.3 },
  columnSpacing: { min: 2, max: 6 },
};

export const SETTING_RANGES = {
  ...SIZE_RANGES,
  dwellingCount: { min: 1, max: 200 },
  marginPct: { min: 0, max: 100 },
  taxPct: { min: 0, max: 50 },
  budget: { min: 1, max: 1e14 },
};

export const ITEM_PRICE_RANGE = { min: 0, max: 1e9 };
export const CALIBRATION_PRICE_RANGE = { ...ITEM_PRICE_RANGE, min: 0.01 };
export const LINE_PRICE_RANGE = { min: 0, max: 1e11 };
export const LINE_QUANTITY_RANGE = { min: 0, max: 1e6 };
export const PACK_SIZE_RANGE = { min: 0.1, max: 5000 };
export const QUICK_ROOM_AREA_RANGE = { min: 1, max: 500 };
export const MAX_LINE_TOTAL = 1e12;
export const MAX_DESCRIPTION_LENGTH = 200;
export const MAX_QUICK_ROOM_COUNT = 200;

export const getEstimateSettings = project => ({
  ...DEFAULT_SETTINGS,
  ...project.estimateSettings,
});
