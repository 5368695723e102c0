import { createStore } from 'zustand/vanilla';

import { setDraftLevel } from '../domain/planImport/draft.js';
import {
  loadJob,
  removeJob,
  saveJob,
} from '../services/planImport/jobRepository.js';

const EMPTY_HISTORY = { undoStack: [], redoStack: [] };

/** One project's import job, and the undo history of its draft. `status` is 'loading', 'ready', 'finishing' or 'failed'. */
export const createPlanImportStore = (services, projectId) =>
  createStore((set, get) => {
    const persistJob = () =>
      saveJob(services, get().job).then(
        () => set({ saveError: null }),
        saveError => set({ saveError }),
      );

    const commitJob = (job, history) => {
      set({ job, ...history });
      return persistJob();
    };

    const commitLevel = (level, history) =>
      commitJob(setDraftLevel(get().job, level), history);

    return {
      status: 'loading',
      job: null,
      saveError: null,
      ...EMPTY_HISTORY,

      loadJob: () =>
        loadJob(services, projectId).then(
          job => set({ status: 'ready', job }),
          () => set({ status: 'failed' }),
        ),

      retrySave: persistJob,

      /** Replaces the job with `update(job)`, and stores it. */
      updateJob: update => commitJob(update(get().job), EMPTY_HISTORY),

      startFinishing: () => set({ status: 'finishing' }),

      discardJob: () => removeJob(services, projectId),

      /** Replaces the draft's level, as one undo step. */
      editLevel: level => {
        const { job, undoStack } = get();
        commitLevel(level, {
          undoStack: [...undoStack, job.draft.level],
          redoStack: [],
        });
      },

      undo: () => {
        const { job, undoStack, redoStack } = get();
        if (undoStack.length > 0) {
          commitLevel(undoStack.at(-1), {
            undoStack: undoStack.slice(0, -1),
            redoStack: [...redoStack, job.draft.level],
          });
        }
      },

      redo: () => {
        const { job, undoStack, redoStack } = get();
        if (redoStack.length > 0) {
          commitLevel(redoStack.at(-1), {
            undoStack: [...undoStack, job.draft.level],
            redoStack: redoStack.slice(0, -1),
          });
        }
      },
    };
  });
