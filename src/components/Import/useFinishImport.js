import { useNavigation } from '@react-navigation/native';

import { finishJob } from '../../domain/planImport/job.js';
import { getTargetLevelIndex } from '../../domain/planImport/placeLevel.js';
import { useOpenProjectStore } from '../../hooks/useAppContext.js';
import { useApplyEdit, useProject } from '../../hooks/useProject.js';
import { isRefusal } from '../../utils/refusal.js';
import { usePlanImport } from './usePlanImport.js';

/** Returns a function that applies the import's `edit` and opens the editor, or resolves to the edit's Refusal. */
export const useFinishImport = () => {
  const navigation = useNavigation();
  const project = useProject();
  const applyEdit = useApplyEdit();
  const flushSaves = useOpenProjectStore(state => state.flushSaves);
  const { startFinishing, updateJob } = usePlanImport();

  return async edit => {
    const result = applyEdit(edit);
    if (isRefusal(result)) {
      return result;
    }
    startFinishing();
    // If the project cannot be saved, the stored job is the only copy of the work.
    if (await flushSaves()) {
      await updateJob(finishJob);
    }
    navigation.popTo('PlanEditor', {
      projectId: project.id,
      levelId: result.levels[getTargetLevelIndex(project)].id,
    });
    return result;
  };
};
