/**
 * A measured work. Its quantity is computed from its working, so the two cannot
 * disagree. A term is a product of named measures, `{ wall: 42, height: 3 }`;
 * measures.js gives the unit of each name.
 */
import { groupBy, sumBy } from '../../geometry/collections.js';
import { WORKS } from '../catalog/works.js';
import { createLineId } from '../lines.js';

const MIN_QUANTITY = 1e-6;
const THICKNESS_STEP_MM = 5;

export const evaluateTerm = term =>
  Object.values(term).reduce((product, value) => product * value, 1);

const isPositiveTerm = term => evaluateTerm(term) > MIN_QUANTITY;

/** `materialFraction` is the part of the quantity that takes the recipe's materials. */
export const createWork = (
  code,
  allTerms,
  {
    deductions: allDeductions = [],
    variant = null,
    finishLevel = null,
    materialFraction = 1,
  } = {},
) => {
  const terms = allTerms.filter(isPositiveTerm);
  const deductions = allDeductions.filter(isPositiveTerm);
  return {
    code,
    variant,
    finishLevel,
    terms,
    deductions,
    materialFraction,
    quantity: Math.max(
      0,
      sumBy(terms, evaluateTerm) - sumBy(deductions, evaluateTerm),
    ),
  };
};

export const sumQuantities = works => sumBy(works, work => work.quantity);

/** Walls whose thicknesses differ by a millimetre or two, as imported ones do, share a line. */
export const createWallVariant = ({ material, thickness }, { wallSystem }) => ({
  material:
    material === 'default' || material === 'open' ? wallSystem : material,
  thicknessMm:
    Math.round((thickness * 1000) / THICKNESS_STEP_MM) * THICKNESS_STEP_MM,
});

/** Adds up the terms that differ only in the value of their first measure. */
const mergeTerms = terms => {
  const getTermKey = term =>
    `${Object.keys(term)}:${Object.values(term).slice(1)}`;
  return Array.from(groupBy(terms, getTermKey).values(), similarTerms => {
    const [firstName] = Object.keys(similarTerms[0]);
    return {
      ...similarTerms[0],
      [firstName]: sumBy(similarTerms, term => term[firstName]),
    };
  });
};

/** Returns one work for each line id, with its `id`, `lot` and `unit`. */
export const mergeWorks = works => {
  const worksById = groupBy(
    works.filter(work => work.quantity > MIN_QUANTITY),
    work => createLineId('labour', WORKS[work.code].lot, work),
  );
  return Array.from(worksById, ([id, parts]) => {
    const { lot, unit } = WORKS[parts[0].code];
    const quantity = sumQuantities(parts);
    return {
      ...parts[0],
      id,
      lot,
      unit,
      quantity,
      terms: mergeTerms(parts.flatMap(part => part.terms)),
      deductions: mergeTerms(parts.flatMap(part => part.deductions)),
      materialFraction:
        sumBy(parts, part => part.quantity * part.materialFraction) / quantity,
    };
  });
};
