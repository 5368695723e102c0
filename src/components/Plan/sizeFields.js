/** The form fields that a panel and the settings of new elements share. */
import {
  WALL_HEIGHT_RANGE,
  WALL_THICKNESS_RANGE,
} from '../../constants/limits.js';
import {
  MAX_COORDINATE,
  OPENING_SIZE_RANGE,
  SILL_HEIGHT_RANGE,
} from '../../domain/plan/ranges.js';
import { WALL_MATERIALS } from '../../domain/project/enums.js';

export const createLengthField = (value, range) => ({
  type: 'length',
  value,
  range,
});

/** Returns a field for each coordinate in `values`. */
export const createCoordinateFields = values =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      { type: 'coordinate', value, range: { min: 0, max: MAX_COORDINATE } },
    ]),
  );

export const createWallFields = ({ thickness, height }) => ({
  thickness: createLengthField(thickness, WALL_THICKNESS_RANGE),
  height: createLengthField(height, WALL_HEIGHT_RANGE),
});

export const createOpeningFields = ({ width, height, sillHeight }) => ({
  width: createLengthField(width, OPENING_SIZE_RANGE),
  height: createLengthField(height, OPENING_SIZE_RANGE),
  sillHeight: createLengthField(sillHeight, SILL_HEIGHT_RANGE),
});

/** `labelsKey` is the locale key under which each of `values` has its label. */
export const createOptions = (values, labelsKey, t) =>
  values.map(value => ({ value, label: t(`${labelsKey}.${value}`) }));

export const createMaterialOptions = t =>
  createOptions(WALL_MATERIALS, 'common:wallMaterials', t);
