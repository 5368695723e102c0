/** Floors, walls, ceilings and the facade, by the finish chosen for each. */
import { groupBy, maxBy, sumBy } from '../../geometry/collections.js';
import { resolveFinish } from '../../project/finishes.js';
import { COUNTER_LENGTH, PLINTH_HEIGHT } from './allowances.js';
import { createWork } from './work.js';

const KITCHEN_SPLASH_HEIGHT = 0.6;
// Clipping leaves slivers where a room lies wholly under a slab.
const MIN_CEILING_AREA = 0.05;

const FACADE_WORK_CODES = {
  render: ['render'],
  paint: ['render', 'facadePainting'],
  tile: ['render', 'facadeTiling'],
};

const listFloorWorks = (room, kind) => {
  const floor = [{ floor: room.floorArea }];
  const screed = createWork('screed', floor);
  if (kind === 'tile') {
    return [
      screed,
      createWork('floorTiling', [...floor, { thresholds: room.thresholdArea }]),
    ];
  }
  return [
    screed,
    createWork('floorTrowelling', floor),
    ...(kind === 'paint' ? [createWork('floorPainting', floor)] : []),
  ];
};

const listWallWorks = (room, kind) => {
  const faces = [{ wallFaces: room.wallArea }, { reveals: room.revealArea }];
  const plaster = createWork('plaster', faces);
  if (kind === 'render') {
    return [plaster];
  }
  if (kind === 'tile') {
    return [plaster, createWork('wallTiling', faces)];
  }
  const splashback =
    room.type === 'kitchen'
      ? Math.min(COUNTER_LENGTH * KITCHEN_SPLASH_HEIGHT, room.wallArea)
      : room.splashArea;
  return [
    plaster,
    createWork('wallTiling', [{ splashback }]),
    createWork('wallPainting', faces, { deductions: [{ splashback }] }),
  ];
};

const listCeilingWorks = (room, kind, isRoofFlat) => {
  const ceiling = [{ ceiling: room.ceilingArea }];
  if (kind === 'tile') {
    return [createWork('tileCeiling', ceiling)];
  }
  const isAllUnderSlab =
    isRoofFlat || room.ceilingArea - room.soffitArea < MIN_CEILING_AREA;
  const soffitArea = isAllUnderSlab ? room.ceilingArea : room.soffitArea;
  return [
    createWork('soffitPlaster', [{ ceiling: soffitArea }]),
    createWork('boardCeiling', [{ ceiling: room.ceilingArea - soffitArea }]),
    ...(kind === 'paint' ? [createWork('ceilingPainting', ceiling)] : []),
  ];
};

const listRoomWorks = (room, project, isRoofFlat) => {
  const getKind = surface => resolveFinish(project, surface, room.id).kind;
  const wallKind = getKind('wall');
  const isTiledToFloor =
    wallKind === 'tile' || (wallKind === 'paint' && room.splashArea > 0);
  const works = [
    ...listFloorWorks(room, getKind('floor')),
    ...listCeilingWorks(room, getKind('ceiling'), isRoofFlat),
  ];
  // The walls of a veranda or a balcony are facade.
  if (!room.isOutdoor) {
    works.push(...listWallWorks(room, wallKind));
    if (getKind('floor') === 'tile' && !isTiledToFloor) {
      works.push(
        createWork('skirting', [{ wall: room.wallLength }], {
          deductions: [{ doorways: room.doorwayWidth }],
        }),
      );
    }
  }
  return works.map(work => ({ ...work, finishLevel: room.finishLevel }));
};

/** Returns the finish level of most of the floor area. */
const getMainFinishLevel = rooms => {
  const groups = Array.from(groupBy(rooms, room => room.finishLevel).values());
  const largestGroup = maxBy(groups, group => sumBy(group, room => room.area));
  return largestGroup?.[0].finishLevel ?? 'standard';
};

const listFacadeWorks = ({ levels, ground, roof, rooms }, project) => {
  const walls = levels.flatMap(level => level.walls);
  const terms = [
    { facade: sumBy(walls, wall => wall.facadeArea) },
    { perimeter: ground.perimeter, height: PLINTH_HEIGHT },
    { overhang: sumBy(levels, level => level.overhangArea) },
    { gable: sumBy(roof.gables, wall => wall.area) },
    { parapet: sumBy(roof.parapets, wall => wall.area), faces: 2 },
  ];
  return FACADE_WORK_CODES[resolveFinish(project, 'facade').kind].map(code =>
    createWork(code, terms, { finishLevel: getMainFinishLevel(rooms) }),
  );
};

export const listFinishWorks = (house, project) => [
  ...house.rooms.flatMap(room =>
    listRoomWorks(room, project, house.roof.isFlat),
  ),
  ...listFacadeWorks(house, project),
];
