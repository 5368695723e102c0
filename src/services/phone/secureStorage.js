import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const getService = key => `app.lintel.${key}`;

/** Secret strings, in the iOS keychain or under the Android keystore. */
export const secureStorage = {
  getItem: async key => {
    const credentials = await getGenericPassword({ service: getService(key) });
    return credentials ? credentials.password : null;
  },

  setItem: async (key, value) => {
    const result = await setGenericPassword(key, value, {
      service: getService(key),
      // Readable by a sync that ends after the screen locks, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store ${key}.`);
    }
  },

  removeItem: key => resetGenericPassword({ service: getService(key) }),
};
