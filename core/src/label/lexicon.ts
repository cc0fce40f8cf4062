import { foldText } from '../text';
import {
  CUES,
  DISHES,
  EVERYDAY_WORDS,
  FOREIGN_WORDS,
  READ_LANGUAGES,
  SUBJECTS,
  type Subject,
  type TermLanguage,
  type Terms,
} from '../vocabulary';
import { keyOf } from './keys';

type Table = Partial<Omit<Subject, 'groupNames'> & { dishes: Terms }>;
export type Sense = keyof Table;

/** One term of the vocabulary, at the end of its path through the phrase tree. */
export interface Entry {
  subject: string;
  isCue: boolean;
  sense: Sense;
  language: TermLanguage;
  /** The term as the table writes it, for telling Vietnamese words apart by their accents. */
  written: string;
  needs: 'nothing' | 'language' | 'spelling';
}

export interface PhraseNode {
  entries?: Entry[];
  next?: Map<string, PhraseNode>;
}

export interface Word {
  spelling: string;
  /** Undefined if several languages share the word. */
  language: TermLanguage | undefined;
  /** Names something that products are made of, unlike "and" or "pack". */
  isIngredient: boolean;
  /** Raises a warning by itself. */
  warns: boolean;
  /** Counts even inside a word whose other parts are unknown. */
  isStem: boolean;
  /** A misread word may be corrected to this one. */
  isTarget: boolean;
  /** So frequent on labels that a word one letter away is more likely this, misread, than anything else. */
  isCommon: boolean;
  /** May be one part of a compound. */
  isPart: boolean;
}

export interface Lexicon {
  phrases: PhraseNode;
  /** By key. */
  words: Map<string, Word>;
}

const STEM_LENGTH = 7;
const TARGET_LENGTH = 6;
const NOT_A_WORD = /^(?:[\d():;.&]|e\d)/;
const FLAGS = /[*?!~]/g;
const SENSES: Sense[] = ['lookalikes', 'exempt', 'unspecified', 'implied', 'names', 'foodNames', 'dishes'];

const byLanguage = (terms: Terms = {}) => Object.entries(terms) as [TermLanguage, string][];

function addWord(words: Lexicon['words'], spelling: string, language: TermLanguage): Word {
  const key = keyOf(spelling);
  let word = words.get(key);
  if (!word) {
    word = {
      spelling,
      language,
      isIngredient: false,
      warns: false,
      isStem: false,
      isTarget: false,
      isCommon: false,
      isPart: false,
    };
    words.set(key, word);
  } else if (word.language !== language) {
    word.language = undefined;
    if (spelling.length < word.spelling.length) word.spelling = spelling;
  }
  return word;
}

function addPath(node: PhraseNode, choices: string[][], depth: number, entry: Entry): void {
  const keys = choices[depth];
  if (!keys) {
    (node.entries ??= []).push(entry);
    return;
  }
  node.next ??= new Map();
  for (const key of keys) {
    let child = node.next.get(key);
    if (!child) node.next.set(key, (child = {}));
    addPath(child, choices, depth + 1, entry);
  }
}

/** What a word may be used for, from one of the terms that it is in. */
function describeWord(word: Word, entry: Entry, term: string): void {
  const standsAlone = !term.includes(' ');
  const isName = standsAlone && !entry.isCue && entry.sense !== 'lookalikes';
  if (isName) word.isIngredient = word.warns = true;
  if (entry.language === 'vi') return;
  if (entry.needs !== 'nothing') {
    word.language = undefined;
    return;
  }

  const { length } = word.spelling;
  word.isStem ||= isName && entry.sense !== 'dishes' && (length >= STEM_LENGTH || term.includes('*'));
  word.isPart ||= word.isStem || (length > 2 && entry.language !== 'other');
  if (entry.language === 'other') return;
  word.isCommon ||= term.endsWith('~');
  // A guess may add a warning, but never the "free" that takes one away.
  const mayBeGuessed = standsAlone ? isName || entry.subject === 'precaution' : !entry.subject.startsWith('deny');
  word.isTarget ||= mayBeGuessed && (length >= TARGET_LENGTH - (standsAlone ? 0 : 1) || word.isCommon || word.isStem);
}

function addTerm({ phrases, words }: Lexicon, term: string, entry: Entry): void {
  const keyFor = (spelling: string) => {
    if (!NOT_A_WORD.test(spelling)) describeWord(addWord(words, spelling, entry.language), entry, term);
    return keyOf(spelling);
  };
  const choices = term
    .replace(FLAGS, '')
    .split(' ')
    .map((position) => position.split('/').map(keyFor));
  addPath(phrases, choices, 0, entry);
}

export const splitTerms = (list: string): string[] => list.trim().split(/\s*,\s*/);

function addSubject(lexicon: Lexicon, subject: string, table: Table, isCue: boolean): void {
  for (const sense of SENSES) {
    for (const [language, list] of byLanguage(table[sense])) {
      const written = splitTerms(list);
      splitTerms(foldText(list).replace(/['-]/g, ' ')).forEach((term, index) => {
        const needs = term.endsWith('!') ? 'spelling' : term.endsWith('?') ? 'language' : 'nothing';
        addTerm(lexicon, term, { subject, isCue, sense, language, needs, written: written[index] ?? term });
      });
    }
  }
}

function addPlainWords({ words }: Lexicon, list: string, language: TermLanguage, isIngredient: boolean): void {
  for (const spelling of foldText(list).trim().split(/\s+/)) {
    const word = addWord(words, spelling, language);
    word.isIngredient ||= isIngredient;
    word.isPart ||= language !== 'vi' && language !== 'other' && spelling.length > 2;
  }
}

export function buildLexicon(): Lexicon {
  const built: Lexicon = { phrases: {}, words: new Map() };
  for (const [id, subject] of Object.entries(SUBJECTS)) addSubject(built, id, subject, false);
  for (const { madeWith, names, lookalikes } of DISHES) {
    for (const id of madeWith) addSubject(built, id, { dishes: names, lookalikes }, false);
  }
  for (const [id, cue] of Object.entries(CUES)) addSubject(built, id, cue, true);
  for (const language of READ_LANGUAGES) {
    addPlainWords(built, EVERYDAY_WORDS[language].ingredients, language, true);
    addPlainWords(built, EVERYDAY_WORDS[language].others, language, false);
  }
  addPlainWords(built, FOREIGN_WORDS, 'other', false);
  return built;
}

/** Makes a value on first use, so that starting the app does not pay for it. */
export function once<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}

export const lexicon = once(buildLexicon);

export const wordOf = (key: string): Word | undefined => lexicon().words.get(key);

/** The lexicon's words that `keysOf` files under each key. */
export function indexWords(keysOf: (word: Word) => string[]): Map<string, Word[]> {
  const index = new Map<string, Word[]>();
  for (const word of lexicon().words.values()) {
    for (const key of keysOf(word)) {
      const filed = index.get(key);
      if (filed) filed.push(word);
      else index.set(key, [word]);
    }
  }
  return index;
}
