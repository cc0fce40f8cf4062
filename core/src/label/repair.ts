import { splitCompound, type Part, type Split } from './compounds';
import { wordOf } from './lexicon';
import { correctMisread, reshape } from './misreads';
import { keyOf } from './keys';
import { wordToken, type Token } from './tokens';

const SHORTEST_JOINED = 4;
const SPACED_LETTERS = 3;
const LONG_WORD = 10;

const joinedToken = (pieces: Token[], first: Token, last: Token) =>
  wordToken(
    pieces.map(({ spelling }) => spelling).join(''),
    pieces.map(({ written }) => written).join(''),
    first.start,
    last.end,
    first.gap,
  );

/** Whether two pieces were one word before a line break, a space or a speck parted them. */
function wereOneWord(first: Token, mark: Token | undefined, second: Token): boolean {
  const bothKnown = first.word !== undefined && second.word !== undefined;
  const hyphenated = second.gap !== ' ' && second.gap.includes('-');
  // Two letters are a word in some language, so "se same" deserves a second look.
  if (bothKnown && !hyphenated)
    return (
      first.spelling.length < 3 &&
      !mark &&
      wordOf(keyOf(first.spelling + second.spelling))?.isStem === true &&
      !second.word?.warns
    );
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

function rejoinBrokenWords(tokens: Token[]): Token[] {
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

function partTokens(token: Token, parts: Part[]): Token[] {
  // Each part keeps the whole word's place, so that the whole word is marked on screen.
  return parts.map(({ word }, index) =>
    wordToken(word.spelling, word.spelling, token.start, token.end, index === 0 ? token.gap : ''),
  );
}

function isMostlyKnown({ spelling }: Token, parts: Part[]): boolean {
  const known = parts.reduce((sum, { word }) => sum + (word.spelling.length > 3 ? word.spelling.length : 0), 0);
  return spelling.length >= LONG_WORD && known * 2 >= spelling.length;
}

function splitAsPrintedOrReshaped(spelling: string): Split {
  const split = splitCompound(spelling);
  const reshaped = split.isWhole || spelling.length < LONG_WORD ? spelling : reshape(spelling);
  const second = reshaped === spelling ? split : splitCompound(reshaped);
  return second.isWhole ? second : split;
}

function respell(token: Token): Token[] {
  const { parts, isWhole } = splitAsPrintedOrReshaped(token.spelling);
  // Short harmless words can spell anything: "seasame" is not "sea same".
  const isPlausible = parts.some(({ word }) => word.warns) || parts.every(({ word }) => word.spelling.length > 4);
  const guess = isWhole && isPlausible ? undefined : correctMisread(token.spelling);
  if (isWhole && !guess?.warns) return partTokens(token, parts);

  const hasStem = parts.some(({ word }) => word.isStem);
  if (guess && (guess.warns || !hasStem)) {
    return [{ ...token, key: keyOf(guess.spelling), word: guess, spelling: guess.spelling, repair: 'guess' }];
  }

  const unknown: Token = isMostlyKnown(token, parts) ? { ...token, repair: 'compound' } : token;
  if (!hasStem) return [unknown];
  // Among unknown letters a short name is chance. The word itself stays, for the members' own terms.
  const trusted = parts.filter(({ word }) => word.isStem || !word.warns);
  return [...partTokens(token, trusted), { ...unknown, gap: '' }];
}

/** Turns broken, run-together and misread words into the vocabulary's words. A known word is never changed. */
export function repairWords(tokens: Token[]): Token[] {
  const repaired: Token[] = [];
  for (const token of rejoinBrokenWords(tokens)) {
    if (token.kind !== 'word' || token.word || /^e\d{3}/.test(token.key)) repaired.push(token);
    else for (const piece of respell(token)) repaired.push(piece);
  }
  return repaired;
}
