import type { Reading } from '../types';
import { confidenceOf, textOf, type Word } from './words';

/** Under this a line is a barcode, a logo or a script that the reader lacks. */
const LEGIBLE = 0.25;
/** An ingredient list seldom has fewer letters, so confidence falls in step with any shortfall. */
const SHORTEST_LIST = 40;

export function summarise(lines: Word[][]): Reading {
  const text = lines
    .filter((words) => confidenceOf(words) >= LEGIBLE)
    .map(textOf)
    .filter((line) => /[\p{L}\d]/u.test(line))
    .join('\n')
    .normalize('NFC');
  if (!/\p{L}{2}/u.test(text)) return { text: '', confidence: 0 };
  const amount = Math.min(1, text.replace(/\P{L}/gu, '').length / SHORTEST_LIST);
  // The lines that were left out count too: any of them could have named an allergen.
  return { text, confidence: Math.round(100 * amount * confidenceOf(lines.flat())) / 100 };
}
