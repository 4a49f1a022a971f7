import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from './types';

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/**
 * Android's receiving app reads the file after the share sheet has closed. The unencrypted copy
 * therefore stays until the next share, start or sign-out.
 */
export function deleteSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  deleteSharedFiles();
  const directory = getShareDirectory();
  directory.create();
  const file = new File(directory, name.replace(/[^\p{L}\p{N}._-]+/gu, '_'));
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
