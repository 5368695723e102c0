import { hashSha256 } from '../hash.js';
import { HttpError } from '../httpError.js';
import { reserveBytes, writeToAccount } from './accountLock.js';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** Stores a JPEG under the hash of its bytes, so a repeated upload changes nothing. */
export const saveMedia = async ({ store, policy }, userId, bytes) => {
  if (
    !Buffer.isBuffer(bytes) ||
    JPEG_SIGNATURE.some((byte, index) => bytes[index] !== byte)
  ) {
    throw new HttpError('notJpeg', 'The body must be a JPEG file.');
  }
  const mediaId = hashSha256(bytes);
  await writeToAccount(store, userId, async account => {
    if (await account.hasMedia(mediaId)) {
      return;
    }
    if (!(await reserveBytes(account, bytes.length, policy))) {
      throw new HttpError(
        'accountFull',
        `An account holds at most ${policy.maxAccountBytes} bytes.`,
      );
    }
    await account.putMedia(mediaId, bytes);
  });
  return { mediaId };
};

export const readMedia = async ({ store }, userId, mediaId) => {
  const bytes = await store.getMedia(userId, mediaId);
  if (!bytes) {
    throw new HttpError('notFound', `The account has no media ${mediaId}.`);
  }
  return bytes;
};
