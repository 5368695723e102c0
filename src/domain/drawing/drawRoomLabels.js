/** Room names, sizes and areas, shortened until they fit their rooms. */
import { createDependencyCache } from '../building/memoize.js';
import { createBoundsSearch, getBounds } from '../geometry/bounds.js';
import { indexById } from '../geometry/collections.js';
import { fromFrame } from '../geometry/frame.js';
import { add, getNormal, rotatePoint } from '../geometry/point.js';
import { getRoomName } from '../project/names.js';
import { getSwingOutlines } from './drawOpening.js';
import { createLabelSpace } from './labelSpace.js';
import { createLabel, getReadingRotation } from './shapes.js';
import { estimateTextWidth, LINE_HEIGHT } from './textMetrics.js';

// In text sizes.
const DETAIL_SIZE = 0.9;
const PADDING = 0.15;
const TEXT_SCALES = [1, 0.82];

const TRUNCATED_LENGTHS = [24, 16, 10, 6, 4];
const MIN_UPRIGHT_ASPECT = 1.15;

const createTextLine = (style, text, size) => ({
  style,
  text,
  size,
  width: estimateTextWidth(text, size),
});

const createNameLine = text => createTextLine('roomName', text, 1);

/** Breaks `name` at the space nearest to its middle. */
const wrapName = name => {
  const getImbalance = index => Math.abs(index - name.length / 2);
  const [breakIndex] = Array.from(
    name.matchAll(/ /g),
    ({ index }) => index,
  ).sort((a, b) => getImbalance(a) - getImbalance(b));
  return breakIndex
    ? [name.slice(0, breakIndex), name.slice(breakIndex + 1)]
    : null;
};

const truncateName = name => {
  const characters = Array.from(name);
  return TRUNCATED_LENGTHS.filter(length => length < characters.length - 1).map(
    length => `${characters.slice(0, length).join('').trim()}…`,
  );
};

/** Returns lists of text blocks, each from the fullest to the shortest. A block is a list of lines. */
const listBlocks = (room, { t, formatter }) => {
  const name = getRoomName(room, t);
  const createDetail = text => createTextLine('roomDetail', text, DETAIL_SIZE);
  const area = createDetail(formatter.formatArea(room.area));
  const size = createDetail(
    [room.width, room.depth].map(formatter.formatDimension).join(' × '),
  );
  const names = [[name], wrapName(name)]
    .filter(Boolean)
    .map(texts => texts.map(createNameLine));
  return {
    complete: [
      ...(room.isRectangular ? names.map(lines => [...lines, size, area]) : []),
      ...names.map(lines => [...lines, area]),
    ],
    names,
    truncated: truncateName(name).map(text => [createNameLine(text)]),
  };
};

const getCachedBlocks = createDependencyCache();

/** A drag changes few rooms, so the others are not translated and formatted again. */
const getBlocks = (room, documentRoom, options) =>
  getCachedBlocks(
    documentRoom ?? room,
    [options.t, options.formatter, room.area, room.width, room.depth],
    () => listBlocks(room, options),
  );

const drawBlock = (room, lines, center, size, isUpright) => {
  const xAxis = room.widthDirection;
  const rotation = getReadingRotation(isUpright ? getNormal(xAxis) : xAxis);
  return lines.map((line, index) => {
    const lineOffset = (index - (lines.length - 1) / 2) * LINE_HEIGHT * size;
    return createLabel(
      line.style,
      line.text,
      add(fromFrame(center, xAxis), rotatePoint([0, lineOffset], rotation)),
      line.size * size,
      rotation,
    );
  });
};

/** Returns the labels of the first of `blocks` that fits, or null. */
const fitFirstBlock = (room, blocks, findCenter, textSize) => {
  const canStandUpright = room.depth > MIN_UPRIGHT_ASPECT * room.width;
  for (const isUpright of canStandUpright ? [false, true] : [false]) {
    for (const lines of blocks) {
      const width = Math.max(...lines.map(line => line.width)) + 2 * PADDING;
      const height = lines.length * LINE_HEIGHT;
      for (const textScale of TEXT_SCALES) {
        const size = textScale * textSize;
        const center = isUpright
          ? findCenter(height * size, width * size)
          : findCenter(width * size, height * size);
        if (center) {
          return drawBlock(room, lines, center, size, isUpright);
        }
      }
    }
  }
  return null;
};

const createOutlineSearch = outlines => {
  const search = createBoundsSearch(
    outlines.map(outline => ({ outline, bounds: getBounds(outline) })),
  );
  return room => search(room.bounds).map(({ outline }) => outline);
};

/**
 * A label never covers a wall, a stair or one of `markOutlines`. It covers one
 * of `furnitureOutlines`, and then a door swing, only if it fits nowhere else.
 */
export const drawRoomLabels = (level, options) => {
  const { textSize, markOutlines = [], furnitureOutlines = [] } = options;
  const findFixed = createOutlineSearch([
    ...level.stairs.map(stair => stair.outline),
    ...level.stairVoids,
    ...markOutlines,
  ]);
  const documentRoomsById = indexById(level.source.rooms);
  const findSwings = createOutlineSearch(getSwingOutlines(level.openings));
  const findFurniture = createOutlineSearch(furnitureOutlines);

  // Zoomed out on a large plan, most rooms are narrower than one line of text.
  const minLineHeight = Math.min(...TEXT_SCALES) * LINE_HEIGHT * textSize;
  const labelledRooms = [...level.rooms, ...level.courtyards].filter(
    room => Math.min(room.width, room.depth) >= minLineHeight,
  );

  return labelledRooms.flatMap(room => {
    const { complete, names, truncated } = getBlocks(
      room,
      documentRoomsById.get(room.id),
      options,
    );
    const fitRoomBlocks = (blocks, obstacles) =>
      fitFirstBlock(room, blocks, createLabelSpace(room, obstacles), textSize);
    const fixed = findFixed(room);
    const fixedAndSwings = [...fixed, ...findSwings(room)];
    const furniture = findFurniture(room);
    return (
      (furniture.length > 0
        ? fitRoomBlocks(complete, [...furniture, ...fixedAndSwings])
        : null) ??
      fitRoomBlocks(complete, fixedAndSwings) ??
      fitRoomBlocks(names, fixedAndSwings) ??
      fitRoomBlocks(names, fixed) ??
      fitRoomBlocks(truncated, fixed) ??
      []
    );
  });
};
