import { useEffect } from 'react';

const ZOOM_PER_WHEEL_PIXEL = 0.0015;
const WHEEL_LINE_PIXELS = 30;
const TRACKPAD_PINCH_GAIN = 6;
const ZOOM_FACTORS_BY_KEY = { '+': 1.2, '=': 1.2, '-': 1 / 1.2 };

// Codes name physical keys, so WASD is ZQSD on a French keyboard.
const INPUTS_BY_KEY_CODE = {
  ArrowUp: { forward: 1 },
  ArrowDown: { forward: -1 },
  ArrowLeft: { turn: -1 },
  ArrowRight: { turn: 1 },
  KeyW: { forward: 1 },
  KeyS: { forward: -1 },
  KeyA: { sideways: -1 },
  KeyD: { sideways: 1 },
};

export const getPointerKind = () =>
  window.matchMedia('(pointer: fine)').matches ? 'mouse' : 'touch';

const listenToKeys = (controller, signal) => {
  const heldInputs = new Map();
  const applyHeldInputs = () =>
    controller.setInput(Object.assign({}, ...heldInputs.values()));
  const handleKeyDown = event => {
    if (
      event.ctrlKey ||
      event.metaKey ||
      event.altKey ||
      event.target.closest('input, select, [aria-modal]')
    ) {
      return;
    }
    if (INPUTS_BY_KEY_CODE[event.code]) {
      event.preventDefault();
      heldInputs.set(event.code, INPUTS_BY_KEY_CODE[event.code]);
      applyHeldInputs();
    } else if (ZOOM_FACTORS_BY_KEY[event.key]) {
      controller.zoom(ZOOM_FACTORS_BY_KEY[event.key]);
    }
  };
  const handleKeyUp = event =>
    heldInputs.delete(event.code) && applyHeldInputs();
  const handleBlur = () => {
    heldInputs.clear();
    applyHeldInputs();
  };
  window.addEventListener('keydown', handleKeyDown, { signal });
  window.addEventListener('keyup', handleKeyUp, { signal });
  window.addEventListener('blur', handleBlur, { signal });
};

const listenToMouse = (element, controller, signal) => {
  let isPanning = false;
  const handleWheel = event => {
    event.preventDefault();
    const pixels =
      event.deltaY * (event.deltaMode === 0 ? 1 : WHEEL_LINE_PIXELS);
    // Browsers report a trackpad pinch as a wheel with the Control key.
    controller.zoom(
      Math.exp(
        -pixels *
          ZOOM_PER_WHEEL_PIXEL *
          (event.ctrlKey ? TRACKPAD_PINCH_GAIN : 1),
      ),
    );
  };
  const handlePointerDown = event => {
    isPanning =
      event.pointerType === 'mouse' && (event.button !== 0 || event.shiftKey);
    if (isPanning) {
      // Keeps the drag from gesture-handler, which would orbit.
      event.stopImmediatePropagation();
      element.setPointerCapture(event.pointerId);
    }
  };
  const handlePointerMove = event =>
    isPanning &&
    element.hasPointerCapture(event.pointerId) &&
    controller.pan([event.movementX, event.movementY]);
  element.addEventListener('wheel', handleWheel, { passive: false, signal });
  element.addEventListener('pointerdown', handlePointerDown, {
    capture: true,
    signal,
  });
  element.addEventListener('pointermove', handlePointerMove, { signal });
};

/** The wheel zooms, a right or Shift drag pans, and the keys walk or orbit. */
export const useDesktopInput = (surfaceRef, controller) =>
  useEffect(() => {
    const abortController = new AbortController();
    listenToKeys(controller, abortController.signal);
    listenToMouse(surfaceRef.current, controller, abortController.signal);
    // A quick drag would start an invisible fling in Chromium, which swallows the next tap.
    surfaceRef.current.addEventListener(
      'touchmove',
      event => event.cancelable && event.preventDefault(),
      { passive: false, signal: abortController.signal },
    );
    return () => abortController.abort();
  }, [surfaceRef, controller]);
