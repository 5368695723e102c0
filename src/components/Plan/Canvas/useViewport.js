import { startTransition, useMemo, useRef, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { canvasSizes } from '../../../constants/drawingTheme.js';
import { durations } from '../../../constants/theme.js';
import { getBounds } from '../../../domain/geometry/bounds.js';
import { runAfterPaint } from '../../../utils/afterPaint.js';
import {
  fitViewport,
  getFreeFrame,
  moveViewport,
  revealInViewport,
  toWorldPoint,
} from './viewportMath.js';

const INITIAL_VIEWPORT = { x: 0, y: 0, scale: 1 };

const getPaintedBounds = (viewport, { width, height }) => {
  const { overscan } = canvasSizes;
  return getBounds([
    toWorldPoint(viewport, { x: -overscan, y: -overscan }),
    toWorldPoint(viewport, { x: width + overscan, y: height + overscan }),
  ]);
};

/**
 * The pan and zoom of a `PanZoomView`, between `scaleRange.min` and `.max`
 * pixels per world unit.
 *
 * Gestures move the shared value `live` on the UI thread, and React renders only
 * when they settle. Content is laid out at `scale` and has to cover
 * `paintedBounds`. Both are null until `controls.fit` has been called, which
 * needs the view's `size`.
 */
export const useViewport = ({ min, max }) => {
  const live = useSharedValue(INITIAL_VIEWPORT);
  const [size, setSize] = useState(null);
  const [painted, setPainted] = useState(null);
  // On phones, reading `live` from here would block on the UI thread.
  const settledRef = useRef(null);
  const sizeRef = useRef(null);

  const controls = useMemo(() => {
    const scaleRange = { min, max };
    const settle = viewport => {
      settledRef.current = viewport;
      setPainted({ viewport, scale: viewport.scale });
    };
    const moveTo = viewport => {
      const { current } = settledRef;
      if (!current) {
        live.set(viewport);
        settle(viewport);
      } else if (JSON.stringify(viewport) !== JSON.stringify(current)) {
        live.set(withTiming(viewport, { duration: durations.sheet }));
        // The animation starts at once, and the content is laid out again while it runs.
        settledRef.current = viewport;
        // A zoom lays out every label, which must not block the animation's frames.
        const schedule =
          viewport.scale === current.scale ? runAfterPaint : startTransition;
        schedule(() => settle(settledRef.current));
      }
    };
    const getFrame = insets => getFreeFrame(sizeRef.current, insets);

    return {
      scaleRange,
      settle,
      /** Paints the area that a gesture has uncovered, at the same scale. */
      repaint: viewport => setPainted(({ scale }) => ({ viewport, scale })),
      resize: newSize => {
        sizeRef.current = newSize;
        setSize(newSize);
      },
      fit: (bounds, insets = {}, maxScale = max) =>
        moveTo(fitViewport(bounds, getFrame(insets), { min, max: maxScale })),
      reveal: (bounds, insets = {}, canZoomOut = false) => {
        // A sheet or a keyboard covers the view only for a moment, so neither forces a zoom.
        const fitted = fitViewport(
          bounds,
          getFrame({ ...insets, bottom: 0 }),
          scaleRange,
        );
        const { current } = settledRef;
        const corner = {
          x: current.x + bounds.minX * current.scale,
          y: current.y + bounds.minY * current.scale,
        };
        const zoomed =
          canZoomOut && fitted.scale < current.scale
            ? moveViewport(
                current,
                corner,
                corner,
                fitted.scale / current.scale,
                scaleRange,
              )
            : current;
        moveTo(revealInViewport(zoomed, bounds, getFrame(insets)));
      },
      /** Returns the pointer that a mouse in the middle of the view would give. */
      getCenterPointer: () => {
        const { width, height } = sizeRef.current;
        const viewport = settledRef.current;
        return {
          point: toWorldPoint(viewport, { x: width / 2, y: height / 2 }),
          metresPerPixel: 1 / viewport.scale,
          isTouch: false,
        };
      },
      /** Zooms about the middle of the view, then pans by pixels. */
      moveBy: (factor, [dx, dy] = [0, 0]) => {
        const { width, height } = sizeRef.current;
        const from = { x: width / 2, y: height / 2 };
        const to = { x: from.x + dx, y: from.y + dy };
        moveTo(moveViewport(settledRef.current, from, to, factor, scaleRange));
      },
    };
  }, [live, min, max]);

  return useMemo(
    () => ({
      live,
      controls,
      size,
      scale: painted?.scale ?? null,
      paintedBounds: painted && getPaintedBounds(painted.viewport, size),
    }),
    [live, controls, size, painted],
  );
};
