import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './device-services';
import { writeCacheFile } from './file-cache';

const BYTE_ORDER_MARK = '\uFEFF';

export const sharing: Sharing = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  shareCsvFile: async ({ fileName, content }) => {
    // The file stays in the cache: on Android the receiving app reads it after the sheet closes.
    const file = writeCacheFile(fileName, prependByteOrderMark(content));
    await shareAsync(file.uri, { mimeType: 'text/csv' });
  },
};

/** Excel reads a CSV file as UTF-8 only with the mark, which `Response.text()` strips. */
function prependByteOrderMark(content: string): string {
  return content.startsWith(BYTE_ORDER_MARK) ? content : BYTE_ORDER_MARK + content;
}
