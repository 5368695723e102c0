import { useMemo } from 'react';

import { createFormatter } from '../utils/format.js';
import { useSettingsStore } from './useAppContext.js';
import { useProject } from './useProject.js';

/** Formats in the app's language, with the units and currency of `source` or else of the open project. */
export const useFormatter = source => {
  const project = useProject();
  const language = useSettingsStore(state => state.language);
  const unitSystem = source?.unitSystem ?? project?.unitSystem;
  const currency = source?.currency ?? project?.currency;
  return useMemo(
    () => createFormatter({ language, unitSystem, currency }),
    [language, unitSystem, currency],
  );
};
