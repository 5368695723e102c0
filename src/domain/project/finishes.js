/** Finish lookup, shared by the 3D scene and the estimate. */
import {
  defaultFinishColors,
  finishPalettes,
} from '../../constants/sceneTheme.js';
import { createId } from '../../utils/createId.js';

/** The `targetId` of a finish that applies to the whole house. */
export const HOUSE_TARGET_ID = 'house';

const DEFAULT_FINISHES = {
  floor: { kind: 'tile', color: null },
  wall: { kind: 'paint', color: null },
  ceiling: { kind: 'paint', color: null },
  facade: { kind: 'paint', color: null },
};

export const findFinish = (project, targetId, surface) =>
  project.finishes.find(
    finish => finish.targetId === targetId && finish.surface === surface,
  );

/** Returns the target's own finish, else the house's, else the default. */
export const resolveFinish = (project, surface, targetId = HOUSE_TARGET_ID) =>
  findFinish(project, targetId, surface) ??
  findFinish(project, HOUSE_TARGET_ID, surface) ??
  DEFAULT_FINISHES[surface];

/** Returns the key in `finishPalettes` of the colour that `finish` has on `surface`. */
export const getFinishColorKey = (surface, { kind, color }) =>
  Object.keys(finishPalettes[kind]).includes(color)
    ? color
    : defaultFinishColors[surface][kind];

export const clearFinish = (project, { targetId, surface }) => {
  const existingFinish = findFinish(project, targetId, surface);
  return {
    ...project,
    finishes: project.finishes.filter(finish => finish !== existingFinish),
  };
};

export const setFinish = (
  project,
  { targetId, surface, kind, color = null },
) => ({
  ...project,
  finishes: [
    ...clearFinish(project, { targetId, surface }).finishes,
    { id: createId(), targetId, surface, kind, color },
  ],
});
