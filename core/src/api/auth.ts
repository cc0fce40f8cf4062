import { z } from 'zod';
import { idSchema, languageSchema, problem, timestampSchema, userSchema } from '../model';

const emailSchema = z
  .string(problem('email_invalid'))
  .trim()
  .toLowerCase()
  .max(254, problem('email_invalid'))
  .regex(z.regexes.html5Email, problem('email_invalid'));

const signInCodeSchema = z
  .string(problem('code_format'))
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, problem('code_format'));

/** `POST /auth/email-code`, answered with 204. */
export const emailCodeRequestSchema = z.object({ email: emailSchema, locale: languageSchema.default('en') });

/** `POST /auth/verify`. The first sign-in makes the account. `DELETE /auth/session` signs out. */
export const verifyRequestSchema = emailCodeRequestSchema.extend({
  code: signInCodeSchema,
  disclaimerAcceptedAt: timestampSchema.optional(),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** `POST /auth/passkey/{register,sign-in}/options`. `options` is WebAuthn's own JSON. */
export const passkeyChallengeSchema = z.object({ challengeId: idSchema, options: z.looseObject({}) });
export type PasskeyChallenge = z.infer<typeof passkeyChallengeSchema>;

/** `POST /auth/passkey/register` (signed in; 204) and `POST /auth/passkey/sign-in` (gives a session). */
export const passkeyAnswerSchema = z.object({
  challengeId: idSchema,
  credential: z.looseObject({ id: z.string().regex(/^[\w-]{1,1400}$/) }),
});
