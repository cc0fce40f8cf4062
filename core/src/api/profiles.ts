import { z } from 'zod';
import { healthFieldsSchema, idSchema, profileFieldsSchema, profileSchema } from '../model';

const { allergies, conditions, avoidTerms } = healthFieldsSchema.shape;

/**
 * `PUT /profiles` stores one whole profile and answers with it. `version` is the one that the edit was made on.
 * `DELETE /profiles/{id}` removes it.
 */
export const profileWriteSchema = profileFieldsSchema.extend({
  id: idSchema.optional(),
  version: profileSchema.shape.version.default(0),
  allergies: allergies.default([]),
  conditions: conditions.default([]),
  avoidTerms: avoidTerms.default([]),
  pregnant: z.boolean().default(false),
  breastfeeding: z.boolean().default(false),
  isSelf: z.boolean().default(false),
});
export type ProfileWrite = z.infer<typeof profileWriteSchema>;

/** `GET /profiles`: the whole family, in the order that they were added. */
export const profileListSchema = z.object({ profiles: z.array(profileSchema) });
