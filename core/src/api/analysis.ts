import { z } from 'zod';
import {
  aiFindingSchema,
  categorySchema,
  healthFieldsSchema,
  labelTextSchema,
  languageSchema,
  levelSchema,
  LIMITS,
} from '../model';

/** All that the model learns of a member: no name and no id. */
export const memberFlagsSchema = healthFieldsSchema.partial().extend({ age: z.int().min(0).max(150) });
export type MemberFlags = z.infer<typeof memberFlagsSchema>;

/** `POST /analyse` */
export const analysisRequestSchema = z.object({
  ingredients: labelTextSchema,
  category: categorySchema.default('food'),
  language: languageSchema.default('en'),
  members: z.array(memberFlagsSchema).min(1).max(LIMITS.profiles),
});
export type AnalysisRequest = z.infer<typeof analysisRequestSchema>;

/** One entry for each member of the request, in its order. `raisedLevel` is the worst finding above Suitable. */
export const analysisReplySchema = z.object({
  members: z.array(z.object({ findings: z.array(aiFindingSchema), raisedLevel: levelSchema.optional() })),
});
export type AnalysisReply = z.infer<typeof analysisReplySchema>;
