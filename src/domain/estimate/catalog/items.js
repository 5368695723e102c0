/**
 * The default price list, in a neutral unit where a 50 kg bag of cement is 10.
 * docs/estimating.md gives the sources. Names are `catalog:items.<code>`.
 */

/**
 * A pack is a way in which an item is quoted or sold; `size` is in the item's
 * unit. The materials list counts in the `isShopDefault` pack until the user
 * quotes another, and never in an `isQuoteOnly` one.
 */
const createPack = (name, size, flags) => ({ name, size, ...flags });

const createShopPack = (name, size) =>
  createPack(name, size, { isShopDefault: true, isAdjustable: true });

const createBarPack = (diameterMm, length, flags) =>
  createPack(
    `bar${diameterMm}x${length}`,
    (diameterMm ** 2 / 162) * length,
    flags,
  );

const createBulkPacks = tonnesPerCubicMetre => [
  createPack('lorry', 10, { isAdjustable: true }),
  createPack('tonne', 1 / tonnesPerCubicMetre),
];

const REBAR_PACKS = [
  createPack('tonne', 1000, { isQuoteOnly: true }),
  createBarPack(8, 12),
  createBarPack(10, 12, { isShopDefault: true }),
  createBarPack(12, 12),
  createBarPack(10, 6),
  createBarPack(12, 6),
];

const SAND = { packs: createBulkPacks(1.57), shopStep: 0.5 };
const STONE = { packs: createBulkPacks(1.5), shopStep: 0.5 };
const BLOCK = { unitName: 'block' };
const TILE = { packs: [createShopPack('box', 1.44)] };
const PIPE = { packs: [createShopPack('length', 4)] };
const CABLE = { packs: [createShopPack('roll', 100)] };
const PAINT = {
  unitName: 'bucket',
  isDivisible: true,
  packs: [createPack('tin', 0.2)],
};

const createItem = (unit, basePrice, fields) => ({
  unit,
  basePrice,
  packs: [],
  shopStep: 1,
  ...fields,
});

const ITEMS_BY_GROUP = {
  wages: {
    skilled: createItem('day', 20),
    labourer: createItem('day', 14),
  },
  concrete: {
    cement: createItem('bag', 10),
    sand: createItem('m³', 26, SAND),
    gravel: createItem('m³', 42, STONE),
    rebar: createItem('kg', 1.3, { packs: REBAR_PACKS }),
    bindingWire: createItem('kg', 3.9),
    fill: createItem('m³', 15, SAND),
    hardcore: createItem('m³', 16, STONE),
    polythene: createItem('m²', 0.3),
  },
  walling: {
    sandcrete100: createItem('unit', 0.75, BLOCK),
    sandcrete150: createItem('unit', 0.89, BLOCK),
    sandcrete225: createItem('unit', 0.93, BLOCK),
    hollow100: createItem('unit', 0.6, BLOCK),
    hollow150: createItem('unit', 0.71, BLOCK),
    hollow200: createItem('unit', 0.8, BLOCK),
    brick: createItem('unit', 0.16, {
      unitName: 'brick',
      packs: [createPack('thousand', 1000, { isQuoteOnly: true })],
    }),
    dampProofCourse: createItem('m', 0.5),
    sill: createItem('m', 3),
  },
  roofing: {
    timber: createItem('m³', 450, {
      packs: [createPack('plank', 0.03)],
      shopStep: 0.1,
    }),
    nails: createItem('kg', 3.9),
    preservative: createItem('unit', 25, { isDivisible: true }),
    strap: createItem('unit', 0.5),
    metalSheet: createItem('m²', 9.7, {
      packs: [createShopPack('sheet', 2.4)],
    }),
    roofScrew: createItem('unit', 0.1, {
      packs: [createShopPack('box', 100)],
    }),
    clayTile: createItem('unit', 1.3, { unitName: 'tile' }),
    concreteTile: createItem('unit', 1.4, { unitName: 'tile' }),
    ridgeTile: createItem('unit', 2.5, { unitName: 'tile' }),
    gutter: createItem('m', 11, PIPE),
    bitumenMembrane: createItem('m²', 11, {
      packs: [createShopPack('roll', 10)],
    }),
  },
  joinery: {
    entranceDoor: createItem('unit', 320),
    internalDoor: createItem('unit', 170),
    wideEntranceDoor: createItem('m²', 170, { shopStep: 0.1 }),
    wideInternalDoor: createItem('m²', 100, { shopStep: 0.1 }),
    lockset: createItem('unit', 15),
    window: createItem('m²', 75, { shopStep: 0.1 }),
    grille: createItem('m²', 35, { shopStep: 0.1 }),
    counter: createItem('m', 100, { shopStep: 0.1 }),
    railing: createItem('m', 60, { shopStep: 0.1 }),
  },
  plumbing: {
    waterPipe: createItem('m', 1.3, PIPE),
    wastePipe: createItem('m', 2.1, PIPE),
    soilPipe: createItem('m', 2.9, PIPE),
    wc: createItem('unit', 67),
    wcFittings: createItem('unit', 10),
    basin: createItem('unit', 32),
    basinTap: createItem('unit', 10),
    showerSet: createItem('unit', 50),
    sink: createItem('unit', 49),
    sinkTap: createItem('unit', 15),
    chamber: createItem('unit', 50),
    septicTank: createItem('unit', 570),
    waterTank: createItem('unit', 130),
    tankStand: createItem('unit', 150),
  },
  electrical: {
    lightingWire: createItem('m', 0.33, CABLE),
    socketWire: createItem('m', 0.53, CABLE),
    conduit: createItem('m', 0.46, { packs: [createShopPack('length', 3)] }),
    lightFitting: createItem('unit', 10),
    socket: createItem('unit', 4),
    isolator: createItem('unit', 10),
    distributionBoard: createItem('unit', 150),
    earthRod: createItem('unit', 50),
    serviceCable: createItem('m', 6),
  },
  finishes: {
    floorTile: createItem('m²', 7.4, TILE),
    wallTile: createItem('m²', 7.4, TILE),
    facadeTile: createItem('m²', 10, TILE),
    tileAdhesive: createItem('kg', 0.15, {
      packs: [createShopPack('bag', 25)],
    }),
    grout: createItem('kg', 1),
    ceilingBoard: createItem('m²', 5.7, {
      packs: [createShopPack('board', 2.88)],
    }),
    ceilingTile: createItem('m²', 13),
    interiorPaint: createItem('unit', 70, PAINT),
    exteriorPaint: createItem('unit', 70, PAINT),
    floorPaint: createItem('unit', 120, PAINT),
  },
  services: {
    siteSetup: createItem('unit', 400),
    water: createItem('m³', 4, {
      packs: [createPack('lorry', 10, { isAdjustable: true })],
    }),
    mixer: createItem('day', 40),
    termiteTreatment: createItem('m²', 1),
    scaffolding: createItem('m²', 0.7),
    soakPit: createItem('unit', 730),
  },
};

/** Items by code, in display order. */
export const ITEMS = Object.fromEntries(
  Object.entries(ITEMS_BY_GROUP).flatMap(([group, items]) =>
    Object.entries(items).map(([code, item]) => [code, { ...item, group }]),
  ),
);

export const ITEM_CODES = Object.keys(ITEMS);

export const isWage = code => ITEMS[code].group === 'wages';

export const isSoldInShops = code =>
  !isWage(code) && ITEMS[code].group !== 'services';

/** The size of a tonne of cement depends on the project's bag weight. */
export const listPacks = (code, { cementBagKg }) =>
  code === 'cement'
    ? [createPack('tonne', 1000 / cementBagKg, { isQuoteOnly: true })]
    : ITEMS[code].packs;
