/** Optional headers with which a device makes late and repeated requests harmless. */
export const SYNC_HEADERS = {
  /** The user id whose store the request comes from. Any other signed-in user gets 401. */
  account: 'x-account-id',
  /** The id of one queued change. The server applies it once, and answers a repeat with the record as it now is. */
  change: 'idempotency-key',
  /** `Consent.withdrawnAt` as the device knows it. If it is out of date, a write gets `consent_changed`. */
  withdrawal: 'x-consent-withdrawn-at',
  /** The latest change that the device knows was applied. If the server has lost it, the answer is `server_restored`. */
  lastChange: 'x-last-change-id',
} as const;

/** The value of the `withdrawal` header while consent has never been withdrawn. */
export const NEVER_WITHDRAWN = 'never';
