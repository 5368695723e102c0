import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getEditorContext } from '../../domain/plan/editorContext.js';
import { createPlanEditorStore } from '../../stores/planEditorStore.js';
import { isRefusal } from '../../utils/refusal.js';
import { EditorContext, EditorStoreContext } from './usePlanEditor.js';

const selectContextState = state => ({
  levelId: state.levelId,
  selection: state.selection,
  settings: state.settings,
  draftWallIds: state.draftWallIds,
  isFurnitureShown: state.isFurnitureShown,
  formVersion: state.formVersion,
});

/**
 * Makes `project` editable by the editor's components inside it. The project
 * can be the open one or a draft: `applyEdit(edit)` returns the new project or a
 * Refusal, and `undo` and `redo` step its history.
 */
const PlanEditorProvider = ({
  initialLevelId,
  initialToolName,
  children,
  ...host
}) => {
  const { project } = host;
  const hostRef = useRef({ ...host });
  useLayoutEffect(() => {
    hostRef.current = { ...host };
  });

  const [store] = useState(() =>
    createPlanEditorStore({
      levelId: initialLevelId,
      toolName: initialToolName,
      getProject: () => hostRef.current.project,
      applyEdit: edit => {
        const result = hostRef.current.applyEdit(edit);
        // One gesture can make two edits before React renders again.
        if (!isRefusal(result)) {
          hostRef.current.project = result;
        }
        return result;
      },
      undo: () => hostRef.current.undo(),
      redo: () => hostRef.current.redo(),
    }),
  );
  useEffect(() => store.getState().cancelPointer, [store]);

  const previousProjectRef = useRef(project);
  useLayoutEffect(() => {
    store.getState().showChangedLevel(previousProjectRef.current);
    previousProjectRef.current = project;
  }, [store, project]);

  const contextState = useStore(store, useShallow(selectContextState));
  const context = useMemo(
    () => ({
      ...getEditorContext(project, contextState),
      formVersion: contextState.formVersion,
    }),
    [project, contextState],
  );

  return (
    <EditorStoreContext value={store}>
      <EditorContext value={context}>{children}</EditorContext>
    </EditorStoreContext>
  );
};

export default PlanEditorProvider;
