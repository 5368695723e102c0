import { createContext, useContext } from 'react';

import { useOpenProjectStore } from './useAppContext.js';

export const ProjectContext = createContext(null);

/** The project of the enclosing `ProjectGate`, or null outside one. */
export const useProject = () => useContext(ProjectContext);

export const useApplyEdit = () => useOpenProjectStore(state => state.applyEdit);
