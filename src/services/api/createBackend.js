import { throwUnreachable } from './apiError.js';

const SYNC_TIMEOUT_MS = 90_000;
const MEDIA_TIMEOUT_MS = 300_000;

// axios sends the whole buffer behind a typed array, so a view is copied first.
const copyToArrayBuffer = bytes => new Uint8Array(bytes).buffer;

// The launch does without axios and fflate.
const loadHttpClient = () => import('./httpClient.js').catch(throwUnreachable);

/** The server's API. `serverUrl` is undefined in a phone build that has no server. */
export const createBackend = ({ serverUrl }) => {
  const sendRequest = async (method, url, options) => {
    const { httpClient } = await loadHttpClient();
    return httpClient.request({ baseURL: serverUrl, method, url, ...options });
  };

  return {
    serverUrl: serverUrl ? serverUrl.replace(/\/+$/, '') : null,

    requestCode: ({ email, language }) =>
      sendRequest('POST', '/auth/request-code', { data: { email, language } }),

    /** Resolves to `{ token, userId }`. */
    verifyCode: ({ email, code }) =>
      sendRequest('POST', '/auth/verify', { data: { email, code } }),

    signOut: token =>
      sendRequest('POST', '/auth/sign-out', { token, data: {} }),

    deleteAccount: token => sendRequest('DELETE', '/account', { token }),

    // Not Content-Encoding: React Native drops that header from a binary body on Android, and compresses again on iOS.
    sync: async (token, body) => {
      const { compressJson } = await loadHttpClient();
      return sendRequest('POST', '/sync', {
        token,
        data: copyToArrayBuffer(compressJson(body)),
        timeout: SYNC_TIMEOUT_MS,
        headers: { 'Content-Type': 'application/gzip' },
      });
    },

    uploadMedia: (token, bytes) =>
      sendRequest('POST', '/media', {
        token,
        data: copyToArrayBuffer(bytes),
        timeout: MEDIA_TIMEOUT_MS,
        headers: { 'Content-Type': 'image/jpeg' },
      }),

    downloadMedia: async (token, mediaId) =>
      new Uint8Array(
        await sendRequest('GET', `/media/${mediaId}`, {
          token,
          timeout: MEDIA_TIMEOUT_MS,
          responseType: 'arraybuffer',
        }),
      ),
  };
};
