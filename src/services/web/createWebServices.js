import { createBackend } from '../api/createBackend.js';
import { deviceServices } from '../device.js';
import { assetFiles } from './assetFiles.js';
import { filePicker } from './filePicker.js';
import { guardUnload } from './guardUnload.js';
import { imageSource } from './imageSource.js';
import { createIndexedDatabase } from './indexedDatabase.js';
import { createMediaFiles } from './mediaFiles.js';
import { network } from './network.js';
import { secureStorage } from './secureStorage.js';
import { sharing } from './sharing.js';
import { createTabChannel } from './tabChannel.js';

export const createWebServices = ({ serverUrl }) => ({
  ...deviceServices,
  database: createIndexedDatabase('lintel'),
  mediaFiles: createMediaFiles('lintel-media'),
  tabChannel: createTabChannel('lintel'),
  backend: createBackend({ serverUrl }),
  assetFiles,
  filePicker,
  guardUnload,
  imageSource,
  network,
  secureStorage,
  sharing,
  // Without this, a browser may evict the origin's data when the disk is low.
  requestPersistentStorage: () => navigator.storage.persist(),
});
