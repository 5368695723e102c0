import { useRef, useState } from 'react';

import { useDescribeError } from '../../hooks/useDescribeError.js';
import { isServiceError } from '../../services/api/apiError.js';

/** Runs one action at a time, and holds its progress and the message of its failure. */
export const useAsyncAction = () => {
  const describeError = useDescribeError();
  const [{ isBusy = false, error }, setState] = useState({});
  // A second tap can arrive before the next render.
  const isBusyRef = useRef(false);

  const runAction = async action => {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setState({ isBusy: true });
    try {
      await action();
      setState({});
    } catch (actionError) {
      setState({ error: actionError });
    }
    isBusyRef.current = false;
  };

  return {
    isBusy,
    errorMessage: error && describeError(error),
    isServiceError: isServiceError(error),
    runAction,
    clearError: () => setState({ isBusy: isBusyRef.current }),
  };
};
