import { getDocumentAsync } from 'expo-document-picker';

import { readBinaryFile } from './binaryFiles.js';
import { toFilePath } from './toFilePath.js';

export const filePicker = {
  /** Resolves to `{ name, size, uri, readBytes }`, or null when the user cancels. `uri` is a copy in the app's cache. */
  pickFile: async ({ mimeTypes = ['*/*'] } = {}) => {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
    if (canceled) {
      return null;
    }
    const [{ name, size, uri }] = assets;
    return {
      name,
      size,
      uri,
      readBytes: () => readBinaryFile(toFilePath(uri)),
    };
  },
};
