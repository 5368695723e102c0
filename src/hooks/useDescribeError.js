import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '../utils/refusal.js';
import { useFormatter } from './useFormatter.js';

/** Returns a function from a Refusal, or any other error, to the message that the user reads. */
export const useDescribeError = () => {
  const { t } = useTranslation();
  const { unitSystem } = useFormatter();
  return useCallback(
    error =>
      isRefusal(error)
        ? t(error.messageKey, { ...error.params, unitSystem })
        : t('common:refusals.unexpected'),
    [t, unitSystem],
  );
};
