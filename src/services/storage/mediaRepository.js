import { MAX_MEDIA_BYTES } from '../../constants/limits.js';
import { createEmitter } from '../../utils/createEmitter.js';
import { Refusal } from '../../utils/refusal.js';
import { toStorageError } from './toStorageError.js';

/** JPEG files named by content hash, over a platform's `mediaFiles` adapter. */
export const createMediaRepository = ({ database, mediaFiles, hashBytes }) => {
  const saveEmitter = createEmitter();

  return {
    /** `listener` receives the id of each newly stored file. */
    subscribe: saveEmitter.subscribe,

    /** Stores a Uint8Array and resolves to its media id. */
    saveJpeg: async bytes => {
      if (bytes.length > MAX_MEDIA_BYTES) {
        throw new Refusal('common:refusals.imageTooLarge');
      }
      const mediaId = await hashBytes(bytes);
      if (!(await mediaFiles.has(mediaId))) {
        await mediaFiles.write(mediaId, bytes).catch(error => {
          throw toStorageError(database, error);
        });
        saveEmitter.emit(mediaId);
      }
      return mediaId;
    },

    hasJpeg: mediaId => mediaFiles.has(mediaId),

    /** Resolves to null when the file has not been downloaded to this device. */
    readJpeg: async mediaId =>
      (await mediaFiles.has(mediaId)) ? mediaFiles.read(mediaId) : null,

    /** Resolves to a URI for `Image`, or null when the file is not on this device. */
    getUri: async mediaId =>
      (await mediaFiles.has(mediaId)) ? mediaFiles.getUri(mediaId) : null,
  };
};
