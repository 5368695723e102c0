import { Asset } from 'expo-asset';

export const assetFiles = {
  /** Resolves to the bytes of a bundled asset. Offline, the service worker answers. */
  read: async assetModule => {
    const { uri } = Asset.fromModule(assetModule);
    const response = await fetch(uri);
    if (!response.ok) {
      throw new Error(`GET ${uri} returned status ${response.status}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  },
};
