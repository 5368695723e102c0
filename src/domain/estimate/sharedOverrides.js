/**
 * A finish level and the foundation wall's thickness are part of a line's id, but
 * changing them does not make another work. The new line inherits the user's changes.
 */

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

/** Returns the overrides on which the other `lines` of the same work agree. */
export const inheritOverrides = (line, lines) => {
  const [first = {}, ...others] = lines
    .filter(other => isSameWork(line, other) && other.status !== 'orphaned')
    .map(getSharedOverrides);
  return others.every(other => areOverridesEqual(first, other)) ? first : {};
};

/** Whether `line` has changes that it would not get back from `lines`. */
export const hasOwnOverrides = (line, lines) =>
  Object.keys(line.overrides).length > 0 &&
  !areOverridesEqual(line.overrides, inheritOverrides(line, lines));
