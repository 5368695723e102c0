/**
 * A page is a list of items, in points from its top-left corner, with y running
 * down. A block is `{ height, items }`, laid out from its own origin.
 */
import { lineWidths, pageMetrics } from '../../../constants/documentTheme.js';
import { LOGO_PATHS, LOGO_SIZE } from '../../../constants/logo.js';
import { palette } from '../../../constants/theme.js';

export const createGroup = (x, y, items) => ({ type: 'group', x, y, items });

/** `y` is the middle of the capitals. `align` says which part of the text is at `x`. `angle` turns it clockwise about that point. */
export const createText = (
  text,
  style,
  { x = 0, y, align = 'left', angle = 0 },
) => ({ type: 'text', text, style, x, y, align, angle });

/** `data` is SVG path data, and `paint` is `{ fill?, stroke?, strokeWidth?, dash? }`. */
export const createPath = (data, paint, scale = 1) => ({
  type: 'path',
  data,
  paint,
  scale,
});

// A hundredth of a point is invisible, and short numbers keep the file small.
const formatPair = (x, y) => `${x.toFixed(2)} ${y.toFixed(2)}`;

export const createLine = (
  start,
  end,
  stroke = palette.border,
  strokeWidth = lineWidths.thin,
) =>
  createPath(`M${formatPair(...start)}L${formatPair(...end)}`, {
    stroke,
    strokeWidth,
  });

export const createRectangle = (
  { x = 0, y = 0, width, height, radius = 0 },
  paint,
) => {
  const right = x + width;
  const bottom = y + height;
  const traceCorner = (start, end) =>
    radius > 0
      ? `${formatPair(...start)}A${formatPair(radius, radius)} 0 0 1 ${formatPair(...end)}`
      : formatPair(...start);
  const corners = [
    traceCorner([right - radius, y], [right, y + radius]),
    traceCorner([right, bottom - radius], [right - radius, bottom]),
    traceCorner([x + radius, bottom], [x, bottom - radius]),
    traceCorner([x, y + radius], [x + radius, y]),
  ];
  return createPath(`M${corners.join('L')}Z`, paint);
};

export const createCard = (box, paint) =>
  createRectangle(
    {
      ...box,
      radius: Math.min(pageMetrics.cornerRadius, box.width / 2, box.height / 2),
    },
    paint,
  );

/** The image covers the box, and is cropped about its centre. */
export const createImage = (mediaId, { width, height }) => {
  // A paper-coloured stroke round the image rounds its corners.
  const outset = pageMetrics.cornerRadius / 4;
  const cornerMask = createRectangle(
    {
      x: -outset,
      y: -outset,
      width: width + 2 * outset,
      height: height + 2 * outset,
      radius: pageMetrics.cornerRadius + outset,
    },
    { stroke: palette.surface, strokeWidth: 2 * outset + lineWidths.thin },
  );
  return createGroup(0, 0, [
    { type: 'image', mediaId, width, height },
    cornerMask,
  ]);
};

export const createLogo = (x, y, size, fill) =>
  createGroup(x, y, [
    createPath(LOGO_PATHS.house, { fill }, size / LOGO_SIZE),
    createPath(
      LOGO_PATHS.lintel,
      { fill: palette.logoLintel },
      size / LOGO_SIZE,
    ),
  ]);

export const createSpacer = height => ({ height, items: [] });

/** Joins `blocks` from top to bottom. Falsy entries are skipped. */
export const stackBlocks = blocks => {
  const stack = { height: 0, items: [] };
  for (const block of blocks.filter(Boolean)) {
    stack.items.push(createGroup(0, stack.height, block.items));
    stack.height += block.height;
  }
  return stack;
};

/** Sets `blocks` side by side, one every `pitch` points. */
export const alignBlocks = (blocks, pitch) => ({
  height: Math.max(0, ...blocks.map(block => block.height)),
  items: blocks.map((block, index) =>
    createGroup(index * pitch, 0, block.items),
  ),
});
