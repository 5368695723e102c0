/**
 * A finish level and the foundation wall's thickness are part of a line's id, but
 * changing them does not make another work. The new line inherits the user's changes.
 */
import { maxBy } from '../geometry/collections.js';

const FINISH_KEYS = ['isDeleted', 'lot'];
export const PRICE_KEYS = [
  'unitPrice',
  'includesMaterials',
  'isPriceUnconfirmed',
];

// It has one line, whose thickness is the mean of the walls above it.
const isFoundationWall = line => line.code === 'foundationWall';

const isSameWork = (line, other) =>
  other.code === line.code &&
  other.id !== line.id &&
  other.kind === line.kind &&
  other.variant?.material === line.variant?.material &&
  !other.isCustom &&
  (isFoundationWall(line) || Boolean(line.finishLevel && other.finishLevel));

const pickKeys = (object, keys) =>
  Object.fromEntries(
    Object.entries(object).filter(([key]) => keys.includes(key)),
  );

/** A finish can be split over several levels, so its quantity or lump sum stays with its line. */
const getSharedOverrides = line =>
  isFoundationWall(line)
    ? line.overrides
    : pickKeys(line.overrides, [
        ...FINISH_KEYS,
        ...(line.overrides.unit ? [] : PRICE_KEYS),
      ]);

const areOverridesEqual = (first, second) =>
  Object.keys({ ...first, ...second }).every(key => first[key] === second[key]);

/**
 * Returns the overrides of a `line` that is not stored yet. They come from the largest
 * active line of the same work, or from a deleted one when none is active.
 */
export const inheritOverrides = (line, storedLines) => {
  const relatedLines = storedLines.filter(other => isSameWork(line, other));
  const sourceLine =
    maxBy(
      relatedLines.filter(({ status }) => status === 'active'),
      ({ quantity }) => quantity,
    ) ?? relatedLines.find(({ status }) => status === 'deleted');
  return sourceLine ? getSharedOverrides(sourceLine) : {};
};

/** Whether `line` has changes that the `generatedLines` of its work do not all carry. */
export const hasOwnOverrides = (line, generatedLines) => {
  const relatedLines = generatedLines.filter(other => isSameWork(line, other));
  const isCarried =
    relatedLines.length > 0 &&
    relatedLines.every(other =>
      areOverridesEqual(line.overrides, getSharedOverrides(other)),
    );
  return Object.keys(line.overrides).length > 0 && !isCarried;
};
