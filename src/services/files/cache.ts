import { Directory, File, Paths } from 'expo-file-system';

const FOLDERS = { outgoing: 'Export', incoming: 'DocumentPicker' } as const;

/** A place for a passing copy, which `removeCopies` empties. */
export function cacheFile(folder: keyof typeof FOLDERS, name: string): File {
  const directory = new Directory(Paths.cache, FOLDERS[folder]);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

export async function removeCopies(): Promise<void> {
  for (const name of Object.values(FOLDERS)) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
