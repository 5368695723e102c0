import { test } from 'node:test';
import { expect } from 'expect';

import { MAX_IMPORT_BYTES } from '../../../../src/constants/limits.js';
import {
  identifyFile,
  storeImage,
} from '../../../../src/services/planImport/planFiles.js';

const identifyHeader = (header, size = header.length) =>
  identifyFile(
    { imageSource: { readHeader: async () => Buffer.from(header, 'latin1') } },
    { size, uri: 'file:///plan' },
  );

const expectRefusal = (promise, name) =>
  expect(promise).rejects.toMatchObject({
    messageKey: `planImport:refusals.${name}`,
  });

const storeMeasuredImage = (measureImage, format) =>
  storeImage({ imageSource: { measureImage } }, 'file:///plan', format);

for (const [format, header] of [
  ['jpeg', '\xFF\xD8\xFF\xE1'],
  ['png', '\x89PNG\r\n'],
  ['webp', 'RIFF\n\0\0\0WEBPVP8 '],
  ['heic', '\0\0\0\x18ftypheic'],
  ['tiff', 'II*\0'],
  ['pdf', '\xEF\xBB\xBF\r\n%PDF-1.7'],
]) {
  test(`a ${format} file is identified by its content`, async () => {
    expect(await identifyHeader(header)).toBe(format);
  });
}

test('a file of exactly 50 MB is accepted', async () => {
  expect(await identifyHeader('%PDF-', MAX_IMPORT_BYTES)).toBe('pdf');
});

test('a file over 50 MB is refused', () =>
  expectRefusal(identifyHeader('%PDF-', MAX_IMPORT_BYTES + 1), 'fileTooLarge'));

test('an empty file is refused', () =>
  expectRefusal(identifyHeader(''), 'emptyFile'));

test('a DXF file is named as a CAD drawing', () =>
  expectRefusal(identifyHeader('  0\r\nSECTION\r\n'), 'cadFile'));

test('a web page saved in place of a PDF is refused', () =>
  expectRefusal(identifyHeader('<!doctype html>'), 'unknownFormat'));

test('a 200 MP image is refused before it is decoded', () =>
  expectRefusal(
    storeMeasuredImage(async () => ({ width: 16_320, height: 12_240 }), 'jpeg'),
    'tooManyPixels',
  ));

test('an icon is refused as too small', () =>
  expectRefusal(
    storeMeasuredImage(async () => ({ width: 32, height: 32 }), 'png'),
    'imageTooSmall',
  ));

test('a HEIC photo that the platform cannot decode is not called damaged', () =>
  expectRefusal(
    storeMeasuredImage(() => Promise.reject(new Error('No decoder')), 'heic'),
    'unsupportedFormat',
  ));
