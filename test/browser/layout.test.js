import { test } from 'node:test';
import { expect } from 'expect';

import { maxFontScales, typography } from '../../src/constants/theme.js';
import { startRealServer } from '../support/browser/account.js';
import { findLayoutProblems } from '../support/browser/findLayoutProblems.js';
import { TOURS, waitForAnimations } from '../support/browser/screenTour.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';
import { DESKTOP, PHONE } from '../support/browser/webApp.js';

const server = await startRealServer();
const webApp = await setUpWebApp({ startServer: () => server });

// The tour continues in the last one.
const VIEWPORTS = {
  'small phone': { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  desktop: DESKTOP.viewport,
  phone: PHONE.viewport,
};

// Browsers have no font scale. This is the largest that a phone applies to bars and content alike.
const LARGE_TEXT_CSS = Object.values(typography)
  .map(
    ({ fontSize, lineHeight }) => `
      [style*="font-size: ${fontSize}px; line-height: ${lineHeight}px"] {
        font-size: ${fontSize * maxFontScales.bar}px !important;
        line-height: ${lineHeight * maxFontScales.bar}px !important;
      }`,
  )
  .join('');

for (const [areaName, tour] of Object.entries(TOURS)) {
  test(`nothing is clipped or too small to tap in ${areaName}`, async () => {
    const problems = [];
    const collectProblems = async (page, context) => {
      await waitForAnimations(page);
      const descriptions = await findLayoutProblems(page);
      problems.push(...descriptions.map(text => `${context}, ${text}`));
    };
    const inspect = async (page, viewName) => {
      for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
        await page.setViewportSize(viewport);
        await collectProblems(page, `${viewName}, ${viewportName}`);
      }
      const styleTag = await page.addStyleTag({ content: LARGE_TEXT_CSS });
      await collectProblems(page, `${viewName}, large text`);
      await styleTag.evaluate(element => element.remove());
    };

    await tour({ webApp, server, inspect });

    expect(problems).toEqual([]);
  });
}
