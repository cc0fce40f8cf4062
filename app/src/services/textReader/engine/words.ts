import { sum } from './geometry';

export interface Word {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

/** A word that Tesseract is this sure of needs no second reading. */
const SURE = 0.9;

export const isSure = (word: Word): boolean => word.confidence >= SURE;

export const textOf = (words: Word[]): string => words.map(({ text }) => text).join(' ');

/** The mean confidence of a letter. */
export const confidenceOf = (words: Word[]): number =>
  sum(words.map(({ text, confidence }) => text.length * confidence)) / (sum(words.map(({ text }) => text.length)) || 1);
