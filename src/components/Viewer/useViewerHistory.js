import { useOpenProjectStore } from '../../hooks/useAppContext.js';

const isAppearanceStep = (project, version) =>
  Boolean(project && version) &&
  version.levels === project.levels &&
  (version.roof !== project.roof ||
    version.finishes !== project.finishes ||
    version.estimateSettings.roofCovering !==
      project.estimateSettings.roofCovering);

/** Undo and redo of roof and finish changes. Undoing a price from here would go unseen. */
export const useViewerHistory = () => ({
  canUndo: useOpenProjectStore(state =>
    isAppearanceStep(state.project, state.undoStack.at(-1)),
  ),
  canRedo: useOpenProjectStore(state =>
    isAppearanceStep(state.project, state.redoStack.at(-1)),
  ),
  undo: useOpenProjectStore(state => state.undo),
  redo: useOpenProjectStore(state => state.redo),
});
