import { useMemo } from 'react';

import { reconcileRooms } from '../../domain/building/index.js';
import {
  getTargetLevelIndex,
  placeLevel,
} from '../../domain/planImport/placeLevel.js';
import { useProject } from '../../hooks/useProject.js';
import { isRefusal } from '../../utils/refusal.js';
import PlanEditorProvider from '../Plan/PlanEditorProvider.js';
import ReviewWorkspace from './ReviewWorkspace.js';
import { usePlanImport } from './usePlanImport.js';

/** Gives the editor's tools the project as it would be with the draft, and keeps their edits in the job. */
const ReviewStep = () => {
  const project = useProject();
  const { job, editLevel, undo, redo } = usePlanImport();
  const levelIndex = getTargetLevelIndex(project);
  const draftProject = useMemo(
    () => placeLevel(project, job.draft.level),
    [project, job.draft.level],
  );

  const applyEdit = edit => {
    const result = edit(draftProject);
    if (isRefusal(result) || result === draftProject) {
      return result;
    }
    const editedProject = reconcileRooms(draftProject, result);
    editLevel(editedProject.levels[levelIndex]);
    return editedProject;
  };

  return (
    <PlanEditorProvider
      project={draftProject}
      applyEdit={applyEdit}
      undo={undo}
      redo={redo}
      initialLevelId={draftProject.levels[levelIndex].id}
    >
      <ReviewWorkspace />
    </PlanEditorProvider>
  );
};

export default ReviewStep;
