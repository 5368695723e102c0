import { useEffect, useState } from 'react';

import { useServices } from './useAppContext.js';

/** Returns the URI of a stored image, or null until its file is on the device. */
export const useMediaUri = mediaId => {
  const { mediaRepository } = useServices();
  const [resolved, setResolved] = useState({});

  useEffect(() => {
    if (!mediaId) {
      return undefined;
    }
    let isCurrent = true;
    const resolveUri = async () => {
      const uri = await mediaRepository.getUri(mediaId);
      if (isCurrent) {
        setResolved({ mediaId, uri });
      }
    };
    resolveUri();
    const unsubscribe = mediaRepository.subscribe(
      savedId => savedId === mediaId && resolveUri(),
    );
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [mediaRepository, mediaId]);

  return mediaId && resolved.mediaId === mediaId ? resolved.uri : null;
};
