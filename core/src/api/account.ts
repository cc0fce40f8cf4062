import { z } from 'zod';
import { consentSchema, languageSchema, timestampSchema, userSchema } from '../model';
import { revisionSchema } from './paging';

/** `GET /me`. While `revision` is what a device last saw, it has nothing to fetch. */
export const accountSchema = z.object({
  user: userSchema,
  consent: consentSchema,
  revision: revisionSchema,
  /** The id of the write that took `revision`, to send back as `SYNC_HEADERS.lastChange`. */
  lastChangeId: z.string().optional(),
});

/** `PATCH /me`, answered with the user. */
export const userEditSchema = z.object({ locale: languageSchema });

/** `PUT /consent`, answered with the consent. `at` is when the user chose, which may have been offline. */
export const consentChoiceSchema = z.object({ healthDataGranted: z.boolean(), at: timestampSchema.optional() });
