import { Platform } from 'react-native';
import { read } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

import { Refusal } from '../../utils/refusal.js';
import { measureImage, openImage } from './imageDecoder.js';
import { openPdf } from './pdfRenderer.js';
import { toFilePath } from './toFilePath.js';

const CAMERA = {
  launch: launchCamera,
  permission: Platform.select({
    android: PERMISSIONS.ANDROID.CAMERA,
    ios: PERMISSIONS.IOS.CAMERA,
  }),
  deniedKey: 'planImport:refusals.cameraDenied',
  failedKey: 'planImport:refusals.cameraUnavailable',
};

const GALLERY = {
  launch: launchImageLibrary,
  // Android's photo picker needs no permission, and Google Play rejects apps that ask for one to pick a photo.
  permission: Platform.select({ ios: PERMISSIONS.IOS.PHOTO_LIBRARY }),
  deniedKey: 'planImport:refusals.galleryDenied',
  failedKey: 'planImport:refusals.galleryFailed',
};

const pickImage = async ({ launch, permission, deniedKey, failedKey }) => {
  if (
    permission &&
    [RESULTS.DENIED, RESULTS.BLOCKED].includes(await request(permission))
  ) {
    throw new Refusal(deniedKey);
  }
  // No maximum size is given: the picker would shrink in one step and lose thin lines.
  const { didCancel, errorCode, errorMessage, assets } = await launch({
    mediaType: 'photo',
  });
  if (errorCode) {
    throw new Refusal(
      errorCode === 'permission' ? deniedKey : failedKey,
      {},
      { cause: errorMessage },
    );
  }
  return didCancel ? null : { size: assets[0].fileSize, uri: assets[0].uri };
};

/** The phone's sources and decoders of plan images. docs/import.md describes the interface. */
export const imageSource = {
  hasCamera: () => true,
  takePhoto: () => pickImage(CAMERA),
  pickPhoto: () => pickImage(GALLERY),
  openSettings: () => openSettings('application'),

  readHeader: async (uri, length) =>
    toByteArray(await read(toFilePath(uri), length, 0, 'base64')),

  measureImage,
  openImage,
  openPdf,
};
