import { Directory } from 'expo-file-system';

import { orCleanUp } from '../database/connection';
import { hasCode } from '../errorCode';
import { removeCopies } from './cache';
import type { FileExchange } from './exchange';
import { pickFile } from './pick';

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasCode(error, 'ERR_PICKER_CANCELLED')) return null;
    throw error;
  }
}

export const deviceFiles: FileExchange = {
  // Android's share sheet never tells whether anything was sent, so the file goes into a folder.
  async save({ name, mimeType, text }) {
    const file = (await pickFolder())?.createFile(name, mimeType);
    if (file)
      await orCleanUp(
        async () => file.write(text),
        async () => file.delete(),
      );
    return file !== undefined;
  },

  pick: () => pickFile(),

  removeCopies,
};
