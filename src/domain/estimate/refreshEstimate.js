/** Rewrites the stored lines from the take-off and the price list, keeping whatever the user changed. */
import { createDependencyCache } from '../building/memoize.js';
import { indexById, sumBy } from '../geometry/collections.js';
import { listWorkWages } from './catalog/works.js';
import { findLine, getCatalogUnit, listPriceParts } from './lines.js';
import { sumMaterialUses } from './materialUses.js';
import { completePriceList, getPriceItem } from './prices.js';
import { removeFloatError, roundQuantity } from './rounding.js';
import { hasOwnOverrides, inheritOverrides } from './sharedOverrides.js';
import { getWorks, getWorksInSlices } from './takeoff/getWorks.js';

const listGeneratedLines = project =>
  [
    ...getWorks(project)
      .filter(work => listWorkWages(work).length > 0)
      .map(work => ({
        ...work,
        kind: 'labour',
        quantity: roundQuantity(work.quantity, work.unit),
      })),
    ...sumMaterialUses(project).map(use => ({ ...use, kind: 'material' })),
  ].filter(line => line.quantity > 0);

const resolvePrice = (line, project) => {
  const { unitPrice, isPriceUnconfirmed = false } = line.overrides;
  if (unitPrice !== undefined) {
    return { unitPrice, estimated: isPriceUnconfirmed };
  }
  const parts = listPriceParts(line).map(({ code, amount }) => ({
    amount,
    item: getPriceItem(project, code),
  }));
  return {
    unitPrice: removeFloatError(
      sumBy(parts, ({ amount, item }) => amount * item.price),
    ),
    estimated: parts.some(({ item }) => item.source !== 'user'),
  };
};

const resolveLine = (line, sortOrder, project) => {
  const { id, kind, code, variant, finishLevel, overrides } = line;
  const unit = overrides.unit ?? getCatalogUnit(line);
  const presentStatus = line.isOrphaned ? 'orphaned' : 'active';
  return {
    id,
    kind,
    isCustom: line.isCustom ?? false,
    code,
    variant,
    finishLevel,
    overrides,
    status: overrides.isDeleted ? 'deleted' : presentStatus,
    lot: overrides.lot ?? line.lot,
    priceCode:
      kind === 'material' && unit === getCatalogUnit(line) ? code : null,
    description: overrides.description ?? '',
    quantity: overrides.quantity ?? line.quantity,
    unit,
    ...resolvePrice(line, project),
    quantityOverridden: overrides.quantity !== undefined,
    sortOrder,
  };
};

// A variant is part of the id, so equal ids have equal variants.
const isSameLine = (line, storedLine) =>
  storedLine !== undefined &&
  Object.keys(line).every(
    key => key === 'variant' || line[key] === storedLine[key],
  );

const refreshLines = project => {
  const storedLines = project.estimateLines;
  const storedLinesById = indexById(storedLines);
  const generatedLines = listGeneratedLines(project).map(line => ({
    ...line,
    overrides:
      storedLinesById.get(line.id)?.overrides ??
      inheritOverrides(line, storedLines),
  }));
  const generatedIds = new Set(generatedLines.map(line => line.id));
  const keptLines = storedLines
    .filter(
      line =>
        !generatedIds.has(line.id) && hasOwnOverrides(line, generatedLines),
    )
    .map(line => ({ ...line, isOrphaned: !line.isCustom }));

  const estimateLines = [...generatedLines, ...keptLines].map(
    (unresolvedLine, index) => {
      const line = resolveLine(unresolvedLine, index, project);
      const storedLine = storedLinesById.get(line.id);
      return isSameLine(line, storedLine) ? storedLine : line;
    },
  );
  const isUnchanged =
    estimateLines.length === storedLines.length &&
    estimateLines.every((line, index) => line === storedLines[index]);
  return isUnchanged ? storedLines : estimateLines;
};

const getCachedLines = createDependencyCache();

/** Returns `project` with its lines up to date, or `project` itself if they were. */
export const refreshEstimate = editedProject => {
  const project = completePriceList(editedProject);
  const estimateLines = getCachedLines(
    project.estimateLines,
    [getWorks(project), project.priceItems],
    () => refreshLines(project),
  );
  return estimateLines === project.estimateLines
    ? project
    : { ...project, estimateLines };
};

/** `refreshEstimate` as a generator. The take-off is most of its time, and is cached. */
export function* refreshEstimateInSlices(project) {
  yield* getWorksInSlices(project);
  yield;
  return refreshEstimate(project);
}

/** Returns one edited line as `refreshEstimate` will store it. */
export const previewLine = (editedProject, lineId) => {
  const line = findLine(editedProject, lineId);
  const needsMeasuring =
    line.quantityOverridden && line.overrides.quantity === undefined;
  return needsMeasuring
    ? findLine(refreshEstimate(editedProject), lineId)
    : resolveLine(line, line.sortOrder, editedProject);
};
