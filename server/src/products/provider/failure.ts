/** The provider gave no answer that can be trusted. It says nothing about whether a product exists. */
export class ProviderFailure extends Error {
  constructor(
    message: string,
    readonly retryAfterMs: number,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** We did not ask, to stay within the provider's limits. */
export class BudgetSpent extends ProviderFailure {
  constructor(
    retryAfterMs: number,
    /** Set if only this account's share is spent. */
    readonly userId?: string,
  ) {
    super(userId ? "An account's share of the budget is spent" : 'The budget is spent', retryAfterMs);
  }
}

/** The provider told us to slow down. Asking again at once would risk a ban. */
export class RateLimited extends ProviderFailure {}
