import { gzipSync, strToU8 } from 'fflate';

import { createHttpClient } from './httpClient.js';

const SYNC_TIMEOUT_MS = 90_000;
const MEDIA_TIMEOUT_MS = 300_000;

// axios sends the whole buffer behind a typed array, so a view is copied first.
const copyToArrayBuffer = bytes => new Uint8Array(bytes).buffer;

/** The server's API. `serverUrl` is undefined in a phone build that has no server. */
export const createBackend = ({ serverUrl }) => {
  const client = createHttpClient(serverUrl);

  return {
    serverUrl: serverUrl ? serverUrl.replace(/\/+$/, '') : null,

    requestCode: ({ email, language }) =>
      client.post('/auth/request-code', { email, language }),

    /** Resolves to `{ token, userId }`. */
    verifyCode: ({ email, code }) =>
      client.post('/auth/verify', { email, code }),

    signOut: token => client.post('/auth/sign-out', {}, { token }),

    deleteAccount: token => client.delete('/account', { token }),

    // Not Content-Encoding: React Native drops that header from a binary body on Android, and compresses again on iOS.
    sync: (token, body) =>
      client.post(
        '/sync',
        copyToArrayBuffer(
          gzipSync(strToU8(JSON.stringify(body)), { mtime: 0 }),
        ),
        {
          token,
          timeout: SYNC_TIMEOUT_MS,
          headers: { 'Content-Type': 'application/gzip' },
        },
      ),

    uploadMedia: (token, bytes) =>
      client.post('/media', copyToArrayBuffer(bytes), {
        token,
        timeout: MEDIA_TIMEOUT_MS,
        headers: { 'Content-Type': 'image/jpeg' },
      }),

    downloadMedia: async (token, mediaId) =>
      new Uint8Array(
        await client.get(`/media/${mediaId}`, {
          token,
          timeout: MEDIA_TIMEOUT_MS,
          responseType: 'arraybuffer',
        }),
      ),
  };
};
