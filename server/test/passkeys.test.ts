import { expect, test } from 'vitest';
import { createAuthenticator, ok, refusal, useServer } from './support';

const SITE = 'https://scanner.example.com';
const FINGERPRINT = Array(32).fill('AB').join(':');
const server = useServer({
  PUBLIC_URL: SITE,
  IOS_APP_ID: 'TEAM123456.com.example.scanner',
  ANDROID_PACKAGE: 'com.example.scanner',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
});

async function registered() {
  const shopper = await server.signIn();
  const authenticator = createAuthenticator();
  const challenge = await ok(shopper.post('/auth/passkey/register/options'));
  await ok(shopper.post('/auth/passkey/register', authenticator.register(challenge, SITE)));
  return { shopper, authenticator };
}
const newChallenge = () => ok(server.anonymous.post('/auth/passkey/sign-in/options'));
const signIn = (answer: object) => server.anonymous.post('/auth/passkey/sign-in', answer);

test.each([SITE, `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`])(
  'a registered passkey signs its owner in from %s, once for each challenge',
  async (origin) => {
    const { shopper, authenticator } = await registered();
    const challenge = await newChallenge();
    const { token } = await ok(signIn(authenticator.signIn(challenge, origin)));

    const { user } = await ok(server.anonymous.get('/me', { authorization: `Bearer ${token}` }));
    expect(user.id).toBe(shopper.userId);
    expect(await refusal(signIn(authenticator.signIn(challenge, origin)))).toBe('400 passkey_rejected');
  },
);

test('another site, an unknown passkey, a wrong signature and an empty answer are rejected', async () => {
  const { authenticator } = await registered();
  const mixedUp = authenticator.signIn(await newChallenge(), SITE);
  const stranger = createAuthenticator().signIn(await newChallenge(), SITE);
  Object.assign(mixedUp.credential.response, { signature: (stranger.credential.response as any).signature });

  for (const answer of [
    authenticator.signIn(await newChallenge(), 'https://other.example.com'),
    stranger,
    mixedUp,
    { challengeId: (await newChallenge()).challengeId, credential: { id: mixedUp.credential.id } },
  ]) {
    expect(await refusal(signIn(answer))).toBe('400 passkey_rejected');
  }
});

test("a passkey serves one account, and one account's challenge serves no other", async () => {
  const { shopper, authenticator } = await registered();
  const other = await server.signIn();
  const forOwner = await ok(shopper.post('/auth/passkey/register/options'));
  const forOther = await ok(other.post('/auth/passkey/register/options'));
  expect(forOwner.options.excludeCredentials).toHaveLength(1);

  for (const answer of [createAuthenticator().register(forOwner, SITE), authenticator.register(forOther, SITE)]) {
    expect(await refusal(other.post('/auth/passkey/register', answer))).toBe('400 passkey_rejected');
  }
});

test("a deleted account's passkey no longer signs in", async () => {
  const { shopper, authenticator } = await registered();
  await ok(shopper.delete('/me'));
  expect(await refusal(signIn(authenticator.signIn(await newChallenge(), SITE)))).toBe('400 passkey_rejected');
});

test('the association files come from the settings', async () => {
  expect(await ok(server.anonymous.get('/.well-known/apple-app-site-association'))).toEqual({
    webcredentials: { apps: ['TEAM123456.com.example.scanner'] },
  });
  expect(await ok(server.anonymous.get('/.well-known/assetlinks.json'))).toMatchObject([
    { target: { package_name: 'com.example.scanner', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
