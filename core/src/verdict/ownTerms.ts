import { isAdditiveCode, once, readLabel, splitTerms, wordOf, wordsOf } from '../label';
import { foldText } from '../text';
import { FOOD_GROUPS, SUBJECTS, TYPED_FILLER_WORDS, type Subject, type TermLanguage, type Terms } from '../vocabulary';

/** One thing that a member typed, and what the vocabulary makes of it. */
export interface OwnTerm {
  text: string;
  /** Its words as the reader's keys. Empty if the vocabulary has the term, and so knows its lookalikes too. */
  keys: string[];
  /** The subjects that it is a name of: "dairy", "celery", "E102". */
  subjects: string[];
  /** The groups that it is one of: "cashew", "goat's milk". */
  groups: string[];
  /** The other subjects that it mentions: "mustard seed". */
  mentioned: string[];
  /** The language that it seems to be in. */
  language: TermLanguage;
}

const LIST_SEPARATOR = /[,;/&+\n()]|\s(?:and|or|và|va|hoặc)\s/i;

export const keysOf = (text: string): string[] =>
  wordsOf(text).flatMap(({ kind, key }) => (kind === 'mark' ? [] : [key]));

export const phrasesOf = (terms: Terms): string[] =>
  Object.values(terms).flatMap((list) => splitTerms(list).map((term) => keysOf(term).join(' ')));

const groups = once(() =>
  Object.entries<Subject>(SUBJECTS).flatMap(([subject, { groupNames }]) =>
    groupNames ? [{ subject, names: new Set(phrasesOf(groupNames)) }] : [],
  ),
);

const fillers = once(() => new RegExp(`^(?:${splitTerms(foldText(TYPED_FILLER_WORDS)).join('|')})$`));

/** "Severe peanut allergy" and "dị ứng tôm" are about peanut and tôm. */
function withoutFillers(text: string): string {
  const words = text.trim().split(/[\s-]+/);
  const isFiller = (part: string[]) => part.length < words.length && fillers().test(foldText(part.join(' ')));
  for (const length of [3, 2, 1]) {
    if (isFiller(words.slice(0, length))) return withoutFillers(words.slice(length).join(' '));
    if (isFiller(words.slice(-length))) return withoutFillers(words.slice(0, -length).join(' '));
  }
  return words.join(' ');
}

function understand(typed: string): OwnTerm {
  const text = withoutFillers(typed);
  const { mentions, languages } = readLabel(/^\d{3,4}[a-h]?$/i.test(text) ? `E${text}` : text);
  const keys = keysOf(text);
  const phrase = keys.join(' ');

  const isGroup = (subject: string) => groups().some((group) => group.subject === subject);
  // Whoever types "potato starch" does not mean every nightshade.
  const named = mentions.filter(
    ({ presence, subject }) => presence !== 'unspecified' && presence !== 'denied' && !(subject in FOOD_GROUPS),
  );
  const whole = named.filter(({ start, end }) => end - start >= text.length).map(({ subject }) => subject);
  const subjects = [
    ...groups().flatMap(({ subject, names }) => (names.has(phrase) ? [subject] : [])),
    ...whole.filter((subject) => !isGroup(subject)),
  ];
  const code = subjects.find(isAdditiveCode);
  const related = code
    ? []
    : [...new Set(named.map(({ subject }) => subject))].filter((subject) => !subjects.includes(subject));

  return {
    text: typed.trim(),
    keys: subjects.length > 0 ? [] : keys,
    subjects: code ? [code] : [...new Set(subjects)],
    groups: related.filter(isGroup),
    mentioned: related.filter((subject) => !isGroup(subject)),
    language: [...languages][0] ?? wordOf(phrase)?.language ?? (foldText(text) === text.toLowerCase() ? 'en' : 'vi'),
  };
}

export const isKnown = (term: OwnTerm): boolean =>
  term.subjects.length + term.groups.length + term.mentioned.length > 0;

/** One entry may be a list: "peanuts, kiwi". */
export const splitEntry = (entry: string): string[] =>
  entry.split(LIST_SEPARATOR).filter((part) => keysOf(part).length > 0);

export const ownTermsOf = (entry: string): OwnTerm[] => splitEntry(entry).map(understand);
