import { Asset } from 'expo-asset';

import { readBinaryFile } from './binaryFiles.js';
import { toFilePath } from './toFilePath.js';

export const assetFiles = {
  /** Resolves to the bytes of a bundled asset. An Android release holds it as a raw resource, which expo-asset copies to a file. */
  read: async assetModule => {
    const [{ localUri }] = await Asset.loadAsync(assetModule);
    return readBinaryFile(toFilePath(localUri));
  },
};
