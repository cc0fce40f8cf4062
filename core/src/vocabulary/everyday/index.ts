import type { ReadLanguage } from '../types';
import { cosmetic } from './cosmetic';
import { english } from './english';
import { french } from './french';
import { german } from './german';
import { italian } from './italian';
import { spanish } from './spanish';
import { vietnamese } from './vietnamese';

export { FOREIGN_WORDS } from './foreign';

/**
 * The harmless words of a label, separated by spaces. They show that a text is a list in a language that we read,
 * they are the other parts of compounds, and they keep "batter" and "millet" from being taken for misreads.
 */
export const EVERYDAY_WORDS: Record<ReadLanguage, { ingredients: string; others: string }> = {
  en: english,
  fr: french,
  de: german,
  es: spanish,
  it: italian,
  vi: vietnamese,
  inci: cosmetic,
};
