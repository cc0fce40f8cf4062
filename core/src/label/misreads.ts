import { indexWords, once, wordOf, type Word } from './lexicon';
import { keyOf } from './keys';

const SHORT = 4;
/** From this length on, one wrong letter of any kind hardly ever makes another word. */
const ANY_SLIP_LENGTH = 7;

/** Shapes that a photo confuses, each with the letters that it really was. */
const SHAPES = new Map(
  'rn=m lc=k cl=d vv=w ii=u eib=eiss 0=o 1=l 5=s |=l !=l'.split(' ').map((pair) => pair.split('=') as [string, string]),
);
const SHAPE = new RegExp([...SHAPES.keys()].map((shape) => shape.replace('|', '\\|')).join('|'), 'g');
const SIMILAR_LETTERS = 'iltj tf ef eco ao ae uv vw vy un nr hn hb kh kx gq'.split(' ');
const THIN_LETTERS = 'ilt';

// One slip leaves either the start of a word or its end as it was: two letters of it, or one of a short word.
const startOf = (spelling: string, length: number) => spelling.slice(0, length > SHORT ? 2 : 1) + length;
const endOf = (spelling: string, length: number) => length + spelling.slice(length > SHORT ? -2 : -1);

const targetsByEnds = once(() =>
  indexWords(({ spelling, isTarget }) =>
    isTarget ? [startOf(spelling, spelling.length), endOf(spelling, spelling.length)] : [],
  ),
);

/** A digit or another script's letter inside a word can stand for any letter. */
const looksLike = (seen: string, letter: string) =>
  seen < 'a' || seen > 'z' || SIMILAR_LETTERS.some((group) => group.includes(seen) && group.includes(letter));

function isOneSlipFrom(seen: string, { spelling: target, isCommon }: Word): boolean {
  let at = 0;
  while (at < seen.length && seen[at] === target[at]) at += 1;
  const anySlip = target.length >= ANY_SLIP_LENGTH || (isCommon && target.length > SHORT);

  if (seen.length < target.length) {
    const droppable = anySlip || THIN_LETTERS.includes(target.charAt(at)) || (target.length === 6 && at > 0 && at < 5);
    return droppable && seen.slice(at) === target.slice(at + 1);
  }
  if (seen.length > target.length) {
    const addable = anySlip || seen[at] === seen[at - 1] || (target.length > SHORT && 'il'.includes(seen.charAt(at)));
    return addable && seen.slice(at + 1) === target.slice(at);
  }
  if (seen.slice(at + 1) === target.slice(at + 1)) return anySlip || looksLike(seen.charAt(at), target.charAt(at));
  const swapped = seen[at] === target[at + 1] && seen[at + 1] === target[at];
  return swapped && target.length > SHORT && seen.slice(at + 2) === target.slice(at + 2);
}

function nearestTo(seen: string): Word | undefined {
  const index = targetsByEnds();
  const [third, thirdLast] = [seen[2], seen[seen.length - 3]];
  let nearest: Word | undefined;
  for (let length = seen.length - 1; length <= seen.length + 1; length += 1) {
    const candidates = (index.get(startOf(seen, length)) ?? []).concat(index.get(endOf(seen, length)) ?? []);
    for (let at = 0; at < candidates.length; at += 1) {
      const word = candidates[at] as Word;
      // One slip cannot spoil both ends, and looking at them is far cheaper than comparing every letter.
      if (length > 6 && word.spelling[2] !== third && word.spelling[length - 3] !== thirdLast) continue;
      if (!isOneSlipFrom(seen, word)) continue;
      if (word.warns) return word;
      nearest ??= word;
    }
  }
  return nearest;
}

export const reshape = (spelling: string): string => spelling.replace(SHAPE, (shape) => SHAPES.get(shape) ?? shape);

/** The word that an unknown one was before a photo or a typist spoilt it: "rnilk", "Mik", "peanvts". */
export function correctMisread(spelling: string): Word | undefined {
  // An amount such as "100g" or "b12" is no misread.
  if (spelling.length < SHORT - 1 || /^\d{2}|^[a-z]\d+$/.test(spelling)) return undefined;
  const reshaped = reshape(spelling);
  const exact = reshaped === spelling ? undefined : wordOf(keyOf(reshaped));
  if (exact?.isIngredient) return exact;

  const singular = reshaped.length >= SHORT && reshaped.endsWith('s') ? reshaped.slice(0, -1) : undefined;
  return (
    nearestTo(reshaped) ??
    (singular === undefined ? undefined : nearestTo(singular)) ??
    (reshaped === spelling ? undefined : nearestTo(spelling))
  );
}
