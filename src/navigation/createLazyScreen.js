import { useEffect, useState } from 'react';

import { LoadingState } from '../components/Common/index.js';

/**
 * Returns a screen `component` that loads on first use or on `loadScreen()`. Unlike
 * React.lazy, it renders at once when already loaded, and a failed load can be retried.
 */
export const createLazyScreen = importComponent => {
  let LoadedScreen = null;

  const loadScreen = async () => {
    LoadedScreen ??= await importComponent();
  };

  const LazyScreen = props => {
    const [{ isLoaded, error }, setLoadState] = useState({
      isLoaded: LoadedScreen !== null,
    });

    useEffect(() => {
      if (!isLoaded) {
        loadScreen().then(
          () => setLoadState({ isLoaded: true }),
          loadError => setLoadState({ isLoaded: false, error: loadError }),
        );
      }
    }, [isLoaded]);

    if (error) {
      throw error;
    }
    return isLoaded ? <LoadedScreen {...props} /> : <LoadingState />;
  };

  return { component: LazyScreen, loadScreen };
};
