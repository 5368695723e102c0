// These sheets bring in the form controls and their libraries, which the launch can do without.
import { createLazyComponent } from '../App/createLazyComponent.js';

export const NewProjectSheet = createLazyComponent(
  () => import('./NewProjectSheet.js'),
);
export const ProjectMenu = createLazyComponent(
  () => import('./ProjectMenu.js'),
);
