/** A timer longer than 24 days fires at once, and a sleeping phone stops timers, so a long wait is made of short ones. */
const LONGEST_WAIT_MS = 60_000;

/** Calls `onExpired` once the time has passed. Returns a function that stops the watch. */
export function watchExpiry(expiresAt: string | null, onExpired: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function check(): void {
    const remainingMs = Date.parse(expiresAt ?? '') - Date.now();
    if (remainingMs > 0) timer = setTimeout(check, Math.min(remainingMs, LONGEST_WAIT_MS));
    else onExpired();
  }

  if (expiresAt !== null) check();
  return () => clearTimeout(timer);
}
