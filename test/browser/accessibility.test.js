import { test } from 'node:test';
import AxeBuilder from '@axe-core/playwright';
import { expect } from 'expect';

import { startRealServer } from '../support/browser/account.js';
import { TOURS } from '../support/browser/screenTour.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';

const server = await startRealServer();
const webApp = await setUpWebApp({ startServer: () => server });

const findSeriousViolations = async page => {
  // The app has no frames, so axe needs no second page to merge their results.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
};

for (const [areaName, tour] of Object.entries(TOURS)) {
  test(`axe finds nothing serious in ${areaName}`, async () => {
    const violations = [];
    const inspect = async (page, viewName) => {
      const descriptions = await findSeriousViolations(page);
      violations.push(...descriptions.map(text => `${viewName}, ${text}`));
    };

    await tour({ webApp, server, inspect });

    expect(violations).toEqual([]);
  });
}
