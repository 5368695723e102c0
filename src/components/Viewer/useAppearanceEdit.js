import { useApplyEdit } from '../../hooks/useProject.js';
import { useToast } from '../../hooks/useToast.js';
import { isRefusal } from '../../utils/refusal.js';

/** Returns a function that applies an edit, and shows the cause if it is refused. */
export const useAppearanceEdit = () => {
  const applyEdit = useApplyEdit();
  const { showError } = useToast();
  return edit => {
    const result = applyEdit(edit);
    if (isRefusal(result)) {
      showError(result);
    }
  };
};
