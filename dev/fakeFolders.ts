import type { Folders } from '@/services/files/exchange';

/** Android's folders, in memory. One that is `full` takes a single backup, and one that is `gone` is never found again. */
export function createFakeFolders(scenario: string): Folders {
  const files = new Map<string, string>();
  return {
    pick: async () => 'Documents',
    exists: async () => scenario !== 'gone',
    async create(folder, { name, text }) {
      if (scenario === 'full' && files.size > 0) throw new Error('No space left on device');
      files.set(`${folder}/${name}`, text);
      return `${folder}/${name}`;
    },
    read: async (file) => files.get(file) ?? '',
    remove: async (file) => void files.delete(file),
  };
}
