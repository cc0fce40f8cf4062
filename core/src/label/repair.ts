import { splitCompound, type Part } from './compounds';
import { wordOf } from './lexicon';
import { correctMisread } from './misreads';
import { keyOf, wordToken, type Token } from './tokens';

const SHORTEST_JOINED = 4;
const LONG_WORD = 10;

/** The one word that `first` and `second` were before a line break or a stray space parted them. */
function rejoin(first: Token, second: Token, dashed: boolean): Token | undefined {
  const hyphenated = second.gap.includes('-');
  const bothKnown = wordOf(first.key) !== undefined && wordOf(second.key) !== undefined;
  if (bothKnown && !hyphenated) return undefined;

  const spelling = first.spelling + second.spelling;
  // "sesamo e" would have the key of "sesamo", and lose its "and".
  if (spelling.length < SHORTEST_JOINED || keyOf(spelling) === first.key) return undefined;
  const brokenAtLineEnd = !bothKnown && (dashed || (hyphenated && second.gap.length > 1));
  if (!wordOf(keyOf(spelling)) && !(brokenAtLineEnd && splitCompound(spelling).isWhole)) return undefined;
  return wordToken(spelling, first.written + second.written, first.start, second.end, first.gap);
}

function rejoinBrokenWords(tokens: Token[]): Token[] {
  const joined: Token[] = [];
  for (const token of tokens) {
    const dashed = joined[joined.length - 1]?.key === '-';
    const at = joined.length - (dashed ? 2 : 1);
    const previous = joined[at];
    const whole = token.kind === 'word' && previous?.kind === 'word' && rejoin(previous, token, dashed);
    if (whole) joined.length = at;
    joined.push(whole || token);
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

function respell(token: Token): Token[] {
  const { parts, isWhole } = splitCompound(token.spelling);
  if (isWhole) return partTokens(token, parts);

  const guess = correctMisread(token.spelling);
  const hasStem = parts.some(({ word }) => word.isStem);
  if (guess && (guess.warns || !hasStem)) {
    return [{ ...token, key: keyOf(guess.spelling), spelling: guess.spelling, repair: 'guess' }];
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
    if (token.kind !== 'word' || wordOf(token.key) || /^e\d{3}/.test(token.key)) repaired.push(token);
    else for (const piece of respell(token)) repaired.push(piece);
  }
  return repaired;
}
