import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../sharing';
import { cacheFolder } from './cache-folder';

// A file outlives the share sheet, since on Android the other app may read it later.
const sharedFiles = cacheFolder('SharedFiles');

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ name, mimeType, bytes }) {
    await shareAsync(await sharedFiles.save(name, bytes), { mimeType });
  },
  async openFile({ name, mimeType, bytes }) {
    const file = new File(await sharedFiles.save(name, bytes));
    if (await file.canPreview({ mimeType })) await file.preview({ mimeType });
    else await shareAsync(file.uri, { mimeType });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  clearCache: async () => sharedFiles.remove(),
};
