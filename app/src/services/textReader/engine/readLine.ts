import type { Language } from '../page/readerFiles';
import type { Line } from './geometry';
import type { ReadLetters } from './letterReader';
import { mergeReadings } from './mergeReadings';
import type { Pixels } from './pixels';
import { straighten } from './straighten';
import type { ReadWords } from './wordReader';
import { confidenceOf, isSure, textOf, type Word } from './words';

export interface Readers {
  readWords: ReadWords;
  readLetters: ReadLetters;
}

/** In line heights. Tesseract needs air above and below the letters; PP-OCR loses spaces if it has any. */
export const ROOM_FOR_WORDS = 1.4;
const ROOM_FOR_LETTERS = 1.05;
const NEAR_TIE = 0.05;

/** Words and letters that give a language away, even as the English model reads them. */
const CUES: [Language, RegExp][] = [
  ['vie', /[ăđơưẠ-ỹ]|\b(th[aà]nh ph[aâ]n|san pham|bao quan|huong lieu)\b/iu],
  ['deu', /\b(zutaten|und|mit|von|enthalten|enth.lt|spuren|zucker|wasser|salz)\b/iu],
  ['fra', /ingrédients|\b(de|du|et|sucre|eau|sel|lait|farine|huile|peut|contenir|contient)\b/iu],
];

const spelt = (words: Word[]) => words.filter(({ text }) => /\p{L}{2}/u.test(text));

/** Numbers count only among words, where they may be additives. Alone they are a nutrition table's. */
function isSettled(words: Word[]): boolean {
  const telling = spelt(words).length > 1 ? words.filter(({ text }) => text.length > 1) : spelt(words);
  return words.length > 0 && telling.every(isSure);
}

function isVietnamese(words: Word[]): boolean {
  const accented = words.filter(({ text, confidence }) => confidence > 0.7 && /[ăđơưìòãõĩũẠ-ỹ]/iu.test(text));
  return accented.length > 0 && accented.length >= words.length / 5;
}

function otherLanguages(english: Word[], above: string): Set<Language> {
  const nearby = `${above} ${textOf(english)}`;
  const languages = new Set(CUES.filter(([, cue]) => cue.test(nearby)).map(([language]) => language));
  // A Vietnamese sticker on a foreign pack may have no cue, but its accents leave most words in doubt.
  const doubtful = spelt(english).filter((word) => !isSure(word));
  if (doubtful.length > spelt(english).length / 2) languages.add('vie');
  return languages;
}

/** English first. Further readings are paid for only on a cue or a doubt. `above` is the text just before the line. */
export async function readLine(photo: Pixels, line: Line, above: string, readers: Readers): Promise<Word[]> {
  const strip = straighten(photo, line, ROOM_FOR_WORDS);
  let words = readers.readWords(strip, 'eng');

  for (const language of otherLanguages(words, above)) {
    const other = readers.readWords(strip, language);
    // The English model is often sure of a word whose accents it dropped, so it loses a near tie.
    if (confidenceOf(other) < confidenceOf(words) - NEAR_TIE) continue;
    if (language !== 'vie') words = other;
    // PP-OCR has almost no Vietnamese letters, so it has nothing to add.
    else if (isVietnamese(other)) return other;
  }
  if (isSettled(words)) return words;
  return mergeReadings(words, await readers.readLetters(straighten(photo, line, ROOM_FOR_LETTERS)));
}
