import { useEffect } from 'react';

import { getWorksInSlices } from '../domain/estimate/takeoff/getWorks.js';
import { startJobAfterPaint } from '../utils/afterPaint.js';

/** Stored lines are shown without measuring the plan. Their workings and their edits need it, so it is measured meanwhile. */
export const usePreloadTakeOff = project =>
  useEffect(
    () => startJobAfterPaint(getWorksInSlices(project)).cancel,
    [project],
  );
