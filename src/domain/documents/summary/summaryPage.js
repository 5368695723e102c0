/** The estimate's first page. The picture takes whatever height the text leaves, so it is always one page. */
import {
  pageMetrics,
  paperSizes,
  textStyles,
} from '../../../constants/documentTheme.js';
import { palette, radii, spacing } from '../../../constants/theme.js';
import {
  createCard,
  createGroup,
  createRectangle,
  createSpacer,
  createText,
  stackBlocks,
} from '../layout/items.js';
import { createParagraph, wrapText } from '../layout/text.js';
import {
  CONTENT_BOTTOM,
  CONTENT_WIDTH,
  createA4Page,
  createBrandMark,
  createPartyBlock,
  createTextBlock,
  HEADER_Y,
} from '../pages/pageFrame.js';
import { createBreakdown, createQuoteForm } from './breakdown.js';
import { createKeyFigures } from './keyFigures.js';
import { createPicture } from './picture.js';

const { margin } = pageMetrics;
const TITLE_TOP = 60;
const FIGURES_WIDTH = 156;

const invertStyle = style => ({ ...style, color: palette.textInverse });

const createBanner = context => {
  const { fonts, project, estimate, formatter, date } = context;
  const isLongName =
    wrapText(fonts, project.name, textStyles.display, CONTENT_WIDTH).length > 1;
  const titles = stackBlocks([
    createTextBlock(
      context,
      project.name,
      invertStyle(isLongName ? textStyles.title : textStyles.display),
    ),
    createTextBlock(context, estimate.title, invertStyle(textStyles.subtitle)),
  ]);
  const height = TITLE_TOP + titles.height + spacing.lg;
  const { width } = paperSizes.A4;
  const paint = { fill: palette.brand };
  return {
    height,
    items: [
      createRectangle({ width, height: radii.xl }, paint),
      createRectangle({ width, height, radius: radii.xl }, paint),
      createBrandMark(context, palette.textInverse),
      createText(formatter.formatDate(date), invertStyle(textStyles.body), {
        x: margin + CONTENT_WIDTH,
        y: HEADER_Y,
        align: 'right',
      }),
      createGroup(margin, TITLE_TOP, titles.items),
    ],
  };
};

const createPriceNote = ({ fonts, basis, estimate }) => {
  if (basis.notes.length === 0) {
    return null;
  }
  const { isReferencePriced } = estimate.summary;
  const text = createParagraph(
    fonts,
    basis.notes.join(' '),
    isReferencePriced
      ? { ...textStyles.caption, color: palette.warning }
      : textStyles.caption,
    { width: CONTENT_WIDTH - 2 * spacing.md },
  );
  const height = text.height + 2 * spacing.sm;
  const fill = isReferencePriced ? palette.warningTint : palette.surfaceMuted;
  const items = [
    createCard({ width: CONTENT_WIDTH, height }, { fill }),
    createGroup(spacing.md, spacing.sm, text.items),
  ];
  return stackBlocks([createSpacer(spacing.sm), { height, items }]);
};

const createContentsLine = (context, laterPages) => {
  const entries = laterPages.flatMap(({ sectionTitles = [] }, index) =>
    sectionTitles.map(title =>
      context
        .t('documents:contentsEntry', { title, pageNumber: index + 2 })
        .replace(/ /g, '\u00A0'),
    ),
  );
  return createTextBlock(
    context,
    entries.join('\u00A0 ·\u00A0 '),
    textStyles.caption,
  );
};

export const createSummaryPage = (context, laterPages) => {
  const banner = createBanner(context);
  const top = banner.height + spacing.lg;
  const parties = createPartyBlock(context);
  const details = stackBlocks([
    createPriceNote(context),
    createSpacer(spacing.lg),
    (context.settings.hasPrices ? createBreakdown : createQuoteForm)(context),
    createSpacer(spacing.md),
    createContentsLine(context, laterPages),
  ]);
  const figuresX = CONTENT_WIDTH - FIGURES_WIDTH;
  const width = figuresX - spacing.sm;
  const [snapshot] = context.snapshots;
  const height = Math.min(
    // A snapshot keeps its shape, so that the house is not cropped.
    snapshot ? (width * snapshot.height) / snapshot.width : width,
    CONTENT_BOTTOM - top - parties.height - details.height,
  );
  const overviewItems = [
    ...createPicture(context, { width, height }),
    createGroup(
      figuresX,
      0,
      createKeyFigures(context, { width: FIGURES_WIDTH, height }),
    ),
  ];
  const body = stackBlocks([
    parties,
    { height, items: overviewItems },
    details,
  ]);
  return createA4Page([...banner.items, createGroup(margin, top, body.items)]);
};
