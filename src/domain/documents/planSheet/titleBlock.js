import { textStyles } from '../../../constants/documentTheme.js';
import { palette } from '../../../constants/theme.js';
import { sumBy } from '../../geometry/collections.js';
import { getLevelName } from '../../project/names.js';
import {
  createGroup,
  createLine,
  createLogo,
  createText,
  stackBlocks,
} from '../layout/items.js';
import { createFittedLine, createParagraph } from '../layout/text.js';
import { createScaleBar } from './scaleBar.js';

const PADDING = 5;
const BRAND_WIDTH = 50;
const LOGO_SIZE = 26;
const DRAWING_WIDTH = 150;
const SHEET_WIDTH = 66;
const PARTY_WIDTH_FRACTION = 0.44;

const createRule = (start, end) => createLine(start, end, palette.text);

/** A cell is `{ width, label, text, style? }`, or has a ready `block` in place of its text. */
const createCellRow = (fonts, cells) => {
  const blocks = cells.map(({ width, label, text, style, block }) => {
    const box = { width: width - 2 * PADDING };
    return stackBlocks([
      createFittedLine(
        fonts,
        label,
        block ? textStyles.sheetStrong : textStyles.small,
        box,
      ),
      block ??
        createParagraph(fonts, text, style ?? textStyles.sheetStrong, box),
    ]);
  });
  const height = Math.max(...blocks.map(block => block.height)) + PADDING;
  const getX = index => sumBy(cells.slice(0, index), cell => cell.width);
  return {
    height,
    items: [
      createRule([0, 0], [getX(cells.length), 0]),
      ...blocks.flatMap((block, index) => [
        createRule([getX(index), 0], [getX(index), height]),
        createGroup(getX(index) + PADDING, PADDING / 2, block.items),
      ]),
    ],
  };
};

const createBrandItems = (t, height) => {
  const style = { ...textStyles.strong, color: palette.brand };
  const top = (height - LOGO_SIZE - style.lineHeight) / 2;
  return [
    createRule([0, 0], [BRAND_WIDTH, 0]),
    createLogo((BRAND_WIDTH - LOGO_SIZE) / 2, top, LOGO_SIZE, palette.brand),
    createText(t('common:appName'), style, {
      x: BRAND_WIDTH / 2,
      y: top + LOGO_SIZE + style.lineHeight / 2,
      align: 'center',
    }),
  ];
};

/** Returns the strip along the foot of a level's sheet. */
export const createTitleBlock = (context, level, scale, width) => {
  const { project, building, settings, parties, fonts, t, formatter, date } =
    context;
  const freeWidth = width - BRAND_WIDTH - DRAWING_WIDTH - SHEET_WIDTH;
  const createCell = (key, text, cellWidth, style) => ({
    label: t(`documents:sheet.${key}`),
    text,
    width: cellWidth,
    style,
  });
  const [upperParty, lowerParty] = [parties.at(-2), parties.at(-1)].map(
    party => party && { ...party, width: freeWidth * PARTY_WIDTH_FRACTION },
  );
  const getWidthBeside = party => freeWidth - (party?.width ?? 0);

  const rows = [
    [
      createCell(
        'project',
        project.name,
        getWidthBeside(upperParty),
        textStyles.strong,
      ),
      upperParty,
      createCell(
        'drawing',
        getLevelName(level, level.index, t),
        DRAWING_WIDTH,
        textStyles.strong,
      ),
      createCell(
        'level',
        `${level.index + 1} / ${building.levels.length}`,
        SHEET_WIDTH,
        textStyles.strong,
      ),
    ],
    [
      createCell(
        'floorArea',
        formatter.formatArea(level.floorArea),
        getWidthBeside(lowerParty) / 2,
      ),
      createCell(
        'dimensions',
        t(`documents:sheet.units.${formatter.unitSystem}`),
        getWidthBeside(lowerParty) / 2,
      ),
      lowerParty,
      {
        label: t('documents:sheet.scale', {
          scale: scale.label,
          paperSize: settings.paperSize,
        }),
        block: createScaleBar(context, scale, DRAWING_WIDTH - 2 * PADDING),
        width: DRAWING_WIDTH,
      },
      createCell('date', formatter.formatDate(date), SHEET_WIDTH),
    ],
  ];
  const { height, items } = stackBlocks(
    rows.map(cells => createCellRow(fonts, cells.filter(Boolean))),
  );
  return {
    height,
    items: [...createBrandItems(t, height), createGroup(BRAND_WIDTH, 0, items)],
  };
};
