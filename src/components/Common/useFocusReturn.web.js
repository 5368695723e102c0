import { useEffect, useState } from 'react';

export const isFocusLost = () =>
  document.activeElement === document.body ||
  document.activeElement.closest('[aria-hidden="true"]') !== null;

/** On unmount, gives the focus back to the control that opened a screen, sheet or panel. */
export const useFocusReturn = () => {
  const [opener] = useState(() => document.activeElement);

  useEffect(
    () => () => {
      // Focusing a field would open the on-screen keyboard.
      if (isFocusLost() && !opener.matches('input')) {
        opener.focus({ preventScroll: true });
      }
    },
    [opener],
  );
};
