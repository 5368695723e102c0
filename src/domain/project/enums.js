export const PROJECT_KINDS = ['plan', 'quick'];
export const UNIT_SYSTEMS = ['metric', 'imperial'];
export const ROOM_TYPES = [
  'living',
  'bedroom',
  'kitchen',
  'bath',
  'wc',
  'corridor',
  'other',
];
export const FINISH_LEVELS = ['basic', 'standard', 'premium'];
export const OPENING_TYPES = ['door', 'window', 'passage'];
export const ROOF_TYPES = ['flat', 'gable', 'hip'];
export const RIDGE_DIRECTIONS = ['lengthwise', 'crosswise'];
export const PRICE_SOURCES = ['default', 'scaled', 'user'];
export const PRICE_UNITS = ['m', 'm²', 'm³', 'kg', 'bag', 'unit', 'day'];

export const WALL_SYSTEMS = [
  'sandcreteBlock',
  'hollowBlock',
  'reinforcedBlock',
  'clayBrick',
];

/** `default` follows the project's wall system. `open` bounds a room and has no body. */
export const WALL_MATERIALS = ['default', ...WALL_SYSTEMS, 'open'];

export const FINISH_SURFACES = ['floor', 'wall', 'ceiling', 'facade'];
export const FINISH_KINDS = ['render', 'paint', 'tile'];

export const LOTS = [
  'sitePrep',
  'foundations',
  'structure',
  'masonry',
  'roofing',
  'joinery',
  'plumbing',
  'electrical',
  'finishes',
];
