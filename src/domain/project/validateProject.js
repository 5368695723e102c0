/** Validation of a document that comes from outside the app: a project file or the server. */
import { array, boolean, mixed, number, object, string } from 'yup';

import {
  CONTINGENCY_RANGE,
  MAX_LEVEL_COUNT,
  MAX_NAME_LENGTH,
  MAX_WALLS_PER_LEVEL,
  ROOF_OVERHANG_RANGE,
  ROOF_PITCH_RANGE,
  WALL_HEIGHT_RANGE,
  WALL_THICKNESS_RANGE,
} from '../../constants/limits.js';
import { Refusal } from '../../utils/refusal.js';
import { ESTIMATE_FIELD_SCHEMAS } from '../estimate/estimateSchemas.js';
import { FORMAT_VERSION, isNewerFormat } from './entities.js';
import {
  FINISH_KINDS,
  FINISH_LEVELS,
  FINISH_SURFACES,
  OPENING_TYPES,
  PROJECT_KINDS,
  RIDGE_DIRECTIONS,
  ROOF_TYPES,
  ROOM_TYPES,
  UNIT_SYSTEMS,
  WALL_MATERIALS,
} from './enums.js';

const MAX_COORDINATE = 10_000;

const createEnumSchema = values => string().required().oneOf(values);
const createRangeSchema = ({ min, max }) =>
  number().required().min(min).max(max);
const createListSchema = shape => array(object(shape).required()).required();

const id = string().required();
const text = string().defined();
const coordinate = createRangeSchema({
  min: -MAX_COORDINATE,
  max: MAX_COORDINATE,
});
const size = coordinate.moreThan(0);
const amount = createRangeSchema({ min: 0, max: Number.MAX_SAFE_INTEGER });
const mediaId = string()
  .required()
  .matches(/^[0-9a-f]{64}$/);

const isPoint = point =>
  Array.isArray(point) && point.length === 2 && point.every(Number.isFinite);

const polygon = mixed().test(
  points =>
    Array.isArray(points) && points.length >= 3 && points.every(isPoint),
);

const levels = createListSchema({
  id,
  name: text,
  floorHeight: createRangeSchema(WALL_HEIGHT_RANGE),
  walls: createListSchema({
    id,
    x1: coordinate,
    y1: coordinate,
    x2: coordinate,
    y2: coordinate,
    thickness: createRangeSchema(WALL_THICKNESS_RANGE),
    height: createRangeSchema(WALL_HEIGHT_RANGE),
    material: createEnumSchema(WALL_MATERIALS),
  }).max(MAX_WALLS_PER_LEVEL),
  openings: createListSchema({
    id,
    wallId: id,
    type: createEnumSchema(OPENING_TYPES),
    offset: coordinate,
    width: size,
    height: size,
    sillHeight: amount,
  }),
  stairs: createListSchema({
    id,
    x: coordinate,
    y: coordinate,
    width: size,
    length: size,
    rotation: number().required(),
    steps: createRangeSchema({ min: 1, max: 100 }).integer(),
  }),
  rooms: createListSchema({
    id,
    name: text,
    type: createEnumSchema(ROOM_TYPES),
    polygon,
    finishLevel: createEnumSchema(FINISH_LEVELS),
    isEnclosed: boolean().required(),
  }),
  underlay: object({
    mediaId,
    x: coordinate,
    y: coordinate,
    width: size,
    height: size,
  })
    .nullable()
    .defined(),
})
  .min(1)
  .max(MAX_LEVEL_COUNT);

const projectSchema = object({
  formatVersion: number().required().oneOf([FORMAT_VERSION]),
  id: string().required().uuid(),
  name: string().required().max(MAX_NAME_LENGTH),
  kind: createEnumSchema(PROJECT_KINDS),
  currency: string()
    .required()
    .matches(/^[A-Z]{3}$/),
  unitSystem: createEnumSchema(UNIT_SYSTEMS),
  contingencyPct: createRangeSchema(CONTINGENCY_RANGE),
  createdAt: string().required().datetime(),
  levels,
  roof: object({
    type: createEnumSchema(ROOF_TYPES),
    pitchDeg: createRangeSchema(ROOF_PITCH_RANGE),
    overhang: createRangeSchema(ROOF_OVERHANG_RANGE),
    ridgeDirection: createEnumSchema(RIDGE_DIRECTIONS),
  }).required(),
  finishes: createListSchema({
    targetId: id,
    surface: createEnumSchema(FINISH_SURFACES),
    kind: createEnumSchema(FINISH_KINDS),
  }),
  furniture: createListSchema({
    id,
    roomId: id,
    model: id,
    x: coordinate,
    y: coordinate,
    rotation: number().required(),
  }),
  snapshots: createListSchema({ id, mediaId, width: size, height: size }),
  quickRooms: createListSchema({
    id,
    type: createEnumSchema(ROOM_TYPES),
    area: size,
    finishLevel: createEnumSchema(FINISH_LEVELS),
  }),
  ...ESTIMATE_FIELD_SCHEMAS,
  exportSettings: object().required(),
}).required();

/** Returns `document` unchanged, or a Refusal that names the first invalid field. */
export const validateProject = document => {
  if (isNewerFormat(document)) {
    return new Refusal('common:refusals.newerFormat');
  }
  try {
    return projectSchema.validateSync(document, { strict: true });
  } catch (error) {
    return new Refusal(
      'common:refusals.invalidProject',
      { field: error.path },
      { cause: error },
    );
  }
};
