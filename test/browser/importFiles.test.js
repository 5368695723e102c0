import { test } from 'node:test';
import { expect } from 'expect';
import { PNG } from 'pngjs';

import { createServer } from '../../server/createServer.js';
import { registerWebApp } from '../../server/routes/webApp.js';
import { pressButton } from '../support/browser/actions.js';
import {
  chooseImportFile,
  openImport,
  readOverallSize,
  readStoredJob,
  submitScale,
  waitForStep,
} from '../support/browser/importActions.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';
import { DIST_DIRECTORY } from '../support/browser/staticServer.js';
import {
  createPdf,
  drawHouseImage,
  removePaper,
  turnImage,
} from '../support/importFixtures.js';
import { degradeAsPhoto, encodeJpeg, encodePng } from '../support/planImage.js';
import { createScannedPdf, SCAN_FILTERS } from '../support/scannedPdf.js';
import { createServerContext } from '../support/server/serverContext.js';

// The release server's routes add its content security policy, under which pdf.js has to work.
const server = await createServer(createServerContext(), {
  forceCloseConnections: true,
});
await server.register(registerWebApp, { root: DIST_DIRECTORY });
const webApp = await setUpWebApp({
  startServer: async () => ({
    url: await server.listen({ port: 0, host: '127.0.0.1' }),
    close: () => server.close(),
  }),
});

const houseImage = drawHouseImage();
const sidewaysImage = turnImage(houseImage);
// An EXIF segment whose one entry is Orientation = 8: turn a quarter anticlockwise.
const EXIF_ORIENTATION = Buffer.from(
  '4578696600004d4d002a00000008000101120003000000010008000000000000',
  'hex',
);

/** Has Chromium resize and encode `image`, which is faster than Node and can write WebP. */
const encodeInBrowser = async (page, image, { width, type, quality }) => {
  const dataUrl = await page.evaluate(
    async options => {
      const source = new Image();
      source.src = options.url;
      await source.decode();
      const canvas = document.createElement('canvas');
      canvas.width = options.width;
      canvas.height = (options.width * source.height) / source.width;
      canvas
        .getContext('2d')
        .drawImage(source, 0, 0, canvas.width, canvas.height);
      return canvas.toDataURL(options.type, options.quality);
    },
    {
      url: `data:image/png;base64,${encodePng(image).toString('base64')}`,
      width,
      type,
      quality,
    },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
};

/** Continues from the crop step, and expects the two-room house. */
const expectHouse = async page => {
  await waitForStep(page, 'Crop and turn');
  const factor = (await readStoredJob(page)).image.width / houseImage.width;
  const points = [
    [0, 0],
    [6.5, 0],
  ].map(point => houseImage.toPixel(point).map(value => value * factor));
  await pressButton(page, 'Continue');
  await submitScale(page, points, '6.5');
  expect(await readOverallSize(page)).toEqual([
    expect.closeTo(6.7, 1),
    expect.closeTo(4.2, 1),
  ]);
  expect((await readStoredJob(page)).draft.level.rooms).toHaveLength(2);
};

const READABLE_FILES = {
  'a 50 MP photo': page =>
    encodeInBrowser(page, degradeAsPhoto(houseImage), {
      width: 8270,
      type: 'image/jpeg',
      quality: 0.9,
    }),
  'a 1,280 px photo recompressed by a chat app': page =>
    encodeInBrowser(page, degradeAsPhoto(houseImage), {
      width: 1280,
      type: 'image/jpeg',
      quality: 0.4,
    }),
  'a WebP image': page =>
    encodeInBrowser(page, houseImage, {
      width: 930,
      type: 'image/webp',
      quality: 0.8,
    }),
  'a photo with an EXIF rotation': () =>
    encodeJpeg({ ...sidewaysImage, exifBuffer: EXIF_ORIENTATION }),
  'a transparent PNG': () => encodePng(removePaper(houseImage)),
  'a greyscale PNG': () =>
    PNG.sync.write(
      { ...houseImage, data: Buffer.from(houseImage.data) },
      { colorType: 0 },
    ),
  'a white-on-blue print': () =>
    encodeJpeg(
      drawHouseImage({ inkColor: [255, 255, 255], paperColor: [20, 60, 150] }),
    ),
  'a rotated PDF page': () =>
    createPdf([{ image: sidewaysImage, rotation: 270 }]),
  'a PDF that only restricts copying': () =>
    createPdf([{ image: houseImage }], { ownerPassword: 'secret' }),
  ...Object.fromEntries(
    SCAN_FILTERS.map(filter => [
      `a PDF scanned with ${filter}`,
      () => createScannedPdf(filter),
    ]),
  ),
};

for (const [description, createFile] of Object.entries(READABLE_FILES)) {
  test(`${description} gives the same plan`, async () => {
    const page = await openImport(webApp);
    await chooseImportFile(page, await createFile(page));
    await expectHouse(page);
  });
}

const truncateBytes = bytes => bytes.subarray(0, bytes.length / 2);

for (const [description, createFile, expectedMessage] of [
  [
    'a truncated JPEG',
    () => truncateBytes(encodeJpeg(houseImage)),
    'This image is damaged',
  ],
  [
    'a truncated PDF',
    async () => truncateBytes(await createPdf([{ image: houseImage }])),
    'This PDF is damaged',
  ],
  [
    'a locked PDF',
    () => createPdf([{ image: houseImage }], { userPassword: 'secret' }),
    'locked with a password',
  ],
  ['a blank PDF page', () => createPdf([{}]), 'This page is blank'],
]) {
  test(`${description} gets a message that names the cause`, async () => {
    const page = await openImport(webApp);
    await chooseImportFile(page, await createFile());
    expect(await page.getByRole('alert').innerText()).toContain(
      expectedMessage,
    );
  });
}

test('a PDF of several pages asks which one to import', async () => {
  const page = await openImport(webApp);
  await chooseImportFile(
    page,
    await createPdf([{}, { image: houseImage }, {}]),
  );
  await pressButton(page, 'Page 2');
  await expectHouse(page);
});

test('a first PDF import works offline', async () => {
  const page = await openImport(webApp, { hasServiceWorker: true });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.reload();
  await chooseImportFile(page, await createScannedPdf('JPXDecode'));
  await expectHouse(page);
});

test('a dropped file starts the import', async () => {
  const page = await openImport(webApp);
  const dataTransfer = await page.evaluateHandle(
    bytes => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], 'plan.png'));
      return transfer;
    },
    [...encodePng(houseImage)],
  );
  await page
    .getByRole('button', { name: 'Choose an image or a PDF' })
    .dispatchEvent('drop', { dataTransfer });
  await expectHouse(page);
});
