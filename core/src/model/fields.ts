import { z } from 'zod';
import { LIMITS } from './limits';
import { problem, type FieldProblem } from './problems';

export const idSchema = z.uuid();

/** Always stored in UTC with milliseconds, so that times compare as text. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .overwrite((time) => {
    const date = new Date(time);
    return Number.isNaN(date.getTime()) ? time : date.toISOString();
  })
  // An offset can push the last day of 9999 into a year that ISO text cannot sort.
  .refine((time) => /^\d{4}-/.test(time));

export const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, problem('month_format'));

export const memberIdsSchema = z
  .array(idSchema)
  .min(1, problem('members_required'))
  // Deleted members stay on old records, so a list can outgrow the family.
  .max(LIMITS.profiles * 4)
  .overwrite((ids) => [...new Set(ids)]);

/** Typed text, composed first so that a Vietnamese letter counts as one character on every keyboard. */
export const typedText = (maxLength: number, tooLong: FieldProblem) =>
  z.string(problem(tooLong)).normalize('NFC').trim().max(maxLength, problem(tooLong));

const FURTHEST_AHEAD_OF_UTC_MS = 14 * 60 * 60 * 1000;

/** Today's date where it is latest on Earth. The server cannot know a shopper's time zone, so it allows this much. */
export const latestCalendarDay = (now = new Date()): string =>
  new Date(now.getTime() + FURTHEST_AHEAD_OF_UTC_MS).toISOString().slice(0, 10);
