import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { summarizeEstimate } from '../domain/estimate/index.js';
import { useFormatter } from './useFormatter.js';
import { useProject } from './useProject.js';

/** The open project with its totals, and the `context` that the estimate's presenters take. */
export const useEstimate = () => {
  const { t } = useTranslation();
  const project = useProject();
  const formatter = useFormatter();
  const context = useMemo(() => ({ t, formatter }), [t, formatter]);
  return { project, summary: summarizeEstimate(project), context, ...context };
};
