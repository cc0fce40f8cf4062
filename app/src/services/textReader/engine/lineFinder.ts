import { Tensor, type InferenceSession } from 'onnxruntime-web/wasm';
import { lettersIn, mainSlant, quantileByLetters, rotate, sum, type Line, type Point } from './geometry';
import { colourPlanes, draw } from './pixels';
import { traceLines } from './traceLines';

export type FindLines = (photo: ImageBitmap, onProgress: (share: number) => void) => Promise<Line[]>;

const GLANCE_PIXELS = 400_000;
const CLOSE_LOOK_PIXELS = 1_300_000;
/** In pixels as the model sees them. Lower lines run together. */
const GOOD_LINE_HEIGHT = 28;
const LOWEST_LINE_HEIGHT = 20;
const STEEPEST_SLANT = 0.2;
const SIDE_MULTIPLE = 32;
/** With fewer letters than this in sight, the list itself has not been seen yet. */
const FEW_LETTERS = 80;
const MOST_SCALE = 4;

/** The part of the photo around some points, turned level. `scaleFor` is given its area. */
function frame(around: Point[], slant: number, margin: number, scaleFor: (area: number) => number) {
  const level = around.map((point) => rotate(point, -slant));
  const [xs, ys] = [level.map(({ x }) => x), level.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs) - margin, Math.min(...ys) - margin];
  const [width, height] = [Math.max(...xs) + margin - left, Math.max(...ys) + margin - top];
  const scale = Math.min(MOST_SCALE, scaleFor(width * height));
  const side = (length: number) => Math.ceil((length * scale) / SIDE_MULTIPLE) * SIDE_MULTIPLE;
  const transform = new DOMMatrix()
    .scale(scale)
    .translate(-left, -top)
    .rotate((-slant * 180) / Math.PI);
  return { width: side(width), height: side(height), scale, transform };
}

const filling = (pixels: number) => (area: number) => Math.sqrt(pixels / area);

const printIn = (lines: Line[]) => lines.filter((line) => lettersIn(line) > 6);

/** PP-OCR's detector. It glances at the whole photo, then looks closely if the print proves small or slanted. */
export function createLineFinder(session: InferenceSession): FindLines {
  async function look(photo: ImageBitmap, { width, height, scale, transform }: ReturnType<typeof frame>) {
    const planes = colourPlanes(draw(photo, width, height, transform));
    const output = await session.run({ x: new Tensor('float32', planes, [1, 3, height, width]) });
    const chances = output[session.outputNames[0]!]!.data as Float32Array;
    const toPhoto = transform.inverse();
    return traceLines({ chances, width, height }).map((line) => ({
      path: line.path.map((point) => toPhoto.transformPoint(point)).map(({ x, y }) => ({ x, y })),
      height: line.height / scale,
    }));
  }

  return async (photo, onProgress) => {
    const corners = [0, photo.width].flatMap((x) => [0, photo.height].map((y) => ({ x, y })));
    let view = frame(corners, 0, 4, filling(GLANCE_PIXELS));
    let lines = await look(photo, view);
    if (view.scale < 1 && sum(printIn(lines).map(lettersIn)) < FEW_LETTERS) {
      view = frame(corners, 0, 4, filling(CLOSE_LOOK_PIXELS));
      lines = await look(photo, view);
    }
    onProgress(0.4);

    const print = printIn(lines);
    if (print.length === 0) return lines;
    const slant = mainSlant(print);
    const smallPrint = quantileByLetters(print, 0.2, (line) => line.height);
    if (smallPrint * view.scale >= LOWEST_LINE_HEIGHT && Math.abs(slant) < STEEPEST_SLANT) return lines;

    // Tiny print looks taller than it is, so a small area is always enlarged to the size of a glance.
    const scaleFor = (area: number) =>
      Math.min(filling(CLOSE_LOOK_PIXELS)(area), Math.max(filling(GLANCE_PIXELS)(area), GOOD_LINE_HEIGHT / smallPrint));
    // The margin takes in print that was too small to be glimpsed.
    return look(
      photo,
      frame(
        print.flatMap((line) => line.path),
        slant,
        5 * smallPrint,
        scaleFor,
      ),
    );
  };
}
