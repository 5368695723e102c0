import { memo } from 'react';
import { G, Path, Text } from 'react-native-svg';

import {
  drawingStyles,
  PIXELS_PER_PEN_MILLIMETRE,
} from '../../constants/drawingTheme.js';
import { fontFamilies } from '../../constants/theme.js';
import { getPathData } from '../../domain/drawing/pathData.js';
import {
  flattenShapes,
  getBaselinePoint,
} from '../../domain/drawing/shapes.js';
import { groupBy } from '../../domain/geometry/collections.js';

const toPixels = millimetres => millimetres * PIXELS_PER_PEN_MILLIMETRE;

const StyledPath = memo(({ paint, pathData }) => (
  <Path
    d={pathData}
    fill={paint.fill ?? 'none'}
    fillOpacity={paint.fillOpacity}
    stroke={paint.stroke}
    strokeWidth={toPixels(paint.penWidth ?? 0)}
    strokeDasharray={paint.dash?.map(toPixels)}
    strokeLinecap={paint.lineCap}
  />
));

const StyledText = memo(({ paint, text, x, y, fontSize, rotation }) => (
  <Text
    transform={`translate(${x} ${y}) rotate(${rotation})`}
    textAnchor="middle"
    fontFamily={fontFamilies[paint.font]}
    fontSize={fontSize}
    fill={paint.fill}
  >
    {text}
  </Text>
));

/**
 * Paints `shapes` inside an `Svg`, at `scale` pixels per metre. The shapes of
 * one style share a path, since each SVG element is a native view on phones.
 */
const DrawingShapes = ({ shapes, scale, paints = drawingStyles }) => {
  const primitives = flattenShapes(shapes);
  const labels = primitives.filter(({ type }) => type === 'label');
  const outlinesByStyle = groupBy(
    primitives.filter(({ type }) => type !== 'label'),
    shape => shape.style,
  );
  return (
    <G>
      {Array.from(outlinesByStyle, ([style, outlines]) => (
        <StyledPath
          key={style}
          paint={paints[style]}
          pathData={outlines.map(shape => getPathData(shape, scale)).join('')}
        />
      ))}
      {labels.map((label, index) => {
        const [x, y] = getBaselinePoint(label);
        return (
          <StyledText
            key={index}
            paint={paints[label.style]}
            text={label.text}
            x={(x * scale).toFixed(2)}
            y={(y * scale).toFixed(2)}
            fontSize={label.size * scale}
            rotation={label.rotation.toFixed(2)}
          />
        );
      })}
    </G>
  );
};

export default memo(DrawingShapes);
