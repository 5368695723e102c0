/** What each work consumes, once the user's changes to its line are applied. */
import { createDependencyCache } from '../building/memoize.js';
import { groupBy, indexById, sumBy } from '../geometry/collections.js';
import { ITEM_CODES, ITEMS } from './catalog/items.js';
import { listWorkMaterials } from './catalog/works.js';
import { createCatalogComparator, createLineId } from './lines.js';
import { roundQuantity, roundUpToStep } from './rounding.js';
import { getEstimateSettings } from './settings.js';
import { inheritOverrides } from './sharedOverrides.js';
import { getWorks } from './takeoff/getWorks.js';

const compareMaterials = createCatalogComparator(ITEM_CODES);

/** Returns the quantity of `work` for which materials are bought. */
const getSuppliedQuantity = (work, overrides) => {
  if (overrides.isDeleted || overrides.includesMaterials) {
    return 0;
  }
  // A quantity in another unit, such as a lump sum, says nothing about the materials.
  const typedQuantity = overrides.unit ? undefined : overrides.quantity;
  return (
    (typedQuantity ?? roundQuantity(work.quantity, work.unit)) *
    work.materialFraction
  );
};

const computeMaterialUses = project => {
  const settings = getEstimateSettings(project);
  const linesById = indexById(project.estimateLines);
  return getWorks(project).flatMap(work => {
    const { lot, finishLevel } = work;
    const workQuantity = getSuppliedQuantity(
      work,
      linesById.get(work.id)?.overrides ??
        inheritOverrides({ ...work, kind: 'labour' }, project.estimateLines),
    );
    const materials = workQuantity > 0 ? listWorkMaterials(work, settings) : [];
    return materials.map(({ code, amount }) => ({
      lineId: createLineId('material', lot, { code, finishLevel }),
      code,
      work,
      workQuantity,
      amount,
      quantity: workQuantity * amount,
    }));
  });
};

const getCachedUses = createDependencyCache();

/** Returns `{ lineId, code, work, workQuantity, amount, quantity }` for each material of each work. */
export const listMaterialUses = project =>
  getCachedUses(project.estimateLines, [getWorks(project)], () =>
    computeMaterialUses(project),
  );

/** Things that are counted, such as blocks, come whole. */
export const roundItemQuantity = (quantity, code) => {
  const { unit, isDivisible } = ITEMS[code];
  return unit === 'unit' && !isDivisible
    ? roundUpToStep(quantity, 1)
    : roundQuantity(quantity, unit);
};

/** Returns the uses added up by lot, item and finish level. */
export const sumMaterialUses = project =>
  Array.from(
    groupBy(listMaterialUses(project), use => use.lineId),
    ([id, uses]) => {
      const [{ code, work }] = uses;
      return {
        id,
        code,
        variant: null,
        finishLevel: work.finishLevel,
        lot: work.lot,
        unit: ITEMS[code].unit,
        quantity: roundItemQuantity(
          sumBy(uses, use => use.quantity),
          code,
        ),
      };
    },
  ).sort(compareMaterials);
