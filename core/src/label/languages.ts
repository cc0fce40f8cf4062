import type { TermLanguage } from '../vocabulary';
import { wordOf } from './lexicon';
import type { Token } from './tokens';

/** The languages that a text shows, each by a word that no other language has. */
export function languagesOf(tokens: readonly Token[]): Set<TermLanguage> {
  const languages = new Set<TermLanguage>();
  for (const { key, guessed } of tokens) {
    const language = key.length > 2 && !guessed ? wordOf(key)?.language : undefined;
    if (language) languages.add(language);
  }
  return languages;
}

const lettersAndAccents = (word: string) => word.toLowerCase().replace(/đ/g, 'd\u0335').normalize('NFD');

/** How a printed word's accents compare with a term's. A photo or a plain keyboard loses accents, but adds none. */
export function compareAccents(printed: string, term: string): 'same' | 'fewer' | 'different' {
  const seen = lettersAndAccents(printed);
  const wanted = lettersAndAccents(term);
  if (![...seen].every((character) => wanted.includes(character))) return 'different';
  return [...wanted].every((character) => character < '\u0300' || seen.includes(character)) ? 'same' : 'fewer';
}

export const hasAccents = (token: Token): boolean => token.written.toLowerCase() !== token.spelling;
