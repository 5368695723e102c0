/** Steps in the plan editor. Points are `[x, y]` in plan metres. They use touch on a touch device, and else the mouse. */
import { getBaseScale } from '../../../src/components/Plan/Canvas/viewportMath.js';
import { PLAN_SCALE_RANGE } from '../../../src/constants/drawingTheme.js';
import { pressButton, pressControl, waitUntilIdle } from './actions.js';
import { createTouchscreen } from './touch.js';

const STABLE_FRAME_COUNT = 6;

const findVisible = (page, testId) =>
  page.getByTestId(testId).filter({ visible: true });

/** Runs in the page. */
const readStableTransform = async (world, frameCount) => {
  const readTransform = () => {
    const { x, y } = world.getBoundingClientRect();
    const { a: scale } = new DOMMatrix(getComputedStyle(world).transform);
    return JSON.stringify({ x, y, scale });
  };
  let transform = readTransform();
  for (let stableCount = 0; stableCount < frameCount; stableCount++) {
    await new Promise(requestAnimationFrame);
    if (readTransform() !== transform) {
      transform = readTransform();
      stableCount = 0;
    }
  }
  return JSON.parse(transform);
};

/** Waits until the canvas has stopped moving, and returns its `{ x, y, scale }` in page pixels. */
export const readViewport = async page => {
  const { x, y, scale } = await findVisible(page, 'plan-canvas-world').evaluate(
    readStableTransform,
    STABLE_FRAME_COUNT,
  );
  return { x, y, scale: scale * getBaseScale(PLAN_SCALE_RANGE) };
};

export const toPagePixels = async (page, ...points) => {
  const { x, y, scale } = await readViewport(page);
  return points.map(point => [x + point[0] * scale, y + point[1] * scale]);
};

const hasTouch = page => page.evaluate(() => navigator.maxTouchPoints > 0);

export const chooseTool = (page, name) =>
  pressControl(page.getByRole('radio', { name, exact: true }).first());

export const tapPlan = async (page, point) => {
  const [pixel] = await toPagePixels(page, point);
  await ((await hasTouch(page))
    ? page.touchscreen.tap(...pixel)
    : page.mouse.click(...pixel));
  await waitUntilIdle(page);
};

export const dragOnPlan = async (page, from, to) => {
  const [start, end] = await toPagePixels(page, from, to);
  if (await hasTouch(page)) {
    await (await createTouchscreen(page)).drag(start, end);
    return;
  }
  await page.mouse.move(...start);
  await page.mouse.down();
  await page.mouse.move(...end, { steps: 8 });
  await page.mouse.up();
};

export const findPanel = page =>
  page.getByRole('region', { name: 'Selection' });

export const closePanel = async page => {
  await findPanel(page).getByRole('button', { name: 'Close' }).click();
  await findPanel(page).waitFor({ state: 'detached' });
};

/** Types `textsByLabel` in the selection panel, and presses Save. */
export const savePanelFields = async (page, textsByLabel) => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await findPanel(page).getByLabel(label, { exact: true }).fill(text);
  }
  await pressButton(page, 'Save');
};

/** Drags a room between two inside corners, and gives it the type labelled `typeLabel`. */
export const drawRoom = async (page, from, to, typeLabel) => {
  await chooseTool(page, 'Room');
  await dragOnPlan(page, from, to);
  if (typeLabel) {
    await findPanel(page).getByRole('radio', { name: typeLabel }).click();
  }
  await closePanel(page);
};

/** Taps each of `corners` with the Wall tool. Repeating the first one closes the room. */
export const drawWalls = async (page, corners) => {
  await chooseTool(page, 'Wall');
  for (const corner of corners) {
    await tapPlan(page, corner);
  }
};

/** Drags the wall at `from`, which should be clear of its doors and windows. */
export const moveWall = async (page, from, to) => {
  await chooseTool(page, 'Select');
  await dragOnPlan(page, from, to);
};

export const selectOnPlan = async (page, point) => {
  await chooseTool(page, 'Select');
  await tapPlan(page, point);
  await findPanel(page).waitFor();
};

const readLiveValue = async (page, testId) => {
  await readViewport(page);
  return findVisible(page, testId).innerText();
};

export const readFloorArea = page => readLiveValue(page, 'live-floor-area');
export const readLiveTotal = page => readLiveValue(page, 'live-total');

/** Returns every name, size and dimension written on the canvas. */
export const readPlanTexts = async page => {
  await readViewport(page);
  return findVisible(page, 'plan-canvas').locator('text').allTextContents();
};
