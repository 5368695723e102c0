import { useDeferredValue } from 'react';

const FIRST_ROW_COUNT = 8;

/** Returns about a screenful of `rows` on the first render, and all of them right after it is shown. */
export const useDeferredRows = rows =>
  rows.slice(0, useDeferredValue(Infinity, FIRST_ROW_COUNT));
