import { afterEach, describe, expect, test, vi } from 'vitest';
import { deleteExpiredRows } from '../src/database/expiry';
import { clientOf, ok, refusal, serverForTest, startMailServer, storedRows, storedText, useServer } from './support';

const email = 'lan@example.com';
const bearer = (token: string) => ({ authorization: `Bearer ${token}` });
const wrong = (code: string) => (code === '111111' ? '222222' : '111111');
const skipMinutes = (minutes: number) => vi.setSystemTime(Date.now() + minutes * 60_000);

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe('with a mail server', () => {
  async function setUp() {
    const mail = await startMailServer();
    const server = await serverForTest({ APP_MODE: 'local', LOG_LEVEL: 'silent', ...mail.env });
    const ask = (body = {}) => server.anonymous.post('/auth/email-code', { email, ...body });
    const verify = (code: string, body = {}) => server.anonymous.post('/auth/verify', { email, code, ...body });
    const newCode = () => ok(ask()).then(mail.lastCode);
    return { mail, server, ask, verify, newCode };
  }

  test('a mailed code makes the account, works once, and is stored nowhere with its token', async () => {
    const { mail, server, ask, verify } = await setUp();
    await ok(ask({ email: ' Lan@Example.com ', locale: 'vi' }));
    expect(mail.messages).toMatchObject([{ to: [email], headers: expect.stringContaining('=?UTF-8?') }]);
    const code = mail.lastCode();
    expect(Object.values((await storedRows(server.context)).sign_in_codes[0])).not.toContain(code);

    const disclaimerAcceptedAt = '2026-03-14T09:00:00.000Z';
    const typed = `${code.slice(0, 3)} ${code.slice(3)}`;
    const { token, user } = await ok(verify(typed, { locale: 'vi', disclaimerAcceptedAt }));
    expect(user).toMatchObject({ email, locale: 'vi', tier: 'free', disclaimerAcceptedAt });
    expect((await ok(server.anonymous.get('/me', bearer(token)))).user).toEqual(user);
    expect(await storedText(server.context)).not.toContain(token);
    expect(await refusal(verify(code))).toBe('400 code_expired');
  });

  test('two devices share an account, and signing out ends one session alone', async () => {
    const { server, verify, newCode } = await setUp();
    const phone = await ok(verify(await newCode()));
    const tablet = await ok(verify(await newCode()));
    expect(tablet.user).toEqual(phone.user);

    await ok(server.anonymous.delete('/auth/session', bearer(phone.token)));
    expect(await refusal(server.anonymous.get('/me', bearer(phone.token)))).toBe('401 unauthenticated');
    await ok(server.anonymous.get('/me', bearer(tablet.token)));

    skipMinutes(366 * 24 * 60);
    expect(await refusal(server.anonymous.get('/me', bearer(tablet.token)))).toBe('401 unauthenticated');
  });

  test('a code expires after ten minutes, and is swept away later', async () => {
    const { server, verify, newCode } = await setUp();
    const code = await newCode();
    skipMinutes(11);
    expect(await refusal(verify(code))).toBe('400 code_expired');

    skipMinutes(24 * 60);
    await deleteExpiredRows(server.context.db);
    expect(JSON.stringify(await storedRows(server.context))).not.toContain(email);
  });

  test('a code takes five tries, however many arrive at once', async () => {
    const { verify, newCode } = await setUp();
    const code = await newCode();
    const answers = await Promise.all(Array.from({ length: 12 }, () => refusal(verify(wrong(code)))));
    expect(answers.filter((answer) => answer === '400 code_wrong')).toHaveLength(5);
    expect(await refusal(verify(code))).toBe('429 too_many_tries');
    await ok(verify(await newCode()));
  });

  test('parallel uses of the right code give one session', async () => {
    const { verify, newCode } = await setUp();
    const code = await newCode();
    const replies = await Promise.all([verify(code), verify(code), verify(code)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('an address gets five codes an hour, from all servers together', async () => {
    const { mail, server, ask } = await setUp();
    const second = await serverForTest(server.env);
    const replies = await Promise.all(
      [server, second].flatMap(({ anonymous }) =>
        [1, 2, 3, 4].map(() => anonymous.post('/auth/email-code', { email })),
      ),
    );
    const refused = replies.filter(({ body }) => body.code === 'too_many_codes');
    expect(mail.messages).toHaveLength(5);
    expect(refused).toHaveLength(3);
    expect(Number(refused[0].headers['retry-after'])).toBeGreaterThan(3500);

    await ok(ask({ email: 'other@example.com' }));
    skipMinutes(61);
    await ok(ask());
  });

  test('mail that fails is reported, costs no send, and leaves the earlier code working', async () => {
    const { mail, ask, verify, newCode } = await setUp();
    const code = await newCode();
    mail.isRefusing = true;
    for (let attempt = 0; attempt < 6; attempt += 1) expect(await refusal(ask())).toBe('503 mail_unavailable');
    await ok(verify(code));
  });
});

test('with no mail server the code is printed in the terminal, and the app is told so', async () => {
  const { anonymous } = await serverForTest({ APP_MODE: 'local' });
  const print = vi.spyOn(console, 'log').mockImplementation(() => {});
  await ok(anonymous.post('/auth/email-code', { email }));

  await ok(anonymous.post('/auth/verify', { email, code: print.mock.calls[0][0].slice(-6) }));
  expect(await ok(anonymous.get('/server-info'))).toMatchObject({ codeDelivery: 'terminal', ai: 'off' });
});

describe('in demo mode', () => {
  const server = useServer();
  const verify = (body: object) => server.anonymous.post('/auth/verify', { email, code: '000000', ...body });

  test("000000 gives the address's fixed token", async () => {
    const { token } = await ok(verify({}));
    expect((await ok(verify({}))).token).toBe(token);
    expect((await ok(verify({ email: 'other@example.com' }))).token).not.toBe(token);
    expect(await refusal(verify({ code: '123456' }))).toBe('400 code_wrong');
  });

  test('neither the code nor the token works in another mode on the same database', async () => {
    const { token } = await ok(verify({}));
    const local = await serverForTest({ ...server.env, APP_MODE: 'local' });
    expect(await refusal(clientOf(local.app, bearer(token)).get('/me'))).toBe('401 unauthenticated');
    expect(await refusal(local.anonymous.post('/auth/verify', { email, code: '000000' }))).toBe('400 code_expired');
  });

  test.each([
    [{ email: 'lan@' }, 'email_invalid'],
    [{ email: 'lan@example.com\r\nBcc: other@example.com' }, 'email_invalid'],
    [{ code: '00000' }, 'code_format'],
  ])('%j names its cause', async (body, problem) => {
    expect((await verify(body)).body.fields).toMatchObject([{ problem }]);
  });
});
