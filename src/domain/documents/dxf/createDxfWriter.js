/** An empty DXF document with the units, layers and styles that a plan uses. */
import { Colors, DxfWriter, Units } from '@tarikjabiri/dxf';

import { METRES_PER_INCH } from '../../../utils/units.js';
import { CAP_HEIGHT } from '../../drawing/index.js';

/** In metres: 2.5 mm when plotted at 1:100. */
export const TEXT_SIZE = 0.25;
export const DASHED_LINE_TYPE = 'DASHED';
export const DIMENSION_STYLE = 'LINTEL';

const GREY = 8;
const LIGHT_GREY = 9;
const DECIMAL_FORMAT = 2;
const ARCHITECTURAL_FORMAT = 4;

/** Layer names follow the AIA CAD Layer Guidelines. */
export const LAYERS = {
  walls: { name: 'A-WALL', color: Colors.White },
  wallFill: { name: 'A-WALL-PATT', color: GREY },
  doors: { name: 'A-DOOR', color: Colors.Green },
  windows: { name: 'A-GLAZ', color: Colors.Cyan },
  stairs: { name: 'A-FLOR-STRS', color: Colors.Magenta },
  furniture: { name: 'A-FURN', color: GREY },
  rooms: { name: 'A-AREA', color: LIGHT_GREY },
  labels: { name: 'A-AREA-IDEN', color: Colors.White },
  dimensions: { name: 'A-ANNO-DIMS', color: Colors.Red },
  marks: { name: 'A-ANNO-IDEN', color: Colors.Cyan },
  notes: { name: 'A-ANNO-NOTE', color: Colors.White },
};

// `precision` counts decimals, or halvings of an inch.
export const DRAWING_UNITS = {
  metric: {
    units: Units.Meters,
    unitsPerMetre: 1,
    format: DECIMAL_FORMAT,
    precision: 2,
  },
  imperial: {
    units: Units.Inches,
    unitsPerMetre: 1 / METRES_PER_INCH,
    format: ARCHITECTURAL_FORMAT,
    precision: 3,
  },
};

export const createDxfWriter = ({ unitSystem, formatNumber }) => {
  const { units, unitsPerMetre, format, precision } = DRAWING_UNITS[unitSystem];
  const textSize = TEXT_SIZE * unitsPerMetre;
  const writer = new DxfWriter();
  writer.setUnits(units);
  writer.setVariable('$MEASUREMENT', { 70: unitSystem === 'metric' ? 1 : 0 });
  writer.setVariable('$LUNITS', { 70: format });
  writer.setVariable('$LUPREC', { 70: precision });
  Object.values(LAYERS).forEach(({ name, color }) =>
    writer.addLayer(name, color),
  );
  writer.addLType(DASHED_LINE_TYPE, '_ _ _', [textSize / 2, -textSize / 3]);

  const textStyle = writer.document.styleStandard;
  // The default stroke font has no accented or Cyrillic letters.
  textStyle.fontFileName = 'arial.ttf';
  // A CAD program redraws a dimension from this style when it is edited.
  Object.assign(writer.addDimStyle(DIMENSION_STYLE), {
    DIMTXSTY: textStyle.handle,
    DIMTXT: textSize * CAP_HEIGHT,
    DIMTSZ: textSize / 4,
    DIMASZ: textSize / 4,
    DIMEXE: textSize / 2,
    DIMEXO: textSize,
    DIMGAP: textSize / 4,
    DIMTAD: 1,
    DIMTIH: 0,
    DIMTOH: 0,
    DIMZIN: 1,
    DIMLUNIT: format,
    DIMDEC: precision,
    DIMDSEP: formatNumber(1.5).charCodeAt(1),
  });
  return writer;
};
