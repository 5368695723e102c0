import { useEffect, useRef, useState } from 'react';

const isFocusLost = () =>
  document.activeElement === document.body ||
  document.activeElement.closest('[aria-hidden="true"]') !== null;

const isFocusBehindModal = heading =>
  heading.closest('[aria-modal]')?.contains(document.activeElement) === false;

/**
 * Returns the ref for the heading of a screen, sheet or panel. The heading takes
 * the focus when the focused control has been removed, hidden or covered, and
 * gives it back to the opening control on unmount.
 */
export const useHeadingFocus = (title, isActive = true) => {
  const headingRef = useRef(null);
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    const heading = headingRef.current;
    if (isActive && (isFocusLost() || isFocusBehindModal(heading))) {
      heading.tabIndex = -1;
      heading.focus({ preventScroll: true });
    }
  }, [title, isActive]);

  useEffect(
    () => () => {
      // Focusing a field would open the on-screen keyboard.
      if (isFocusLost() && !opener.matches('input')) {
        opener.focus({ preventScroll: true });
      }
    },
    [opener],
  );

  return headingRef;
};
