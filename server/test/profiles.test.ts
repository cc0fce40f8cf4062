import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addProfile, ok, refusal, useServer } from './support';

const server = useServer();

test('the family is listed in the order it was added, whatever is edited later', async () => {
  const shopper = await server.signIn({ consent: true });
  const first = await addProfile(shopper, { name: ' Đức ', allergies: ['peanut', 'peanut'], isSelf: true });
  const second = await addProfile(shopper, { name: 'An' });
  expect(first).toMatchObject({ name: 'Đức', allergies: ['peanut'], isSelf: true, version: 1 });

  const edited = await ok(shopper.put('/profiles', { ...first, pregnant: true }));
  expect(edited).toMatchObject({ pregnant: true, version: 2 });
  expect((await ok(shopper.get('/profiles'))).profiles).toEqual([edited, second]);
});

test.each([
  [{ name: '  ' }, 'name', 'name_length'],
  [{ name: 'x'.repeat(31) }, 'name', 'name_length'],
  [{ birthYear: 1850 }, 'birthYear', 'birth_year_impossible'],
  [{ birthYear: 2999 }, 'birthYear', 'birth_year_impossible'],
  [{ avoidTerms: ['x'.repeat(61)] }, 'avoidTerms.0', 'term_length'],
])('%j is refused with its cause', async (fields, field, problem) => {
  const shopper = await server.signIn({ consent: true });
  const { status, body } = await shopper.put('/profiles', { name: 'Minh', birthYear: 1990, ...fields });
  expect(status).toBe(400);
  expect(body.fields).toMatchObject([{ field, problem }]);
  expect(body.message).toContain(body.fields[0].message);
});

test('a ninth profile is refused, also among parallel calls, until one is deleted', async () => {
  const shopper = await server.signIn();
  const replies = await Promise.all(
    Array.from({ length: 12 }, () => shopper.put('/profiles', { name: 'Minh', birthYear: 1990 })),
  );
  expect(replies.filter(({ body }) => body.code === 'profile_limit')).toHaveLength(4);

  const { profiles } = await ok(shopper.get('/profiles'));
  expect(profiles).toHaveLength(8);
  await ok(shopper.delete(`/profiles/${profiles[0].id}`));
  await addProfile(shopper);
});

test('a stale edit cannot erase an allergy that another device added', async () => {
  const shopper = await server.signIn({ consent: true });
  const original = await addProfile(shopper);
  const current = await ok(shopper.put('/profiles', { ...original, allergies: ['egg'] }));

  const { status, body } = await shopper.put('/profiles', { ...original, name: 'Minh Anh' });
  expect(status).toBe(409);
  expect(body).toMatchObject({ code: 'profile_changed', current });
  expect(await ok(shopper.put('/profiles', { ...original, allergies: ['egg'] }))).toEqual(current);
});

test('health fields need consent', async () => {
  const shopper = await server.signIn();
  const profile = { name: 'Minh', birthYear: 1990, breastfeeding: true };
  expect(await refusal(shopper.put('/profiles', profile))).toBe('409 consent_required');
});

test('a deleted profile stays deleted', async () => {
  const shopper = await server.signIn();
  const profile = await addProfile(shopper);
  await ok(shopper.delete(`/profiles/${profile.id}`));
  await ok(shopper.delete(`/profiles/${profile.id}`));

  expect(await refusal(shopper.put('/profiles', profile))).toBe('410 deleted');
  expect(await refusal(shopper.delete(`/profiles/${randomUUID()}`))).toBe('404 not_found');
  expect((await ok(shopper.get('/profiles'))).profiles).toEqual([]);
});
