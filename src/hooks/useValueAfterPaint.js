import { useEffect, useState } from 'react';

import { runAfterPaint } from '../utils/afterPaint.js';

/**
 * Returns `value` one paint late, to hold back what a frame can do without. Unlike
 * with `useDeferredValue`, a moving pointer cannot postpone the update.
 */
export const useValueAfterPaint = (value, initialValue = value) => {
  const [paintedValue, setPaintedValue] = useState(initialValue);
  useEffect(() => runAfterPaint(() => setPaintedValue(value)), [value]);
  return paintedValue;
};
