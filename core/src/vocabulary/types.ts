/** The languages that the reader understands. `inci` is the Latin and English of cosmetic labels. */
export const READ_LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'vi', 'inci'] as const;
export type ReadLanguage = (typeof READ_LANGUAGES)[number];

/** Words under `other` still raise a warning, but never make a label count as read. */
export type TermLanguage = ReadLanguage | 'other';

/**
 * Terms by language, separated by commas. Case, accents, hyphens and a plural "s" need no entry of their own.
 *
 * - `lait/beurre de coco`: a slash gives the choices for one word.
 * - `milch*`: counts inside any longer word too. Words of seven letters or more always do.
 * - `lait~`: so common that any word one letter away is taken for a misread of it, unless that word is known.
 * - `pain?`: means something else in another language, so it counts only on a label in this one.
 * - `mè!`: another word without its accents or its plural, so it counts only as written.
 * - `lecithin ( sunflower`: brackets and colons are words, and `;` stands for a comma.
 */
export type Terms = Partial<Record<TermLanguage, string>>;

/** Something that a label can name. Where two of its terms overlap on a label, the longer one decides. */
export interface Subject {
  names: Terms;
  /** Names that mean this only in a food: on a cosmetic, "cream" is the product. */
  foodNames?: Terms;
  /** Forms that EU law exempts from allergen labelling. */
  exempt?: Terms;
  /** Words that may or may not be this: the label does not say. */
  unspecified?: Terms;
  /** Words that hint at this unless the label says what they are made from: "flour", "organic flour". */
  implied?: Terms;
  /** Phrases that hold one of the names and are something else. */
  lookalikes?: Terms;
  /** What someone types to mean the whole of a group, such as "dairy". Without it, every name means the whole. */
  groupNames?: Terms;
}
