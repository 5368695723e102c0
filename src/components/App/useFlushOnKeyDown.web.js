import { useEffect } from 'react';
import { flushSync } from 'react-dom';

import { flushAfterPaintTasks } from '../../utils/afterPaint.js';

const flushAndRender = () => flushSync(flushAfterPaintTasks);

/** Applies a choice that still waits for its frame before any handler sees the next key, such as Ctrl+Z. */
export const useFlushOnKeyDown = () =>
  useEffect(() => {
    window.addEventListener('keydown', flushAndRender, true);
    return () => window.removeEventListener('keydown', flushAndRender, true);
  }, []);
