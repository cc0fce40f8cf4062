export { isAdditiveCode } from './additiveNumbers';
export { buildLexicon, once, splitTerms, wordOf } from './lexicon';
export type { Readability } from './readability';
export * from './readLabel';
export * from './unknownIngredients';
