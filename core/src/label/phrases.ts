import type { Category } from '../model';
import type { TermLanguage } from '../vocabulary';
import { couldBeWrittenAs, hasAccents, isVietnameseSyllable, isWrittenAs } from './languages';
import { lexicon, type Entry, type PhraseNode, type Sense } from './lexicon';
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
  /** Whether it is Vietnamese printed with its accents. */
  isAccented: boolean;
}

/** For a word that means different things in different languages, or with different accents. */
function senseOfAmbiguous(entry: Entry, token: Token, from: number, label: Label): Sense | undefined {
  const term = entry.written.replace(/[?!]/, '');
  if ((hasAccents(token) || entry.needs === 'spelling') && isWrittenAs(token.written, term)) return entry.sense;

  const inLanguage = label.languages.has(entry.language) || label.languages.size === 0;
  if (entry.language !== 'vi') {
    const isWholeIngredient =
      entry.sense !== 'unspecified' && token.key.length > 3 && standsUnexplained(label.tokens, from, from + 1);
    return entry.needs === 'language' && (inLanguage || isWholeIngredient) ? entry.sense : undefined;
  }

  if (!inLanguage || token.repair) return undefined;
  // A photo often gets the tone wrong, so "mẻ" between two commas may have been "mè".
  if (!couldBeWrittenAs(token.written, term))
    return !entry.isCue && standsUnexplained(label.tokens, from, from + 1) ? 'unspecified' : undefined;
  if (entry.needs !== 'spelling') return entry.sense;
  // "me" is tamarind on a label that prints its accents, and may be sesame on one that does not.
  return entry.isCue || label.isAccented ? undefined : 'unspecified';
}

function standsUnexplained(tokens: readonly Token[], from: number, to: number): boolean {
  const next = tokens[to];
  const isExplained = next?.key === ':' || (next?.key === '(' && tokens[to + 1]?.kind !== 'number');
  return tokens[from - 1]?.kind !== 'word' && next?.kind !== 'word' && !isExplained;
}

/** A word one letter away from a rare Italian fish is not that fish on a Brazilian label. */
function isLikelyGuess({ language }: Entry, { key, word }: Token, { languages }: Label): boolean {
  return key.length > 7 || word?.isCommon || word?.isStem || languages.has(language) || languages.size === 0;
}

/** A dish is only a hint, so chance letters must not spell one: "originale" is no ale, but "Butterkeks" is a biscuit. */
function isLikelyDish(from: number, to: number, { tokens, languages }: Label): boolean {
  const token = tokens[from];
  if (!token || to - from > 1) return true;
  if (token.repair === 'guess') return token.key.length > 9 || standsUnexplained(tokens, from, to);
  return (languages.has('de') && token.key.length > 3) || token.end - token.start === token.written.length;
}

/** What the term means at this place, or undefined if its letters spell another word here. */
function senseAt(entry: Entry, from: number, to: number, label: Label): Sense | undefined {
  if ((entry.sense === 'foodNames' || entry.sense === 'dishes') && label.category !== 'food') return undefined;
  if (entry.sense === 'dishes' && !isLikelyDish(from, to, label)) return undefined;
  const token = label.tokens[from];
  if (
    to - from === 1 &&
    entry.language !== 'vi' &&
    label.languages.has('vi') &&
    isVietnameseSyllable(label.tokens, from)
  )
    return undefined;
  if (token?.repair === 'guess' && to - from === 1 && !isLikelyGuess(entry, token, label)) return undefined;
  if (!token || (entry.needs === 'nothing' && entry.language !== 'vi')) return entry.sense;
  if (to - from === 1) return senseOfAmbiguous(entry, token, from, label);
  if (entry.sense !== 'lookalikes') return entry.sense;

  // "cà" in "cà chua" hides no fish, but a printed "cá" stays one.
  const fits = (choices: string, offset: number) =>
    choices.split('/').some((choice) => couldBeWrittenAs(label.tokens[from + offset]?.written ?? '', choice));
  return entry.written.split(' ').every(fits) ? entry.sense : undefined;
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

  tokens.forEach(({ key }, from) => {
    const node = root.next?.get(key);
    if (node) walk(node, from, from + 1);
  });
  return matches;
}
