import { useEffect, useRef } from 'react';

import { isFocusLost } from './useFocusReturn.web.js';

const isFocusBehindModal = heading =>
  heading.closest('[aria-modal]')?.contains(document.activeElement) === false;

/**
 * Returns the ref for the heading of a screen, sheet or panel. The heading takes
 * the focus when the focused control has been removed, hidden or covered.
 */
export const useHeadingFocus = (title, isActive = true) => {
  const headingRef = useRef(null);

  useEffect(() => {
    const heading = headingRef.current;
    if (isActive && (isFocusLost() || isFocusBehindModal(heading))) {
      heading.tabIndex = -1;
      heading.focus({ preventScroll: true });
    }
  }, [title, isActive]);

  return headingRef;
};
