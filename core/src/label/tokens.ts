import { foldText } from '../text';
import { keyOf } from './keys';
import { wordOf, type Word } from './lexicon';

export interface Token {
  kind: 'word' | 'number' | 'mark';
  /** What the vocabulary is looked up by: a word folded and in the singular, or one of `; . : ( ) - & %`. */
  key: string;
  /** The vocabulary's word under that key, if it has one. */
  word?: Word;
  /** Folded, but as spelt. */
  spelling: string;
  /** As printed. */
  written: string;
  start: number;
  end: number;
  /** What stands between this token and the one before: spaces, a hyphen, a line break. */
  gap: string;
  /** Set if the vocabulary lacks the printed word: this is a `guess` at a misread, or a `compound` of mostly known parts. */
  repair?: 'guess' | 'compound';
}

const LETTER = String.raw`a-zA-Z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u02af\u0300-\u1fff\u3040-\ud7ff\ufb00-\ufdff\uff21-\uff5a`;
const NUMBER = String.raw`\d+(?:[.,]\d{1,2})?(?![\d${LETTER}])`;
// A photo turns "l" and "i" into "|" and "!".
const WORD = String.raw`[\d${LETTER}]+(?:[|!][${LETTER}]+)*`;
const MARK = String.raw`[,;.:()[\]{}&%!?/+|•·●…–—，、。]|-(?<=[\s%)]-)`;
// eslint-disable-next-line no-misleading-character-class -- a combining accent is part of its word
const TOKEN = new RegExp(`(${NUMBER})|(${WORD})|${MARK}`, 'g');

/** The marks that mean the same to the reader, by their key. Any other mark is a `SEPARATOR`. */
const MARKS = { '.': '.!?…。', ':': ':', '%': '%', '(': '([{', ')': ')]}', '-': '-–—', '&': '&+/' };
const MARK_KEYS = new Map(Object.entries(MARKS).flatMap(([key, marks]) => [...marks].map((mark) => [mark, key])));
export const SEPARATOR = ';';

export function wordToken(spelling: string, written: string, start: number, end: number, gap: string): Token {
  const key = keyOf(spelling);
  return { kind: 'word', key, word: wordOf(key), spelling, written, start, end, gap };
}

const signToken = (kind: Token['kind'], key: string, written: string, start: number, gap: string): Token => ({
  kind,
  key,
  spelling: key,
  written,
  start,
  end: start + written.length,
  gap,
});

export const startsLine = (token: Token): boolean => token.gap.length > 0 && /[\n\r]/.test(token.gap);

export function tokenise(text: string): Token[] {
  const tokens: Token[] = [];
  // In a list with no commas, the line breaks separate the ingredients.
  const onePerLine = text.includes('\n') && !/[,;•]/.test(text);
  // Folding the whole text once is quicker than folding each word, where that moves no letter.
  const folded = /[^\0-\x7f]/.test(text) ? undefined : text.toLowerCase();
  let previousEnd = 0;

  TOKEN.lastIndex = 0;
  for (let found = TOKEN.exec(text); found; found = TOKEN.exec(text)) {
    const written = found[0];
    const start = found.index;
    const gap = text.slice(previousEnd, start);
    previousEnd = start + written.length;

    if (onePerLine && found[2] && gap.includes('\n') && !gap.includes('-') && tokens.at(-1)?.kind === 'word') {
      tokens.push(signToken('mark', '-', '', start, ''));
    }
    if (found[2])
      tokens.push(wordToken(folded?.slice(start, previousEnd) ?? foldText(written), written, start, previousEnd, gap));
    else if (found[1]) tokens.push(signToken('number', written, written, start, gap));
    else tokens.push(signToken('mark', MARK_KEYS.get(written) ?? SEPARATOR, written, start, gap));
  }
  return tokens;
}
