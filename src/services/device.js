/** Services whose Expo module serves both phones and browsers. */
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

export const deviceServices = {
  createUuid: randomUUID,
  getLocales,

  hashBytes: async bytes => {
    const hash = new Uint8Array(
      await digest(CryptoDigestAlgorithm.SHA256, bytes),
    );
    return Array.from(hash, byte => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },
};
