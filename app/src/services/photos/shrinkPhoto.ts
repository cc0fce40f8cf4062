import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, shrunkSize } from './photoSize';

/** Turns the picker's copy of a photo into an upright JPEG in memory, and leaves no file behind. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const size = shrunkSize(original);
    original.release();
    const shrunk = await context.resize(size).renderAsync();
    const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
    shrunk.release();
    discard(saved.uri);
    return `data:image/jpeg;base64,${saved.base64}`;
  } finally {
    context.release();
    discard(uri);
  }
}

function discard(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // The system empties the cache in time, so this is no reason to lose the photo.
  }
}
