import type { QueryState } from '@tanstack/react-query';

const AUTOMATIC_TRIES = 3;

/**
 * Whether a call may start by itself when the connection returns. If a proxy drops this one call, each try marks the
 * app offline and the next sync marks it online, so the tries would never end.
 */
export const mayTryAgain = ({ status, errorUpdateCount }: QueryState): boolean =>
  status !== 'error' || errorUpdateCount < AUTOMATIC_TRIES;
