import { ProviderFailure } from './failure';

/**
 * Waits for the provider for as long as a shopper should, and gives its failure if there is one. The work carries on
 * past the wait, so that the next request finds it done.
 */
export async function waitForProvider(work: Promise<unknown>, waitMs: number): Promise<ProviderFailure | undefined> {
  let timer: NodeJS.Timeout | undefined;
  const late = new Promise<ProviderFailure>((resolve) => {
    timer = setTimeout(() => resolve(new ProviderFailure('The provider is slow', waitMs)), waitMs);
  });
  try {
    return await Promise.race([work.then(() => undefined), late]);
  } catch (error) {
    if (error instanceof ProviderFailure) return error;
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
