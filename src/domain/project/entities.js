/** Constructors for the project document and its entities. docs/format.md describes each field. */
import { createId } from '../../utils/createId.js';

export const FORMAT_VERSION = 1;

export const isNewerFormat = document =>
  document?.formatVersion > FORMAT_VERSION;

export const DEFAULT_FLOOR_HEIGHT = 3;
export const DEFAULT_WALL_THICKNESS = 0.2;

export const DEFAULT_OPENING_SIZES = {
  door: { width: 0.9, height: 2.1, sillHeight: 0 },
  window: { width: 1.2, height: 1.2, sillHeight: 0.9 },
  passage: { width: 1.2, height: 2.1, sillHeight: 0 },
};

export const createLevel = (fields = {}) => ({
  id: createId(),
  name: '',
  floorHeight: DEFAULT_FLOOR_HEIGHT,
  walls: [],
  openings: [],
  stairs: [],
  rooms: [],
  underlay: null,
  ...fields,
});

/** `fields` must hold x1, y1, x2 and y2. */
export const createWall = fields => ({
  id: createId(),
  thickness: DEFAULT_WALL_THICKNESS,
  height: DEFAULT_FLOOR_HEIGHT,
  material: 'default',
  ...fields,
});

/** `fields` must hold wallId, type and offset. */
export const createOpening = fields => ({
  id: createId(),
  ...DEFAULT_OPENING_SIZES[fields.type],
  hinge: 'start',
  swingSide: 1,
  ...fields,
});

/** `fields` must hold x, y, length and steps. */
export const createStair = fields => ({
  id: createId(),
  width: 1,
  rotation: 0,
  toLevelId: null,
  ...fields,
});

/** `fields` must hold polygon. */
export const createRoom = fields => ({
  id: createId(),
  name: '',
  nameKey: null,
  nameNumber: null,
  type: 'other',
  finishLevel: 'standard',
  isEnclosed: true,
  isCourtyard: null,
  ...fields,
});

/** `fields` must hold id, name, currency and createdAt. */
export const createProject = fields => ({
  formatVersion: FORMAT_VERSION,
  kind: 'plan',
  templateId: null,
  unitSystem: 'metric',
  contingencyPct: 10,
  levels: [createLevel()],
  roof: {
    type: 'hip',
    pitchDeg: 25,
    overhang: 0.6,
    ridgeDirection: 'lengthwise',
  },
  finishes: [],
  furniture: [],
  snapshots: [],
  quickRooms: [],
  priceItems: [],
  estimateLines: [],
  materialRows: [],
  estimateSettings: {},
  exportSettings: {},
  ...fields,
});
