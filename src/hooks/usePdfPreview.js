import { useEffect, useState } from 'react';

import { loadExporter } from '../services/export/loadExporter.js';
import { useServices } from './useAppContext.js';

// Lets a sheet open, or several taps land, before the layout occupies the thread.
const DEBOUNCE_MS = 250;

/** Returns `{ pages }` or `{ error }`. The previous pages stay while new `options` are laid out. */
export const usePdfPreview = options => {
  const services = useServices();
  const [preview, setPreview] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const result = await loadExporter()
        .then(exporter => exporter.createPdfPreview(services, options))
        .then(
          pages => ({ pages }),
          error => ({ error }),
        );
      if (isCurrent) {
        setPreview(result);
      }
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [services, options]);

  return preview;
};
