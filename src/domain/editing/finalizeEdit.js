import { reconcileRooms } from '../building/index.js';
import { refreshEstimate } from '../estimate/refreshEstimate.js';
import { reconcileFurniture } from '../furniture/reconcileFurniture.js';

/** Updates everything in the document that derives from a finished edit. */
export const finalizeEdit = (previousProject, editedProject) => {
  const projectWithRooms = reconcileRooms(previousProject, editedProject);
  return refreshEstimate(reconcileFurniture(previousProject, projectWithRooms));
};
