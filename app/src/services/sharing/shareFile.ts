import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './sharedFile';

const folder = () => new Directory(Paths.cache, 'exports');

/**
 * An export is not encrypted, so it must not linger. It cannot go as soon as the share sheet closes, since on Android
 * the other app may not have read it yet.
 */
export function forgetSharedFiles(): void {
  if (folder().exists) folder().delete();
}

export async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  forgetSharedFiles();
  folder().create();
  const file = new File(folder(), name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
