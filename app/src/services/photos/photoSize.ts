/** Enough for the small print of a whole pack, and a twelfth of the memory that 48 megapixels take. */
const MOST_PIXELS = 4_000_000;

export const JPEG_QUALITY = 0.92;

interface Size {
  width: number;
  height: number;
}

export function shrunkSize({ width, height }: Size): Size {
  const scale = Math.min(1, Math.sqrt(MOST_PIXELS / (width * height)));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
