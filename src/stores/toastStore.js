import { createStore } from 'zustand/vanilla';

import { createId } from '../utils/createId.js';

const DEFAULT_DURATION_MS = 5000;

export const createToastStore = () =>
  createStore(set => ({
    toasts: [],

    /** `toast` is `{ message, tone?, actionLabel?, onAction?, durationMs? }`; `tone` may be 'danger'. */
    showToast: toast =>
      set(({ toasts }) => ({
        // A toast with an action stays for its whole duration; a plain one gives way.
        toasts: [
          ...toasts.filter(shown => shown.onAction),
          { id: createId(), durationMs: DEFAULT_DURATION_MS, ...toast },
        ],
      })),

    dismissToast: id =>
      set(({ toasts }) => ({
        toasts: toasts.filter(toast => toast.id !== id),
      })),
  }));
