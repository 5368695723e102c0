/** The figures and headings that the PDF and the spreadsheet share. */
import {
  presentBasis,
  presentEstimate,
  presentMaterials,
} from '../estimate/index.js';
import { sumDecimals } from '../estimate/rounding.js';
import { groupBy } from '../geometry/collections.js';
import { getExportSettings, listParties } from './exportSettings.js';

/** Such a line's materials are on no other line, so whoever prices it must know. */
const describeLine = ({ description, source }, t) =>
  source.overrides.includesMaterials
    ? `${description} (${t('estimate:badges.withMaterials')})`
    : description;

/** Numbers lots and lines, so that a quote can refer to "4.2". */
const numberLots = (lots, t) =>
  lots.map((lot, lotIndex) => {
    const numberLine = line => ({
      ...line,
      description: describeLine(line, t),
      reference: `${lotIndex + 1}.${lot.lines.indexOf(line) + 1}`,
    });
    return {
      ...lot,
      title: `${lotIndex + 1}. ${lot.name}`,
      groups: lot.groups.map(group => ({
        ...group,
        lines: group.lines.map(numberLine),
      })),
    };
  });

const joinTexts = (texts, separator) => texts.filter(Boolean).join(separator);

const presentMaterialList = (project, { t, formatter, settings, scope }) => {
  const { hasEstimate, hasPrices, isMarginFolded } = settings;
  const lot = scope?.lot;
  const rows = presentMaterials(project, {
    t,
    formatter,
    lot,
    isMarginFolded,
  }).map(row => ({
    ...row,
    note: joinTexts([row.detail, row.missingText], ' · '),
  }));
  return {
    title: joinTexts(
      [t('documents:sections.materials'), lot && t(`common:lots.${lot}`)],
      ' – ',
    ),
    note: joinTexts(
      [
        t('documents:materialsNote'),
        hasPrices && t('documents:materialCostsNote'),
        hasEstimate && !scope && t('documents:materialsCountedNote'),
      ],
      ' ',
    ),
    rows,
    groups: [...groupBy(rows, row => row.groupName)],
    total: sumDecimals(rows.map(row => row.cost)),
  };
};

export const createDocumentContext = ({
  project,
  t,
  formatter,
  scope = null,
  date = new Date(),
}) => {
  const settings = getExportSettings(project);
  const { hasPrices, isMarginFolded } = settings;
  const estimate = presentEstimate(project, { t, formatter, isMarginFolded });
  const basis = presentBasis(project, { t, formatter });

  return {
    project,
    t,
    formatter,
    date,
    settings,
    parties: listParties(settings, t),
    estimate: {
      ...estimate,
      lots: numberLots(estimate.lots, t),
      title: t(`documents:titles.${hasPrices ? 'estimate' : 'quantities'}`),
    },
    // The notes hold amounts, and the exclusions describe a total that a request for quotes lacks.
    basis: hasPrices
      ? { ...basis, title: t('documents:sections.basis') }
      : {
          ...basis,
          title: t('documents:sections.specification'),
          notes: [],
          exclusions: [],
        },
    materials: presentMaterialList(project, {
      t,
      formatter,
      settings,
      scope,
    }),
    /** Marks a total's label for as long as the total is not in real money. */
    markTotal: label =>
      hasPrices && estimate.summary.isReferencePriced
        ? `${label} (${t('common:referencePrices')})`
        : label,
  };
};
