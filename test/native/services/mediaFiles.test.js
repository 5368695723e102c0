import { Buffer } from 'node:buffer';
import { randomBytes } from 'node:crypto';
import { files } from '@dr.pogodin/react-native-fs';

import { mediaFiles } from '../../../src/services/phone/mediaFiles.js';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../support/native/memoryFileSystem.js').createMemoryFileSystem(),
);

beforeEach(() => files.clear());

test('reads back a file that spans several chunks', async () => {
  const bytes = new Uint8Array(randomBytes(3 * 1024 * 1024 + 1));
  await mediaFiles.write('image', bytes);
  expect(Buffer.compare(await mediaFiles.read('image'), bytes)).toBe(0);
});

test('does not list an interrupted write', async () => {
  await mediaFiles.write('complete', Uint8Array.of(1));
  files.set('/documents/media/interrupted.jpg.partial', Buffer.of(1));
  expect(await mediaFiles.list()).toEqual(['complete']);
});

test('removes a file', async () => {
  await mediaFiles.write('image', Uint8Array.of(1));
  await mediaFiles.remove('image');
  expect(await mediaFiles.has('image')).toBe(false);
});
