import { mean } from './geometry';
import type { Letter } from './letterReader';
import { confidenceOf, isSure, type Word } from './words';

// PP-OCR was trained mostly on Chinese, so it gives even a plain space a low chance.
const CLEAR_SPACE = 0.25;
const LIKELY_SPACE = 0.04;
const POSSIBLE_SPACE = 0.003;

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
  let word = words.length - 1;
  for (let [row, column] = [ours.length, theirs.length]; column > 0;) {
    const letter = letters[column - 1]!;
    const character = characters[row - 1];
    if (character && cost(row, column) === cost(row - 1, column - 1) + swap(row, column)) {
      // Where the two agree, Tesseract's spelling has the accent.
      const text = swap(row, column) === 0 && character.text > '~' ? character.text : letter.text;
      word = character.word;
      dealt[word]!.unshift({ ...letter, text });
      [row, column] = [row - 1, column - 1];
    } else if (character && cost(row, column) === cost(row - 1, column) + 1) {
      row -= 1;
    } else {
      // A letter that Tesseract missed stays with the one after it, unless a space parts them.
      const endsWord = (letters[column]?.spaceBefore ?? 1) > POSSIBLE_SPACE || !/\p{L}/u.test(letter.text);
      if (endsWord) word = character?.word ?? 0;
      dealt[word]!.unshift(letter);
      column -= 1;
    }
  }
  return dealt;
}

function spell(letters: Letter[], leastSpace: number): Word {
  const confidences = letters.map(({ confidence }) => confidence);
  const spaced = letters.map(({ text, spaceBefore }, index) =>
    index > 0 && spaceBefore > leastSpace ? ` ${text}` : text,
  );
  // One doubtful letter makes a doubtful word.
  return { text: spaced.join(''), confidence: mean(confidences) * Math.sqrt(Math.min(...confidences)) };
}

function surerOf(word: Word, letters: Letter[]): Word {
  if (letters.length === 0) return word;
  const agree = [...word.text].map(bare).join('') === letters.map(({ text }) => bare(text)).join('');
  const spelt = spell(letters, agree ? CLEAR_SPACE : LIKELY_SPACE);
  // Tesseract's confidence says nothing of a word that it skipped.
  const skippedWord = letters.length >= word.text.length + 3 && spelt.confidence > 0.7;
  return skippedWord || (!isSure(word) && spelt.confidence > word.confidence) ? spelt : word;
}

/** Two readings of one line. Each word comes from the reader that is surer of it. */
export function mergeReadings(words: Word[], letters: Letter[]): Word[] {
  if (words.length === 0) return letters.length > 0 ? [spell(letters, LIKELY_SPACE)] : [];
  const dealt = lettersByWord(words, letters);
  const merged: Word[] = [];

  words.forEach((word, index) => {
    const chosen = surerOf(word, dealt[index]!);
    const before = merged.at(-1);
    // Tesseract breaks a word in two where a letter is faint or wide.
    const wasBroken =
      before &&
      (dealt[index]![0]?.spaceBefore ?? 1) < POSSIBLE_SPACE &&
      !(isSure(word) && isSure(words[index - 1]!)) &&
      /\p{L}$/u.test(before.text) &&
      /^\p{L}/u.test(chosen.text);
    if (wasBroken)
      merged.splice(-1, 1, { text: before.text + chosen.text, confidence: confidenceOf([before, chosen]) });
    else merged.push(chosen);
  });
  return merged;
}
