import { useEffect, useState } from 'react';

/**
 * Returns a component that loads on first use or on its `preload()`. Unlike
 * React.lazy, it renders at once when already loaded, and a failed load can be retried.
 */
export const createLazyComponent = (importModule, fallback = null) => {
  let LoadedComponent = null;

  const preload = async () => {
    LoadedComponent ??= (await importModule()).default;
  };

  const LazyComponent = props => {
    const [{ isLoaded, error }, setLoadState] = useState({
      isLoaded: LoadedComponent !== null,
    });

    useEffect(() => {
      if (!isLoaded) {
        preload().then(
          () => setLoadState({ isLoaded: true }),
          loadError => setLoadState({ isLoaded: false, error: loadError }),
        );
      }
    }, [isLoaded]);

    if (error) {
      throw error;
    }
    return isLoaded ? <LoadedComponent {...props} /> : fallback;
  };

  return Object.assign(LazyComponent, { preload });
};
