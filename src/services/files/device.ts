import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from './exchange';

const EXPORT_FOLDER = 'Export';
/** Where expo-document-picker copies a picked file. */
const PICKER_FOLDER = 'DocumentPicker';

export const deviceFiles: FileExchange = {
  // The copy outlives the share sheet, because on Android the receiving app may read it later.
  async shareCsv(name, text) {
    const file = new File(Paths.cache, EXPORT_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async pick() {
    // Any type: providers label CSV files in too many ways for a filter, and the reader names what is wrong.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, read: () => file.bytes() };
  },

  async removeCopies() {
    for (const name of [EXPORT_FOLDER, PICKER_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
