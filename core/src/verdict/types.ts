import type { Presence, Reading } from '../label';
import type { AiFinding, Category, Level, Profile } from '../model';
import type { RuleId } from './ruleList';
import type { SourceId } from './sources';

/** A stretch of one of a product's two texts, as it is stored: the database's list or the photographed one. */
export interface Span {
  text: 'record' | 'label';
  start: number;
  end: number;
}

/** The most certain thing that a product's texts and tags say of one subject. */
export interface Finding {
  presence: Exclude<Presence, 'denied'> | 'gluten_free_oats';
  /** The words on the label, or the database's tag. */
  ingredient: string;
  spans: Span[];
}

/** What is known of a product before any member is considered. */
export interface Findings {
  category: Category;
  /** By allergen, substance, additive's number or additive family. */
  subjects: ReadonlyMap<string, Finding>;
  /** Kept for the members' own terms, which no vocabulary can foresee. */
  readings: { origin: Origin; reading: Reading }[];
  ingredientsRead: boolean;
  /** In grams per 100 g; only for food, and only if it can be true. */
  sugar?: number;
  salt?: number;
  /** What shows this to be an alcoholic drink. */
  alcohol?: Finding;
}

export type Origin = Span['text'] | 'allergenTag' | 'traceTag' | 'additiveTag';

/** Why a member got a level. It is data; the app words it in the user's language. */
export interface Reason {
  rule: RuleId;
  level: Level;
  /** What the rule is about: an allergen, an additive's number, a substance, a nutrient, or the member's own term. */
  subject: string;
  /** The words on the label, or the database's tag, that set the rule off. Empty for a nutrient. */
  ingredient: string;
  source: SourceId;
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
