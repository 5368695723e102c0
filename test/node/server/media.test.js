import { test } from 'node:test';
import { expect } from 'expect';

import { hashSha256 } from '../../../server/hash.js';
import { DAY_MS } from '../../../server/policy.js';
import { removeExpiredData } from '../../../server/removeExpiredData.js';
import { MAX_MEDIA_BYTES } from '../../../src/constants/limits.js';
import { createJpegBytes, createPush } from '../../support/server/apiClient.js';
import {
  describeEachStore,
  startTestServer,
} from '../../support/server/testServer.js';

describeEachStore(getStore => {
  const uploadImage = async (t, options) => {
    const server = await startTestServer(t, { store: getStore(), ...options });
    const session = await server.signIn();
    const bytes = createJpegBytes(2000);
    const { mediaId } = (await session.uploadMedia(bytes)).body;
    const referenceImage = () =>
      session.push(createPush({ mediaIds: [mediaId] }));
    const getStatusAfterCleanup = async dayCount => {
      await removeExpiredData(server.context);
      server.context.advanceClock(dayCount * DAY_MS);
      await removeExpiredData(server.context);
      return (await session.downloadMedia(mediaId)).status;
    };
    return {
      server,
      session,
      bytes,
      mediaId,
      referenceImage,
      getStatusAfterCleanup,
    };
  };
  const SMALL_QUOTA = { policy: { maxAccountBytes: 3000 } };

  test('serves an upload under the hash of its bytes', async t => {
    const { session, bytes } = await uploadImage(t);
    expect((await session.downloadMedia(hashSha256(bytes))).body).toEqual(
      Buffer.from(bytes),
    );
  });

  test('no cache may keep an image', async t => {
    const { session, mediaId } = await uploadImage(t);
    expect(
      (await session.downloadMedia(mediaId)).headers['cache-control'],
    ).toBe('no-store');
  });

  test('another account cannot download an image, even by referring to it', async t => {
    const { server, mediaId } = await uploadImage(t);
    const otherSession = await server.signIn();
    await otherSession.push(createPush({ mediaIds: [mediaId] }));
    expect((await otherSession.downloadMedia(mediaId)).status).toBe(404);
  });

  test('a push is told which of its images this account lacks', async t => {
    const { server, session, mediaId } = await uploadImage(t);
    const otherSession = await server.signIn();
    const { body } = await otherSession.uploadMedia(createJpegBytes());
    const response = await session.push(
      createPush({ mediaIds: [mediaId, body.mediaId] }),
    );
    expect(response.missingMediaIds).toEqual([body.mediaId]);
  });

  test('refuses a file that is not a JPEG', async t => {
    const { session } = await uploadImage(t);
    expect((await session.uploadMedia('<script>')).status).toBe(415);
  });

  test('accepts 10 MB and no more', async t => {
    let fastify;
    const { session } = await uploadImage(t, {
      extendServer: instance => {
        fastify = instance;
      },
    });
    // Over a socket, the early refusal can reset the connection before the client reads it.
    const getUploadStatus = async length => {
      const { statusCode } = await fastify.inject({
        method: 'POST',
        url: '/media',
        headers: {
          authorization: `Bearer ${session.token}`,
          'content-type': 'image/jpeg',
        },
        body: Buffer.from(createJpegBytes(length)),
      });
      return statusCode;
    };
    expect([
      await getUploadStatus(MAX_MEDIA_BYTES),
      await getUploadStatus(MAX_MEDIA_BYTES + 1),
    ]).toEqual([200, 413]);
  });

  test('refuses an image beyond the quota', async t => {
    const { session, referenceImage } = await uploadImage(t, SMALL_QUOTA);
    await referenceImage();
    expect((await session.uploadMedia(createJpegBytes(2000))).body.error).toBe(
      'accountFull',
    );
  });

  test('a repeated upload takes no space', async t => {
    const { session, bytes, referenceImage } = await uploadImage(
      t,
      SMALL_QUOTA,
    );
    await referenceImage();
    expect((await session.uploadMedia(bytes)).status).toBe(200);
  });

  test('an unused image gives way when the account is full', async t => {
    const { session } = await uploadImage(t, SMALL_QUOTA);
    expect((await session.uploadMedia(createJpegBytes(2000))).status).toBe(200);
  });

  test('keeps an unused image for 30 days', async t => {
    const { getStatusAfterCleanup } = await uploadImage(t);
    expect([
      await getStatusAfterCleanup(29),
      await getStatusAfterCleanup(2),
    ]).toEqual([200, 404]);
  });

  test('keeps an image that is used again', async t => {
    const { referenceImage, getStatusAfterCleanup } = await uploadImage(t);
    await getStatusAfterCleanup(29);
    await referenceImage();
    expect(await getStatusAfterCleanup(31)).toBe(200);
  });
});
