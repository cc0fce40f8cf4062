import type { z } from 'zod';
import { ProviderFailure, RateLimited } from './failure';

export const SHORT_WAIT_MS = 5_000;
const RATE_LIMIT_WAIT_MS = 60_000;
const LONGEST_REPLY_BYTES = 4 * 1024 * 1024;

async function readText({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let length = 0;
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    length += chunk.length;
    if (length > LONGEST_REPLY_BYTES) throw new ProviderFailure('The reply is too large', SHORT_WAIT_MS);
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** One request. Anything but JSON of the expected shape, with a 200 or the provider's own 404, throws. */
export async function requestJson<T>(url: string, schema: z.ZodType<T>, init: RequestInit): Promise<T> {
  // A redirect leads to a sister database or a login page, and this server talks to neither.
  const response = await fetch(url, { ...init, redirect: 'manual' });
  if (response.status === 200 || response.status === 404) return schema.parse(JSON.parse(await readText(response)));

  await response.body?.cancel();
  const message = `The provider answered ${response.status}`;
  throw response.status === 429
    ? new RateLimited(message, RATE_LIMIT_WAIT_MS)
    : new ProviderFailure(message, SHORT_WAIT_MS);
}
