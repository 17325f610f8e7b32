import { fromByteArray } from 'base64-js';
import { Dirs, FileSystem } from 'react-native-file-access';
import { generatePDF } from 'react-native-html-to-pdf';
import Share, { type ShareOptions } from 'react-native-share';

import type { Sharing } from './services';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#\r\n\t]/g;

/** Sizes are in points. `padding` and the two background options apply to iOS only. */
const A4_PAGE = {
  width: 595,
  height: 842,
  padding: 36,
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
};

/**
 * A shared file stays in the cache directory until the system evicts it, because on Android
 * the receiving app reads it after the share sheet has closed.
 */
function getExportPath(fileName: string): string {
  return `${Dirs.CacheDir}/${fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '_')}`;
}

async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}

function shareFile(path: string, mimeType: string): Promise<void> {
  return openShareSheet({ url: `file://${encodeURI(path)}`, type: mimeType });
}

export const sharing: Sharing = {
  shareText: text => openShareSheet({ message: text }),

  async sharePdf({ fileName, html }) {
    // On Android generatePDF appends random digits to its `fileName`, so the file is renamed.
    const { filePath } = await generatePDF({ html, ...A4_PAGE });
    const path = getExportPath(fileName);
    await FileSystem.mv(filePath, path);
    await shareFile(path, 'application/pdf');
  },

  async createFile({ fileName, mimeType }) {
    const path = getExportPath(fileName);
    await FileSystem.writeFile(path, '');
    return {
      append: bytes => FileSystem.appendFile(path, fromByteArray(bytes), 'base64'),
      share: () => shareFile(path, mimeType),
      discard: () => FileSystem.unlink(path),
    };
  },
};
