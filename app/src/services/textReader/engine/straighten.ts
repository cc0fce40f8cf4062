import { distance, lengthOf, type Line } from './geometry';
import type { Pixels } from './pixels';

const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));

/** What PP-OCR's recogniser takes. Tesseract takes any height. */
const STRIP_HEIGHT = 48;

/** Cuts a line out of the photo as a level strip that spans `room` times the line's height. */
export function straighten(photo: Pixels, line: Line, room: number): Pixels {
  const height = STRIP_HEIGHT;
  const step = (line.height * room) / height;
  const width = Math.max(height, Math.round(lengthOf(line) / step));
  const strip = new Uint8ClampedArray(4 * width * height);
  const { path } = line;
  const { data } = photo;

  for (let column = 0; column < width; column += 1) {
    const along = ((column + 0.5) / width) * (path.length - 1);
    const from = path[Math.floor(along)]!;
    const to = path[Math.floor(along) + 1]!;
    const middle = { x: from.x + (to.x - from.x) * (along % 1), y: from.y + (to.y - from.y) * (along % 1) };
    const perRow = step / distance(from, to);

    for (let row = 0; row < height; row += 1) {
      const down = (row + 0.5 - height / 2) * perRow;
      const x = clamp(middle.x - (to.y - from.y) * down - 0.5, 0, photo.width - 1.001);
      const y = clamp(middle.y + (to.x - from.x) * down - 0.5, 0, photo.height - 1.001);
      const [right, below] = [x - Math.floor(x), y - Math.floor(y)];
      for (let channel = 0; channel < 3; channel += 1) {
        const top = 4 * (Math.floor(y) * photo.width + Math.floor(x)) + channel;
        const bottom = top + 4 * photo.width;
        strip[4 * (row * width + column) + channel] =
          (data[top]! * (1 - right) + data[top + 4]! * right) * (1 - below) +
          (data[bottom]! * (1 - right) + data[bottom + 4]! * right) * below;
      }
    }
  }
  return { data: strip, width, height };
}
