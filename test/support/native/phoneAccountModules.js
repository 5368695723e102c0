/* eslint-env jest */
/** Stand-ins for the native modules under the real keychain and NetInfo libraries. */
const mockKeychainItems = new Map();

export { mockKeychainItems as keychainItems };

jest.mock('react-native-keychain/lib/commonjs/NativeKeychainManager', () => ({
  setGenericPasswordForOptions: async (options, username, password) =>
    mockKeychainItems.set(options.service, { ...options, password }),
  getGenericPasswordForOptions: async ({ service }) =>
    mockKeychainItems.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) =>
    mockKeychainItems.delete(service),
}));

jest.mock(
  '@react-native-community/netinfo/lib/commonjs/internal/nativeModule',
  () => ({
    configure: () => {},
    addListener: () => {},
    removeListeners: () => {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  }),
);
