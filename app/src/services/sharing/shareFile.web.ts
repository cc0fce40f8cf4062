import type { SharedFile } from './sharedFile';

let lastUrl: string | undefined;

export function forgetSharedFiles(): void {
  if (lastUrl) URL.revokeObjectURL(lastUrl);
}

/** A browser downloads the file. */
export async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  forgetSharedFiles();
  lastUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
}
