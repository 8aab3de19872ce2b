import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { withSystemPrompt } from '../systemPrompt';
import type { PickedFile } from './exchange';

/** Nothing is copied or read before the size is known. `adopt` first takes charge of what the system handed over. */
export async function pickFile(adopt?: (file: File) => Promise<void>): Promise<PickedFile | null> {
  // Any type: providers label CSV files in too many ways for a filter, and the reader names what is wrong.
  const asset = (await withSystemPrompt(getDocumentAsync({ copyToCacheDirectory: false }))).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  await adopt?.(file);
  return { name: asset.name, size: file.size, read: () => file.bytes() };
}
