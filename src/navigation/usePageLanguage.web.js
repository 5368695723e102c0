import { useEffect } from 'react';

/** Screen readers choose their voice from the page's `lang`. */
export const usePageLanguage = language =>
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
