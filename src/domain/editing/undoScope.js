/** Undo steps through the house. Its buttons are on screens that would not show a lost price. */
import { getEstimateSettings } from '../estimate/settings.js';

const ESTIMATE_FIELDS = [
  'currency',
  'contingencyPct',
  'priceItems',
  'estimateLines',
  'materialRows',
  'estimateSettings',
];

// The one estimate setting that is seen, and chosen, in the 3D viewer.
const getRoofCovering = project => getEstimateSettings(project).roofCovering;

export const isUndoableEdit = (project, editedProject) =>
  getRoofCovering(project) !== getRoofCovering(editedProject) ||
  Object.keys(editedProject).some(
    field =>
      !ESTIMATE_FIELDS.includes(field) &&
      editedProject[field] !== project[field],
  );

/** Otherwise a finish line that comes back would inherit the changes of its other finish levels. */
const listReturningLines = (project, version) => {
  const lineIds = new Set(project.estimateLines.map(line => line.id));
  return version.estimateLines.filter(
    line =>
      line.finishLevel &&
      !line.isCustom &&
      line.status !== 'orphaned' &&
      !lineIds.has(line.id),
  );
};

/** Returns the house of `version` with the prices, line edits and purchases of `project`. Its estimate needs a refresh. */
export const restoreVersion = (project, version) => {
  const roofCovering = getRoofCovering(version);
  return {
    ...version,
    ...Object.fromEntries(
      ESTIMATE_FIELDS.map(field => [field, project[field]]),
    ),
    estimateLines: [
      ...project.estimateLines,
      ...listReturningLines(project, version),
    ],
    ...(roofCovering !== getRoofCovering(project) && {
      estimateSettings: { ...project.estimateSettings, roofCovering },
    }),
  };
};
