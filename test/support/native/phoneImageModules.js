/* eslint-env jest */
/** The phone's real `imageSource`, over stand-ins for its native modules. */
import { Buffer } from 'node:buffer';
import { Image } from 'react-native';
import { files } from '@dr.pogodin/react-native-fs';
import { decodeFile, liveImages } from 'expo-image-manipulator';
import { request } from 'react-native-permissions';

export { default as PdfPageImage } from '@dariyd/react-native-pdf-page-image';
export { launchCamera, launchImageLibrary } from 'react-native-image-picker';
export { openSettings } from 'react-native-permissions';
export { imageSource } from '../../../src/services/phone/imageSource.js';
export { mediaFiles } from '../../../src/services/phone/mediaFiles.js';
export { files, liveImages, request };

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./memoryFileSystem.js').createMemoryFileSystem(),
);
jest.mock('expo-image-manipulator', () =>
  require('./memoryImageManipulator.js').createMemoryImageManipulator(
    require('@dr.pogodin/react-native-fs'),
  ),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@dariyd/react-native-pdf-page-image', () => ({
  open: jest.fn(),
  generate: jest.fn(),
  close: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  files.clear();
  liveImages.clear();
  request.mockResolvedValue('granted');
  jest.spyOn(Image, 'getSize').mockImplementation(async uri => decodeFile(uri));
});

/** Writes a file to the cache directory, and returns it as the pickers describe one. */
export const addCachedFile = (name, bytes) => {
  files.set(`/caches/${name}`, Buffer.from(bytes));
  return {
    uri: encodeURI(`file:///caches/${name}`),
    size: bytes.length,
    fileSize: bytes.length,
  };
};
