import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from './exchange';

/** An object URL keeps its file in memory until it is revoked. */
const objectUrls: string[] = [];

export const deviceFiles: FileExchange = {
  async save({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    objectUrls.push(link.href);
    return true;
  },

  async pick() {
    const { file, uri = '' } = (await getDocumentAsync({ base64: false })).assets?.[0] ?? {};
    if (!file) return null;
    objectUrls.push(uri);
    return { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  async removeCopies() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
