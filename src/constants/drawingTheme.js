import { palette } from './theme.js';

// Pen widths and dash lengths are millimetres on paper.
const PENS = { fine: 0.13, thin: 0.18, medium: 0.25, thick: 0.35, bold: 0.5 };
const DASH = [1.4, 1];

/** A screen paints each millimetre of pen width with this many pixels. */
export const PIXELS_PER_PEN_MILLIMETRE = 4;

const createFloor = fill => ({ layer: 'rooms', fill });

const createPen = (layer, stroke, penWidth, fields) => ({
  layer,
  stroke,
  penWidth,
  ...fields,
});

const PAPER_FILL = { fill: palette.surface };
const DASHED = { dash: DASH };

/** How each `style` of a drawing's shapes is painted. A label's `font` is a key of `fontFamilies`. */
export const drawingStyles = {
  living: createFloor('#FEF3C7'),
  bedroom: createFloor('#DBEAFE'),
  kitchen: createFloor('#FFE4D5'),
  bath: createFloor('#CCFBF1'),
  wc: createFloor('#CCFBF1'),
  corridor: createFloor('#F3F4F6'),
  other: createFloor('#F5F1EA'),
  outdoor: createFloor('#E9F2DF'),
  courtyard: createFloor('#D5EDCB'),

  wall: { layer: 'walls', fill: palette.text },
  post: { layer: 'walls', fill: palette.text },
  openWall: createPen('walls', palette.textHint, PENS.medium, DASHED),

  threshold: { layer: 'doors', ...PAPER_FILL },
  doorLeaf: createPen('doors', palette.text, PENS.thick),
  doorSwing: createPen('doors', palette.textHint, PENS.thin),
  passage: createPen('doors', palette.textHint, PENS.thin, DASHED),
  windowFrame: createPen('windows', palette.text, PENS.thin, PAPER_FILL),
  glazing: createPen('windows', palette.brand, PENS.thin),
  invalidArea: createPen('marks', palette.danger, PENS.bold, {
    fill: '#EF4444',
  }),
  invalidLine: createPen('marks', palette.danger, PENS.thick),

  stair: createPen('stairs', palette.text, PENS.medium, PAPER_FILL),
  stairTread: createPen('stairs', palette.textHint, PENS.fine),
  stairArrow: createPen('stairs', palette.text, PENS.medium),
  stairArrowHead: { layer: 'stairs', fill: palette.text },
  stairVoid: createPen('stairs', palette.text, PENS.medium, PAPER_FILL),
  stairVoidCross: createPen('stairs', palette.textHint, PENS.fine, DASHED),

  furniture: createPen('furniture', '#A3ABB8', PENS.thin, PAPER_FILL),
  furnitureDetail: createPen('furniture', '#A3ABB8', PENS.fine),

  dimension: createPen('dimensions', palette.controlBorder, PENS.fine),
  dimensionTick: createPen('dimensions', palette.textSecondary, PENS.medium),
  dimensionText: {
    layer: 'dimensions',
    fill: palette.textSecondary,
    font: 'regular',
  },
  roomName: { layer: 'labels', fill: palette.text, font: 'semibold' },
  roomDetail: { layer: 'labels', fill: palette.textSecondary, font: 'regular' },
  openingMark: { layer: 'marks', fill: palette.brandOnTint, font: 'semibold' },
};

/** Over an imported image, floors and walls let it show through. */
export const tracingStyles = Object.fromEntries(
  Object.entries(drawingStyles).map(([name, style]) => [
    name,
    { ...style, fillOpacity: { rooms: 0.35, walls: 0.8 }[style.layer] },
  ]),
);

/** Sizes on the editor's canvas, in pixels at every zoom. */
export const canvasSizes = {
  text: 11,
  wideText: 13,
  tagText: 12,
  tagHeight: 22,
  measureOffset: 18,
  measureTick: 4,
  handleRadius: 7,
  markerRadius: 5,
  highlightMargin: 2,
  fingerRadius: 48,
  touchRingRadius: 36,
  dragThreshold: 8,
  overscan: 160,
};

export const createScreenPen = (stroke, pixels, fields) => ({
  stroke,
  penWidth: pixels / PIXELS_PER_PEN_MILLIMETRE,
  ...fields,
});

/** The zoom limits of a plan, in pixels per metre. */
export const PLAN_SCALE_RANGE = { min: 1.5, max: 800 };

const createTag = color =>
  createScreenPen(color, canvasSizes.tagHeight, { lineCap: 'round' });

/** The styles of what only the editor draws. */
export const editorStyles = {
  gridMinor: createScreenPen('#F0F3F7', 1),
  gridMajor: createScreenPen('#E1E7EF', 1),
  wall: { fill: palette.text, fillOpacity: 0.14 },
  hover: { fill: palette.brandAccent, fillOpacity: 0.55 },
  hoverArea: { fill: palette.brandAccent, fillOpacity: 0.07 },
  selection: { fill: palette.brandAccent },
  selectionArea: createScreenPen(palette.brandAccent, 2, {
    fill: palette.brandAccent,
    fillOpacity: 0.12,
  }),
  refusal: { fill: drawingStyles.invalidArea.fill, fillOpacity: 0.45 },
  refusalArea: createScreenPen(palette.danger, 2, {
    fill: palette.danger,
    fillOpacity: 0.12,
  }),
  guide: createScreenPen('#DB2777', 1, DASHED),
  measure: createScreenPen(palette.brand, 1),
  handle: createScreenPen(palette.brand, 2, PAPER_FILL),
  tag: createTag(palette.text),
  editableTag: createTag(palette.brand),
  tagText: { fill: palette.textInverse, font: 'semibold' },
};
