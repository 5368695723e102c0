import {
  BlockFlags,
  HatchBoundaryPaths,
  HatchPolylineBoundary,
  HatchPredefinedPatterns,
  LWPolylineFlags,
  pattern,
  point3d,
  TextHorizontalAlignment,
  TextVerticalAlignment,
} from '@tarikjabiri/dxf';

import { drawingStyles } from '../../../constants/drawingTheme.js';
import { getBuilding } from '../../building/index.js';
import {
  CAP_HEIGHT,
  drawLevel,
  getOpeningSchedule,
} from '../../drawing/index.js';
import { createAxis, getAxisPoint } from '../../geometry/segment.js';
import { getLevelName } from '../../project/names.js';
import {
  createDxfWriter,
  DASHED_LINE_TYPE,
  DIMENSION_STYLE,
  DRAWING_UNITS,
  LAYERS,
  TEXT_SIZE,
} from './createDxfWriter.js';

const COORDINATE_DECIMALS = 6;

/** A line break would end the value, and ^, %% and \U+ start control codes. */
const escapeText = text =>
  text
    .replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ')
    .replace(/\^/g, '^ ')
    .replace(/%{2,}/g, run => '%%%'.repeat(run.length))
    .replace(/\\(?=[UM]\+)/gi, '\\U+005C');

const toLength = ({ unitsPerMetre }, metres) =>
  Number((metres * unitsPerMetre).toFixed(COORDINATE_DECIMALS));

// In DXF, y runs up and angles turn anticlockwise.
const toPoint = (target, [x, y]) =>
  point3d(toLength(target, x), toLength(target, -y));
const toAngle = degrees => (720 - degrees) % 360;

const addPolyline = (target, points, options) =>
  target.block.addLWPolyline(
    points.map(point => ({ point: toPoint(target, point) })),
    options,
  );

const addWallFill = (target, rings) => {
  const boundary = new HatchBoundaryPaths();
  rings.forEach(ring =>
    boundary.addPolylineBoundary(
      new HatchPolylineBoundary(ring.map(point => toPoint(target, point))),
    ),
  );
  target.block.addHatch(
    boundary,
    pattern({ name: HatchPredefinedPatterns.SOLID }),
    { layerName: LAYERS.wallFill.name },
  );
};

const addArea = (target, { rings }, options) => {
  if (options.layerName === LAYERS.walls.name) {
    addWallFill(target, rings);
  }
  rings.forEach(ring =>
    addPolyline(target, ring, { ...options, flags: LWPolylineFlags.Closed }),
  );
};

const addArc = (target, arc, options) =>
  target.block.addArc(
    toPoint(target, arc.center),
    toLength(target, arc.radius),
    toAngle(arc.endDeg),
    toAngle(arc.startDeg),
    options,
  );

const addCircle = (target, { center, radius }, options) =>
  target.block.addCircle(
    toPoint(target, center),
    toLength(target, radius),
    options,
  );

const addLabel = (target, { text, point, size, rotation = 0 }, options) =>
  target.block.addText(
    toPoint(target, point),
    toLength(target, size * CAP_HEIGHT),
    escapeText(text),
    {
      ...options,
      rotation: toAngle(rotation),
      horizontalAlignment: TextHorizontalAlignment.Center,
      verticalAlignment: TextVerticalAlignment.Middle,
      secondAlignmentPoint: toPoint(target, point),
    },
  );

/** Viewers paint a dimension from its anonymous block; editors measure it from its points. */
const addDimension = (target, dimension, options) => {
  const { blocks, document } = target.writer;
  const block = blocks.addBlock(
    `*D${blocks.blocks.length}`,
    document.objects,
    false,
  );
  block.flags = BlockFlags.AnonymousBlock;
  addShapes({ ...target, block }, dimension.shapes);

  const axis = createAxis(dimension.start, dimension.end);
  const getLinePoint = fraction =>
    toPoint(
      target,
      getAxisPoint(axis, fraction * axis.length, dimension.offset),
    );
  target.block.addAlignedDim(
    toPoint(target, dimension.start),
    toPoint(target, dimension.end),
    {
      ...options,
      blockName: block.name,
      styleName: DIMENSION_STYLE,
      definitionPoint: getLinePoint(1),
      middlePoint: getLinePoint(0.5),
      ActualMeasurement: toLength(target, dimension.length),
    },
  );
};

const SHAPE_WRITERS = {
  area: addArea,
  line: (target, { points }, options) => addPolyline(target, points, options),
  arc: addArc,
  circle: addCircle,
  label: addLabel,
  dimension: addDimension,
};

const addShapes = (target, shapes) =>
  shapes.forEach(shape => {
    const { layer, dash } = drawingStyles[shape.style];
    SHAPE_WRITERS[shape.type](target, shape, {
      layerName: LAYERS[layer].name,
      lineType: dash && DASHED_LINE_TYPE,
    });
  });

const addNotes = (target, { minX, maxX, maxY }, [title, ...notes]) => {
  const addLine = (text, row, size) =>
    addLabel(
      target,
      { text, size, point: [(minX + maxX) / 2, maxY + 2 * TEXT_SIZE * row] },
      { layerName: LAYERS.notes.name },
    );
  addLine(title, 2, 1.5 * TEXT_SIZE);
  notes.forEach((note, index) => addLine(note, 3.5 + index, TEXT_SIZE));
};

/** Returns the bytes of a DXF file of one level, which must have a wall. */
export const buildDxf = ({
  project,
  levelId,
  t,
  formatter,
  date = new Date(),
}) => {
  const building = getBuilding(project);
  const level = building.levelsById.get(levelId);
  const { bounds, shapes } = drawLevel(level, {
    t,
    formatter,
    textSize: TEXT_SIZE,
    hasOpeningDimensions: true,
    marksById: getOpeningSchedule(building, t).marksById,
  });
  const writer = createDxfWriter(formatter);
  const target = {
    writer,
    block: writer.modelSpace,
    unitsPerMetre: DRAWING_UNITS[formatter.unitSystem].unitsPerMetre,
  };
  // A threshold only masks the floor on paper; its outline would close the doorway.
  addShapes(
    target,
    shapes.filter(shape => shape.style !== 'threshold'),
  );
  addNotes(target, bounds, [
    `${project.name} - ${getLevelName(level, level.index, t)}`,
    `${t('common:appName')}, ${formatter.formatDate(date)}`,
    ...t('common:disclaimer').match(/\S[^.]*\./g),
  ]);
  return new TextEncoder().encode(`${writer.stringify()}\n`);
};
