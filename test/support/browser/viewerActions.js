/** Steps in the 3D viewer. */
import jpeg from 'jpeg-js';

import {
  pressButton,
  pressControl,
  waitForText,
  waitUntilIdle,
} from './actions.js';

export const getViewerPath = project => `/projects/${project.id}/3d`;

/** Waits until the renderer has sized its canvas and drawn what is pending. */
export const waitForScene = async page => {
  await page.locator('canvas[data-engine][width]').waitFor();
  // The spinner goes with the first frame, and the shutter is disabled until the scene is complete.
  await page
    .locator('[role="progressbar"]:visible')
    .waitFor({ state: 'detached' });
  await waitUntilIdle(page);
  await page
    .getByRole('button', { name: 'Take a snapshot', disabled: true })
    .waitFor({ state: 'detached' });
  await waitUntilIdle(page);
};

export const openViewer = async (webApp, project, options = {}) => {
  const page = await webApp.openPage({
    path: getViewerPath(project),
    projects: [project],
    ...options,
  });
  await waitForScene(page);
  return page;
};

export const showView = async (page, name) => {
  await pressControl(page.getByRole('tab', { name }));
  await waitForScene(page);
};

export const takeSnapshot = async page => {
  await waitForScene(page);
  await pressButton(page, 'Take a snapshot');
  await waitForText(page, 'Snapshot saved for the PDF');
};

/** Returns a snapshot's decoded pixels and `byteCount`, from the open Snapshots sheet. */
export const readSnapshot = async (page, number) => {
  const bytes = await page
    .getByAltText(`Snapshot ${number}`)
    .evaluate(async image =>
      Array.from(new Uint8Array(await (await fetch(image.src)).arrayBuffer())),
    );
  return { ...jpeg.decode(Buffer.from(bytes)), byteCount: bytes.length };
};

/** Holds `key` until `text` appears, however slowly the frames come. */
export const holdKeyUntil = async (page, key, text) => {
  await page.keyboard.down(key);
  await waitForText(page, text);
  await page.keyboard.up(key);
};

/** Starts counting the page's WebGL calls and contexts. */
export const watchWebGl = page =>
  page.evaluate(() => {
    const counts = {
      drawCallCount: 0,
      lastFrameDrawCallCount: 0,
      contexts: [],
    };
    const observeCalls = (methodName, listener) => {
      const method = WebGL2RenderingContext.prototype[methodName];
      WebGL2RenderingContext.prototype[methodName] = function (
        ...callArguments
      ) {
        listener(this);
        return method.apply(this, callArguments);
      };
    };
    observeCalls('drawElements', () => {
      counts.drawCallCount += 1;
      counts.lastFrameDrawCallCount += 1;
    });
    observeCalls('clear', context => {
      counts.lastFrameDrawCallCount = 0;
      if (!counts.contexts.some(reference => reference.deref() === context)) {
        counts.contexts.push(new WeakRef(context));
      }
    });
    window.webGlCounts = counts;
  });

export const readWebGlCounts = page =>
  page.evaluate(() => {
    const { contexts, ...counts } = window.webGlCounts;
    return {
      ...counts,
      liveContextCount: contexts.filter(
        reference => reference.deref()?.isContextLost() === false,
      ).length,
    };
  });
