import { CachesDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { writeBinaryFile } from './binaryFiles.js';

// The cache is the only private directory that react-native-share's Android FileProvider serves.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export const sharing = {
  hasShareSheet: () => true,

  /** Resolves to 'shared' or 'cancelled'. The file stays in the cache, because the receiving app may read it later. */
  shareFile: async ({ name, mimeType, bytes }) => {
    await mkdir(EXPORT_DIRECTORY);
    await writeBinaryFile(`${EXPORT_DIRECTORY}/${name}`, bytes);
    const { success } = await Share.open({
      url: `file://${encodeURI(EXPORT_DIRECTORY)}/${encodeURIComponent(name)}`,
      type: mimeType,
      subject: name,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },
};
