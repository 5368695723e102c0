/**
 * The furniture models, with sizes in metres. At rotation 0 a piece has its
 * back towards -y. `access` is the free depth that automatic placement leaves
 * in front of it. A moved piece takes nearby `companionModel` pieces with it.
 */
const defineModel = (width, depth, height, access, companionModel = null) => ({
  width,
  depth,
  height,
  access,
  companionModel,
});

export const FURNITURE_MODELS = {
  doubleBed: defineModel(1.6, 2.05, 0.9, 0.55, 'nightstand'),
  singleBed: defineModel(0.95, 2, 0.9, 0.3, 'nightstand'),
  nightstand: defineModel(0.42, 0.38, 0.85, 1.2),
  wardrobe: defineModel(1.5, 0.58, 2.1, 0.6),
  narrowWardrobe: defineModel(1, 0.58, 2.1, 0.55),
  sofa: defineModel(2.1, 0.9, 0.82, 0.35),
  armchair: defineModel(0.82, 0.82, 0.82, 0.3),
  coffeeTable: defineModel(1, 0.55, 0.42, 0.4),
  sideTable: defineModel(0.55, 0.55, 0.55, 0),
  tvUnit: defineModel(1.5, 0.4, 1.2, 0.6),
  diningTable: defineModel(1.5, 0.85, 0.75, 0, 'chair'),
  chair: defineModel(0.44, 0.46, 0.86, 0),
  desk: defineModel(1.2, 0.6, 0.75, 0, 'chair'),
  bookcase: defineModel(0.9, 0.32, 1.85, 0.55),
  counter: defineModel(0.6, 0.6, 0.9, 0),
  sinkUnit: defineModel(1, 0.6, 0.9, 0.8),
  cooker: defineModel(0.6, 0.6, 0.9, 0.8),
  fridge: defineModel(0.64, 0.64, 1.8, 0.7),
  toilet: defineModel(0.4, 0.68, 0.8, 0.5),
  basin: defineModel(0.56, 0.44, 0.86, 0.55),
  shower: defineModel(0.8, 0.8, 2, 0.5),
  bathtub: defineModel(1.7, 0.75, 0.58, 0),
  plant: defineModel(0.46, 0.46, 1.15, 0),
};

export const isKnownModel = model =>
  Object.keys(FURNITURE_MODELS).includes(model);

export const getFurnitureName = (piece, t) =>
  t(`viewer:furniture.models.${piece.model}`);
