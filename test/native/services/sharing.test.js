import Share from 'react-native-share';

import { writeBinaryFile } from '../../../src/services/phone/binaryFiles.js';
import { sharing } from '../../../src/services/phone/sharing.js';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
}));
jest.mock('../../../src/services/phone/binaryFiles.js');

const FILE = {
  name: 'Villa à Thiès.pdf',
  mimeType: 'application/pdf',
  bytes: Uint8Array.of(1, 2),
};

test('a file is written to the cache and shared by its encoded URL', async () => {
  Share.open.mockResolvedValue({ success: true });
  await sharing.shareFile(FILE);
  expect(writeBinaryFile).toHaveBeenCalledWith(
    '/cache/exports/Villa à Thiès.pdf',
    FILE.bytes,
  );
  expect(Share.open.mock.lastCall[0].url).toBe(
    'file:///cache/exports/Villa%20%C3%A0%20Thi%C3%A8s.pdf',
  );
});

test('closing the share sheet is not an error', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) =>
    failOnCancel
      ? Promise.reject(new Error('User did not share'))
      : { success: false },
  );
  expect(await sharing.shareFile(FILE)).toBe('cancelled');
});
