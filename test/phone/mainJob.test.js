// Bundling, Jest and browsers all miss a library that needs a global which phones lack.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { runInContext } from 'node:vm';
import { expect } from 'expect';
import { strFromU8, unzipSync } from 'fflate';

import { runExpo } from '../../web/tooling/expoCli.js';
import { FONT_BYTES } from '../support/documents/fontBytes.js';
import { readPdf } from '../support/documents/readPdf.js';
import { createMemoryServices } from '../support/memoryServices.js';
import { createPhoneContext } from '../support/phone/phoneContext.js';
import { drawPlanImage, encodeJpeg } from '../support/planImage.js';
import { createFinalizedTemplate } from '../support/storedProjects.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';

const bundlePath = join(createTemporaryDirectory(), 'mainJob.bundle');
await runExpo([
  'export:embed',
  '--platform=android',
  '--dev=false',
  '--minify=false',
  '--unstable-transform-profile=hermes-stable',
  '--entry-file=test/support/phone/mainJob.js',
  `--bundle-output=${bundlePath}`,
]);

const context = createPhoneContext();
runInContext(await readFile(bundlePath, 'utf8'), context);
const { mainJob } = context;

test('draws a 5 x 4 m room', () => {
  const corners = [
    [0, 0],
    [5, 0],
    [5, 4],
    [0, 4],
  ];
  expect(mainJob.drawRoom(corners).floorArea).toBeCloseTo(20, 2);
});

test('prices all nine lots', () => {
  expect(
    mainJob.summarizeEstimate().lots.filter(lot => lot.subtotal > 0),
  ).toHaveLength(9);
});

test('applies French plural rules', () => {
  expect(mainJob.translateProjectCount(0)).toBe('0 projet');
});

test('builds the 3D scene', () => {
  const { house, roof, furniture } = mainJob.buildScene();
  expect(Math.min(house.length, roof.length, furniture.length)).toBeGreaterThan(
    0,
  );
});

test('builds a PDF with the total', async () => {
  const { bytes } = await mainJob.buildPdf(FONT_BYTES);
  const { text } = await readPdf(new Uint8Array(bytes));
  expect(text.replace(/\s/g, '')).toContain(
    String(mainJob.summarizeEstimate().grandTotal),
  );
});

test('builds a spreadsheet', async () => {
  const entries = unzipSync(new Uint8Array(await mainJob.buildSpreadsheet()));
  expect(
    Object.values(entries)
      .map(entry => strFromU8(entry))
      .join(''),
  ).toContain('Maison d’été');
});

test('builds a DXF', () => {
  expect(strFromU8(new Uint8Array(mainJob.buildDxf()))).toContain('LWPOLYLINE');
});

test('reopens a project file', async () => {
  const { projects } = await mainJob.reopenProjectFile(
    createMemoryServices().hashBytes,
  );
  expect(projects[0].name).toBe('Maison d’été');
});

test('detects the rooms in a JPEG', () => {
  const image = drawPlanImage(createFinalizedTemplate('studio').levels[0]);
  expect(
    mainJob.detectRooms(encodeJpeg(image), image.metresPerPixel),
  ).toHaveLength(3);
});
