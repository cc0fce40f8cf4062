import { isAdditiveCode } from './additiveNumbers';
import { isBrokenOff, isCutShort } from './endings';

import type { Match } from './phrases';
import type { Statement } from './statements';
import { SEPARATOR, type Token } from './tokens';

/** Only `read` lets a level be Suitable. Whatever was found in the others still counts. */
export type Readability = 'read' | 'broken_off' | 'no_list' | 'not_understood' | 'cut_short' | 'too_long';

export interface Evidence {
  text: string;
  tokens: readonly Token[];
  cues: readonly Match[];
  names: readonly Match[];
  statements: readonly Statement[];
}

/** No table could hold every chemical or Latin name, but their endings give them away. */
const TECHNICAL_NAME =
  /^[a-z]{3,}(?:ate|ide|yl|ine|ene|one|ose|ase|ium|ic|eth|ol|ensis|folia|ifera|ique|ato|ico|ica|uro|us|ed|ing)s?$/;

const FIRST_NON_LATIN = '\u0370';
/** A word in another script, unlike the "β" of "β-carotene". It could be anything, so nothing outweighs it. */
const OTHER_SCRIPT = /^[\u0370-\u2fff]{3,}$|^[\u3000-\uffff]/;

const UNDERSTOOD_SHARE = 0.6;
/** One foreign word outweighs this many words that might be ours or might be shared. */
const FOREIGN_WEIGHT = 20;
/** On a pack with several languages or much other text, one list of this many ingredients is enough. */
const WHOLE_LIST = 5;

export const isKnownWord = ({ word, key, spelling }: Token): boolean =>
  word !== undefined || isAdditiveCode(key) || TECHNICAL_NAME.test(spelling);

interface Tally {
  words: number;
  known: number;
  ingredients: number;
  foreign: number;
}

function tally(tokens: readonly Token[]): Tally {
  const counts = { words: 0, known: 0, ingredients: 0, foreign: 0 };
  for (const token of tokens) {
    const { kind, key, word, repair } = token;
    if (kind !== 'word') continue;

    // Words of one or two letters belong to every language, and to a photo's noise.
    if (key.length < 3 && key < FIRST_NON_LATIN && !word?.isIngredient) continue;
    counts.words += 1;
    if (key >= FIRST_NON_LATIN && OTHER_SCRIPT.test(key)) counts.foreign = Infinity;
    else if (word?.language === 'other') counts.foreign += 1;
    else if (repair) counts.known += repair === 'guess' ? 0.5 : 1;
    else if (isKnownWord(token)) {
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
    if (index > 0 && (token.key === '.' || headings.has(index))) sections.push([]);
    sections.at(-1)?.push(token);
  });
  return sections;
}

function holdsWholeList(section: Token[], { tokens, cues }: Evidence): boolean {
  const counts = tally(section);
  const items = section.filter(({ key }) => key === SEPARATOR).length + 1;
  // A run of vitamins reads the same in any language, so the stretch must also start where a list would.
  const opensList =
    section[0] === tokens[0] || cues.some((cue) => cue.subject === 'heading' && tokens[cue.from] === section[0]);
  const isLongEnough = Math.min(items + 1, counts.ingredients) >= (opensList ? WHOLE_LIST : 2 * WHOLE_LIST);
  return isLongEnough && counts.foreign === 0 && counts.known >= counts.words * (opensList ? 0.75 : 0.9);
}

/** A pointer to the pack, a nutrition table, a product's name or a claim may name foods, but lists none. */
function isNotAList({ tokens, cues, names, statements }: Evidence, { ingredients }: Tally): boolean {
  const count = (subject: string) => cues.filter((cue) => cue.subject === subject).length;
  if (count('elsewhere') > 0 && ingredients < WHOLE_LIST) return true;
  if (count('nutrition') >= 2 && count('heading') === 0 && ingredients - count('nutrient') < 2 * WHOLE_LIST)
    return true;

  if (ingredients >= 3 && count('nutrient') >= ingredients) return true;
  const isOneItem = !tokens.some(({ key }) => key === SEPARATOR || key === '-');
  if (isOneItem && count('recipe') > 0) return true;

  // "Contains milk" is not a list, but "Contains: water, sugar, salt" is.
  const isListed = ({ key, word }: Token, index: number) => {
    if (statements[index] === 'list') return word?.isIngredient ?? isAdditiveCode(key);
    return statements[index] === 'contains' && word?.isIngredient && !word.warns && ingredients >= 3;
  };
  return !tokens.some(isListed) && !names.some(({ from }) => statements[from] === 'list');
}

export function readabilityOf(evidence: Evidence): Readability {
  const counts = tally(evidence.tokens);
  if (
    counts.words > 0 &&
    !isUnderstood(counts) &&
    !sectionsOf(evidence).some((section) => holdsWholeList(section, evidence))
  )
    return 'not_understood';
  if (isNotAList(evidence, counts)) return 'no_list';
  if (isCutShort(evidence.text, evidence.tokens, evidence.cues)) return 'cut_short';
  return isBrokenOff(evidence.tokens) ? 'broken_off' : 'read';
}
