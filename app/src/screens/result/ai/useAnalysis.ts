import { useIsFocused } from '@react-navigation/native';
import { ingredientsOf, textFingerprint, type KnownProduct } from '@scanner/core/model';
import type { Assessment } from '@scanner/core/verdict';
import { useQuery } from '@tanstack/react-query';
import { useAccount, useConsent, useOnline } from '../../../hooks/data';
import { useLanguage } from '../../../i18n';
import { ApiError, refusalCode } from '../../../services/api';
import { useSession } from '../../../stores/session';
import { analyse } from './analyse';
import { mayTryAgain } from './mayTryAgain';
import { membersToAnalyse } from './memberAnalyses';

export type AnalysisState =
  | { status: 'offline' | 'off' | 'limit' | 'noIngredients' | 'asking' | 'done' }
  | { status: 'failed'; error: Error; retry: () => unknown };

function stateAfter(error: Error, retry: () => unknown): AnalysisState {
  const code = error instanceof ApiError && refusalCode(error.failure);
  if (code === 'ai_off') return { status: 'off' };
  return code === 'analysis_limit' ? { status: 'limit' } : { status: 'failed', error, retry };
}

/** Gets the AI's findings in the background. They come back through the store, as part of the product. */
export function useAnalysis(product: KnownProduct, assessment: Assessment): AnalysisState {
  const account = useAccount();
  const consent = useConsent();
  const language = useLanguage();
  const online = useOnline();
  // A Result that lies under another screen must not use up the day's analyses.
  const isFocused = useIsFocused();
  const isOff = useSession(({ serverInfo }) => serverInfo?.ai === 'off');
  const hasIngredients = ingredientsOf(product).trim() !== '';
  const members = membersToAnalyse(product, assessment);
  const isWanted = isFocused && !isOff && hasIngredients && members.length > 0;

  const { error, isFetching, refetch } = useQuery({
    queryKey: ['analysis', product.productKey, textFingerprint(product), members, consent],
    queryFn: () => analyse(account, { product, members, consent, language }).then(() => null),
    enabled: ({ state }) => online && isWanted && mayTryAgain(state),
    gcTime: 0,
  });

  if (!online) return { status: 'offline' };
  if (!hasIngredients) return { status: 'noIngredients' };
  if (members.length === 0) return { status: 'done' };
  if (isOff) return { status: 'off' };
  return error && !isFetching ? stateAfter(error, refetch) : { status: 'asking' };
}
