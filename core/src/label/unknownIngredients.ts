import { isExplainedAt } from './hints';
import { isKnownWord } from './readability';
import type { Reading } from './readLabel';
import type { Token } from './tokens';

/** Shorter words belong to every language, and those with digits are amounts or codes. */
const isTelling = ({ spelling }: Token) => spelling.length > 2 && !/\d/.test(spelling);

/** The ingredients, as printed, of which the reader knows no word and the label gives no recipe. */
export function unknownIngredients({ plain, tokens }: Reading): string[] {
  const unknown: string[] = [];
  let name: Token[] = [];
  for (let index = 0; index <= tokens.length; index += 1) {
    const token = tokens[index];
    if (token && (token.kind !== 'mark' || token.key === '%')) {
      if (token.kind === 'word') name.push(token);
      continue;
    }
    const words = name.filter(isTelling);
    const isUnknown = words.length > 0 && !words.some((word) => word.repair || isKnownWord(word));
    if (isUnknown && !isExplainedAt(tokens, index)) {
      unknown.push(plain.text.slice(words[0]?.start, words.at(-1)?.end).replace(/\s+/g, ' '));
    }
    name = [];
  }
  return unknown;
}
