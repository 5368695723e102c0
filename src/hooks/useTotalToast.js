import { summarizeEstimate } from '../domain/estimate/index.js';
import { useEstimate } from './useEstimate.js';
import { useToast } from './useToast.js';

/** Returns a function that tells the user an edited project's grand total. */
export const useTotalToast = messageKey => {
  const { t, formatter } = useEstimate();
  const { showToast } = useToast();
  return project => {
    const total = formatter.formatMoney(summarizeEstimate(project).grandTotal);
    showToast({ message: t(messageKey, { total }) });
  };
};
