/** The shapes that the import draws over its image. `pixel` is the size of one screen pixel in world units. */
import {
  createArea,
  createCircle,
  createDrawing,
  createLabel,
  createLine,
} from '../drawing/shapes.js';
import { doBoundsOverlap, getBoundsCorners } from '../geometry/bounds.js';
import { addScaled } from '../geometry/point.js';
import { getPolygonEdges } from '../geometry/polygon.js';
import { isPointInRegion } from '../geometry/region.js';
import { createAxis, getAxisPoint } from '../geometry/segment.js';
import { createFullCrop, getCropBounds } from './crop.js';

// In screen pixels.
const CROP_HANDLE_LENGTH = 22;
const MARKER_RADIUS = 14;
const TAG_TEXT_SIZE = 11;
const TAG_INSET = 13;
const TAG_RISE = 44;

const getCropCorners = crop => getBoundsCorners(getCropBounds(crop));

const drawAlong = (style, axis, from, to) =>
  createLine(style, [getAxisPoint(axis, from), getAxisPoint(axis, to)]);

export const drawCropShade = (style, crop, imageSize) =>
  createArea(style, getCropCorners(createFullCrop(imageSize)), [
    getCropCorners(crop),
  ]);

export const drawCropFrame = (crop, pixel) => [
  createArea('cropFrame', getCropCorners(crop)),
  ...getPolygonEdges(getCropCorners(crop)).flatMap(edge => {
    const length = Math.min(CROP_HANDLE_LENGTH * pixel, edge.length / 4);
    return [0, (edge.length - length) / 2, edge.length - length].map(from =>
      drawAlong('cropHandle', edge, from, from + length),
    );
  }),
];

const drawMarker = (point, radius) => [
  createCircle('markerHalo', point, radius),
  createCircle('marker', point, radius),
  ...[
    [1, 0],
    [0, 1],
  ].map(direction =>
    createLine('crosshair', [
      addScaled(point, direction, -radius),
      addScaled(point, direction, radius),
    ]),
  ),
];

export const drawScalePoints = (points, pixel) => {
  const radius = MARKER_RADIUS * pixel;
  const markers = points.flatMap(point => drawMarker(point, radius));
  const axis = points.length === 2 && createAxis(...points);
  return axis && axis.length > 2 * radius
    ? [...markers, drawAlong('scaleLine', axis, radius, axis.length - radius)]
    : markers;
};

/** The tag sits above the middle of the room, where the image usually has its own label. */
const placeRoomTag = (room, name, pixel) => {
  const topPoint = [
    room.labelPoint[0],
    Math.max(
      room.bounds.minY + TAG_INSET * pixel,
      room.labelPoint[1] - TAG_RISE * pixel,
    ),
  ];
  const label = createLabel(
    'tagText',
    name,
    isPointInRegion(topPoint, room.region) ? topPoint : room.labelPoint,
    TAG_TEXT_SIZE * pixel,
  );
  return { label, bounds: createDrawing([label]).bounds };
};

const drawTag = (style, { label, bounds }) => [
  createLine(style, [
    [bounds.minX + label.size / 4, label.point[1]],
    [bounds.maxX - label.size / 4, label.point[1]],
  ]),
  label,
];

const getWidth = ({ bounds }) => bounds.maxX - bounds.minX;

/** `rooms` are building rooms, and `getName(room)` gives the text of a tag. A tag that does not fit is left out. */
export const drawNamedRooms = (rooms, selectedRoom, getName, pixel) => {
  const tags = [placeRoomTag(selectedRoom, getName(selectedRoom), pixel)];
  for (const room of rooms) {
    const tag = placeRoomTag(room, getName(room), pixel);
    const isClear = tags.every(
      other => !doBoundsOverlap(other.bounds, tag.bounds, TAG_INSET * pixel),
    );
    if (isClear && getWidth(tag) <= getWidth(room)) {
      tags.push(tag);
    }
  }
  return [
    ...rooms.map(room => createArea(room.type, room.polygon, room.holes)),
    createArea('selectionArea', selectedRoom.polygon, selectedRoom.holes),
    ...tags.flatMap((tag, index) =>
      drawTag(index === 0 ? 'selectedTag' : 'tag', tag),
    ),
  ];
};
