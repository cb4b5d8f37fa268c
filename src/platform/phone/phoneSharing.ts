import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { Sharing } from '../sharing';

export const phoneSharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  // The file stays in the cache directory: on Android the receiving app reads it after `open` resolves.
  async shareFile({ name, mimeType, content }) {
    await writeFile(`${CachesDirectoryPath}/${name}`, content, 'utf8');
    await Share.open({
      url: `file://${CachesDirectoryPath}/${encodeURIComponent(name)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
