/** Steps in the plan editor under Jest. They send touches to the canvas's real gesture. Points are `[x, y]` in plan metres. */
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { getBaseScale } from '../../../src/components/Plan/Canvas/viewportMath.js';
import { PLAN_SCALE_RANGE } from '../../../src/constants/drawingTheme.js';
import { durations } from '../../../src/constants/theme.js';
import { finishFrame, pressButton, pressElement } from './renderApp.js';

const CANVAS_ID = 'plan-canvas';
const STATE_MANAGER = { activate: () => {}, end: () => {} };

const fireLayout = (element, height) =>
  fireEvent(element, 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
  });

/** Jest has no layout engine, and the canvas shows nothing until it has a size. */
export const layOutCanvas = async () => {
  fireLayout(await screen.findByTestId(`${CANVAS_ID}-frame`), 700);
  fireLayout(screen.getByTestId('plan-dock'), 200);
  await screen.findByTestId(CANVAS_ID);
  await finishFrame();
};

/** Waits until the canvas has stopped moving, and returns its `{ translateX, translateY, scale }`. */
export const readViewport = async () => {
  const read = () =>
    JSON.stringify(
      getAnimatedStyle(screen.getByTestId(`${CANVAS_ID}-world`)).transform,
    );
  let transform;
  do {
    transform = read();
    await act(
      () => new Promise(resolve => setTimeout(resolve, durations.sheet)),
    );
  } while (read() !== transform);
  const viewport = Object.assign({}, ...JSON.parse(transform));
  return {
    ...viewport,
    scale: viewport.scale * getBaseScale(PLAN_SCALE_RANGE),
  };
};

export const toCanvasPixels = async (...points) => {
  const { translateX, translateY, scale } = await readViewport();
  return points.map(([x, y]) => [
    translateX + x * scale,
    translateY + y * scale,
  ]);
};

/**
 * Sends one 'Down', 'Move', 'Up' or 'Cancelled' event with a finger at each of
 * `pixels`. As on a phone, a lifted finger is still among them.
 */
export const sendTouches = async (
  eventName,
  pixels,
  changedIndexes = [pixels.length - 1],
) => {
  const allTouches = pixels.map(([x, y], id) => ({ id, x, y }));
  const event = {
    allTouches,
    changedTouches: changedIndexes.map(index => allTouches[index]),
    pointerType: PointerType.TOUCH,
  };
  await act(async () =>
    getByGestureTestId(CANVAS_ID).handlers[`onTouches${eventName}`](
      event,
      STATE_MANAGER,
    ),
  );
  await finishFrame();
};

export const chooseTool = name =>
  pressElement(
    within(screen.getByLabelText('Tools')).getByRole('radio', { name }),
  );

export const tapPlan = async point => {
  const pixels = await toCanvasPixels(point);
  await sendTouches('Down', pixels);
  await sendTouches('Up', pixels);
};

export const dragOnPlan = async (from, to) => {
  const [start, end] = await toCanvasPixels(from, to);
  await sendTouches('Down', [start]);
  await sendTouches('Move', [end]);
  await sendTouches('Up', [end]);
};

export const closePanel = () => pressButton('Close');

/** Types `textsByLabel` in the selection panel, and presses Save. */
export const savePanelFields = async textsByLabel => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await pressButton('Save');
};

/** Drags a room between two inside corners. */
export const drawRoom = async (from, to) => {
  await chooseTool('Room');
  await dragOnPlan(from, to);
  await closePanel();
};

/** Drags the wall at `from`, which should be clear of its doors and windows. */
export const moveWall = async (from, to) => {
  await chooseTool('Select');
  await dragOnPlan(from, to);
};

export const readFloorArea = () =>
  screen.getByTestId('live-floor-area').props.children;

export const readLiveTotal = () =>
  screen.getByTestId('live-total').props.children;
