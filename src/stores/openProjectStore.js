import { createStore } from 'zustand/vanilla';

import { finalizeEdit } from '../domain/editing/finalizeEdit.js';
import { isUndoableEdit, restoreVersion } from '../domain/editing/undoScope.js';
import { checkDocumentSize } from '../domain/project/checkDocumentSize.js';
import { isNewerFormat } from '../domain/project/entities.js';
import { createSaveQueue } from '../services/storage/saveQueue.js';
import { isRefusal } from '../utils/refusal.js';

const MAX_UNDO_STEPS = 200;
const EMPTY_HISTORY = { undoStack: [], redoStack: [] };

const getStoredStatus = storedProject => {
  if (!storedProject || storedProject.row.deleted) {
    return 'missing';
  }
  return isNewerFormat(storedProject.document) ? 'newerFormat' : 'ready';
};

/**
 * The project being edited, with its undo history. `status` is 'loading',
 * 'ready', 'missing', 'newerFormat' or 'failed'.
 */
export const createOpenProjectStore = ({ projectRepository, guardUnload }) =>
  createStore((set, get) => {
    const saveQueue = createSaveQueue({
      projectRepository,
      onSettled: saveError => set({ saveError }),
    });
    guardUnload?.(saveQueue.hasUnsavedDocuments);

    const commitProject = (project, history) => {
      saveQueue.enqueue(project);
      set({ project, ...history });
    };

    const loadStoredProject = async projectId => {
      const projectBeforeLoad = get().project;
      const storedProject = await projectRepository.loadProject(projectId);
      // The user has opened another project, or edited this one, during the load.
      if (
        get().projectId !== projectId ||
        get().project !== projectBeforeLoad
      ) {
        return;
      }
      const status = getStoredStatus(storedProject);
      saveQueue.setBaseSaveId(projectId, storedProject?.row.saveId);
      set({
        status,
        project: status === 'ready' ? storedProject.document : null,
        ...EMPTY_HISTORY,
      });
    };

    // Loads run in order, so that an earlier one cannot finish last.
    let lastLoad = Promise.resolve();
    const queueLoad = projectId => {
      lastLoad = lastLoad
        .then(() => loadStoredProject(projectId))
        .catch(
          () =>
            get().projectId === projectId &&
            set({ status: 'failed', project: null }),
        );
      return lastLoad;
    };

    projectRepository.subscribe(changes => {
      const { projectId, status } = get();
      const change = changes.findLast(({ id }) => id === projectId);
      // An unsaved edit is written over the change, which becomes a conflict copy.
      if (!change || saveQueue.getUnsavedDocument(projectId)) {
        return;
      }
      const isSameVersion =
        change.row?.saveId === saveQueue.getBaseSaveId(projectId);
      if (status !== 'ready' || !isSameVersion || change.row.deleted) {
        queueLoad(projectId);
      }
    });

    return {
      projectId: null,
      status: 'loading',
      project: null,
      saveError: null,
      ...EMPTY_HISTORY,

      openProject: async projectId => {
        if (get().projectId === projectId && get().status === 'ready') {
          return;
        }
        const unsavedProject = saveQueue.getUnsavedDocument(projectId) ?? null;
        set({
          projectId,
          project: unsavedProject,
          status: unsavedProject ? 'ready' : 'loading',
          ...EMPTY_HISTORY,
        });
        if (!unsavedProject) {
          await queueLoad(projectId);
        }
      },

      /**
       * Applies and saves `edit(project)`, as one undo step if it changes the house.
       * Returns the new project, or the Refusal that left the project unchanged.
       */
      applyEdit: (edit, { clearsHistory = false } = {}) => {
        const { project, undoStack } = get();
        const editedProject = edit(project);
        if (isRefusal(editedProject) || editedProject === project) {
          return editedProject;
        }
        const result = checkDocumentSize(finalizeEdit(project, editedProject));
        if (isRefusal(result)) {
          return result;
        }
        const history = isUndoableEdit(project, editedProject)
          ? {
              undoStack: [...undoStack, project].slice(-MAX_UNDO_STEPS),
              redoStack: [],
            }
          : {};
        commitProject(result, clearsHistory ? EMPTY_HISTORY : history);
        return result;
      },

      /** Saves top-level `changes` that undo must not revert, such as remembered export choices. */
      updateWithoutHistory: changes => {
        const { project, undoStack, redoStack } = get();
        const applyChanges = version => ({ ...version, ...changes });
        commitProject(applyChanges(project), {
          undoStack: undoStack.map(applyChanges),
          redoStack: redoStack.map(applyChanges),
        });
      },

      undo: () => {
        const { project, undoStack, redoStack } = get();
        if (undoStack.length > 0) {
          commitProject(restoreVersion(project, undoStack.at(-1)), {
            undoStack: undoStack.slice(0, -1),
            redoStack: [...redoStack, project],
          });
        }
      },

      redo: () => {
        const { project, undoStack, redoStack } = get();
        if (redoStack.length > 0) {
          commitProject(restoreVersion(project, redoStack.at(-1)), {
            undoStack: [...undoStack, project],
            redoStack: redoStack.slice(0, -1),
          });
        }
      },

      /** Retries failed saves. Resolves to whether every edit is stored. */
      flushSaves: saveQueue.flush,
    };
  });
