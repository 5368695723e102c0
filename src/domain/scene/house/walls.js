/** Wall faces with their finishes, holes, tops and skirting. */
import { findRoomAt } from '../../building/index.js';
import { subtractRegions } from '../../geometry/clipping.js';
import { maxBy } from '../../geometry/collections.js';
import { dot, scale } from '../../geometry/point.js';
import { getPolygonEdges } from '../../geometry/polygon.js';
import { createRegion } from '../../geometry/region.js';
import {
  getAxisPoint,
  getAxisRectangle,
  getIntervalOverlap,
  getLateralOffset,
  projectSegment,
} from '../../geometry/segment.js';
import { FLOOR_THICKNESS } from '../dimensions.js';
import {
  getSubAxis,
  listStops,
  subtractIntervals,
} from '../../geometry/intervals.js';
import {
  addLevelFaces,
  addPolygon,
  addStrip,
  addUpright,
  createShadeSurface,
  DOWN,
  getOutwardEdges,
  liftTo,
  UP,
} from '../mesh/faces.js';
import { addVertex, getBatch, scaleColor } from '../mesh/mesh.js';
import { createFrame, getSideSpan } from '../mesh/solids.js';
import {
  getFinishSurface,
  getSplashHeight,
  HOUSE_SURFACES,
  SPLASH_TILES,
} from './surfaces.js';

const MIN_SIDE_COSINE = 0.9999;
const SKIRTING = { height: 0.1, thickness: 0.014 };
const FLOOR_SHADE = createShadeSurface([0.16, 0.16, 0, 0]);

// Faces darken towards their borders, which stands in for ambient occlusion.
const SHADE_WIDTH = 0.45;
const SHADE_STRENGTH = 0.17;

const getBorderBrightness = (value, from, to) =>
  1 -
  SHADE_STRENGTH *
    Math.max(0, 1 - Math.min(value - from, to - value) / SHADE_WIDTH);

const getFaceSurface = (project, face) =>
  !face || face.isOutdoor
    ? getFinishSurface(project, 'facade')
    : getFinishSurface(project, 'wall', face.roomId);

/** Of doubled walls only one owns a face, so the faces of every inline wall count. */
const listFaces = (level, wall) => [
  ...wall.faces,
  ...wall.inlineWallIds.flatMap(id => {
    const other = level.wallsById.get(id);
    return other.faces.map(face => ({
      ...face,
      ...projectSegment(
        wall,
        getAxisPoint(other, face.from),
        getAxisPoint(other, face.to),
      ),
      side: face.side * Math.sign(dot(wall.direction, other.direction)),
    }));
  }),
];

/** Adds one stretch of a side as a grid, less the cells that an opening cuts out. */
const addPanel = (mesh, surface, wall, stretch, [bottom, top]) => {
  const { from, to, side, lateralOffset, elevation, isIndoor } = stretch;
  const ceilingHeight = isIndoor ? wall.height : Infinity;
  const cuts = wall.cuts.filter(cut => getIntervalOverlap(cut, stretch) > 0);
  const offsets = listStops(from, to, [
    ...(isIndoor ? [from + SHADE_WIDTH, to - SHADE_WIDTH] : []),
    ...cuts.flatMap(cut => [cut.from, cut.to]),
  ]);
  const heights = listStops(bottom, top, [
    SHADE_WIDTH,
    ceilingHeight - SHADE_WIDTH,
    ...cuts.flatMap(cut => [cut.bottom, cut.top]),
  ]);
  const isCutOut = (column, row) => {
    const offset = (offsets[column - 1] + offsets[column]) / 2;
    const height = (heights[row - 1] + heights[row]) / 2;
    return cuts.some(
      cut =>
        cut.from < offset &&
        offset < cut.to &&
        cut.bottom < height &&
        height < cut.top,
    );
  };
  const batch = getBatch(mesh, surface.material);
  const normal = liftTo(scale(wall.normal, side), 0);
  offsets.forEach((offset, column) => {
    const point = getAxisPoint(wall, offset, lateralOffset);
    const brightness = isIndoor ? getBorderBrightness(offset, from, to) : 1;
    heights.forEach((height, row) => {
      const index = batch.vertexCount;
      const color = scaleColor(
        surface.color,
        brightness * getBorderBrightness(height, 0, ceilingHeight),
      );
      addVertex(batch, point[0], point[1], elevation + height, normal, color);
      if (column > 0 && row > 0 && !isCutOut(column, row)) {
        const beside = index - heights.length;
        const first = side > 0 ? index - 1 : beside;
        const second = side > 0 ? beside : index - 1;
        batch.indices.push(beside - 1, first, index, beside - 1, index, second);
      }
    });
  });
};

const addSkirting = (mesh, wall, stretch) => {
  const { side, lateralOffset, elevation } = stretch;
  const { addBox } = createFrame(mesh, wall, elevation);
  const depths = getSideSpan(
    side,
    wall.thickness / 2,
    wall.thickness / 2 + SKIRTING.thickness,
  );
  subtractIntervals(
    stretch,
    wall.cuts.filter(cut => cut.bottom < SKIRTING.height),
  ).forEach(part => {
    addBox(HOUSE_SURFACES.trim, [part.from, part.to], depths, [
      0,
      SKIRTING.height,
    ]);
    addStrip(
      mesh,
      FLOOR_SHADE,
      getSubAxis(wall, part, lateralOffset),
      side * 0.3,
      elevation + FLOOR_THICKNESS,
    );
  });
};

const addSide = ({ mesh, project, level }, wall, edge, top) => {
  const side = Math.sign(dot(edge.normal, wall.normal));
  const faces = listFaces(level, wall).filter(face => face.side === side);
  const extent = projectSegment(wall, edge.start, edge.end);
  const stops = listStops(
    extent.from,
    extent.to,
    faces.flatMap(({ from, to }) => [from, to]),
  );
  stops.slice(1).forEach((to, index) => {
    const interval = { from: stops[index], to };
    // A stretch behind a junction shows only above a lower wall, in the finish beside it.
    const face = maxBy(faces, other => getIntervalOverlap(other, interval));
    const stretch = {
      ...interval,
      side,
      lateralOffset: getLateralOffset(wall, edge.start),
      elevation: level.elevation,
      isIndoor: Boolean(face) && !face.isOutdoor,
    };
    const tileTop = stretch.isIndoor
      ? Math.min(
          top,
          getSplashHeight(project, level.roomsById.get(face.roomId)),
        )
      : 0;
    if (tileTop > 0) {
      addPanel(mesh, SPLASH_TILES, wall, stretch, [0, tileTop]);
    }
    if (tileTop < top) {
      addPanel(mesh, getFaceSurface(project, face), wall, stretch, [
        tileTop,
        top,
      ]);
    }
    if (
      stretch.isIndoor &&
      getIntervalOverlap(face, interval) > SKIRTING.thickness
    ) {
      addSkirting(mesh, wall, stretch);
    }
  });
};

const addEnd = ({ mesh, project, level }, edge, top) => {
  const room = findRoomAt(level, getAxisPoint(edge, edge.length / 2, 0.01));
  const face = room && { roomId: room.id, isOutdoor: room.isOutdoor };
  addUpright(
    mesh,
    getFaceSurface(project, face),
    edge,
    level.elevation,
    level.elevation + top,
  );
};

/** Lines the hole of an opening. */
const addReveals = ({ mesh, level }, wall, cut, top) => {
  const { trim } = HOUSE_SURFACES;
  const outline = getAxisRectangle(wall, cut.from, cut.to, wall.thickness);
  const liftOutline = height =>
    outline.map(point => liftTo(point, level.elevation + height));
  const [, endJamb, , startJamb] = getPolygonEdges(outline);
  [startJamb, endJamb].forEach(jamb =>
    addUpright(
      mesh,
      trim,
      jamb,
      level.elevation + cut.bottom,
      level.elevation + Math.min(cut.top, top),
    ),
  );
  if (cut.bottom > FLOOR_THICKNESS) {
    addPolygon(mesh, trim, liftOutline(cut.bottom), UP);
  }
  if (cut.top < top) {
    addPolygon(mesh, trim, liftOutline(cut.top), DOWN);
  }
};

const addTop = ({ mesh, level, isOpenModel }, wall, top) => {
  const regions = [createRegion(wall.outline)];
  const gaps = wall.cuts
    .filter(cut => cut.bottom < top && cut.top >= top)
    .map(({ from, to }) =>
      createRegion(getAxisRectangle(wall, from, to, 2 * wall.thickness)),
    );
  addLevelFaces(
    mesh,
    isOpenModel ? HOUSE_SURFACES.wallCut : HOUSE_SURFACES.trim,
    gaps.length > 0 ? subtractRegions(regions, gaps) : regions,
    level.elevation + top,
  );
};

export const addWall = (context, wall) => {
  const top = Math.min(wall.height, context.cutHeight);
  getOutwardEdges([createRegion(wall.outline)]).forEach(edge => {
    if (Math.abs(dot(edge.normal, wall.normal)) > MIN_SIDE_COSINE) {
      addSide(context, wall, edge, top);
    } else {
      addEnd(context, edge, top);
    }
  });
  wall.cuts
    .filter(cut => cut.bottom < top)
    .forEach(cut => addReveals(context, wall, cut, top));
  addTop(context, wall, top);
};
