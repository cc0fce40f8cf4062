import { ADDITIVE_ROLE_WORDS } from '../vocabulary';
import { foldText } from '../text';
import { once } from './lexicon';
import { keyOf } from './keys';
import type { Token } from './tokens';

/** "322i" is a kind of 322, but "150d" and "150a" are different additives. An "F" is a misread "E". */
const NUMBER = /^(?:(e|ins|sin)|f)?([1-9]\d{2}|1[0-5]\d{2})([a-h])?(?:i{1,3}|iv|vi{0,3})?$/;
const UNITS = new Set(['%', 'g', 'mg', 'kg', 'ml', 'kcal', 'kj', 'ppm', 'iu']);
/** What may stand between a role and its numbers: "colours (102, 110 and 129)". */
const LIST_WORDS = new Set([':', '(', ';', '&', '-', 'and', 'va', 'i', 'ii', 'iii']);

const roles = once(() => new Set(foldText(ADDITIVE_ROLE_WORDS).trim().split(/\s+/).map(keyOf)));

export const isAdditiveCode = (subject: string): boolean =>
  subject < 'e:' && subject > 'e/' && /^e\d{3,4}[a-h]?$/.test(subject);

/** Gives every way to print an additive's number ("E 102", "INS 102", "colour (102)") the one key `e102`. */
export function unifyAdditiveNumbers(tokens: Token[]): Token[] {
  const unified: Token[] = [];
  const roleKeys = roles();
  let afterRole = false;
  let listsAdditives = false;

  tokens.forEach((token, index) => {
    const number = !token.word && token.spelling.length > 2 ? NUMBER.exec(token.spelling) : null;
    if (!number) {
      const closesSubtype = token.key === ')' && /^i+$/.test(tokens[index - 1]?.key ?? '');
      afterRole = roleKeys.has(token.key) || (afterRole && (LIST_WORDS.has(token.key) || closesSubtype));
      listsAdditives ||= afterRole;
      unified.push(token);
      return;
    }

    const [, prefix, digits = '', letter = ''] = number;
    const previous = unified.at(-1);
    const isAmount = !prefix && (letter === 'g' || UNITS.has(tokens[index + 1]?.key ?? ''));
    const prefixApart = !prefix && !isAmount && (previous?.key === 'e' || previous?.key === 'ins');
    // The name may stand between the role and the number: "stabiliser (potassium alginate (402))".
    const isBracketed = listsAdditives && previous?.key === '(' && /^[()]$/.test(tokens[index + 1]?.key ?? '');
    if (!prefix && !prefixApart && (isAmount || !(afterRole || isBracketed))) {
      unified.push(token);
      return;
    }

    const code = `e${digits}${letter}`;
    const first = (prefixApart && unified.pop()) || token;
    unified.push({ ...token, kind: 'word', key: code, spelling: code, start: first.start, gap: first.gap });
    afterRole = true;
  });
  return unified;
}
