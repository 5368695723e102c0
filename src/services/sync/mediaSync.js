/** Transfers images. Their ids wait in the stored sync state, so a failed transfer is retried after a restart too. */
import { isBodyRefused } from '../api/apiError.js';

export const createMediaSync = ({
  services: { backend, mediaRepository },
  session: { token, userId },
  transact,
}) => {
  const refusalsByMediaId = new Map();

  const readQueue = queueName => transact(({ state }) => state[queueName]);

  const removeFromQueue = (queueName, mediaIds) =>
    transact(({ state, updateState }) =>
      updateState({
        [queueName]: state[queueName].filter(id => !mediaIds.includes(id)),
      }),
    );

  const isAccountFull = () =>
    [...refusalsByMediaId.values()].includes('accountFull');

  const uploadFile = async mediaId => {
    // An image that is not here is uploaded by the device that made it.
    const bytes = await mediaRepository.readJpeg(mediaId);
    try {
      if (bytes) {
        await backend.uploadMedia(token, bytes);
      }
      await removeFromQueue('uploadMediaIds', [mediaId]);
    } catch (error) {
      if (!isBodyRefused(error)) {
        throw error;
      }
      refusalsByMediaId.set(mediaId, error.code);
    }
  };

  const downloadFile = async mediaId => {
    try {
      const savedId = await mediaRepository.saveJpeg(
        await backend.downloadMedia(token, mediaId),
      );
      if (savedId !== mediaId) {
        throw new Error(`Media ${mediaId} arrived with hash ${savedId}.`);
      }
      await removeFromQueue('downloadMediaIds', [mediaId]);
    } catch (error) {
      // 404 means that the other device has not uploaded it yet.
      if (error.status !== 404) {
        throw error;
      }
    }
  };

  /** Drops the queued images that are already here or no longer used, and resolves to the others. */
  const pruneDownloads = async queuedIds => {
    const rows = await transact(({ listRows }) => listRows());
    const usedIds = new Set(
      rows
        .filter(row => row.ownerId === userId && !row.deleted)
        .flatMap(row => row.summary.mediaIds),
    );
    const neededIds = [];
    for (const mediaId of queuedIds) {
      if (usedIds.has(mediaId) && !(await mediaRepository.hasJpeg(mediaId))) {
        neededIds.push(mediaId);
      }
    }
    await removeFromQueue(
      'downloadMediaIds',
      queuedIds.filter(id => !neededIds.includes(id)),
    );
    return neededIds;
  };

  return {
    uploadFiles: async () => {
      for (const mediaId of await readQueue('uploadMediaIds')) {
        if (!refusalsByMediaId.has(mediaId) && !isAccountFull()) {
          await uploadFile(mediaId);
        }
      }
    },

    downloadFiles: async () => {
      const queuedIds = await readQueue('downloadMediaIds');
      if (queuedIds.length > 0) {
        for (const mediaId of await pruneDownloads(queuedIds)) {
          await downloadFile(mediaId);
        }
      }
    },

    clearRefusals: () => refusalsByMediaId.clear(),

    listProblems: () =>
      refusalsByMediaId.size > 0
        ? [
            {
              id: 'media',
              reason: isAccountFull() ? 'imageAccountFull' : 'imageRefused',
            },
          ]
        : [],
  };
};
