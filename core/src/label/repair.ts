import { splitCompound, type Part } from './compounds';
import { wordOf } from './lexicon';
import { correctMisread } from './misreads';
import { keyOf, wordToken, type Token } from './tokens';

const SHORTEST_JOINED = 4;
const SHORTEST_COMPOUND = 5;

/** The one word that `first` and `second` were before a line break or a stray space parted them. */
function rejoin(first: Token, second: Token, dashed: boolean): Token | undefined {
  const hyphenated = second.gap.includes('-');
  const bothKnown = wordOf(first.key) !== undefined && wordOf(second.key) !== undefined;
  if (bothKnown && !hyphenated) return undefined;

  const spelling = first.spelling + second.spelling;
  if (spelling.length < SHORTEST_JOINED) return undefined;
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

function partTokens(token: Token, parts: Part[], guessed: boolean): Token[] {
  // Each part keeps the whole word's place, so that the whole word is marked on screen.
  return parts.map(({ word }, index) => ({
    ...wordToken(word.spelling, word.spelling, token.start, token.end, index === 0 ? token.gap : ''),
    guessed,
  }));
}

function respell(token: Token): Token[] {
  const split = token.spelling.length >= SHORTEST_COMPOUND ? splitCompound(token.spelling) : undefined;
  if (split?.isWhole) return partTokens(token, split.parts, false);

  const word = correctMisread(token.spelling);
  const hasStem = split?.parts.some((part) => part.word.isStem);
  if (word && (word.warns || !hasStem)) return partTokens(token, [{ word, offset: 0 }], true);
  if (!split || !hasStem) return [token];

  // Among unknown letters a short name is chance. The word itself stays, for the members' own terms.
  const trusted = split.parts.filter((part) => part.word.isStem || !part.word.warns);
  return [...partTokens(token, trusted, true), { ...token, gap: '' }];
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
