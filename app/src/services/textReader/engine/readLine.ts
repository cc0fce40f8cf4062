import type { Language } from '../page/readerFiles';
import { mean, type Line } from './geometry';
import type { ReadLetters } from './letterReader';
import { confidenceOf, isSure, mergeReadings } from './mergeReadings';
import type { Pixels } from './pixels';
import { straighten } from './straighten';
import type { ReadWords, Word } from './wordReader';

export interface Readers {
  readWords: ReadWords;
  readLetters: ReadLetters;
}

/** In line heights. Tesseract needs air above and below the letters; PP-OCR loses spaces if it has any. */
export const ROOM_FOR_WORDS = 1.4;
const ROOM_FOR_LETTERS = 1.05;

const hasLetters = ({ text }: Word) => /\p{L}{2}/u.test(text);
const isSettled = (words: Word[]) => words.length > 0 && words.filter(hasLetters).every(isSure);

/** Vietnamese is written in short syllables. */
const mayBeVietnamese = (words: Word[]) => mean(words.filter(hasLetters).map(({ text }) => text.length)) < 7;

function isVietnamese(words: Word[]): boolean {
  const accented = words.filter(({ text, confidence }) => confidence > 0.7 && /[ăđơưìòãõĩũẠ-ỹ]/iu.test(text));
  return accented.length > 0 && accented.length >= words.length / 5;
}

/** English first. Further readings are paid for only where it leaves a word in doubt. */
export async function readLine(photo: Pixels, line: Line, _languages: Language[], readers: Readers): Promise<Word[]> {
  const strip = straighten(photo, line, ROOM_FOR_WORDS);
  const words = readers.readWords(strip, 'eng');
  if (isSettled(words)) return words;

  if (mayBeVietnamese(words)) {
    const vietnamese = readers.readWords(strip, 'vie');
    // PP-OCR has almost no Vietnamese letters, so it has nothing to add.
    if (isVietnamese(vietnamese) && confidenceOf(vietnamese) > confidenceOf(words) - 0.05) return vietnamese;
  }
  return mergeReadings(words, await readers.readLetters(straighten(photo, line, ROOM_FOR_LETTERS)));
}
