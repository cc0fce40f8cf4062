import { z } from 'zod';
import { LIMITS, profileSchema } from '../model';

/** Every refusal that the API can give. The app words the code in the user's language. */
export const API_ERRORS = {
  invalid_input: { status: 400, message: 'The request is not valid.' },
  code_wrong: { status: 400, message: 'That code is not right.' },
  code_expired: { status: 400, message: 'That code has expired or was already used. Ask for a new one.' },
  passkey_rejected: { status: 400, message: 'That passkey could not be verified.' },
  receipt_invalid: { status: 400, message: 'The store did not confirm that receipt.' },
  unknown_member: { status: 400, message: 'A chosen family member does not belong to this account.' },
  unknown_scan: { status: 400, message: 'That scan does not belong to this account.' },
  unauthenticated: { status: 401, message: 'Sign in again.' },
  session_lost: { status: 401, message: 'The server was restored from a backup. Sign in again.' },
  premium_required: { status: 403, message: 'This needs a Premium subscription.' },
  not_found: { status: 404, message: 'Nothing was found there.' },
  product_not_found: { status: 404, message: 'Product not found' },
  profile_limit: { status: 409, message: `An account holds at most ${LIMITS.profiles} profiles.` },
  profile_changed: { status: 409, message: 'This profile was changed on another device.' },
  consent_required: { status: 409, message: 'Health fields need consent to process health data.' },
  consent_changed: { status: 409, message: 'Consent was withdrawn after this change was made.' },
  server_restored: { status: 409, message: 'The server was restored from a backup, and has lost later changes.' },
  receipt_taken: { status: 409, message: 'That receipt belongs to another account.' },
  deleted: { status: 410, message: 'That record has been deleted.' },
  too_large: { status: 413, message: 'The request is too large.' },
  https_required: { status: 426, message: 'This server answers over HTTPS only.' },
  too_many_requests: { status: 429, message: 'Too many requests. Wait, then try again.' },
  too_many_codes: { status: 429, message: 'Too many codes were asked for. Wait, then try again.' },
  too_many_tries: { status: 429, message: 'Too many wrong codes. Ask for a new one.' },
  analysis_limit: { status: 429, message: `A free account has ${LIMITS.freeAnalysesPerDay} AI analyses a day.` },
  internal: { status: 500, message: 'The server failed.' },
  unavailable: { status: 503, message: 'The server is unavailable. Try again shortly.' },
  mail_unavailable: { status: 503, message: 'The code could not be sent. Try again shortly.' },
  provider_unavailable: { status: 503, message: 'The product database cannot be reached. Try again shortly.' },
  store_unavailable: { status: 503, message: 'The store is unavailable.' },
  ai_off: { status: 503, message: 'No AI model is set up on this server.' },
  ai_unavailable: { status: 503, message: 'The AI model did not give a usable answer.' },
} as const;

export type ApiErrorCode = keyof typeof API_ERRORS;

export const errorReplySchema = z.object({
  code: z.enum(Object.keys(API_ERRORS) as [ApiErrorCode]),
  message: z.string(),
  /** With `invalid_input`. `problem` is a `FieldProblem`, where the field has one. */
  fields: z.array(z.object({ field: z.string(), problem: z.string().optional(), message: z.string() })).optional(),
  /** With `profile_changed`: the profile as the server has it. */
  current: profileSchema.optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
