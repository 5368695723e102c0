// Labels are compared too, since pressing Back on two screens in a row is deliberate.
const isSameControl = (first, second) =>
  first === second ||
  (first.ariaLabel && first.ariaLabel === second?.ariaLabel);

/**
 * Drops the second click of a mouse's double click when the first one has replaced
 * or covered its control. It would otherwise act on the new screen or sheet.
 */
export const guardDoubleClicks = () => {
  let previousControl = null;

  const handleClick = event => {
    const control = event.target.closest('button, [tabindex]');
    // Two quick taps count as a double click even on neighbouring controls.
    const isSecondClick = event.detail === 2 && event.pointerType !== 'touch';
    if (
      isSecondClick &&
      previousControl &&
      !isSameControl(previousControl, control)
    ) {
      event.stopPropagation();
    }
    previousControl = control;
  };

  document.addEventListener('click', handleClick, { capture: true });
};
