import type { AiFinding, Level, Profile } from '../model';

/** A stretch of one of a product's two texts, as it is stored: the database's list or the photographed one. */
export interface Span {
  text: 'record' | 'label';
  start: number;
  end: number;
}

/** Why a member got a level. It is data; the app words it in the user's language. */
export interface Reason {
  rule: string;
  level: Level;
  /** What the rule is about: an allergen, an additive's number, a substance, a nutrient, or the member's own term. */
  subject: string;
  /** The words on the label, or the database's tag, that set the rule off. Empty for a nutrient. */
  ingredient: string;
  source: string;
  spans: Span[];
  /** For a nutrient, in grams per 100 g. */
  amount?: number;
  limit?: number;
}

export interface MemberVerdict {
  member: Profile;
  /** The worst of the reasons and the AI's findings. */
  level: Level;
  /** Worst first. */
  reasons: Reason[];
  aiFindings: AiFinding[];
  /** The member's own conditions that no rule covers. */
  conditionsWithoutRule: string[];
}

export interface Family {
  profiles: readonly Profile[];
  healthDataGranted: boolean;
}

export interface Assessment {
  /** The worst member's level. */
  level: Level;
  /** Worst first; never empty. */
  verdicts: MemberVerdict[];
  /** False without consent: only age and category rules applied. */
  healthChecked: boolean;
  /** False if there is no ingredient list, or none that could be read. */
  ingredientsRead: boolean;
  /** The nutrients of a food that are missing or cannot be true. Empty for other categories. */
  missingNutrients: ('sugar' | 'salt')[];
}
