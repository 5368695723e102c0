import { getDocumentAsync } from 'expo-document-picker';

export const filePicker = {
  /** Resolves to `{ name, size, uri, readBytes }`, or null when the user cancels. Browsers require a user gesture. */
  pickFile: async ({ mimeTypes = ['*/*'] } = {}) => {
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      base64: false,
    });
    if (!assets?.length) {
      return null;
    }
    const [{ name, size, uri, file }] = assets;
    return {
      name,
      size,
      uri,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
