import { createProject } from '../../project/entities.js';

/** Returns `project` with `changes` to its roof. A newly pitched roof gets the default pitch if it has none. */
export const setRoof = (project, changes) => {
  if (Object.keys(changes).every(key => changes[key] === project.roof[key])) {
    return project;
  }
  const roof = { ...project.roof, ...changes };
  const needsPitch =
    changes.type && roof.type !== 'flat' && roof.pitchDeg === 0;
  return {
    ...project,
    roof: needsPitch
      ? { ...roof, pitchDeg: createProject().roof.pitchDeg }
      : roof,
  };
};
