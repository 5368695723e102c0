/** What a total rests on, and what it leaves out. */
import { getEstimateSettings, SIZE_RANGES } from '../settings.js';
import { summarizeEstimate } from '../summarizeEstimate.js';
import { getWorks } from '../takeoff/getWorks.js';
import { describeMissingParts } from './describeMissingParts.js';

const EXCLUSIONS = [
  'margin',
  'tax',
  'delivery',
  'outsideWorks',
  'land',
  'fees',
  'connections',
  'equipment',
  'inflation',
];

const listAssumptions = (project, { t, formatter }) => {
  const settings = getEstimateSettings(project);
  const hasSuspendedSlab = getWorks(project).some(
    work => work.code === 'suspendedSlab',
  );
  const sizeNames = Object.keys(SIZE_RANGES).filter(
    name => name !== 'upperSlabThickness' || hasSuspendedSlab,
  );
  const covering =
    project.roof.type === 'flat' ? 'flatSlab' : settings.roofCovering;
  return [
    ['wallSystem', t(`common:wallMaterials.${settings.wallSystem}`)],
    ['roofCovering', t(`estimate:method.roofCoverings.${covering}`)],
    ...sizeNames.map(name => [name, formatter.formatLength(settings[name])]),
    ['cementBagKg', `${formatter.formatNumber(settings.cementBagKg)} kg`],
    ['drainage', t(`estimate:method.drainageTypes.${settings.drainage}`)],
    ['dwellingCount', formatter.formatNumber(settings.dwellingCount)],
    ['ground', t('estimate:basis.ground')],
  ].map(([name, value]) => ({
    label: t(`estimate:method.fields.${name}`),
    value,
  }));
};

const describePrices = (summary, { t, formatter }) => {
  if (summary.isReferencePriced) {
    return t('estimate:basis.referencePrices');
  }
  return (
    summary.range &&
    t('estimate:basis.range', {
      low: formatter.formatRoundMoney(summary.range.low),
      high: formatter.formatRoundMoney(summary.range.high),
      pct: formatter.formatPercent(summary.confirmedPct),
    })
  );
};

/** None of the text names a margin that has been added, so it also suits a client's copy. */
export const presentBasis = (project, context) => {
  const { t } = context;
  const summary = summarizeEstimate(project);
  const isIncluded = { margin: summary.marginPct > 0, tax: summary.taxPct > 0 };
  return {
    notes: [
      describePrices(summary, context),
      describeMissingParts(project, context),
      !isIncluded.margin && t('estimate:basis.directCost'),
      project.kind === 'quick' && t('estimate:basis.quick'),
    ].filter(Boolean),
    assumptions: listAssumptions(project, context),
    exclusions: EXCLUSIONS.filter(name => !isIncluded[name]).map(name =>
      t(`estimate:exclusions.${name}`),
    ),
  };
};
