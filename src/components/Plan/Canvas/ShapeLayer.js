import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { canvasSizes } from '../../../constants/drawingTheme.js';
import { createDrawing } from '../../../domain/drawing/index.js';
import { doBoundsOverlap, getBounds } from '../../../domain/geometry/bounds.js';
import DrawingShapes from '../../Drawing/DrawingShapes.js';

const STROKE_MARGIN = canvasSizes.tagHeight;

// Each label is a native view, so a plan far larger than a house paints only those near the screen.
const MAX_UNCULLED_SHAPE_COUNT = 2000;

const cullLabels = (shapes, bounds) =>
  shapes.length <= MAX_UNCULLED_SHAPE_COUNT
    ? shapes
    : shapes.filter(
        ({ type, point }) =>
          type !== 'label' || doBoundsOverlap(getBounds([point]), bounds),
      );

/**
 * Paints `shapes` inside a `PanZoomView`. Android rasterizes an `Svg` to a
 * bitmap of its size, so it covers only the shapes that are near the screen.
 */
const ShapeLayer = ({
  shapes,
  bounds,
  paints,
  viewport: { scale, paintedBounds },
}) => {
  const extent = useMemo(
    () => bounds ?? createDrawing(shapes).bounds,
    [bounds, shapes],
  );
  if (!extent) {
    return null;
  }
  const getStart = name =>
    Math.floor(Math.max(extent[name], paintedBounds[name]) * scale) -
    STROKE_MARGIN;
  const getEnd = name =>
    Math.ceil(Math.min(extent[name], paintedBounds[name]) * scale) +
    STROKE_MARGIN;
  const left = getStart('minX');
  const top = getStart('minY');
  const width = getEnd('maxX') - left;
  const height = getEnd('maxY') - top;
  if (width <= 0 || height <= 0) {
    return null;
  }
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width} ${height}`}
      style={[styles.layer, { left, top }]}
    >
      <DrawingShapes
        shapes={cullLabels(shapes, paintedBounds)}
        scale={scale}
        paints={paints}
      />
    </Svg>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});

export default memo(ShapeLayer);
