import { worstFirst, type Level, type Profile } from '../model';
import { plainText } from '../text';
import { mostPressingFirst } from './reason';
import type { Assessment, Reason } from './types';

export interface FlaggedIngredient extends Reason {
  members: Profile[];
}

/** Each reason once, worst first, with the members that it concerns. */
export function flaggedIngredients({ verdicts }: Assessment): FlaggedIngredient[] {
  const flagged = new Map<string, FlaggedIngredient>();
  for (const { member, reasons } of verdicts) {
    for (const reason of reasons) {
      const key = `${reason.rule} ${reason.subject}`;
      const held = flagged.get(key);
      if (held) held.members.push(member);
      else flagged.set(key, { ...reason, members: [member] });
    }
  }
  return [...flagged.values()].sort(mostPressingFirst);
}

/** A stretch of a stored text to show in a level's colour. */
export interface Mark {
  start: number;
  end: number;
  level: Level;
}

export interface Segment {
  text: string;
  level?: Level;
}

/** A stored ingredient list, cleaned of markup and cut where its marks begin and end. The worse mark wins. */
export function markedText(stored: string, marks: readonly Mark[]): Segment[] {
  const levels = new Array<Level | undefined>(stored.length).fill(undefined);
  for (const { start, end, level } of [...marks].sort(worstFirst).reverse()) levels.fill(level, start, end);

  const plain = plainText(stored);
  const segments: Segment[] = [];
  for (let index = 0; index < plain.text.length; index += 1) {
    const level = levels[plain.storedStart(index)];
    const last = segments.at(-1);
    const text = plain.text.charAt(index);
    if (last && last.level === level) last.text += text;
    else segments.push(level ? { text, level } : { text });
  }
  return segments;
}
