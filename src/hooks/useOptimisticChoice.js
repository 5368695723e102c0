import { useState } from 'react';

import { runAfterPaint } from '../utils/afterPaint.js';

/**
 * Returns `[shownValue, choose]` for a control whose `onChange` may be slow. A choice
 * is painted before `onChange` runs, and gives way to `value` afterwards.
 */
export const useOptimisticChoice = (value, onChange) => {
  const [pendingChoice, setPendingChoice] = useState(null);

  const choose = chosenValue => {
    setPendingChoice({ value: chosenValue });
    runAfterPaint(() => {
      setPendingChoice(null);
      onChange(chosenValue);
    });
  };

  return [pendingChoice ? pendingChoice.value : value, choose];
};
