/* eslint-env jest */
/** The app as `index.js` registers it, with stand-ins for native modules only. */
import './phoneAccountModules.js';
import './phoneGraphicsModules.js';

import { AppRegistry } from 'react-native';
import { render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import Share from 'react-native-share';

import { toFilePath } from '../../../src/services/phone/toFilePath.js';
import { FONT_BYTES } from '../documents/fontBytes.js';
import { addCachedFile, files } from './phoneImageModules.js';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: require('../sqliteConnection.js').openSqliteConnection,
}));
jest.mock('expo-crypto', () => {
  const { randomUUID, subtle } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm, bytes) => subtle.digest(algorithm, bytes),
    randomUUID,
  };
});
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true })),
}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index.js');
const [, getRootComponent] = registerComponent.mock.lastCall;

/** The database lasts for the whole test file, so a second call is a restart. */
export const launchPhoneApp = async () => {
  const { uri } = addCachedFile('font.ttf', FONT_BYTES.regular);
  jest.spyOn(Asset, 'loadAsync').mockResolvedValue([{ localUri: uri }]);

  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await screen.findAllByRole('heading');
};

/** Returns the `{ path, type, bytes }` of each file that the share sheet was given. */
export const listSharedFiles = () =>
  Share.open.mock.calls.map(([{ url, type }]) => {
    const path = toFilePath(url);
    return { path, type, bytes: files.get(path) };
  });
