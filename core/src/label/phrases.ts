import type { Category } from '../model';
import type { TermLanguage } from '../vocabulary';
import { compareAccents, hasAccents } from './languages';
import { lexicon, wordOf, type Entry, type PhraseNode, type Sense } from './lexicon';
import type { Token } from './tokens';

/** A vocabulary term found at the tokens from `from` up to, but not including, `to`. */
export interface Match {
  subject: string;
  isCue: boolean;
  sense: Sense;
  from: number;
  to: number;
}

interface Label {
  tokens: readonly Token[];
  languages: ReadonlySet<TermLanguage>;
  category: Category;
}

function senseOfSingleWord(entry: Entry, token: Token, label: Label): Sense | undefined {
  const inLanguage = label.languages.has(entry.language) || label.languages.size === 0;
  const accents = compareAccents(token.written, entry.written.replace(/[?!]/, ''));
  if (accents === 'same' && hasAccents(token)) return entry.sense;
  if (entry.language !== 'vi' && entry.needs === 'language') return inLanguage ? entry.sense : undefined;
  if (accents === 'different' || !inLanguage || token.repair) return undefined;
  if (entry.needs !== 'accents') return entry.sense;
  // "me" is tamarind on a label that prints its accents, and may be sesame on one that does not.
  return entry.language === 'vi' && !entry.isCue && !label.tokens.some(hasAccents) ? 'unspecified' : undefined;
}

function standsUnexplained(tokens: readonly Token[], from: number, to: number): boolean {
  const next = tokens[to];
  const isExplained = next?.key === ':' || (next?.key === '(' && tokens[to + 1]?.kind !== 'number');
  return tokens[from - 1]?.kind !== 'word' && next?.kind !== 'word' && !isExplained;
}

/** A word one letter away from a rare Italian fish is not that fish on a Brazilian label. */
function isLikelyGuess({ language }: Entry, { key }: Token, { languages }: Label): boolean {
  return key.length > 7 || wordOf(key)?.isCommon === true || languages.has(language) || languages.size === 0;
}

/** What the term means at this place, or undefined if its letters spell another word here. */
function senseAt(entry: Entry, from: number, to: number, label: Label): Sense | undefined {
  if (entry.sense === 'foodNames' && label.category !== 'food') return undefined;
  if (entry.sense === 'implied') return standsUnexplained(label.tokens, from, to) ? 'unspecified' : undefined;
  const token = label.tokens[from];
  if (token?.repair === 'guess' && to - from === 1 && !isLikelyGuess(entry, token, label)) return undefined;
  if (!token || (entry.needs === 'nothing' && entry.language !== 'vi')) return entry.sense;
  if (to - from === 1) return senseOfSingleWord(entry, token, label);
  if (entry.sense !== 'lookalikes') return entry.sense;

  // "cà" in "cà chua" hides no fish, but a printed "cá" stays one.
  const spelt = label.tokens.slice(from, to).map((word) => word.written);
  return compareAccents(spelt.join(''), entry.written) === 'different' ? undefined : entry.sense;
}

/** Every term on the label, in order. A term inside a longer one of the same subject is left out. */
export function matchPhrases(label: Label): Match[] {
  const { tokens } = label;
  const root = lexicon().phrases;
  const matches: Match[] = [];
  const reach = new Map<string, number>();

  const walk = (node: PhraseNode, from: number, to: number): void => {
    const longer = node.next?.get(tokens[to]?.key ?? '');
    if (longer) walk(longer, from, to + 1);
    if (!node.entries) return;
    for (const entry of node.entries) {
      const sense = (reach.get(entry.subject) ?? 0) < to && senseAt(entry, from, to, label);
      if (!sense) continue;
      reach.set(entry.subject, to);
      matches.push({ subject: entry.subject, isCue: entry.isCue, sense, from, to });
    }
  };

  for (let from = 0; from < tokens.length; from += 1) walk(root, from, from);
  return matches;
}
