import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

export const LANGUAGES = ['en', 'vi'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = (typeof LANGUAGES)[number];

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  createdAt: timestampSchema,
  locale: languageSchema,
  tier: z.enum(['free', 'premium']),
  tierExpiresAt: timestampSchema.nullable(),
  disclaimerAcceptedAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const isPremium = ({ tier, tierExpiresAt }: Pick<User, 'tier' | 'tierExpiresAt'>, now = new Date()): boolean =>
  tier === 'premium' && tierExpiresAt !== null && new Date(tierExpiresAt) > now;

export const consentSchema = z.object({
  healthDataGranted: z.boolean(),
  grantedAt: timestampSchema.nullable(),
  /** The last refusal or withdrawal. It stays after a new grant, to tell writes from before it from those after. */
  withdrawnAt: timestampSchema.nullable(),
});
export type Consent = z.infer<typeof consentSchema>;

export const UNANSWERED_CONSENT: Consent = { healthDataGranted: false, grantedAt: null, withdrawnAt: null };

export const isConsentAnswered = (consent: Consent): boolean =>
  consent.grantedAt !== null || consent.withdrawnAt !== null;

export const consentAfter = (consent: Consent, healthDataGranted: boolean, at: string): Consent =>
  healthDataGranted
    ? { ...consent, healthDataGranted, grantedAt: at }
    : { ...consent, healthDataGranted, withdrawnAt: at };
