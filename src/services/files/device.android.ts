import { Directory, File } from 'expo-file-system';

import { orCleanUp } from '../database/connection';
import { hasCode } from '../errorCode';
import { withSystemPrompt } from '../systemPrompt';
import { removeCopies } from './cache';
import type { FileExchange, Folders } from './exchange';
import { pickFile } from './pick';

const folders: Folders = {
  async pick() {
    try {
      return (await withSystemPrompt(Directory.pickDirectoryAsync())).uri;
    } catch (error) {
      if (hasCode(error, 'ERR_PICKER_CANCELLED')) return null;
      throw error;
    }
  },
  exists: async (folder) => new Directory(folder).exists,
  async create(folder, { name, mimeType, text }) {
    const file = new Directory(folder).createFile(name, mimeType);
    await orCleanUp(
      async () => file.write(text),
      async () => file.delete(),
    );
    return file.uri;
  },
  read: (file) => new File(file).text(),
  remove: async (file) => new File(file).delete(),
};

export const deviceFiles: FileExchange = {
  // Android's share sheet never tells whether anything was sent, so the file goes into a folder.
  async save(file) {
    const folder = await folders.pick();
    if (folder) await folders.create(folder, file);
    return folder !== null;
  },

  folders,

  pick: () => pickFile(),

  removeCopies,
};
