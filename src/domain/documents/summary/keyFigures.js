/** The column of tiles beside the summary's picture. */
import { textStyles } from '../../../constants/documentTheme.js';
import { palette, spacing } from '../../../constants/theme.js';
import { getDisplayUnit } from '../../../utils/units.js';
import { sumBy } from '../../geometry/collections.js';
import { listDrawnLevels } from '../exportContent.js';
import { createCard, createGroup, stackBlocks } from '../layout/items.js';
import { createFittedLine } from '../layout/text.js';

const TILE_GAP = 6;

const listCostFigures = ({ t, formatter, estimate, markTotal }, areaFigure) => {
  const { summary, totals } = estimate;
  const { unit, metricPerUnit } = getDisplayUnit('m²', formatter.unitSystem);
  const grandTotal = totals.at(-1);
  return [
    {
      label: markTotal(grandTotal.label),
      value: grandTotal.text,
      isMain: true,
    },
    areaFigure,
    summary.costPerArea !== null && {
      label: t('documents:summary.costPerArea', { unit }),
      value: formatter.formatMoney(summary.costPerArea * metricPerUnit),
    },
    {
      label: t('documents:summary.confirmedShare'),
      value: formatter.formatPercent(summary.confirmedPct),
    },
  ];
};

const listSizeFigures = (
  { project, building, t, formatter, estimate },
  areaFigure,
) => {
  const counts = {
    levels: listDrawnLevels(project).length,
    rooms:
      project.kind === 'quick'
        ? project.quickRooms.length
        : sumBy(building.levels, level => level.rooms.length),
    lines: estimate.summary.lines.length,
  };
  return [
    { ...areaFigure, isMain: true },
    ...Object.entries(counts).map(
      ([key, count]) =>
        count > 0 && {
          label: t(`documents:summary.${key}`),
          value: formatter.formatNumber(count),
        },
    ),
  ];
};

const createTile = (fonts, { label, value, isMain }, box) => {
  const textBox = { width: box.width - 2 * spacing.md };
  const applyTone = style =>
    isMain ? { ...style, color: palette.brandOnTint } : style;
  const text = stackBlocks([
    createFittedLine(fonts, label, applyTone(textStyles.label), textBox),
    createFittedLine(
      fonts,
      value,
      applyTone(isMain ? textStyles.mainFigure : textStyles.keyFigure),
      textBox,
    ),
  ]);
  return [
    createCard(box, {
      fill: isMain ? palette.brandTint : palette.surfaceMuted,
    }),
    createGroup(spacing.md, (box.height - text.height) / 2 + 1, text.items),
  ];
};

export const createKeyFigures = (context, { width, height }) => {
  const { fonts, t, formatter, settings, estimate } = context;
  const listFigures = settings.hasPrices ? listCostFigures : listSizeFigures;
  const figures = listFigures(context, {
    label: t('documents:sheet.floorArea'),
    value: formatter.formatArea(estimate.summary.floorArea),
  }).filter(Boolean);
  const pitch = (height + TILE_GAP) / figures.length;
  return figures.map((figure, index) =>
    createGroup(
      0,
      index * pitch,
      createTile(fonts, figure, { width, height: pitch - TILE_GAP }),
    ),
  );
};
