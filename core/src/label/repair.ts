import { rejoinBrokenWords } from './brokenWords';
import { splitCompound, type Part, type Split } from './compounds';
import { keyOf } from './keys';
import { correctMisread, reshape } from './misreads';
import { wordToken, type Token } from './tokens';

const LONG_WORD = 10;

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
