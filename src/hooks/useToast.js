import { useCallback } from 'react';

import { useToastStore } from './useAppContext.js';
import { useDescribeError } from './useDescribeError.js';

export const useToast = () => {
  const showToast = useToastStore(state => state.showToast);
  const describeError = useDescribeError();
  const showError = useCallback(
    error => showToast({ message: describeError(error), tone: 'danger' }),
    [showToast, describeError],
  );
  return { showToast, showError };
};
