import { randomUUID } from 'node:crypto';

import { createId } from '../../../src/utils/createId.js';
import { createUniqueEmail } from './inbox.js';

/** Bytes that start like a JPEG and differ on each call. */
export const createJpegBytes = (length = 64) => {
  const bytes = new Uint8Array(length);
  bytes.set([0xff, 0xd8, 0xff, ...Buffer.from(randomUUID())]);
  return bytes;
};

/** The push of a new project. The server reads only the `id` and `name` of a document. */
export const createPush = ({
  name = 'House',
  document = { id: randomUUID(), name },
  ...fields
} = {}) => ({
  id: document.id,
  versionId: createId(),
  ancestorIds: [],
  updatedAt: '2027-01-01T00:00:00.000Z',
  document,
  ...fields,
});

/** The push of an edit of `parent` at `hour` o'clock. A null `name` makes a tombstone. */
export const createChildPush = (parent, name, hour = 1) => ({
  ...parent,
  versionId: createId(),
  ancestorIds: [...parent.ancestorIds, parent.versionId],
  updatedAt: new Date(Date.UTC(2027, 0, 1, hour)).toISOString(),
  document: name && { ...parent.document, id: parent.id, name },
});

/** Calls the API with plain HTTP. Each response is `{ status, headers, body }`. */
export const createApiClient = ({ url, inbox }) => {
  const sendRequest = async (
    method,
    path,
    { token, json, body, headers } = {},
  ) => {
    const response = await fetch(url + path, {
      method,
      body: json ? JSON.stringify(json) : body,
      headers: {
        ...(json && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: response.headers.get('content-type')?.includes('json')
        ? JSON.parse(bytes)
        : bytes,
    };
  };

  const requestCode = (email, language) =>
    sendRequest('POST', '/auth/request-code', { json: { email, language } });
  const verifyCode = (email, code) =>
    sendRequest('POST', '/auth/verify', { json: { email, code } });

  const createSession = credentials => {
    const { token } = credentials;
    const sendSync = json => sendRequest('POST', '/sync', { token, json });
    const sync = async (json = {}) => (await sendSync(json)).body;
    return {
      ...credentials,
      sendSync,
      sync,
      push: (...pushes) => sync({ pushes }),
      /** Resolves to the sorted names on the first page, with null for a tombstone. */
      listNames: async () =>
        (await sync()).changes
          .map(({ document }) => document && document.name)
          .sort(),
      uploadMedia: body =>
        sendRequest('POST', '/media', {
          token,
          body,
          headers: { 'content-type': 'image/jpeg' },
        }),
      downloadMedia: mediaId =>
        sendRequest('GET', `/media/${mediaId}`, { token }),
      signOut: () => sendRequest('POST', '/auth/sign-out', { token }),
      deleteAccount: () => sendRequest('DELETE', '/account', { token }),
    };
  };

  return {
    sendRequest,
    requestCode,
    verifyCode,
    createSession,
    signIn: async (email = createUniqueEmail()) => {
      await requestCode(email);
      const { body } = await verifyCode(email, inbox.readCode(email));
      return createSession({ email, ...body });
    },
  };
};
