import { openDatabaseAsync } from 'expo-sqlite';

import { createBackend } from '../api/createBackend.js';
import { deviceServices } from '../device.js';
import { assetFiles } from './assetFiles.js';
import { filePicker } from './filePicker.js';
import { imageSource } from './imageSource.js';
import { mediaFiles } from './mediaFiles.js';
import { network } from './network.js';
import { secureStorage } from './secureStorage.js';
import { sharing } from './sharing.js';
import { createSqliteDatabase } from './sqliteDatabase.js';

export const createPhoneServices = ({ serverUrl }) => ({
  ...deviceServices,
  database: createSqliteDatabase(() => openDatabaseAsync('lintel.db')),
  backend: createBackend({ serverUrl }),
  assetFiles,
  filePicker,
  imageSource,
  mediaFiles,
  network,
  secureStorage,
  sharing,
});
