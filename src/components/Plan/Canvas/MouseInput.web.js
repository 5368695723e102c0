import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { moveViewport, toWorldPoint } from './viewportMath.js';

const SETTLE_DELAY_MS = 90;
const PIXELS_PER_WHEEL_LINE = 32;
const ZOOM_PER_WHEEL_PIXEL = 0.0018;
const MAX_PINCH_DELTA = 20;
// A trackpad pinch arrives as a wheel event with ctrlKey and a small delta.
const ZOOM_PER_PINCH_PIXEL = 0.01;

const getZoomFactor = ({ deltaY, deltaMode, ctrlKey }) => {
  const pixels =
    deltaMode === WheelEvent.DOM_DELTA_PIXEL
      ? deltaY
      : deltaY * PIXELS_PER_WHEEL_LINE;
  const isPinch = ctrlKey && Math.abs(pixels) <= MAX_PINCH_DELTA;
  return Math.exp(
    -pixels * (isPinch ? ZOOM_PER_PINCH_PIXEL : ZOOM_PER_WHEEL_PIXEL),
  );
};

/** Zooms with the wheel, pans with the middle or right button, and reports hovering. */
const MouseInput = ({ viewport: { live, controls }, emit, children }) => {
  const viewRef = useRef(null);

  useEffect(() => {
    const element = viewRef.current;
    const abortController = new AbortController();
    let settleTimer;
    let panPixel = null;

    const getPixel = ({ clientX, clientY }) => {
      const { left, top } = element.getBoundingClientRect();
      return { x: clientX - left, y: clientY - top };
    };
    const move = (from, to, factor) => {
      live.set(moveViewport(live.get(), from, to, factor, controls.scaleRange));
      clearTimeout(settleTimer);
      settleTimer = setTimeout(
        () => controls.settle(live.get()),
        SETTLE_DELAY_MS,
      );
    };
    // Capturing lets a pan keep its events from the gesture handler inside.
    const listen = (type, listener) =>
      element.addEventListener(type, listener, {
        capture: true,
        passive: false,
        signal: abortController.signal,
      });

    listen('wheel', event => {
      event.preventDefault();
      const pixel = getPixel(event);
      move(
        pixel,
        { ...pixel, x: pixel.x - event.deltaX },
        getZoomFactor(event),
      );
    });
    listen('contextmenu', event => event.preventDefault());
    // The click that follows a tap would land on the sheet that the tap opened.
    listen('touchend', event => event.cancelable && event.preventDefault());
    // A quick stroke would start an invisible fling in Chromium, which swallows the next tap.
    listen('touchmove', event => event.cancelable && event.preventDefault());
    listen('pointerdown', event => {
      if (event.button !== 0) {
        event.stopPropagation();
        event.preventDefault();
        element.setPointerCapture(event.pointerId);
        panPixel = getPixel(event);
      }
    });
    listen('pointermove', event => {
      const pixel = getPixel(event);
      if (event.buttons === 0) {
        panPixel = null;
        emit('onHover', {
          point: toWorldPoint(live.get(), pixel),
          metresPerPixel: 1 / live.get().scale,
          isTouch: false,
        });
      } else if (panPixel) {
        move(panPixel, pixel, 1);
        panPixel = pixel;
      }
    });
    listen('pointerup', () => {
      panPixel = null;
    });
    listen('mouseleave', event => event.buttons === 0 && emit('onCancel'));

    return () => {
      abortController.abort();
      clearTimeout(settleTimer);
    };
  }, [live, controls, emit]);

  return (
    <View ref={viewRef} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
};

export default MouseInput;
