import { passkeyChallengeSchema, sessionSchema, type Session } from '@scanner/core/api';
import type * as Passkeys from 'react-native-passkeys';
import { valueOrThrow, type Api } from '../api';

type Options<Step extends 'create' | 'get'> = Parameters<(typeof Passkeys)[Step]>[0];

/**
 * The server's challenge and the device's answer to it. Undefined if the user cancels or the device has no passkey
 * to offer: no platform tells those apart, for privacy's sake.
 */
async function answerChallenge(
  api: Api,
  path: string,
  ask: (passkeys: typeof Passkeys, options: unknown) => Promise<object | null>,
) {
  const { challengeId, options } = valueOrThrow(
    await api.request({ method: 'POST', path: `${path}/options`, reply: passkeyChallengeSchema }),
  );
  // Loaded late, because it throws where its native module is missing, as in Expo Go.
  const credential = await import('react-native-passkeys').then((passkeys) => ask(passkeys, options)).catch(() => null);
  return credential ? { challengeId, credential } : undefined;
}

/** False if no passkey was made. */
export async function registerPasskey(api: Api): Promise<boolean> {
  const path = '/auth/passkey/register';
  const body = await answerChallenge(api, path, ({ create }, options) => create(options as Options<'create'>));
  if (body) valueOrThrow(await api.request({ method: 'POST', path, body }));
  return body !== undefined;
}

/** Undefined if no passkey was given. */
export async function sessionFromPasskey(api: Api): Promise<Session | undefined> {
  const path = '/auth/passkey/sign-in';
  const body = await answerChallenge(api, path, ({ get }, options) => get(options as Options<'get'>));
  return body && valueOrThrow(await api.request({ method: 'POST', path, body, reply: sessionSchema }));
}
