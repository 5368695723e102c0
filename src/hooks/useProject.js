import { createContext, useContext, useState } from 'react';

import { useOpenProjectStore } from './useAppContext.js';

export const ProjectContext = createContext(null);

/** The project of the enclosing `ProjectGate`, or null outside one. */
export const useProject = () => useContext(ProjectContext);

export const useApplyEdit = () => useOpenProjectStore(state => state.applyEdit);

/** The latest project whose estimate is up to date. It follows an edit of the house, or an Undo, a moment later. */
export const useEstimatedProject = () => {
  const project = useProject();
  const isEstimatePending = useOpenProjectStore(
    state => state.isEstimatePending,
  );
  const [estimatedProject, setEstimatedProject] = useState(project);
  if (!isEstimatePending && project !== estimatedProject) {
    setEstimatedProject(project);
  }
  return estimatedProject;
};
