import { useEffect, useEffectEvent, useRef } from 'react';

import {
  canvasSizes,
  PLAN_SCALE_RANGE,
} from '../../../constants/drawingTheme.js';
import { getBuilding } from '../../../domain/building/index.js';
import { createDrawing } from '../../../domain/drawing/index.js';
import {
  getBounds,
  getBoundsCorners,
} from '../../../domain/geometry/bounds.js';
import { rotatePoint } from '../../../domain/geometry/point.js';
import { drawHighlight } from '../../../domain/plan/overlay/drawOverlay.js';
import { useEditorContext, useEditorState } from '../usePlanEditor.js';
import { useCanvasTextSize } from './usePlanScene.js';
import { useViewport } from './useViewport.js';

// In pixels per metre.
const MAX_FITTED_SCALE = 90;

const MAX_FOLLOWED_SCREEN_WIDTHS = 1.4;
const BLANK_SHEET_BOUNDS = { minX: 0, minY: 0, maxX: 10, maxY: 8 };

// Room for two dimension chains at the top and left, and one on the other sides, in text sizes.
const WIDE_MARGIN = 5.2;
const NARROW_MARGIN = 3;
const TAG_MARGIN = canvasSizes.measureOffset + canvasSizes.tagHeight;

const getUnderlayBounds = ({ x, y, width, height, rotation = 0 }) =>
  getBounds(
    getBoundsCorners({
      minX: x,
      minY: y,
      maxX: x + width,
      maxY: y + height,
    }).map(corner => rotatePoint(corner, rotation, [x, y])),
  );

/** All levels share one frame, so that switching between them does not move the house. */
const getPlanBounds = ({ project, level: { source } }) =>
  getBuilding(project).bounds ??
  (source.underlay ? getUnderlayBounds(source.underlay) : BLANK_SHEET_BOUNDS);

/**
 * The canvas's viewport. It fits the plan at first, and then keeps the selection
 * clear of the controls that cover the `top` and `bottom` of the canvas.
 */
export const usePlanViewport = ({ top, bottom }) => {
  const context = useEditorContext();
  const focus = useEditorState(state => state.focus);
  const isDrawingRooms = useEditorState(state => state.toolName === 'room');
  const textSize = useCanvasTextSize();
  const viewport = useViewport(PLAN_SCALE_RANGE);
  const { controls, size } = viewport;
  const isFitted = viewport.scale !== null;

  const getInsets = (startMargin, endMargin) => ({
    top: top + startMargin,
    left: startMargin,
    right: endMargin,
    bottom: bottom + endMargin,
  });

  const fitBounds = bounds =>
    controls.fit(
      bounds,
      getInsets(WIDE_MARGIN * textSize, NARROW_MARGIN * textSize),
      MAX_FITTED_SCALE,
    );
  const fitPlan = () => fitBounds(getPlanBounds(context));

  const fitFirstView = useEffectEvent(fitPlan);
  const isMeasured = size !== null && bottom > 0;
  useEffect(() => {
    if (isMeasured && !isFitted) {
      fitFirstView();
    }
  }, [isMeasured, isFitted]);

  // The keyboard changes only the height, a side panel only the width, and turning the phone both.
  const previousSizeRef = useRef(null);
  const followResize = useEffectEvent(() => {
    const previousSize = previousSizeRef.current;
    previousSizeRef.current = size;
    if (!isFitted || size.width === previousSize.width) {
      return;
    }
    if (size.height === previousSize.height) {
      controls.moveBy(1, [(size.width - previousSize.width) / 2, 0]);
    } else {
      fitPlan();
    }
  });
  useEffect(() => followResize(), [size]);

  const showFocus = useEffectEvent(({ bounds, isCentered }) => {
    if (isCentered) {
      fitBounds(bounds ?? getPlanBounds(context));
    } else {
      controls.reveal(bounds, getInsets(TAG_MARGIN, TAG_MARGIN), true);
    }
  });
  useEffect(() => {
    if (focus && isFitted) {
      showFocus(focus);
    }
  }, [focus, isFitted]);

  const revealSelection = useEffectEvent(() => {
    const { bounds } = createDrawing(drawHighlight(context, context.selection));
    if (!bounds || !isFitted) {
      return;
    }
    // One finger cannot pan in the Room tool, so a growing house is kept in view unless the user has zoomed in.
    const { minX, maxX } = context.level.bounds;
    const isHouseKeptInView =
      isDrawingRooms &&
      (maxX - minX) * viewport.scale < MAX_FOLLOWED_SCREEN_WIDTHS * size.width;
    controls.reveal(
      isHouseKeptInView ? { ...bounds, minX, maxX } : bounds,
      getInsets(TAG_MARGIN, NARROW_MARGIN * textSize),
      isDrawingRooms,
    );
  });
  const selectedId = context.selection?.id;
  const drawnRoomArea = isDrawingRooms && context.element?.area;
  useEffect(() => revealSelection(), [selectedId, drawnRoomArea, bottom, size]);

  return { viewport, fitPlan };
};
