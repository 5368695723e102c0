import { sizes } from '../../../src/constants/theme.js';

/** Runs in the page. */
const listProblems = minTargetSize => {
  const TOLERANCE = 1;
  const CONTROL_SELECTOR =
    'button, input, select, [role=radio], [role=tab], [role=switch], [role=checkbox], [role=link]';
  const scope =
    [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;

  const listVisible = selector =>
    [...scope.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );

  /** Whether an ancestor cuts the element off along one axis, before any that scrolls. */
  const isClippedOnAxis = (element, overflowName, start, end) => {
    const box = element.getBoundingClientRect();
    for (let node = element.parentElement; node; node = node.parentElement) {
      const overflow = getComputedStyle(node)[overflowName];
      const frame = node.getBoundingClientRect();
      if (overflow === 'auto' || overflow === 'scroll') {
        const isCollapsed =
          frame[end] - frame[start] + TOLERANCE <
          Math.min(minTargetSize, box[end] - box[start]);
        return isCollapsed || isClippedOnAxis(node, overflowName, start, end);
      }
      const isOutside =
        box[start] < frame[start] - TOLERANCE ||
        box[end] > frame[end] + TOLERANCE;
      if (overflow !== 'visible' && isOutside) {
        return true;
      }
    }
    return false;
  };

  const isClipped = element =>
    isClippedOnAxis(element, 'overflowX', 'left', 'right') ||
    isClippedOnAxis(element, 'overflowY', 'top', 'bottom');

  const isTooSmall = element => {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < minTargetSize - TOLERANCE;
  };

  const describe = problem => element =>
    `${problem}: ${element.ariaLabel ?? element.textContent}`;

  return [
    ...listVisible(`${CONTROL_SELECTOR}, [dir=auto]`)
      .filter(isClipped)
      .map(describe('clipped')),
    ...listVisible(CONTROL_SELECTOR)
      .filter(isTooSmall)
      .map(describe('too small')),
  ];
};

/** Resolves to a description of each clipped text or control, and of each control smaller than a touch target. */
export const findLayoutProblems = page =>
  page.evaluate(listProblems, sizes.touchTarget);
