import { useCallback } from 'react';

import { isRefusal } from '../utils/refusal.js';
import { useApplyEdit } from './useProject.js';
import { useToast } from './useToast.js';

/** Returns `(edit, onApplied, options)`, whose result a form shows if it is a Refusal. */
export const useSubmitEdit = () => {
  const applyEdit = useApplyEdit();
  return useCallback(
    (edit, onApplied, options) => {
      const result = applyEdit(edit, options);
      if (!isRefusal(result)) {
        onApplied?.(result);
      }
      return result;
    },
    [applyEdit],
  );
};

/** The same for a control outside a form: a Refusal becomes a toast. */
export const useRunEdit = () => {
  const submitEdit = useSubmitEdit();
  const { showError } = useToast();
  return useCallback(
    (...editArguments) => {
      const result = submitEdit(...editArguments);
      if (isRefusal(result)) {
        showError(result);
      }
    },
    [submitEdit, showError],
  );
};

/** `useRunEdit` for a screen that shows the edited house before its estimate is ready. */
export const useRunHouseEdit = () => {
  const runEdit = useRunEdit();
  return edit => runEdit(edit, undefined, { defersEstimate: true });
};
