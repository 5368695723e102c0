/** A quick estimate becomes a plan, which is carried on from a second device through the release server. */
import { test } from 'node:test';
import { expect } from 'expect';

import { signInInApp, startRealServer } from '../support/browser/account.js';
import {
  createProjectInApp,
  pressButton,
  waitForText,
} from '../support/browser/actions.js';
import {
  addQuickRoomInApp,
  findRow,
  giveCementPrice,
  readRow,
  toggleLot,
} from '../support/browser/estimateActions.js';
import {
  chooseTool,
  readFloorArea,
  readLiveTotal,
  tapPlan,
} from '../support/browser/planActions.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';
import { DESKTOP, PHONE } from '../support/browser/webApp.js';
import { createUniqueEmail } from '../support/server/inbox.js';

const server = await startRealServer();
const webApp = await setUpWebApp({ startServer: () => server });

const PROJECT_NAME = 'Village house';
const ROOMS = [
  { type: 'Living room', area: 28, finishLevel: 'Premium' },
  { type: 'Bedroom', area: 14 },
  { type: 'Kitchen', area: 9 },
  { type: 'Bathroom', area: '4,5' },
];

const createPlanFromRooms = async page => {
  await createProjectInApp(page, {
    start: 'Quick estimate',
    name: PROJECT_NAME,
    currency: 'KES',
  });
  for (const room of ROOMS) {
    await addQuickRoomInApp(page, room);
  }
  await giveCementPrice(page, 850);
  await findRow(page, 'Convert to plan').click();
  await pressButton(page, 'Convert');
};

/** Starts and ends on the projects list. */
const signIn = async (page, email) => {
  await pressButton(page, 'Account');
  await signInInApp(page, server, email);
  await pressButton(page, 'Back');
};

test('a quick estimate converted on a phone is carried on from a desktop', async () => {
  const email = createUniqueEmail();
  const phone = await webApp.openPage({ device: PHONE });
  await createPlanFromRooms(phone);
  const convertedTotal = await readLiveTotal(phone);
  await pressButton(phone, 'Back');
  await signIn(phone, email);

  const desktop = await webApp.openPage({ device: DESKTOP });
  await signIn(desktop, email);
  await findRow(desktop, PROJECT_NAME).click();
  expect(await readFloorArea(desktop)).toBe('55.50 m²');
  expect(await readLiveTotal(desktop)).toBe(convertedTotal);

  await chooseTool(desktop, 'Door');
  await tapPlan(desktop, [2, 0]);
  await pressButton(desktop, 'Estimate');
  await waitForText(desktop, 'Not in this total until you add them: windows.');
  await toggleLot(desktop, 'Joinery');
  // The base price of 320, scaled by the cement price that was typed on the phone.
  expect(await readRow(desktop, 'Entrance door')).toContain(
    '1 unit × KES 27,200.00',
  );
});
