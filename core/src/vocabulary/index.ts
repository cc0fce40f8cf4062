import type { Subject } from './types';
export type * from './types';
const n = (en: string): Subject => ({ names: { en } });
export const SUBJECTS: Record<string, Subject> = {
  peanut: n('peanut'),
  tree_nuts: n('nut, hazelnut, almond, cashew, noisette'),
  seafood: n('crustacean, mollusc, shrimp'),
  fish: n('fish'),
  gluten: n('gluten, wheat, barley'),
  milk: n('milk, whey, lait'),
  egg: n('egg'),
  soy: n('soy, soya, soybean, soja'),
  sesame: n('sesame'),
  retinoids: n('retinol, retinyl'),
};
export type SubjectId = string;
export type AdditiveFamily = string;
export const ADDITIVE_FAMILIES: Record<string, { codes: string[] }> & Record<string, never> = {};
export const familiesOf = (_subject: string): string[] => [];
export const CUES: Record<string, Subject> = { precaution: n('may contain'), denyPrevious: n('free') };
export const EVERYDAY_WORDS = {
  ingredients: { en: 'sugar salt water oil flour cocoa rice aqua glycerin sucre' },
  others: { en: 'and' },
};
export const ADDITIVE_ROLE_WORDS = 'colour';
export const LINK_WORDS = { and: new Set(['and']), or: new Set(['or']), filler: new Set(['any']) };
export const TYPED_FILLER_WORDS = 'allergy';
export const TYPED_CONDITIONS = {
  diabetes: { en: 'diabetes' },
  coeliac: { en: 'coeliac' },
  allergy: { en: 'allergy' },
};
