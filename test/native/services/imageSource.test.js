import { Platform } from 'react-native';
import { PDFDocument } from '@cantoo/pdf-lib';

import { createResizeTransform } from '../../../src/domain/planImport/crop.js';
import {
  createPdf,
  drawHouseImage,
  removePaper,
  turnImage,
} from '../../support/importFixtures.js';
import {
  addCachedFile,
  files,
  imageSource,
  launchCamera,
  launchImageLibrary,
  liveImages,
  PdfPageImage,
  request,
} from '../../support/native/phoneImageModules.js';
import { encodeJpeg, encodePng } from '../../support/planImage.js';

// Large enough to be read in two strips.
const houseImage = drawHouseImage({ metresPerPixel: 0.025 });

const readWholeImage = async ({ uri }) => {
  const image = await imageSource.openImage(uri);
  const pixels = await image.readPixels(
    createResizeTransform(image, houseImage),
  );
  image.close();
  return pixels;
};

const getMeanError = ({ data }) =>
  data.reduce(
    (sum, value, index) => sum + Math.abs(value - houseImage.data[index]),
    0,
  ) / data.length;

test('a cancelled camera gives no file', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });
  expect(await imageSource.takePhoto()).toBeNull();
});

test('a missing camera is named', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
  await expect(imageSource.takePhoto()).rejects.toThrow('cameraUnavailable');
});

test('only iOS asks for a permission before the gallery', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  await imageSource.pickPhoto();
  expect(request.mock.calls).toEqual(
    Platform.select({ ios: [['ios.permission.PHOTO_LIBRARY']], android: [] }),
  );
});

test('pixels read in strips form the whole image', async () => {
  const file = addCachedFile('plan.png', encodePng(houseImage));
  expect(getMeanError(await readWholeImage(file))).toBeLessThan(1);
});

test('a transparent background is read as white', async () => {
  const file = addCachedFile('plan.png', encodePng(removePaper(houseImage)));
  expect(getMeanError(await readWholeImage(file))).toBeLessThan(1);
});

test('reading an image leaves no bitmap or temporary file', async () => {
  await readWholeImage(
    addCachedFile('plan.png', encodePng(removePaper(houseImage))),
  );
  expect([...liveImages, ...files.keys()]).toEqual(['/caches/plan.png']);
});

test('a rotated PDF page comes out upright', async () => {
  const sidewaysImage = turnImage(houseImage);
  const file = addCachedFile(
    'my plan.pdf',
    await createPdf([{ image: sidewaysImage, rotation: 270 }]),
  );
  PdfPageImage.open.mockResolvedValue({ pageCount: 1 });
  PdfPageImage.generate.mockImplementation(async path => {
    const pdf = await PDFDocument.load(new Uint8Array(files.get(path)));
    const rotatedPageImage = Platform.select({
      android: houseImage,
      ios: { ...houseImage, data: houseImage.data.map(() => 255) },
    });
    const isRotated = pdf.getPage(0).getRotation().angle !== 0;
    return addCachedFile(
      'page.jpg',
      encodeJpeg(isRotated ? rotatedPageImage : sidewaysImage, 95),
    );
  });

  const pdf = await imageSource.openPdf(file.uri);
  const uri = await pdf.renderPage(0, houseImage.width);
  expect(getMeanError(await readWholeImage({ uri }))).toBeLessThan(1);
});

test('a locked PDF is named', async () => {
  const file = addCachedFile(
    'plan.pdf',
    await createPdf([{}], { userPassword: 'secret' }),
  );
  PdfPageImage.open.mockImplementation(
    Platform.select({
      android: () =>
        Promise.reject(new Error('password required or incorrect password')),
      ios: async () => ({ pageCount: 1 }),
    }),
  );
  await expect(imageSource.openPdf(file.uri)).rejects.toThrow('lockedPdf');
});
