import { JPEG_QUALITY, shrunkSize } from './photoSize';

/** The image manipulator's web version resamples in JavaScript, which freezes the page on a large photo. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const image = new Image();
  try {
    await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src: uri }));
  } finally {
    URL.revokeObjectURL(uri);
  }
  const canvas = Object.assign(document.createElement('canvas'), shrunkSize(image));
  const context = canvas.getContext('2d')!;
  // A JPEG would turn the clear parts of a screenshot black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}
