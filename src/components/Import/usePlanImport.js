import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { showStep } from '../../domain/planImport/job.js';

export const PlanImportContext = createContext(null);

/** The state and actions of the enclosing import screen's store. */
export const usePlanImport = () => {
  const state = useStore(useContext(PlanImportContext));
  return {
    ...state,
    goToStep: step => state.updateJob(job => showStep(job, step)),
    changeJob: changes => state.updateJob(job => ({ ...job, ...changes })),
  };
};
