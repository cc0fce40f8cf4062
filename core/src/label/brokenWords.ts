import { splitCompound } from './compounds';
import { keyOf } from './keys';
import { wordOf } from './lexicon';
import { wordToken, type Token } from './tokens';

const SHORTEST_JOINED = 4;
const SPACED_LETTERS = 3;

const joinedToken = (pieces: Token[], first: Token, last: Token) =>
  wordToken(
    pieces.map(({ spelling }) => spelling).join(''),
    pieces.map(({ written }) => written).join(''),
    first.start,
    last.end,
    first.gap,
  );

/** Any two letters are a word in some language, so "se same" deserves a second look. */
const spellAName = (first: Token, second: Token) =>
  first.spelling.length < 3 && !second.word?.warns && wordOf(keyOf(first.spelling + second.spelling))?.isStem === true;

/** Whether two pieces were one word before a line break, a space or a speck parted them. */
function wereOneWord(first: Token, mark: Token | undefined, second: Token): boolean {
  const bothKnown = first.word !== undefined && second.word !== undefined;
  const hyphenated = second.gap !== ' ' && second.gap.includes('-');
  if (bothKnown && !hyphenated) return !mark && spellAName(first, second);
  const dashed = mark?.key === '-';
  if (mark && !dashed && mark.gap + second.gap !== '') return false;

  const spelling = first.spelling + second.spelling;
  const key = keyOf(spelling);
  // "sesamo e" has the key of "sesamo", and would lose its "and".
  if (spelling.length < SHORTEST_JOINED || key === first.key) return false;
  const brokenAtLineEnd = !bothKnown && (dashed || (hyphenated && second.gap.length > 1));
  return wordOf(key) !== undefined || (brokenAtLineEnd && splitCompound(spelling).isWhole);
}

/** The end of the run of single letters at `start`, as in spaced-out print: "M I L K". */
function endOfLetters(tokens: Token[], start: number): number {
  let end = start;
  while (tokens[end]?.kind === 'word' && tokens[end]?.spelling.length === 1) end += 1;
  return end;
}

export function rejoinBrokenWords(tokens: Token[]): Token[] {
  const joined: Token[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    let token = tokens[index] as Token;
    const end = token.spelling.length === 1 ? endOfLetters(tokens, index) : index;
    if (end - index >= SPACED_LETTERS) {
      token = joinedToken(tokens.slice(index, end), token, tokens[end - 1] ?? token);
      index = end - 1;
    }

    const previous = joined[joined.length - 1];
    const mark = previous?.kind === 'mark' ? previous : undefined;
    const first = mark ? joined[joined.length - 2] : previous;
    if (token.kind === 'word' && first?.kind === 'word' && wereOneWord(first, mark, token)) {
      joined.length -= mark ? 2 : 1;
      token = joinedToken([first, token], first, token);
    }
    joined.push(token);
  }
  return joined;
}
