import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { serverAddress } from '../../src/config/serverAddress';
import { createApi, TIMEOUT_MS } from '../../src/services/api';

async function apiAnsweredBy(listener: RequestListener) {
  const server = createServer(listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const address = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return createApi({ serverAddress: () => address }, { token: 'secret', userId: 'user' });
}

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs().unstubAllGlobals();
});

describe('a call', () => {
  it('carries the token and the account, and its reply is checked', async () => {
    const api = await apiAnsweredBy((request, response) => response.end(JSON.stringify(request.headers)));
    const reply = z.object({
      authorization: z.string(),
      'x-account-id': z.string(),
      'content-type': z.never().optional(),
    });
    expect(await api.request({ method: 'POST', path: '/', reply })).toEqual({
      ok: true,
      value: { authorization: 'Bearer secret', 'x-account-id': 'user' },
    });
    expect(await api.request({ path: '/', reply: z.array(z.string()) })).toMatchObject({
      failure: { kind: 'badReply' },
    });
  });

  it('ends after 15 seconds', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const api = await apiAnsweredBy(() => vi.advanceTimersByTime(TIMEOUT_MS));
    expect(await api.request({ path: '/' })).toEqual({ ok: false, failure: { kind: 'timeout' } });
  });

  it('is offline when the connection breaks', async () => {
    const api = await apiAnsweredBy((request) => request.destroy());
    expect(await api.request({ path: '/' })).toEqual({ ok: false, failure: { kind: 'offline' } });
  });
});

it("a phone's server address must be HTTPS outside development", () => {
  const addressOf = (value: string, development: boolean) => () => {
    vi.stubEnv('EXPO_PUBLIC_API_URL', value).stubGlobal('__DEV__', development);
    return serverAddress();
  };
  expect(addressOf('https://localhost', false)()).toBe('https://localhost');
  expect(addressOf('http://localhost', true)()).toBe('http://localhost');
  expect(addressOf('http://localhost', false)).toThrow('https://');
  expect(addressOf('', true)).toThrow('EXPO_PUBLIC_API_URL');
});
