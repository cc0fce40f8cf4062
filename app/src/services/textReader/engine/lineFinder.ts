import { Tensor, type InferenceSession } from 'onnxruntime-web/wasm';
import { lettersIn, mainSlant, quantileByLetters, rotate, type Line, type Point } from './geometry';
import { colourPlanes, draw } from './pixels';
import { traceLines } from './traceLines';

export type FindLines = (photo: ImageBitmap, onProgress: (share: number) => void) => Promise<Line[]>;

/** A part of the photo, turned level and scaled. */
interface View {
  around: Point[];
  slant: number;
  mostPixels: number;
  mostScale: number;
}

const GLANCE_PIXELS = 400_000;
const CLOSE_LOOK_PIXELS = 1_300_000;
/** In pixels as the model sees them. Lower lines run together. */
const GOOD_LINE_HEIGHT = 28;
const LOWEST_LINE_HEIGHT = 20;
const STEEPEST_SLANT = 0.2;
const SIDE_MULTIPLE = 32;

function frame({ around, slant, mostPixels, mostScale }: View, margin: number) {
  const level = around.map((point) => rotate(point, -slant));
  const [xs, ys] = [level.map(({ x }) => x), level.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs) - margin, Math.min(...ys) - margin];
  const [width, height] = [Math.max(...xs) + margin - left, Math.max(...ys) + margin - top];
  const scale = Math.min(mostScale, Math.sqrt(mostPixels / (width * height)));
  const side = (length: number) => Math.ceil((length * scale) / SIDE_MULTIPLE) * SIDE_MULTIPLE;
  const transform = new DOMMatrix()
    .scale(scale)
    .translate(-left, -top)
    .rotate((-slant * 180) / Math.PI);
  return { width: side(width), height: side(height), scale, transform };
}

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
    const glance = frame({ around: corners, slant: 0, mostPixels: GLANCE_PIXELS, mostScale: 3 }, 4);
    const glimpsed = await look(photo, glance);
    onProgress(0.3);

    const print = glimpsed.filter((line) => lettersIn(line) > 6);
    if (print.length === 0) {
      return look(photo, frame({ around: corners, slant: 0, mostPixels: CLOSE_LOOK_PIXELS, mostScale: 3 }, 4));
    }
    const slant = mainSlant(print);
    const smallPrint = quantileByLetters(print, 0.2, (line) => line.height);
    if (smallPrint * glance.scale >= LOWEST_LINE_HEIGHT && Math.abs(slant) < STEEPEST_SLANT) return glimpsed;

    const around = print.flatMap((line) => line.path);
    const view = { around, slant, mostPixels: CLOSE_LOOK_PIXELS, mostScale: GOOD_LINE_HEIGHT / smallPrint };
    // The margin takes in print that was too small to be glimpsed.
    return look(photo, frame(view, 5 * smallPrint));
  };
}
