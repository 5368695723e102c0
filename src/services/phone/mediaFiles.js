import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

import { readBinaryFile, writeBinaryFile } from './binaryFiles.js';

const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;
const EXTENSION = '.jpg';

const getPath = mediaId => `${MEDIA_DIRECTORY}/${mediaId}${EXTENSION}`;

export const mediaFiles = {
  has: mediaId => exists(getPath(mediaId)),
  read: mediaId => readBinaryFile(getPath(mediaId)),
  getUri: async mediaId => `file://${getPath(mediaId)}`,
  remove: mediaId => unlink(getPath(mediaId)),

  // The rename keeps an interrupted write from leaving a truncated image.
  write: async (mediaId, bytes) => {
    const partialPath = `${getPath(mediaId)}.partial`;
    await mkdir(MEDIA_DIRECTORY);
    await writeBinaryFile(partialPath, bytes);
    await moveFile(partialPath, getPath(mediaId));
  },

  list: async () => {
    await mkdir(MEDIA_DIRECTORY);
    return (await readdir(MEDIA_DIRECTORY))
      .filter(fileName => fileName.endsWith(EXTENSION))
      .map(fileName => fileName.slice(0, -EXTENSION.length));
  },
};
