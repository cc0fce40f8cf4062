import { z } from 'zod';
import { languageSchema, levelSchema, monthSchema } from '../model';

const countSchema = z.int().nonnegative();
const levelCountsSchema = z.record(levelSchema, countSchema);

/** `GET /reports/{month}` */
export const reportParamsSchema = z.object({ month: monthSchema });

export const reportQuerySchema = z.object({
  /** Of the AI's advice. By default the account's. */
  language: languageSchema.optional(),
  /** With `false` the figures come at once, and with the AI's advice only if that is already written. */
  askModel: z.stringbool().default(true),
});

/** The rules that hold for everyone, so that what they flag says nothing of the family's health. */
export const CONCERNS = ['high_sugar', 'high_salt', 'limited_additive'] as const;

const concernSchema = z.object({
  kind: z.enum(CONCERNS),
  items: countSchema,
  /** The database's name for the product that makes up most of those items. */
  mostBought: z.string().optional(),
});
export type Concern = z.infer<typeof concernSchema>;

/** Monday to Sunday, cut at the month's ends. The days are days of the month. */
const weekSchema = z.object({ firstDay: z.int(), lastDay: z.int(), levelCounts: levelCountsSchema });
export type Week = z.infer<typeof weekSchema>;

/** A purchase is one journal entry. Every other count is of items, so it is weighted by quantity. */
const monthFiguresSchema = z.object({
  status: z.literal('ready'),
  month: monthSchema,
  purchases: countSchema,
  /** Purchases of a product that is not identified. They have no level, so they are in no other figure. */
  unratedPurchases: countSchema,
  score: z.int().min(0).max(100),
  levelCounts: levelCountsSchema,
  weeks: z.array(weekSchema),
  /** Most items first. */
  concerns: z.array(concernSchema),
  /** False without consent: only age and category rules applied. */
  healthChecked: z.boolean(),
});
export type MonthFigures = z.infer<typeof monthFiguresSchema>;

const unscoredMonthSchema = z.object({
  /** `no_levels`: there are enough purchases, but no profiles, or none of the products is identified. */
  status: z.enum(['not_enough_purchases', 'no_levels']),
  month: monthSchema,
  purchases: countSchema,
});
export type UnscoredMonth = z.infer<typeof unscoredMonthSchema>;

/** One piece of advice, as data that the app words. */
const tipSchema = concernSchema.extend({ kind: z.enum([...CONCERNS, ...levelSchema.options]) });
export type Tip = z.infer<typeof tipSchema>;

const adviceSchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('ai'), text: z.string() }),
  z.object({ source: z.literal('figures'), tips: z.array(tipSchema) }),
]);
export type Advice = z.infer<typeof adviceSchema>;

export const monthlyReportSchema = z.discriminatedUnion('status', [
  monthFiguresSchema.extend({ advice: adviceSchema }),
  unscoredMonthSchema,
]);
export type MonthlyReport = z.infer<typeof monthlyReportSchema>;
