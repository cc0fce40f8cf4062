import { mean, sum } from './geometry';
import type { Letter } from './letterReader';
import type { Word } from './wordReader';

/** A word that Tesseract is this sure of stands, whatever the other reader saw. */
const SURE = 0.9;
const LIKELY_SPACE = 0.04;
const POSSIBLE_SPACE = 0.003;

export const isSure = (word: Word): boolean => word.confidence >= SURE;

/** The mean confidence of a letter. */
export const confidenceOf = (words: Word[]): number =>
  sum(words.map(({ text, confidence }) => text.length * confidence)) / (sum(words.map(({ text }) => text.length)) || 1);

/** PP-OCR writes an accented letter bare, and takes ß for B. */
const bare = (character: string) => character.normalize('NFD')[0]!.toLowerCase().replace('đ', 'd').replace('ß', 'b');

/** Deals the letters out to the words that they were printed in, by the cheapest edit from one reading to the other. */
function lettersByWord(words: Word[], letters: Letter[]): Letter[][] {
  const characters = words.flatMap(({ text }, word) => [...text].map((text) => ({ text, word })));
  const [ours, theirs] = [characters.map(({ text }) => bare(text)), letters.map(({ text }) => bare(text))];
  const swap = (row: number, column: number) => (ours[row - 1] === theirs[column - 1] ? 0 : 1);
  const costs: number[][] = [];
  const cost = (row: number, column: number) => (row === 0 || column === 0 ? row + column : costs[row]![column]!);
  for (let row = 1; row <= ours.length; row += 1) {
    costs[row] = [];
    for (let column = 1; column <= theirs.length; column += 1) {
      const kept = cost(row - 1, column - 1) + swap(row, column);
      costs[row]![column] = Math.min(kept, cost(row - 1, column) + 1, cost(row, column - 1) + 1);
    }
  }

  const dealt = words.map((): Letter[] => []);
  for (let [row, column] = [ours.length, theirs.length]; column > 0;) {
    const letter = letters[column - 1]!;
    if (row > 0 && cost(row, column) === cost(row - 1, column - 1) + swap(row, column)) {
      const { text, word } = characters[row - 1]!;
      // Where the two agree, Tesseract's spelling has the accent.
      dealt[word]!.unshift(swap(row, column) === 0 && text > '~' ? { ...letter, text } : letter);
      [row, column] = [row - 1, column - 1];
    } else if (row > 0 && cost(row, column) === cost(row - 1, column) + 1) {
      row -= 1;
    } else {
      const startsNextWord = row === 0 || (letter.spaceBefore > POSSIBLE_SPACE && row < ours.length);
      dealt[characters[startsNextWord ? row : row - 1]!.word]!.unshift(letter);
      column -= 1;
    }
  }
  return dealt;
}

function spell(letters: Letter[]): Word {
  const confidences = letters.map(({ confidence }) => confidence);
  return {
    text: letters
      .map(({ text, spaceBefore }, index) => (index > 0 && spaceBefore > LIKELY_SPACE ? ' ' : '') + text)
      .join(''),
    // One doubtful letter makes a doubtful word.
    confidence: mean(confidences) * Math.sqrt(Math.min(...confidences)),
  };
}

/** Two readings of one line. Each word comes from the reader that is surer of it. */
export function mergeReadings(words: Word[], letters: Letter[]): Word[] {
  if (words.length === 0) return letters.length > 0 ? [spell(letters)] : [];
  const dealt = lettersByWord(words, letters);
  const merged: Word[] = [];
  let lastWasSpelt = false;

  words.forEach((word, index) => {
    const [first] = dealt[index]!;
    const spelt = first && spell(dealt[index]!);
    if (!spelt || isSure(word) || word.confidence >= spelt.confidence) {
      merged.push(word);
      lastWasSpelt = false;
      return;
    }
    // Tesseract breaks a word in two where a letter is faint.
    const before =
      lastWasSpelt && first.spaceBefore < POSSIBLE_SPACE && /\p{L}$/u.test(merged.at(-1)!.text) && merged.pop();
    merged.push(before ? { text: before.text + spelt.text, confidence: confidenceOf([before, spelt]) } : spelt);
    lastWasSpelt = true;
  });
  return merged;
}
