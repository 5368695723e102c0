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

const listRecipeParts = ({ code, variant }) => {
  const { recipe } = WORKS[code];
  return Object.entries(
    typeof recipe === 'function' ? recipe(variant) : recipe,
  ).map(([itemCode, amount]) => ({ code: itemCode, amount }));
};

export const needsVariant = code => typeof WORKS[code].recipe === 'function';

export const hasMaterials = work =>
  listRecipeParts(work).some(({ code }) => !isWage(code));

/** Returns `{ code, amount }` for the days of each wage in one unit of `work`. */
export const listWorkWages = work =>
  listRecipeParts(work).filter(({ code }) => isWage(code));

/** Returns `{ code, amount }` for each material in one unit of `work`. */
export const listWorkMaterials = (work, { cementBagKg }) =>
  listRecipeParts(work)
    .filter(({ code }) => !isWage(code))
    .map(({ code, amount }) => ({
      code,
      amount:
        code === 'cement' ? (amount * REFERENCE_BAG_KG) / cementBagKg : amount,
    }));
