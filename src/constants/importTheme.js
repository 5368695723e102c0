import {
  createScreenPen,
  editorStyles,
  tracingStyles,
} from './drawingTheme.js';
import { palette } from './theme.js';

const TAG_HEIGHT = 18;
// Pink is on neither black-on-white plans nor blueprints.
export const MARKER_COLOR = editorStyles.guide.stroke;

export const importSizes = { magnifier: 116, magnification: 3, stepDot: 6 };

/** In points per image pixel. */
export const IMAGE_SCALE_RANGE = { min: 0.01, max: 12 };

export const REVIEW_UNDERLAY_OPACITY = 0.7;

/** The draft is in colour, so that whatever is still black in the image was missed. */
export const reviewStyles = {
  ...tracingStyles,
  wall: { fill: palette.brand, fillOpacity: 0.85 },
  other: { fill: palette.brandAccent, fillOpacity: 0.1 },
  threshold: { fill: palette.warningAccent },
  doorLeaf: { ...tracingStyles.doorLeaf, stroke: palette.warning },
  doorSwing: { ...tracingStyles.doorLeaf, stroke: palette.warningAccent },
  windowFrame: {
    ...tracingStyles.doorLeaf,
    stroke: palette.success,
    fill: palette.successTint,
  },
  glazing: { ...tracingStyles.glazing, stroke: palette.success },
  // Room labels would print over the image's own.
  roomName: { ...tracingStyles.roomName, fill: palette.transparent },
  roomDetail: { ...tracingStyles.roomDetail, fill: palette.transparent },
};

/** The styles of the shapes in `domain/planImport/drawOverlays.js`. */
export const overlayStyles = {
  ...tracingStyles,
  cropShade: { fill: palette.scrim },
  cropFade: { fill: palette.border, fillOpacity: 0.45 },
  cropFrame: createScreenPen(palette.brandAccent, 1.5),
  cropHandle: createScreenPen(palette.brandAccent, 6, { lineCap: 'round' }),
  markerHalo: createScreenPen(palette.surface, 5),
  marker: createScreenPen(MARKER_COLOR, 2.5),
  crosshair: createScreenPen(MARKER_COLOR, 1),
  scaleLine: createScreenPen(MARKER_COLOR, 2.5),
  selectionArea: createScreenPen(palette.brand, 3, {
    fill: palette.brandAccent,
    fillOpacity: 0.2,
  }),
  tag: createScreenPen(palette.textSecondary, TAG_HEIGHT, { lineCap: 'round' }),
  selectedTag: createScreenPen(palette.brand, TAG_HEIGHT, { lineCap: 'round' }),
  tagText: editorStyles.tagText,
};
