import { createStore } from 'zustand/vanilla';

import { reconcileEdit } from '../domain/editing/finalizeEdit.js';
import { isUndoableEdit, restoreVersion } from '../domain/editing/undoScope.js';
import {
  refreshEstimate,
  refreshEstimateInSlices,
} from '../domain/estimate/refreshEstimate.js';
import {
  checkDocumentSize,
  isFarBelowSizeLimit,
} from '../domain/project/checkDocumentSize.js';
import { isNewerFormat } from '../domain/project/entities.js';
import { createSaveQueue } from '../services/storage/saveQueue.js';
import { startJobAfterPaint } from '../utils/afterPaint.js';
import { isRefusal } from '../utils/refusal.js';
import { runToEnd } from '../utils/slices.js';

const MAX_UNDO_STEPS = 200;
// Each edit restarts the estimate. In a run of quick edits, one is saved at least this often.
const MAX_SAVE_DELAY_MS = 2000;
const EMPTY_HISTORY = { undoStack: [], redoStack: [] };

/** Returns the changes that an edit makes to the history. */
const recordEdit = (undoStack, project, editedProject) =>
  isUndoableEdit(project, editedProject)
    ? {
        undoStack: [...undoStack, project].slice(-MAX_UNDO_STEPS),
        redoStack: [],
      }
    : {};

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

    /** `{ generator, job, previousState, deadline }` of the edit that awaits its estimate. */
    let pendingEdit = null;

    const cancelPendingEstimate = () => {
      pendingEdit?.job.cancel();
      pendingEdit = null;
    };

    const commitProject = (project, history, saveOptions) => {
      cancelPendingEstimate();
      saveQueue.enqueue(project, saveOptions);
      set({ project, isEstimatePending: false, ...history });
    };

    function* estimateAndCommit(project, previousState) {
      try {
        commitProject(yield* refreshEstimateInSlices(project));
      } catch (error) {
        // Left on screen, the edit would keep every later one from being saved.
        cancelPendingEstimate();
        set({ ...previousState, saveError: error });
        throw error;
      }
    }

    /** Must precede anything that replaces the project, or asks whether it is saved. */
    const finishPendingEdit = () => {
      if (pendingEdit) {
        runToEnd(pendingEdit.generator);
      }
    };

    /** The estimate takes most of an edit's time, so the house is painted first, and taps are handled meanwhile. */
    const commitAfterPaint = (project, history) => {
      if (pendingEdit && Date.now() > pendingEdit.deadline) {
        finishPendingEdit();
      }
      const { previousState, deadline } = pendingEdit ?? {
        previousState: get(),
        deadline: Date.now() + MAX_SAVE_DELAY_MS,
      };
      const generator = estimateAndCommit(project, previousState);
      const job = startJobAfterPaint(generator);
      cancelPendingEstimate();
      pendingEdit = { generator, job, previousState, deadline };
      set({ project, isEstimatePending: true, ...history });
    };

    guardUnload?.(() => {
      finishPendingEdit();
      return saveQueue.hasUnsavedDocuments();
    });

    const showStoredProject = (projectId, storedProject) => {
      const status = getStoredStatus(storedProject);
      saveQueue.setBaseSaveId(projectId, storedProject?.row.saveId);
      set({
        projectId,
        status,
        project: status === 'ready' ? storedProject.document : null,
        ...EMPTY_HISTORY,
      });
    };

    const loadStoredProject = async projectId => {
      finishPendingEdit();
      const projectBeforeLoad = get().project;
      const storedProject = await projectRepository.loadProject(projectId);
      // The user has opened another project, or edited this one, during the load.
      if (
        get().projectId !== projectId ||
        get().project !== projectBeforeLoad
      ) {
        return;
      }
      showStoredProject(projectId, storedProject);
    };

    // Loads run in order, so that an earlier one cannot finish last.
    let lastLoad = Promise.resolve();
    const queueLoad = projectId => {
      lastLoad = lastLoad
        .then(() => loadStoredProject(projectId))
        .catch(() => {
          if (get().projectId === projectId) {
            finishPendingEdit();
            set({ status: 'failed', project: null });
          }
        });
      return lastLoad;
    };

    projectRepository.subscribe(changes => {
      const { projectId, status, isEstimatePending } = get();
      const change = changes.findLast(({ id }) => id === projectId);
      // An unsaved edit is written over the change, which becomes a conflict copy.
      if (
        !change ||
        isEstimatePending ||
        saveQueue.getUnsavedDocument(projectId)
      ) {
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
      /** True while `project` has a new house, but not yet its estimate. */
      isEstimatePending: false,
      saveError: null,
      ...EMPTY_HISTORY,

      openProject: async projectId => {
        finishPendingEdit();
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

      /** Opens a `{ row, document }` that has just been stored. Reading it back would lose its cached building. */
      openNewProject: storedProject => {
        finishPendingEdit();
        showStoredProject(storedProject.row.id, storedProject);
      },

      /**
       * Applies and saves `edit(project)`, as one undo step if it changes the house.
       * Returns the new project, or the Refusal that left the project unchanged.
       * With `defersEstimate`, that project's estimate may not be refreshed yet.
       */
      applyEdit: (
        edit,
        { clearsHistory = false, defersEstimate = false } = {},
      ) => {
        const { project, undoStack } = get();
        const editedProject = edit(project);
        if (isRefusal(editedProject) || editedProject === project) {
          return editedProject;
        }
        const history = clearsHistory
          ? EMPTY_HISTORY
          : recordEdit(undoStack, project, editedProject);
        const reconciledProject = reconcileEdit(project, editedProject);
        if (defersEstimate && isFarBelowSizeLimit(reconciledProject)) {
          commitAfterPaint(reconciledProject, history);
          return reconciledProject;
        }
        const result = checkDocumentSize(refreshEstimate(reconciledProject));
        if (!isRefusal(result)) {
          commitProject(result, history);
        }
        return result;
      },

      /** Saves top-level `changes` that undo must not revert, such as remembered export choices. */
      updateWithoutHistory: (changes, { keepsDate = false } = {}) => {
        finishPendingEdit();
        const { project, undoStack, redoStack } = get();
        const applyChanges = version => ({ ...version, ...changes });
        const history = {
          undoStack: undoStack.map(applyChanges),
          redoStack: redoStack.map(applyChanges),
        };
        commitProject(applyChanges(project), history, { keepsDate });
      },

      undo: () => {
        const { project, undoStack, redoStack } = get();
        if (undoStack.length > 0) {
          commitAfterPaint(restoreVersion(project, undoStack.at(-1)), {
            undoStack: undoStack.slice(0, -1),
            redoStack: [...redoStack, project],
          });
        }
      },

      redo: () => {
        const { project, undoStack, redoStack } = get();
        if (redoStack.length > 0) {
          commitAfterPaint(restoreVersion(project, redoStack.at(-1)), {
            undoStack: [...undoStack, project],
            redoStack: redoStack.slice(0, -1),
          });
        }
      },

      /** Retries failed saves. Resolves to whether every edit is stored. */
      flushSaves: () => {
        finishPendingEdit();
        return saveQueue.flush();
      },
    };
  });
