export const reconcileFurniture = (previousProject, project) => project;
