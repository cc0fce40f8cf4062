import type { TermLanguage } from '../vocabulary';

import type { Token } from './tokens';

/** Without their accents, Vietnamese syllables look like any language's scraps, so a few in a long text prove little. */
const ENOUGH_SHARE = 0.07;

/** The languages that a text shows, each by a word that no other language has. */
export function languagesOf(tokens: readonly Token[]): Set<TermLanguage> {
  const languages = new Set<TermLanguage>();
  let syllables = 0;
  for (const token of tokens) {
    const language = token.key.length > 2 && !token.repair ? token.word?.language : undefined;
    if (language === 'vi' && !hasAccents(token)) syllables += 1;
    else if (language) languages.add(language);
  }
  if (syllables > tokens.length * ENOUGH_SHARE) languages.add('vi');
  return languages;
}

const lettersAndAccents = (word: string) => word.toLowerCase().replace(/đ/g, 'd\u0335').normalize('NFD');

export const isWrittenAs = (printed: string, term: string): boolean =>
  lettersAndAccents(printed) === lettersAndAccents(term);

/** A photo or a plain keyboard loses accents but adds none, so "cà" cannot be "cá", though "ca" can. */
export function couldBeWrittenAs(printed: string, term: string): boolean {
  const wanted = lettersAndAccents(term);
  return [...lettersAndAccents(printed)].every((character) => wanted.includes(character));
}

export const hasAccents = ({ kind, written }: Token): boolean => kind === 'word' && /[^\0-\x7f]/.test(written);

const LONGEST_SYLLABLE = 5;
const VIETNAMESE_LETTER = /[ăđơư\u1ea0-\u1ef9]/i;

const looksVietnamese = (token?: Token) =>
  token !== undefined && (token.word?.language === 'vi' || VIETNAMESE_LETTER.test(token.written.normalize('NFC')));

/** Among Vietnamese words, "lát" is not a misread "lait", nor "thôn" the French for tuna. */
export function isVietnameseSyllable(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (!token || token.spelling.length > LONGEST_SYLLABLE || !(token.repair || hasAccents(token))) return false;
  return [tokens[index - 1], token, tokens[index + 1]].some(looksVietnamese);
}
