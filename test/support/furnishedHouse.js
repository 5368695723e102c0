import { expect } from 'expect';

import {
  getBuilding,
  reconcileRooms,
} from '../../src/domain/building/index.js';
import {
  FURNITURE_MODELS,
  getFurnitureOutline,
  getLevelFurniture,
  reconcileFurniture,
} from '../../src/domain/furniture/index.js';
import {
  intersectRegions,
  subtractRegions,
  unionRegions,
} from '../../src/domain/geometry/clipping.js';
import { getBoundaryDistance } from '../../src/domain/geometry/polygon.js';
import {
  createRegion,
  getTotalArea,
} from '../../src/domain/geometry/region.js';
import { getAxisRectangle } from '../../src/domain/geometry/segment.js';
import {
  createOpening,
  createRoom,
} from '../../src/domain/project/entities.js';
import {
  createPlanProject,
  createRectangle,
  createWallBetween,
  createWallLoop,
  replaceLevelFields,
} from './plans.js';

const WALL_MODELS =
  /Bed|ardrobe|sofa|tvUnit|counter|sink|cooker|fridge|toilet|basin|shower|bathtub/;
const AREA_TOLERANCE = 0.005;

export const placeAllFurniture = draft => {
  const project = reconcileRooms(null, draft);
  return reconcileFurniture(project, project);
};

export const editLevel = (project, fields) =>
  reconcileFurniture(
    project,
    reconcileRooms(project, replaceLevelFields(project, 0, fields)),
  );

export const mapWallX = (project, getX) =>
  editLevel(project, {
    walls: project.levels[0].walls.map(wall => ({
      ...wall,
      x1: getX(wall.x1),
      x2: getX(wall.x2),
    })),
  });

export const moveWestWall = (project, westX) =>
  mapWallX(project, x => (x === 0 ? westX : x));

export const findPiece = (project, model) =>
  getLevelFurniture(project, getBuilding(project).levels[0]).find(
    piece => piece.model === model,
  );

/** A 6 x 5 m bedroom with a north window and a south door, and a living room east of it. */
export const createHouse = () => {
  const walls = [
    ...createWallLoop(createRectangle(0, 0, 13, 5)),
    createWallBetween([6, 0], [6, 5]),
  ];
  return placeAllFurniture(
    createPlanProject([
      {
        walls,
        openings: [
          createOpening({ wallId: walls[0].id, type: 'window', offset: 2.4 }),
          createOpening({ wallId: walls[2].id, type: 'door', offset: 8 }),
        ],
        rooms: [
          createRoom({ type: 'bedroom', polygon: createRectangle(0, 0, 6, 5) }),
          createRoom({ type: 'living', polygon: createRectangle(6, 0, 13, 5) }),
        ],
      },
    ]),
  );
};

/** Checks the rules with Clipper, which shares no code with the placement's own overlap test. */
export const expectRulesKept = project =>
  getBuilding(project).levels.forEach(level => {
    const pieces = getLevelFurniture(project, level);
    const regions = pieces.map(piece =>
      createRegion(getFurnitureOutline(piece)),
    );
    expect(
      getTotalArea(regions) - getTotalArea(unionRegions(regions)),
    ).toBeLessThan(AREA_TOLERANCE);
    pieces.forEach((piece, index) => {
      const room = level.roomsById.get(piece.roomId);
      const clearances = [
        ...room.openings
          .filter(
            ({ type, sillHeight }) =>
              type !== 'window' ||
              FURNITURE_MODELS[piece.model].height > sillHeight,
          )
          .map(opening =>
            getAxisRectangle(
              opening,
              0,
              opening.width,
              opening.thickness + (opening.type === 'window' ? 0.8 : 1.2),
            ),
          ),
        ...level.stairs.map(stair =>
          getAxisRectangle(stair, -0.8, stair.length, stair.width),
        ),
        ...level.stairVoids,
      ].map(outline => createRegion(outline));
      expect(
        getTotalArea(subtractRegions([regions[index]], [room.region])),
      ).toBeLessThan(AREA_TOLERANCE);
      expect(
        getTotalArea(intersectRegions([regions[index]], clearances)),
      ).toBeLessThan(AREA_TOLERANCE);
      if (piece.placement === 'auto' && WALL_MODELS.test(piece.model)) {
        regions[index].outer
          .slice(0, 2)
          .forEach(backCorner =>
            expect(getBoundaryDistance(backCorner, room.polygon)).toBeLessThan(
              0.03,
            ),
          );
      }
    });
  });
