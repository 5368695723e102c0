/**
 * What each kind of room is furnished with. A recipe is a list of steps. A step
 * places the first of its `groups` that fits, where the sum of its weighted
 * preferences (see preferences.js) is greatest.
 */
import { getBounds } from '../geometry/bounds.js';
import { FURNITURE_MODELS } from './catalog.js';
import { getFurnitureOutline } from './symbols.js';

/** `gap` is the distance from the back of the group to the part. */
const createPart = (model, x = 0, gap = 0, rotation = 0) => ({
  model,
  x,
  y: gap + FURNITURE_MODELS[model].depth / 2,
  rotation,
});

/** Centres `parts` on their bounds. `margin` is kept free at both sides, or all round a free-standing group. */
const createGroup = (parts, options = {}) => {
  const { minX, minY, maxX, maxY } = getBounds(
    parts.flatMap(getFurnitureOutline),
  );
  return {
    parts: parts.map(part => ({
      ...part,
      x: part.x - (minX + maxX) / 2,
      y: part.y - (minY + maxY) / 2,
    })),
    width: maxX - minX,
    depth: maxY - minY,
    margin: 0,
    minRoomArea: 0,
    isFreeStanding: false,
    ...options,
  };
};

const createSingle = (model, options) =>
  createGroup([createPart(model)], options);

/** Returns `model` with `sideModel` on both sides, on either side, and alone. */
const createFlankedGroups = (model, sideModel, gap, options) => {
  const x =
    (FURNITURE_MODELS[model].width + FURNITURE_MODELS[sideModel].width) / 2 +
    gap;
  return [[-x, x], [-x], [x], []].map(offsets =>
    createGroup(
      [createPart(model), ...offsets.map(each => createPart(sideModel, each))],
      options,
    ),
  );
};

const ESSENTIAL_STEP_KEYS = [
  'bed',
  'wardrobe',
  'sinkUnit',
  'cooker',
  'fridge',
  'shower',
  'toilet',
  'basin',
];

const createStep = (key, weights, groups, minScore = -Infinity) => ({
  key,
  weights: Object.entries(weights),
  groups,
  minScore,
  isEssential: ESSENTIAL_STEP_KEYS.includes(key),
});

const BED = createStep('bed', { centered: 2, window: -1.2, nearDoor: -1 }, [
  ...createFlankedGroups('doubleBed', 'nightstand', 0.04, { minRoomArea: 9 }),
  ...createFlankedGroups('singleBed', 'nightstand', 0.04).slice(1),
]);

const CORNER_BED = createStep(
  'bed',
  { corner: 2, window: -0.5, nearDoor: -2, route: -1 },
  createFlankedGroups('singleBed', 'nightstand', 0.04).slice(1),
);

const STUDIO_BED = { ...CORNER_BED, groups: BED.groups.slice(1) };

const WARDROBE = createStep('wardrobe', { corner: 2, nearDoor: 0.5 }, [
  createSingle('wardrobe'),
  createSingle('narrowWardrobe'),
]);

const DESK = createStep('desk', { window: 1, corner: 0.5 }, [
  createGroup([createPart('desk'), createPart('chair', 0, 0.62, 180)], {
    margin: 0.05,
  }),
]);

const SOFA = createStep('sofa', { centered: 2, route: -1, nearDoor: -1 }, [
  createGroup([createPart('sofa'), createPart('coffeeTable', 0, 1.3)], {
    margin: 0.1,
  }),
  createSingle('sofa'),
]);

const TV_UNIT = createStep(
  'tvUnit',
  { facingSofa: 4, centered: 0.2 },
  [createSingle('tvUnit', { margin: 0.05 })],
  0.1,
);

const ARMCHAIR = createStep(
  'armchair',
  { nearSofa: 3, facingSofa: 2, route: -2 },
  [createSingle('armchair', { margin: 0.2, minRoomArea: 16 })],
  1.5,
);

const DINING_SET = createStep('diningSet', { centered: 2, route: -0.6 }, [
  createGroup(
    [
      createPart('diningTable', 0, 0.47),
      ...[-0.36, 0.36].flatMap(x => [
        createPart('chair', x),
        createPart('chair', x, 1.33, 180),
      ]),
    ],
    { isFreeStanding: true, margin: 0.35 },
  ),
]);

const BOOKCASE = createStep(
  'bookcase',
  { corner: 1, adjacent: -1, nearDoor: -1, route: -1 },
  [createSingle('bookcase')],
);

const SECOND_BOOKCASE = createStep(
  'bookcase2',
  { adjacent: 1, route: -1 },
  BOOKCASE.groups,
);

const PLANT = createStep(
  'plant',
  { corner: 2, nearDoor: -0.5, route: -2 },
  [createGroup([createPart('plant')], { margin: 0.08, minRoomArea: 6 })],
  1,
);

const OUTDOOR_SEATS = createStep('seats', { window: 1, centered: 1 }, [
  createFlankedGroups('sideTable', 'chair', 0.1, { margin: 0.15 })[0],
]);

const createCounterStep = key =>
  createStep(
    key,
    { adjacent: 2, corner: 0.5, route: -2 },
    [createSingle('counter')],
    2,
  );

const TOILET = createStep('toilet', { nearDoor: -2, corner: 0.3 }, [
  createSingle('toilet', { margin: 0.18 }),
  createSingle('toilet', { margin: 0.05 }),
]);

const BASIN = createStep('basin', { nearDoor: 1, window: -1 }, [
  createSingle('basin', { margin: 0.08 }),
  createSingle('basin'),
]);

const RECIPES = {
  bedroom: [BED, WARDROBE],
  smallBedroom: [CORNER_BED, WARDROBE, DESK],
  studioRoom: [STUDIO_BED, WARDROBE, SOFA, PLANT],
  living: [SOFA, TV_UNIT, DINING_SET, ARMCHAIR, PLANT],
  lounge: [SOFA, TV_UNIT, ARMCHAIR, BOOKCASE, PLANT],
  dining: [DINING_SET, PLANT],
  study: [DESK, BOOKCASE, SECOND_BOOKCASE, PLANT],
  store: [BOOKCASE, SECOND_BOOKCASE],
  kitchen: [
    createStep(
      'sinkUnit',
      { window: 3, corner: 2, nearDoor: -1 },
      createFlankedGroups('sinkUnit', 'counter', 0),
    ),
    createStep(
      'cooker',
      { adjacent: 2, window: -1.5, route: -1 },
      createFlankedGroups('cooker', 'counter', 0).slice(1),
    ),
    createStep('fridge', { corner: 1, adjacent: 1.2, route: -1 }, [
      createSingle('fridge'),
    ]),
    ...['counter', 'counter2'].map(createCounterStep),
  ],
  bath: [
    createStep('shower', { corner: 3, nearDoor: -2 }, [
      createSingle('bathtub', { minRoomArea: 5.6 }),
      createSingle('shower', { minRoomArea: 2.2 }),
    ]),
    TOILET,
    BASIN,
  ],
  wc: [TOILET, BASIN],
  outdoor: [OUTDOOR_SEATS, PLANT],
  corridor: [],
  other: [],
};

// A template's room name selects its recipe only while the room keeps the template's type.
const NAMED_RECIPE_TYPES = {
  studioRoom: 'bedroom',
  dining: 'living',
  study: 'other',
  store: 'other',
};

const MIN_DOUBLE_BEDROOM_AREA = 11.2;

const isDiningRoom = room =>
  room.nameKey === 'dining' && room.type === 'living';

export const getRecipe = (level, room) => {
  if (NAMED_RECIPE_TYPES[room.nameKey] === room.type) {
    return RECIPES[room.nameKey];
  }
  if (room.isOutdoor && room.type === 'other') {
    return RECIPES.outdoor;
  }
  if (room.type === 'bedroom' && room.area < MIN_DOUBLE_BEDROOM_AREA) {
    return RECIPES.smallBedroom;
  }
  if (room.type === 'living' && level.rooms.some(isDiningRoom)) {
    return RECIPES.lounge;
  }
  return RECIPES[room.type];
};
