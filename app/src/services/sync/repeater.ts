import type { ApiResult } from '../api';
import type { Clock } from '../store/platform';
import { takeTurns } from '../store/turns';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

export interface Repeater {
  /** Runs the job from its start, after any run that is under way. */
  now(): Promise<ApiResult>;
  /** Runs it shortly, unless the server has asked us to wait. */
  soon(): void;
  stop(): void;
}

interface Timing {
  /** Lets the screen paint first, and gathers a burst of requests into one run. */
  soonMs: number;
  /** The pause after a run that succeeded. Without one, the job waits to be asked. */
  everyMs?: number;
}

/** Runs a background job one run at a time, and tries again with a growing pause while it fails. */
export function createRepeater(job: () => Promise<ApiResult>, clock: Clock, { soonMs, everyMs }: Timing): Repeater {
  const inTurn = takeTurns();
  let queued: Promise<ApiResult> | undefined;
  let cancelTimer: (() => void) | undefined;
  let failures = 0;
  let asked = false;
  let toldToWait = false;
  let stopped = false;

  function runAfter(delayMs: number): void {
    cancelTimer?.();
    // A run that threw has already planned its retry.
    if (!stopped) cancelTimer = clock.after(delayMs, () => void now().catch(() => undefined));
  }

  async function run(): Promise<ApiResult> {
    cancelTimer?.();
    queued = undefined;
    asked = toldToWait = false;
    let result: ApiResult | undefined;
    try {
      return (result = await job());
    } finally {
      planNextRun(result);
    }
  }

  function planNextRun(result: ApiResult | undefined): void {
    if (result?.ok) {
      failures = 0;
      if (everyMs !== undefined && !asked) runAfter(everyMs);
      return;
    }
    const waitSeconds = result?.failure.kind === 'refused' ? result.failure.retryAfterSeconds : undefined;
    asked = false;
    toldToWait = waitSeconds !== undefined;
    const backoffMs = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    runAfter(Math.max(backoffMs, (waitSeconds ?? 0) * 1000));
  }

  const now = () => (queued ??= inTurn(run));

  return {
    now,
    soon() {
      if (asked || toldToWait) return;
      asked = true;
      runAfter(soonMs);
    },
    stop() {
      stopped = true;
      cancelTimer?.();
    },
  };
}
