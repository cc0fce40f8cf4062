import { LINK_WORDS } from '../vocabulary';

import type { Match } from './phrases';
import { SEPARATOR, startsLine, type Token } from './tokens';

/**
 * Where a label says that something is absent. A denial that reaches too far hides a real allergen, so it takes the
 * one name beside it, and more only where the sentence is plainly a claim: "Free from milk, egg and soya."
 */
export interface Denials {
  /** A name that starts at one of these tokens is denied. */
  starts: Set<number>;
  /** So is a name that ends just before one of these. */
  ends: Set<number>;
}

export const isDenied = ({ starts, ends }: Denials, { from, to }: Pick<Match, 'from' | 'to'>): boolean =>
  starts.has(from) || ends.has(to);

interface Text {
  tokens: readonly Token[];
  /** The end of the longest name that starts at a token, and the reverse. */
  nameEnds: Map<number, number>;
  nameStarts: Map<number, number>;
}

const LONGEST_LEAD_IN = 6;

const keyAt = ({ tokens }: Text, index: number) => tokens[index]?.key ?? '.';
const isAnd = (key: string) => LINK_WORDS.and.has(key);
const isOr = (key: string) => LINK_WORDS.or.has(key);

function skipFillers(text: Text, index: number): number {
  let next = index;
  while (LINK_WORDS.filler.has(keyAt(text, next))) next += 1;
  return next;
}

/** "This product is free from…" is a claim. "Rice flour free from…" is an ingredient, and another may follow. */
function opensClaim(text: Text, cue: Match): boolean {
  for (let index = cue.from - 1; index >= cue.from - LONGEST_LEAD_IN; index -= 1) {
    const key = keyAt(text, index);
    if (key === '.') return true;
    if (key === SEPARATOR || text.tokens[index]?.word?.isIngredient) break;
  }
  return false;
}

/** "sans gluten", "no milk or egg", "does not contain wheat, milk or sesame" */
function deniedAfter(text: Text, cue: Match): number[] {
  const takesList = cue.subject === 'denyList';
  const isClaim = opensClaim(text, cue);
  const first = skipFillers(text, takesList && keyAt(text, cue.to) === ':' ? cue.to + 1 : cue.to);
  const firstToken = text.tokens[first];
  if (!firstToken || (!takesList && startsLine(firstToken))) return [];

  const names = [first];
  let certain = 1;
  for (let end = text.nameEnds.get(first); end !== undefined;) {
    const afterComma = takesList && keyAt(text, end) === SEPARATOR;
    const link = afterComma ? end + 1 : end;
    const linked = isOr(keyAt(text, link)) || (isAnd(keyAt(text, link)) && isClaim);
    if (!linked && !afterComma) break;

    const start = skipFillers(text, linked ? link + 1 : link);
    end = text.nameEnds.get(start);
    if (end === undefined) break;
    names.push(start);
    // Commas alone may be the ingredient list going on. A claim closes with "or", or with its sentence.
    if ((isClaim && keyAt(text, end) === '.') || isOr(keyAt(text, link))) certain = names.length;
    if (linked && isAnd(keyAt(text, link))) break;
  }
  return names.slice(0, certain);
}

/** "gluten-free", "Wheat, gluten and dairy free." */
function deniedBefore(text: Text, cue: Match): number[] {
  const cueToken = text.tokens[cue.from];
  if (!cueToken || (startsLine(cueToken) && !cueToken.gap.includes('-'))) return [];

  const names = [cue.from];
  let start = text.nameStarts.get(cue.from);
  while (start !== undefined) {
    const link = keyAt(text, start - 1);
    if (link === '.') return keyAt(text, cue.to) === '.' ? names : [cue.from];
    if (!isAnd(link) && !(link === SEPARATOR && names.length > 1)) break;
    names.push(start - 1);
    start = text.nameStarts.get(start - 1);
  }
  return [cue.from];
}

export function denialsOf(tokens: readonly Token[], cues: readonly Match[], names: readonly Match[]): Denials {
  const denials: Denials = { starts: new Set(), ends: new Set() };
  if (!cues.some((cue) => cue.subject.startsWith('deny'))) return denials;

  const text: Text = { tokens, nameEnds: new Map(), nameStarts: new Map() };
  for (const { from, to } of names) {
    if (!text.nameEnds.has(from)) text.nameEnds.set(from, to);
    if (!text.nameStarts.has(to)) text.nameStarts.set(to, from);
  }

  // "We cannot guarantee that it is nut free" denies nothing, up to the end of its sentence.
  let doubtedUntil = 0;
  for (const cue of cues) {
    if (cue.from < doubtedUntil) continue;
    if (cue.subject === 'doubt') {
      for (doubtedUntil = cue.to; keyAt(text, doubtedUntil) !== '.';) doubtedUntil += 1;
    } else if (cue.subject === 'denyPrevious') {
      const negated = keyAt(text, (text.nameStarts.get(cue.from) ?? cue.from) - 1) === 'not';
      if (!negated) for (const end of deniedBefore(text, cue)) denials.ends.add(end);
    } else if (cue.subject === 'denyNext' || cue.subject === 'denyList') {
      for (const start of deniedAfter(text, cue)) denials.starts.add(start);
    }
  }
  return denials;
}
