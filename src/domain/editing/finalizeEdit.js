import { reconcileRooms } from '../building/index.js';
import { refreshEstimate } from '../estimate/refreshEstimate.js';
import { reconcileFurniture } from '../furniture/reconcileFurniture.js';

/** Updates the rooms and the furniture, which derive from the walls. */
export const reconcileEdit = (previousProject, editedProject) =>
  reconcileFurniture(
    previousProject,
    reconcileRooms(previousProject, editedProject),
  );

/** Updates everything in the document that derives from a finished edit. */
export const finalizeEdit = (previousProject, editedProject) =>
  refreshEstimate(reconcileEdit(previousProject, editedProject));
