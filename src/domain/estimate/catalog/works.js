/** Every work that can be measured. Descriptions are `catalog:works.<code>`. */
import { REFERENCE_BAG_KG } from '../settings.js';
import { FIT_OUT_WORKS } from './fitOutWorks.js';
import { isWage } from './items.js';
import { SHELL_WORKS } from './shellWorks.js';

/** Works by code, in the order in which they are built. */
export const WORKS = Object.fromEntries(
  Object.entries({ ...SHELL_WORKS, ...FIT_OUT_WORKS }).flatMap(([lot, works]) =>
    Object.entries(works).map(([code, [unit, recipe]]) => [
      code,
      { lot, unit, recipe },
    ]),
  ),
);

export const WORK_CODES = Object.keys(WORKS);

export const needsVariant = code => typeof WORKS[code].recipe === 'function';

const splitRecipe = ({ code, variant }) => {
  const { recipe } = WORKS[code];
  const parts = Object.entries(
    needsVariant(code) ? recipe(variant) : recipe,
  ).map(([itemCode, amount]) => ({ code: itemCode, amount }));
  return {
    wages: parts.filter(part => isWage(part.code)),
    materials: parts.filter(part => !isWage(part.code)),
  };
};

const recipesByKey = new Map();

const getRecipe = work => {
  const { code, variant } = work;
  const key = variant
    ? `${code}:${variant.material}:${variant.thicknessMm}`
    : code;
  if (!recipesByKey.has(key)) {
    recipesByKey.set(key, splitRecipe(work));
  }
  return recipesByKey.get(key);
};

export const hasMaterials = work => getRecipe(work).materials.length > 0;

/** Returns `{ code, amount }` for the days of each wage in one unit of `work`. */
export const listWorkWages = work => getRecipe(work).wages;

/** Returns `{ code, amount }` for each material in one unit of `work`. */
export const listWorkMaterials = (work, { cementBagKg }) =>
  getRecipe(work).materials.map(({ code, amount }) => ({
    code,
    amount:
      code === 'cement' ? (amount * REFERENCE_BAG_KG) / cementBagKg : amount,
  }));
