import { errorReplySchema, SYNC_HEADERS, type ApiErrorCode } from '@scanner/core/api';
import axios, { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { refusalCode, type ApiResult } from './result';

export const TIMEOUT_MS = 15_000;

export interface ApiRequest<Reply = void> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
  /** What the reply must look like. Leave it out for a call that is answered with 204. */
  reply?: z.ZodType<Reply>;
}

export interface Api {
  /** Never rejects: every way that a call can fail is an `ApiFailure`. */
  request<Reply = void>(request: ApiRequest<Reply>): Promise<ApiResult<Reply>>;
}

export interface Connection {
  serverAddress(): string;
  /** Replaces the network in tests. */
  adapter?: AxiosAdapter;
}

export interface Caller {
  token: string;
  userId: string;
  lastChangeId?(): string | undefined;
  onReachable?(reachable: boolean): void;
  onUnauthenticated?(code?: ApiErrorCode): void;
}

function resultOf<Reply>({ status, data, headers }: AxiosResponse, reply?: z.ZodType<Reply>): ApiResult<Reply> {
  if (status >= 400) {
    const refusal = errorReplySchema.safeParse(data).data;
    const retryAfterSeconds = Number(headers['retry-after']) || undefined;
    if (refusal) return { ok: false, failure: { ...refusal, kind: 'refused', status, retryAfterSeconds } };
  } else if (reply) {
    const parsed = reply.safeParse(data);
    if (parsed.success) return { ok: true, value: parsed.data };
  } else if (status === 204) {
    return { ok: true, value: undefined as Reply };
  }
  return { ok: false, failure: { kind: 'badReply', status } };
}

/** A client for our server. Without a caller it is signed out. */
export function createApi(connection: Connection, caller?: Caller): Api {
  const http = axios.create({
    baseURL: connection.serverAddress(),
    allowAbsoluteUrls: false,
    adapter: connection.adapter,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
    headers: caller && { authorization: `Bearer ${caller.token}`, [SYNC_HEADERS.account]: caller.userId },
  });

  return {
    async request({ method = 'GET', path, query, body, headers, reply }) {
      let response: AxiosResponse;
      try {
        // Left alone, axios labels an empty POST as a form, which the server refuses.
        const contentType = body === undefined ? false : 'application/json';
        response = await http.request({
          method,
          url: path,
          params: query,
          data: body,
          headers: { [SYNC_HEADERS.lastChange]: caller?.lastChangeId?.(), ...headers, 'content-type': contentType },
        });
      } catch (error) {
        caller?.onReachable?.(false);
        const timedOut = error instanceof AxiosError && error.code === AxiosError.ETIMEDOUT;
        return { ok: false, failure: { kind: timedOut ? 'timeout' : 'offline' } };
      }
      caller?.onReachable?.(true);
      const result = resultOf(response, reply);
      if (!result.ok && response.status === 401) caller?.onUnauthenticated?.(refusalCode(result.failure));
      return result;
    },
  };
}
