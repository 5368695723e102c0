/** The A4 page that text and tables flow through, and the footer of every page. */
import {
  pageMetrics,
  paperSizes,
  textStyles,
} from '../../../constants/documentTheme.js';
import { palette, spacing } from '../../../constants/theme.js';
import {
  alignBlocks,
  createGroup,
  createLine,
  createLogo,
  createSpacer,
  createText,
  stackBlocks,
} from '../layout/items.js';
import { keepWithNext, paginateBlocks } from '../layout/paginate.js';
import { createFittedLine, createParagraph } from '../layout/text.js';

const { margin, contentTop, footerHeight } = pageMetrics;

export const CONTENT_WIDTH = paperSizes.A4.width - 2 * margin;
export const CONTENT_BOTTOM = paperSizes.A4.height - footerHeight - spacing.md;
export const CONTENT_HEIGHT = CONTENT_BOTTOM - contentTop;

export const HEADER_Y = 40;
const LOGO_SIZE = 18;
const BRAND_WIDTH = 70;
const PAGE_NUMBER_WIDTH = 90;

/** Returns a block of text across the page's content width. */
export const createTextBlock = ({ fonts }, text, style) =>
  createParagraph(fonts, text, style, { width: CONTENT_WIDTH });

export const createHeading = (context, text) =>
  keepWithNext(
    stackBlocks([
      createTextBlock(context, text, textStyles.heading),
      createSpacer(spacing.xs),
    ]),
  );

export const createPartyBlock = ({ fonts, parties }) => {
  const pitch = CONTENT_WIDTH / parties.length;
  const box = { width: pitch - spacing.md };
  return alignBlocks(
    parties.map(({ label, text }) =>
      stackBlocks([
        createParagraph(fonts, label, textStyles.caption, box),
        createParagraph(fonts, text, textStyles.strong, box),
        createSpacer(spacing.md),
      ]),
    ),
    pitch,
  );
};

export const createBrandMark = ({ t }, color) =>
  createGroup(margin, HEADER_Y, [
    createLogo(0, -LOGO_SIZE / 2 - 1, LOGO_SIZE, color),
    createText(
      t('common:appName'),
      { ...textStyles.heading, color },
      { x: LOGO_SIZE + spacing.xs, y: 0 },
    ),
  ]);

const createRunningHeader = context => {
  const name = createParagraph(
    context.fonts,
    context.project.name,
    textStyles.caption,
    { width: CONTENT_WIDTH - BRAND_WIDTH, align: 'right' },
  );
  const ruleY = HEADER_Y + spacing.lg;
  return [
    createBrandMark(context, palette.brand),
    createGroup(margin + BRAND_WIDTH, HEADER_Y - name.height / 2, name.items),
    createLine([margin, ruleY], [margin + CONTENT_WIDTH, ruleY]),
  ];
};

export const createA4Page = items => ({ ...paperSizes.A4, margin, items });

export const createSectionTitle = (context, title, introduction) =>
  keepWithNext({
    sectionTitle: title,
    ...stackBlocks([
      createTextBlock(context, title, textStyles.title),
      introduction &&
        createTextBlock(context, introduction, textStyles.caption),
      createSpacer(spacing.md),
    ]),
  });

/** Flows `blocks` through as many pages as they need. A page's `sectionTitles` name the sections that start on it. */
export const flowBlocks = (context, blocks) => {
  const header = createRunningHeader(context);
  return paginateBlocks(blocks, CONTENT_HEIGHT).map(pageBlocks => ({
    ...createA4Page([
      ...header,
      createGroup(margin, contentTop, stackBlocks(pageBlocks).items),
    ]),
    sectionTitles: pageBlocks.flatMap(block => block.sectionTitle ?? []),
  }));
};

export const addFooters = ({ fonts, t, formatter, date }, pages) =>
  pages.map((page, index) => {
    const textWidth = page.width - 2 * page.margin - PAGE_NUMBER_WIDTH;
    const numberBox = { width: PAGE_NUMBER_WIDTH, align: 'right' };
    const pageNumber = t('documents:pageNumber', {
      number: index + 1,
      total: pages.length,
    });
    const disclaimer = createParagraph(
      fonts,
      t('common:disclaimer'),
      textStyles.small,
      { width: textWidth },
    );
    const reference = stackBlocks([
      createFittedLine(fonts, pageNumber, textStyles.smallLabel, numberBox),
      createFittedLine(
        fonts,
        formatter.formatDate(date),
        textStyles.small,
        numberBox,
      ),
    ]);
    const footer = createGroup(
      page.margin,
      page.height - footerHeight + spacing.xs,
      [...disclaimer.items, createGroup(textWidth, 0, reference.items)],
    );
    return { ...page, items: [...page.items, footer] };
  });
