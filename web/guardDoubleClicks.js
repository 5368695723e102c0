const describeClick = ({ target, clientX, clientY }) => ({
  control: target.closest('button, [tabindex]'),
  point: [clientX, clientY],
});

const isControlGone = ({ control, point }) =>
  !control.contains(document.elementFromPoint(...point));

// Pressing Back twice in a row, on two screens, is deliberate.
const haveSameLabel = (first, second) =>
  Boolean(first.control.ariaLabel) &&
  first.control.ariaLabel === second.control?.ariaLabel;

/**
 * Drops the second click of a double click when the first one has replaced or
 * covered its control. It would otherwise act on the new screen or sheet.
 */
export const guardDoubleClicks = () => {
  let previousClick = null;

  const handleClick = event => {
    const click = describeClick(event);
    if (
      event.detail === 2 &&
      previousClick?.control &&
      isControlGone(previousClick) &&
      !haveSameLabel(previousClick, click)
    ) {
      event.stopPropagation();
    }
    previousClick = click;
  };

  document.addEventListener('click', handleClick, { capture: true });
};
