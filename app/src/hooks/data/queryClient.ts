import { QueryClient, type Query } from '@tanstack/react-query';
import type { Topic } from '../../services/account';
import { sessionStore } from '../../stores/session';

// Calls report being offline themselves, and the store works without a network, so nothing is ever paused.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

/** Any cached answer may reveal health data, or have been worked out from it. */
function forgetAnswers(): void {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  queryClient.getMutationCache().clear();
  void queryClient.resetQueries();
}

function follow(topics: ReadonlySet<Topic>): void {
  if (topics.has('consent')) {
    // Screens render with the new family first. Reset sooner, their queries would ask again with the old one.
    setTimeout(forgetAnswers);
    return;
  }
  const predicate = (query: Query) => (query.meta?.topics as Topic[] | undefined)?.some((t) => topics.has(t)) ?? false;
  // Invalidating alone would let a first read that began before the change stand as fresh.
  void queryClient.cancelQueries({ predicate }).then(() => queryClient.invalidateQueries({ predicate }));
}

sessionStore.subscribe(({ account, status }, before) => {
  if (account !== before.account) account?.subscribe(follow);
  if (account !== before.account || (before.status === 'ready' && status !== 'ready')) queryClient.clear();
});
