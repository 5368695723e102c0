/** The summary's picture: a snapshot of the house as priced, or else the furnished plan, or else a diagram of the room areas. */
import { lineWidths, textStyles } from '../../../constants/documentTheme.js';
import { drawingStyles } from '../../../constants/drawingTheme.js';
import { palette, spacing } from '../../../constants/theme.js';
import { drawLevel } from '../../drawing/index.js';
import { getLevelFurniture } from '../../furniture/index.js';
import { groupBy, sumBy } from '../../geometry/collections.js';
import { isSnapshotOutdated } from '../../scene/snapshots.js';
import { listDrawnLevels } from '../exportContent.js';
import {
  createCard,
  createGroup,
  createImage,
  createLogo,
  stackBlocks,
} from '../layout/items.js';
import { createFittedLine } from '../layout/text.js';
import { getBoundsSize, placeDrawing } from '../planSheet/drawingItems.js';

// In metres. Labels that have to be larger than this to be read would crowd the rooms.
const MAX_LABEL_SIZE = 0.4;
const TILE_GAP = 3;
const MIN_LABELLED_TILE_WIDTH = 28;

const getFittingScale = (bounds, box) => {
  const { width, height } = getBoundsSize(bounds);
  return Math.min(
    (box.width - 2 * spacing.md) / width,
    (box.height - 2 * spacing.md) / height,
  );
};

const createPlanPicture = ({ project, t, formatter }, level, box) => {
  const textSize = textStyles.small.size / getFittingScale(level.bounds, box);
  const { bounds, shapes } = drawLevel(level, {
    t,
    formatter,
    textSize,
    hasDimensions: false,
    furniture: getLevelFurniture(project, level),
  });
  const shownShapes = shapes.filter(
    shape => shape.type !== 'label' || textSize <= MAX_LABEL_SIZE,
  );
  return [
    createCard(box, { stroke: palette.border, strokeWidth: lineWidths.medium }),
    placeDrawing(
      { bounds, shapes: shownShapes },
      getFittingScale(bounds, box),
      box,
    ),
  ];
};

/** Cuts each tile, largest first, from the longer side of what is left of `box`. */
const divideBox = ([tile, ...otherTiles], box) => {
  if (!tile) {
    return [];
  }
  const [position, size] =
    box.width > box.height ? ['x', 'width'] : ['y', 'height'];
  const totalArea = tile.area + sumBy(otherTiles, ({ area }) => area);
  const cut = (box[size] * tile.area) / totalArea;
  return [
    { ...tile, box: { ...box, [size]: cut } },
    ...divideBox(otherTiles, {
      ...box,
      [position]: box[position] + cut,
      [size]: box[size] - cut,
    }),
  ];
};

const createAreaTile = (
  { fonts, t, formatter },
  { type, count, area, box },
) => {
  const width = Math.max(box.width - TILE_GAP, 1);
  const height = Math.max(box.height - TILE_GAP, 1);
  const name = t(`common:roomTypes.${type}`);
  const textBox = { width: width - spacing.xs, align: 'center' };
  const label = stackBlocks([
    createFittedLine(
      fonts,
      count > 1 ? `${name} × ${count}` : name,
      textStyles.strong,
      textBox,
    ),
    createFittedLine(
      fonts,
      formatter.formatArea(area),
      textStyles.caption,
      textBox,
    ),
  ]);
  const hasLabel = width >= MIN_LABELLED_TILE_WIDTH && height >= label.height;
  return createGroup(box.x, box.y, [
    createCard({ width, height }, { fill: drawingStyles[type].fill }),
    createGroup(
      spacing.xxs,
      (height - label.height) / 2,
      hasLabel ? label.items : [],
    ),
  ]);
};

const createAreaDiagram = (context, { width, height }) => {
  const tiles = Array.from(
    groupBy(context.project.quickRooms, room => room.type),
    ([type, rooms]) => ({
      type,
      count: rooms.length,
      area: sumBy(rooms, room => room.area),
    }),
  ).sort((first, second) => second.area - first.area);
  const box = {
    x: 0,
    y: 0,
    width: width + TILE_GAP,
    height: height + TILE_GAP,
  };
  return divideBox(tiles, box).map(tile => createAreaTile(context, tile));
};

/** For an estimate made only of typed lines. */
const createLogoPicture = ({ width, height }) => {
  const size = height / 3;
  return [
    createCard({ width, height }, { fill: palette.brandTrack }),
    createLogo((width - size) / 2, size, size, palette.brand),
  ];
};

export const createPicture = (context, box) => {
  const snapshot = context.snapshots.find(
    candidate => !isSnapshotOutdated(context.project, candidate),
  );
  if (snapshot) {
    return [createImage(snapshot.mediaId, box)];
  }
  const [level] = listDrawnLevels(context.project);
  if (level) {
    return createPlanPicture(context, level, box);
  }
  return context.project.quickRooms.length > 0
    ? createAreaDiagram(context, box)
    : createLogoPicture(box);
};
