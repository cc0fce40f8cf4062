import { indexWords, once, wordOf, type Word } from './lexicon';
import { keyOf } from './tokens';

const SHORT = 4;
/** From this length on, one wrong letter of any kind hardly ever makes another word. */
const ANY_SLIP_LENGTH = 7;

/** Shapes that a photo confuses, each with the letters that it really was. */
const SHAPES: Record<string, string> = { rn: 'm', vv: 'w', ii: 'll', '0': 'o', '1': 'l', '5': 's', '|': 'l', '!': 'l' };
const SHAPE = /rn|vv|ii|[015|!]/g;
const SIMILAR_LETTERS = ['iltj', 'tf', 'ec', 'eo', 'ao', 'uv', 'un', 'vy', 'hb', 'hn', 'gq', 'kx'];
const THIN_LETTERS = 'ilt';

/** One slip leaves either the start of a word or its end as it was. */
function ends(spelling: string, length: number): string[] {
  const kept = length > SHORT ? 2 : 1;
  return [`${spelling.slice(0, kept)}-${length}`, `${length}-${spelling.slice(-kept)}`];
}

const targetsByEnds = once(() =>
  indexWords(({ spelling, isTarget }) => (isTarget ? ends(spelling, spelling.length) : [])),
);

const areSimilar = (a: string, b: string) => SIMILAR_LETTERS.some((group) => group.includes(a) && group.includes(b));

function isOneSlipFrom(seen: string, target: string): boolean {
  let at = 0;
  while (at < seen.length && seen[at] === target[at]) at += 1;
  const anySlip = target.length >= ANY_SLIP_LENGTH;

  if (seen.length < target.length) {
    const droppable = anySlip || THIN_LETTERS.includes(target.charAt(at)) || (target.length === 6 && at > 0 && at < 5);
    return droppable && seen.slice(at) === target.slice(at + 1);
  }
  if (seen.length > target.length) {
    const addable = anySlip || seen[at] === seen[at - 1] || (target.length > SHORT && 'il'.includes(seen.charAt(at)));
    return addable && seen.slice(at + 1) === target.slice(at);
  }
  if (seen.slice(at + 1) === target.slice(at + 1)) return anySlip || areSimilar(seen.charAt(at), target.charAt(at));
  const swapped = seen[at] === target[at + 1] && seen[at + 1] === target[at];
  return swapped && target.length > SHORT && seen.slice(at + 2) === target.slice(at + 2);
}

function nearestTo(seen: string): Word | undefined {
  let nearest: Word | undefined;
  for (let length = seen.length - 1; length <= seen.length + 1; length += 1) {
    for (const key of ends(seen, length)) {
      for (const word of targetsByEnds().get(key) ?? []) {
        if (!isOneSlipFrom(seen, word.spelling)) continue;
        if (word.warns) return word;
        nearest ??= word;
      }
    }
  }
  return nearest;
}

/** The word that an unknown one was before a photo or a typist spoilt it: "rnilk", "Mik", "peanvts". */
export function correctMisread(spelling: string): Word | undefined {
  if (spelling.length < SHORT - 1) return undefined;
  const reshaped = spelling.replace(SHAPE, (shape) => SHAPES[shape] ?? shape);
  const exact = wordOf(keyOf(reshaped));
  if (exact?.isIngredient) return exact;

  const singular = reshaped.length >= SHORT && reshaped.endsWith('s') ? reshaped.slice(0, -1) : undefined;
  return (
    nearestTo(reshaped) ??
    (singular === undefined ? undefined : nearestTo(singular)) ??
    (reshaped === spelling ? undefined : nearestTo(spelling))
  );
}
