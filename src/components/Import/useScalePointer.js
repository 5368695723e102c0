import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { canvasSizes } from '../../constants/drawingTheme.js';
import { sizes } from '../../constants/theme.js';
import {
  addScaled,
  getDirection,
  getDistance,
  subtract,
} from '../../domain/geometry/point.js';
import { clampToImage } from '../../domain/planImport/crop.js';

const findNearestIndex = (points, point) =>
  points.length === 2 &&
  getDistance(points[1], point) < getDistance(points[0], point)
    ? 1
    : 0;

/**
 * Places and moves the two scale `points`. A press adds a missing point, a drag
 * moves the one under it, and a tap elsewhere brings the nearer one there.
 * Returns the `points` to draw, the `focusPoint` to magnify, and the canvas's `handlers`.
 */
export const useScalePointer = (points, imageSize, onChange) => {
  const [preview, setPreview] = useState(null);
  const strokeRef = useRef(null);

  const placePoint = point => {
    const { index } = strokeRef.current;
    const nextPoints = [...points];
    nextPoints[index] = clampToImage(point, imageSize);
    strokeRef.current.points = nextPoints;
    setPreview({ points: nextPoints, focusPoint: nextPoints[index] });
  };

  const endStroke = () => {
    strokeRef.current = null;
    setPreview(null);
  };

  const onPress = ({ point, metresPerPixel: pixel, isTouch }) => {
    const nearestIndex = findNearestIndex(points, point);
    const isOnMarker =
      points.length > 0 &&
      getDistance(points[nearestIndex], point) <=
        (sizes.touchTarget / 2) * pixel;
    const isNewPoint = points.length < 2 && !isOnMarker;
    strokeRef.current = {
      origin: point,
      index: isNewPoint ? points.length : nearestIndex,
      isOnMarker,
      // A mouse aims by hovering, so its drag is free to pan.
      canPan: !isOnMarker && !(isNewPoint && isTouch),
    };
    if (!strokeRef.current.canPan) {
      placePoint(isOnMarker ? points[nearestIndex] : point);
    }
  };

  const onDrag = ({ point, metresPerPixel: pixel }) => {
    const stroke = strokeRef.current;
    if (!stroke || stroke.canPan) {
      endStroke();
      return true;
    }
    const { origin, index, isOnMarker } = stroke;
    // Measuring from where the drag threshold was crossed keeps the point from jumping.
    stroke.offset ??= subtract(
      addScaled(
        origin,
        getDirection(origin, point),
        canvasSizes.dragThreshold * pixel,
      ),
      isOnMarker ? points[index] : origin,
    );
    placePoint(subtract(point, stroke.offset));
    return false;
  };

  const onRelease = () => {
    const stroke = strokeRef.current;
    if (stroke?.canPan && Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else if (stroke) {
      if (stroke.canPan) {
        placePoint(stroke.origin);
      }
      onChange(stroke.points);
    }
    endStroke();
  };

  const onHover = ({ point }) => setPreview({ focusPoint: point });

  return {
    points: preview?.points ?? points,
    focusPoint: preview?.focusPoint,
    handlers: { onPress, onDrag, onRelease, onHover, onCancel: endStroke },
  };
};
