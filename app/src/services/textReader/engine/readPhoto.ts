import type { Reading } from '../types';
import { lettersIn, quantileByLetters, scaled, sum, type Line } from './geometry';
import type { FindLines } from './lineFinder';
import { draw, type Pixels } from './pixels';
import { inReadingOrder, splitByDirection, turnedOver, type Run } from './readingOrder';
import { readLine, ROOM_FOR_WORDS, type Readers } from './readLine';
import { straighten } from './straighten';
import { summarise } from './summarise';
import type { ReadWords } from './wordReader';
import { confidenceOf, textOf, type Word } from './words';

export interface Models extends Readers {
  findLines: FindLines;
}

const SHARE_FOR_FINDING = 0.3;
const BEST_LINE_HEIGHT = 40;
const MOST_PIXELS = 8_000_000;
const CLEARLY_UPRIGHT = 0.75;

/** The canvas resamples better than `straighten` does, so it brings the print near its final size first. */
function resize(photo: ImageBitmap, lines: Line[]): { pixels: Pixels; lines: Line[] } {
  const wanted = BEST_LINE_HEIGHT / quantileByLetters(lines, 0.2, (line) => line.height);
  const scale = Math.min(wanted, Math.sqrt(MOST_PIXELS / (photo.width * photo.height)));
  const side = (length: number) => Math.max(2, Math.floor(length * scale));
  return {
    pixels: draw(photo, side(photo.width), side(photo.height), new DOMMatrix().scale(scale)),
    lines: lines.map((line) => scaled(line, scale)),
  };
}

/** Tries a piece of the longest lines both ways up. */
function upright(run: Run, pixels: Pixels, readWords: ReadWords): Run {
  const longest = [...run.lines].sort((a, b) => lettersIn(b) - lettersIn(a)).slice(0, 4);
  const sample = { ...run, lines: longest.map((line) => ({ ...line, path: line.path.slice(0, 14) })) };
  const clarity = ({ lines }: Run) =>
    confidenceOf(lines.flatMap((line) => readWords(straighten(pixels, line, ROOM_FOR_WORDS), 'eng')));
  const asItIs = clarity(sample);
  return asItIs < CLEARLY_UPRIGHT && clarity(turnedOver(sample)) > asItIs + 0.05 ? turnedOver(run) : run;
}

export async function readPhoto(
  photo: ImageBitmap,
  models: Models,
  onProgress: (share: number) => void,
): Promise<Reading> {
  const found = await models.findLines(photo, (share) => onProgress(share * SHARE_FOR_FINDING));
  if (found.length === 0) return summarise([]);
  const { pixels, lines } = resize(photo, found);
  const ordered = splitByDirection(lines).flatMap((run) => inReadingOrder(upright(run, pixels, models.readWords)));

  const read: Word[][] = [];
  const sharePerLetter = (1 - SHARE_FOR_FINDING) / sum(ordered.map(lettersIn));
  let share = SHARE_FOR_FINDING;
  for (const line of ordered) {
    onProgress(share);
    read.push(await readLine(pixels, line, textOf(read.slice(-2).flat()), models));
    share += sharePerLetter * lettersIn(line);
  }
  return summarise(read);
}
