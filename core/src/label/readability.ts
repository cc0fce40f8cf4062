import { isAdditiveCode } from './additiveNumbers';
import { wordOf } from './lexicon';
import type { Match } from './phrases';
import type { Token } from './tokens';

/** Only `read` lets a level be Suitable. Whatever was found in the others still counts. */
export type Readability = 'read' | 'no_list' | 'not_understood' | 'cut_short' | 'too_long';

export function readabilityOf(tokens: readonly Token[], _cues: readonly Match[]): Readability {
  const words = tokens.filter((token) => token.kind === 'word');
  if (words.length === 0) return 'no_list';
  const known = words.filter(({ key }) => isAdditiveCode(key) || wordOf(key));
  return known.length >= words.length * 0.3 ? 'read' : 'not_understood';
}
