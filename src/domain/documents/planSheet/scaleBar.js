import { lineWidths, textStyles } from '../../../constants/documentTheme.js';
import { palette } from '../../../constants/theme.js';
import { getDisplayUnit } from '../../../utils/units.js';
import { createRectangle, createText } from '../layout/items.js';

const BAR_TOP = 2;
const BAR_HEIGHT = 3;
const LABEL_GAP = 1;
const MIN_SEGMENT_WIDTH = 20;
const MAX_SEGMENT_COUNT = 5;
const END_LABEL_OVERHANG = 10;

/** Returns the least of 1, 2 or 5 times a power of ten that is at least `minimum`. */
const roundUpToStep = minimum => {
  const magnitude = 10 ** Math.floor(Math.log10(minimum));
  return [1, 2, 5, 10].find(digit => digit * magnitude >= minimum) * magnitude;
};

/** Returns a block that still gives the scale after a printer has shrunk the page. */
export const createScaleBar = ({ formatter }, scale, maxWidth) => {
  const { unit, metricPerUnit } = getDisplayUnit('m', formatter.unitSystem);
  const pointsPerUnit = scale.pointsPerMetre * metricPerUnit;
  const step = roundUpToStep(MIN_SEGMENT_WIDTH / pointsPerUnit);
  const width = step * pointsPerUnit;
  const segmentCount = Math.min(
    MAX_SEGMENT_COUNT,
    Math.floor((maxWidth - END_LABEL_OVERHANG) / width),
  );
  const height = BAR_TOP + BAR_HEIGHT + LABEL_GAP + textStyles.small.lineHeight;

  const createSegment = (_, index) =>
    createRectangle(
      { x: index * width, y: BAR_TOP, width, height: BAR_HEIGHT },
      {
        fill: index % 2 === 0 ? palette.text : palette.surface,
        stroke: palette.text,
        strokeWidth: lineWidths.thin,
      },
    );
  const createTickLabel = (_, index) => {
    const number = formatter.formatNumber(index * step);
    return createText(
      index === segmentCount ? `${number} ${unit}` : number,
      textStyles.small,
      {
        x: index * width,
        y: height - textStyles.small.lineHeight / 2,
        align: index === 0 ? 'left' : 'center',
      },
    );
  };
  return {
    height,
    items: [
      ...Array.from({ length: segmentCount }, createSegment),
      ...Array.from({ length: segmentCount + 1 }, createTickLabel),
    ],
  };
};
