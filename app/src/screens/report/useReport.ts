import { monthlyReportSchema, type MonthlyReport } from '@scanner/core/api';
import { useQuery } from '@tanstack/react-query';
import { useAccount, useFamily, useOnline } from '../../hooks/data';
import { useLanguage } from '../../i18n';
import type { Topic } from '../../services/account';
import { valueOrThrow } from '../../services/api';
import { useSession } from '../../stores/session';
import { mayTryAgain } from '../result/ai/mayTryAgain';

export type ReportState =
  | { status: 'loading' }
  | { status: 'offline' }
  | { status: 'failed'; error: Error; retry: () => unknown }
  | { status: 'loaded'; report: MonthlyReport; awaitsAdvice: boolean };

const TOPICS: Topic[] = ['journal', 'products'];

/** Fetches the figures first and the AI's advice after them, so that a slow model holds nothing up. */
export function useReport(month: string): ReportState {
  const { api, sync } = useAccount();
  const family = useFamily();
  const online = useOnline();
  const language = useLanguage();
  const hasAi = useSession(({ serverInfo }) => serverInfo?.ai !== 'off');

  async function fetchReport(askModel: boolean) {
    const query = { language, askModel: String(askModel) };
    return valueOrThrow(await api.request({ path: `/reports/${month}`, query, reply: monthlyReportSchema }));
  }

  const figures = useQuery({
    queryKey: ['report', month, language, family],
    async queryFn() {
      // The server works the report out, so it must first have what was changed here.
      valueOrThrow(await sync.now());
      return fetchReport(false);
    },
    meta: { topics: TOPICS },
    enabled: ({ state }) => online && mayTryAgain(state),
    gcTime: 0,
  });

  const advised = useQuery({
    queryKey: ['advice', language, figures.data],
    queryFn: () => fetchReport(true),
    enabled: hasAi && figures.data?.status === 'ready' && figures.data.advice.source !== 'ai',
    gcTime: 0,
  });

  const { data, error, isFetching, refetch } = figures;
  if (data && !error) return { status: 'loaded', report: advised.data ?? data, awaitsAdvice: advised.isFetching };
  if (!online) return { status: 'offline' };
  return error && !isFetching ? { status: 'failed', error, retry: refetch } : { status: 'loading' };
}
