import { indexWords, once, type Word } from './lexicon';

export interface Part {
  word: Word;
  offset: number;
}

export interface Split {
  parts: Part[];
  /** Nothing is left over but joining letters and digits. */
  isWhole: boolean;
}

const SHORTEST_COMPOUND = 5;
const OPENING = 3;
const partsByOpening = once(() => indexWords((word) => (word.isPart ? [word.spelling.slice(0, OPENING)] : [])));

/** What may follow a part: German joins with these, and they are the plural endings too. */
const JOINT = /^(?:e?[ns]?|e[rm])\d*$/;
/** What may be stuck to the front: an amount, or a word too short to be a part, as in "farine deblé". */
const LEAD_IN = /^\d*(?:d[eiu]?|et|of|y)?$/;
const LEFTOVER_COST = 2;
const PART_COST = 1;

/** The fewest known words that cover the most letters. */
function bestCover(spelling: string): Part[] {
  const costs = new Array<number>(spelling.length + 1).fill(0);
  const chosen = new Array<Word | undefined>(spelling.length);
  const index = partsByOpening();

  for (let at = spelling.length - 1; at >= 0; at -= 1) {
    let best = LEFTOVER_COST + (costs[at + 1] ?? 0);
    const candidates = at + OPENING <= spelling.length ? index.get(spelling.slice(at, at + OPENING)) : undefined;
    for (let next = 0; candidates && next < candidates.length; next += 1) {
      const word = candidates[next];
      if (!word || !spelling.startsWith(word.spelling, at)) continue;
      const cost = (word.isStem ? 0 : PART_COST) + (costs[at + word.spelling.length] ?? 0);
      if (cost < best) {
        best = cost;
        chosen[at] = word;
      }
    }
    costs[at] = best;
  }

  const parts: Part[] = [];
  for (let offset = 0; offset < spelling.length;) {
    const word = chosen[offset];
    if (word) parts.push({ word, offset });
    offset += word?.spelling.length ?? 1;
  }
  return parts;
}

const mayShareLabel = (a: Word, b: Word) => !a.language || !b.language || a.language === b.language;

/** Takes apart a German compound ("Magermilchpulver") or words that a photo ran together ("wheypowder"). */
export function splitCompound(spelling: string): Split {
  const parts = spelling.length < SHORTEST_COMPOUND ? [] : bestCover(spelling);
  const isWhole =
    parts.length > 0 &&
    LEAD_IN.test(spelling.slice(0, parts[0]?.offset)) &&
    parts.every(({ word, offset }, at) => {
      const joint = spelling.slice(offset + word.spelling.length, parts[at + 1]?.offset);
      if (!word.warns || word.isStem) return JOINT.test(joint);
      // A short name with an ending, or beside another language's word, is usually chance: "coder", "pota|ble".
      return (
        /^s?\d*$/.test(joint) && (word.spelling.length > 4 || parts.every((other) => mayShareLabel(word, other.word)))
      );
    });
  return { parts, isWhole };
}

/** Whether some known word starts with these letters and goes on. */
export function opensLongerWord(letters: string): boolean {
  const candidates = partsByOpening().get(letters.slice(0, OPENING)) ?? [];
  return candidates.some(({ spelling }) => spelling.length > letters.length && spelling.startsWith(letters));
}
