/** The page sizes, type and line weights of exported documents, in points. */
import { palette } from './theme.js';

export const POINTS_PER_MM = 72 / 25.4;

const createPaperSize = (widthMm, heightMm) => ({
  width: widthMm * POINTS_PER_MM,
  height: heightMm * POINTS_PER_MM,
});

export const paperSizes = {
  A4: createPaperSize(210, 297),
  A3: createPaperSize(297, 420),
};

export const pageMetrics = {
  margin: 42,
  sheetMargin: 24,
  contentTop: 72,
  footerHeight: 42,
  cornerRadius: 8,
};

export const lineWidths = { thin: 0.5, medium: 0.8 };

/** `isTabular` gives every digit the same width, so that columns of figures align. */
const createTextStyle = (weight, size, color, isTabular = false) => ({
  weight,
  size,
  lineHeight: size * 1.35,
  color,
  isTabular,
});

export const textStyles = {
  display: createTextStyle('semibold', 22, palette.text),
  title: createTextStyle('semibold', 16, palette.text),
  mainFigure: createTextStyle('semibold', 19, palette.text),
  keyFigure: createTextStyle('semibold', 14, palette.text),
  heading: createTextStyle('semibold', 11, palette.text),
  subtitle: createTextStyle('regular', 11, palette.text),
  body: createTextStyle('regular', 8.5, palette.text),
  strong: createTextStyle('semibold', 8.5, palette.text),
  figure: createTextStyle('regular', 8.5, palette.text, true),
  strongFigure: createTextStyle('semibold', 8.5, palette.text, true),
  caption: createTextStyle('regular', 7.5, palette.textSecondary),
  label: createTextStyle('semibold', 7.5, palette.textSecondary),
  small: createTextStyle('regular', 6.5, palette.textSecondary),
  smallLabel: createTextStyle('semibold', 6.5, palette.textSecondary),
  sheetText: createTextStyle('regular', 7, palette.text),
  sheetFigure: createTextStyle('regular', 7, palette.text, true),
  sheetStrong: createTextStyle('semibold', 7, palette.text),
};

/** The size of a room's name on a plan sheet. */
export const PLAN_TEXT_SIZE = 2.5 * POINTS_PER_MM;
