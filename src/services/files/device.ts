import { Share } from 'react-native';

import { cacheFile, removeCopies } from './cache';
import type { FileExchange } from './exchange';
import { pickFile } from './pick';

/** For iOS; Android and the browser have twins. */
export const deviceFiles: FileExchange = {
  async save({ name, text }) {
    const file = cacheFile('outgoing', name);
    file.write(text);
    return (await Share.share({ url: file.uri })).action === Share.sharedAction;
  },

  // The system hands over a copy of its own in tmp, where a reset would miss it.
  pick: () => pickFile((file) => file.move(cacheFile('incoming', 'picked'), { overwrite: true })),

  removeCopies,
};
