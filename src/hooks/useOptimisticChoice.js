import { useState } from 'react';

import { runAfterPaint } from '../utils/afterPaint.js';

/**
 * Returns `[shownValue, choose]` for a control whose `onChange` may be slow. A choice
 * is painted before `onChange` runs, and gives way to `value` once it has settled.
 */
export const useOptimisticChoice = (value, onChange) => {
  const [pendingChoice, setPendingChoice] = useState(null);

  const choose = chosenValue => {
    const choice = { value: chosenValue };
    const applyChoice = async () => onChange(chosenValue);
    const clearChoice = () =>
      setPendingChoice(current => (current === choice ? null : current));
    setPendingChoice(choice);
    runAfterPaint(() => applyChoice().finally(clearChoice));
  };

  return [pendingChoice ? pendingChoice.value : value, choose];
};
