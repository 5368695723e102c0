/** Recipes per m² of wall, by wall system and thickness. */
import { maxBy } from '../../geometry/collections.js';

const BREAKAGE_FACTOR = 1.05;
const BRICKS_PER_CUBIC_METRE = 494;

// A wall drawn up to this much thicker than the thickest block is still one leaf.
const LEAF_TOLERANCE_MM = 50;

const SANDCRETE = {
  codePrefix: 'sandcrete',
  sizesMm: [100, 150, 225],
  countPerArea: 10,
  mortarFraction: 0.02 / 0.15,
};

const HOLLOW = {
  codePrefix: 'hollow',
  sizesMm: [100, 150, 200],
  countPerArea: 12.5,
  mortarFraction: 0.015 / 0.15,
};

const MORTAR_BAGS = { '1:4': 7.6, '1:5': 6.2, '1:6': 5 };

/** 1:2:4 concrete placed at ground level, per m³, with 5% spillage. */
export const FOOTING_CONCRETE = {
  cement: 6.72,
  sand: 0.46725,
  gravel: 0.9345,
  mixer: 0.07,
  skilled: 0.1,
  labourer: 2.33,
};

/** 1:4:8. */
export const LEAN_CONCRETE = {
  ...FOOTING_CONCRETE,
  cement: 3.57,
  sand: 0.4935,
};

const createMortar = mix => ({
  cement: MORTAR_BAGS[mix],
  sand: 1.07,
  labourer: 0.82,
});

const LAYING_DAY = { skilled: 1, labourer: 1 };

/** Adds up `[recipe, multiplier]` pairs, to four decimals. */
const combineRecipes = parts => {
  const combined = {};
  parts.forEach(([recipe, multiplier]) =>
    Object.entries(recipe).forEach(([code, amount]) => {
      combined[code] = Number(
        ((combined[code] ?? 0) + amount * multiplier).toFixed(4),
      );
    }),
  );
  return combined;
};

const createBrickRecipe = thicknessMm => {
  const thickness = thicknessMm / 1000;
  return combineRecipes([
    [{ brick: BRICKS_PER_CUBIC_METRE * thickness }, BREAKAGE_FACTOR],
    [createMortar(thicknessMm < 175 ? '1:4' : '1:6'), 0.25 * thickness],
    // A pair lays 11.2 m² of 115 mm wall a day.
    [LAYING_DAY, thicknessMm / 115 / 11.2],
  ]);
};

const createBlockRecipe = (system, thicknessMm) => {
  const leafCount = Math.ceil(
    thicknessMm / (Math.max(...system.sizesMm) + LEAF_TOLERANCE_MM),
  );
  const sizeMm = maxBy(
    system.sizesMm,
    size => -Math.abs(size - thicknessMm / leafCount),
  );
  const isThinSandcrete = system === SANDCRETE && thicknessMm < 190;
  return combineRecipes([
    [
      { [system.codePrefix + sizeMm]: system.countPerArea * leafCount },
      BREAKAGE_FACTOR,
    ],
    [
      createMortar(isThinSandcrete ? '1:6' : '1:5'),
      (system.mortarFraction * thicknessMm) / 1000,
    ],
    // A pair lays 10 m² of 150 mm blocks a day, and fewer of heavier ones.
    [LAYING_DAY, leafCount * (0.085 + sizeMm / 10_000)],
  ]);
};

export const getWallRecipe = ({ material, thicknessMm }) => {
  if (material === 'clayBrick') {
    return createBrickRecipe(thicknessMm);
  }
  const system = material === 'sandcreteBlock' ? SANDCRETE : HOLLOW;
  return createBlockRecipe(system, thicknessMm);
};

/** Below the floor, block cells are filled with lean concrete: 0.08 m³ in a 225 mm wall. */
export const getFoundationWallRecipe = variant =>
  variant.material === 'clayBrick'
    ? getWallRecipe(variant)
    : combineRecipes([
        [getWallRecipe(variant), 1],
        [LEAN_CONCRETE, (0.08 * variant.thicknessMm) / 225],
      ]);

export const getWallReinforcementRecipe = ({ thicknessMm }) =>
  combineRecipes([
    [{ rebar: 3.5175, bindingWire: 0.05025 }, 1],
    [LAYING_DAY, 0.0335],
    [
      { cement: 0.53, sand: 0.022, skilled: 0.03, labourer: 0.05 },
      thicknessMm / 100,
    ],
  ]);
