import { test } from 'node:test';
import { expect } from 'expect';

import { waitUntilIdle } from '../support/browser/actions.js';
import { findRow } from '../support/browser/estimateActions.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';
import { createTouchscreen } from '../support/browser/touch.js';
import { createFinalizedTemplate } from '../support/storedProjects.js';

const webApp = await setUpWebApp();

const STUDIO = createFinalizedTemplate('studio');
const CANVAS_PIXEL = [200, 400];

const openScreen = pathSegment =>
  webApp.openPage({
    projects: [STUDIO],
    path: `/projects/${STUDIO.id}/${pathSegment}`,
  });

const readOpacity = locator =>
  locator.evaluate(element => Number(getComputedStyle(element).opacity));

const pressCanvas = async () => {
  const page = await openScreen('plan');
  const ring = page.getByTestId('touch-ring');
  await ring.waitFor();
  const touchscreen = await createTouchscreen(page);
  await touchscreen.press(CANVAS_PIXEL);
  await waitUntilIdle(page);
  return { page, ring, touchscreen };
};

test('a ring surrounds a finger on the canvas', async () => {
  const { ring } = await pressCanvas();

  const { x, y, width, height } = await ring.boundingBox();
  expect([x + width / 2, y + height / 2]).toEqual(CANVAS_PIXEL);
  expect(await readOpacity(ring)).toBeGreaterThan(0);
});

test('the ring goes when the finger lifts', async () => {
  const { page, ring, touchscreen } = await pressCanvas();

  await touchscreen.release();
  await waitUntilIdle(page);

  expect(await readOpacity(ring)).toBe(0);
});

test('the price sheet focuses its field within the tap, as Safari requires', async () => {
  const page = await openScreen('prices');

  const focusedTagName = await findRow(page, 'Cement').evaluate(async row => {
    row.click();
    // React commits in a microtask.
    await Promise.resolve();
    return document.activeElement.tagName;
  });

  expect(focusedTagName).toBe('INPUT');
});
