import { LINK_WORDS } from '../vocabulary';
import { isAdditiveCode } from './additiveNumbers';
import { wordOf } from './lexicon';
import type { Match } from './phrases';
import type { Statement } from './statements';
import { SEPARATOR, type Token } from './tokens';

/** Only `read` lets a level be Suitable. Whatever was found in the others still counts. */
export type Readability = 'read' | 'no_list' | 'not_understood' | 'cut_short' | 'too_long';

export interface Evidence {
  text: string;
  tokens: readonly Token[];
  cues: readonly Match[];
  names: readonly Match[];
  statements: readonly Statement[];
}

/** No table could hold every chemical or Latin name, but their endings give them away. */
const TECHNICAL_NAME = /^[a-z]{3,}(?:ate|ide|yl|ine|ene|one|ose|ase|ium|ic|eth|ol|ensis|folia|ifera|ique|ed|ing)s?$/;

const UNDERSTOOD_SHARE = 0.6;
/** One foreign word outweighs this many words that might be ours or might be shared. */
const FOREIGN_WEIGHT = 8;
/** On a pack with several languages or much other text, one list of this many ingredients is enough. */
const WHOLE_LIST = 5;

interface Tally {
  words: number;
  known: number;
  ingredients: number;
  foreign: number;
}

function tally(tokens: readonly Token[]): Tally {
  const counts = { words: 0, known: 0, ingredients: 0, foreign: 0 };
  for (const { kind, key, spelling, guessed } of tokens) {
    if (kind !== 'word') continue;
    const word = wordOf(key);
    // Words of one or two letters belong to every language, and to a photo's noise.
    if (key.length < 3 && key < '\u0250' && !word?.isIngredient) continue;
    counts.words += 1;
    if (word?.language === 'other') counts.foreign += 1;
    else if (guessed) counts.known += 0.5;
    else if (word || isAdditiveCode(key) || TECHNICAL_NAME.test(spelling)) {
      counts.known += 1;
      if (word?.isIngredient ?? isAdditiveCode(key)) counts.ingredients += 1;
    }
  }
  return counts;
}

const isUnderstood = ({ words, known, foreign }: Tally) =>
  known >= words * UNDERSTOOD_SHARE && foreign * FOREIGN_WEIGHT < known;

/** The stretches that may each be one language's list: from a heading or a full stop to the next. */
function sectionsOf({ tokens, cues }: Evidence): Token[][] {
  const headings = new Set(cues.flatMap(({ subject, from }) => (subject === 'heading' ? [from] : [])));
  const sections: Token[][] = [[]];
  tokens.forEach((token, index) => {
    if (token.key === '.' || headings.has(index)) sections.push([]);
    sections.at(-1)?.push(token);
  });
  return sections;
}

function holdsWholeList(section: Token[]): boolean {
  const counts = tally(section);
  const items = section.filter(({ key }) => key === SEPARATOR).length + 1;
  return (
    counts.foreign === 0 && counts.known >= counts.words * 0.8 && Math.min(items + 1, counts.ingredients) >= WHOLE_LIST
  );
}

/** A pointer to the pack, a nutrition table or a claim may name foods, but lists none. */
function isNotAList({ tokens, cues, names, statements }: Evidence, { ingredients }: Tally): boolean {
  const count = (subject: string) => cues.filter((cue) => cue.subject === subject).length;
  if (count('elsewhere') > 0 && ingredients < WHOLE_LIST) return true;
  if (count('nutrition') >= 2 && count('heading') === 0 && ingredients < 3 * count('nutrition')) return true;

  const isListed = (index: number) => statements[index] === 'list';
  return (
    !tokens.some(({ key }, index) => isListed(index) && (wordOf(key)?.isIngredient || isAdditiveCode(key))) &&
    !names.some(({ from }) => isListed(from))
  );
}

/** The text stops where more was about to come. */
function isCutShort({ text, tokens, cues }: Evidence): boolean {
  if (/(?:\.\.\.|…|\betc\.?)[\s)\]]*$/i.test(text.slice(-12))) return true;
  const last = tokens.at(-1)?.key ?? '';
  const announces = cues.some(
    ({ subject, to }) => to === tokens.length && (subject === 'contains' || subject === 'precaution'),
  );
  return (
    (announces && /^cont/.test(last)) ||
    last === ':' ||
    last === '(' ||
    last === 'of' ||
    (last.length > 1 && LINK_WORDS.and.has(last))
  );
}

export function readabilityOf(evidence: Evidence): Readability {
  const counts = tally(evidence.tokens);
  if (counts.words > 0 && !isUnderstood(counts) && !sectionsOf(evidence).some(holdsWholeList)) return 'not_understood';
  if (isNotAList(evidence, counts)) return 'no_list';
  return isCutShort(evidence) ? 'cut_short' : 'read';
}
