import { useTranslation } from 'react-i18next';
import { useClient } from '../../data/root';
import { useAttempt } from '../../data/use-attempt';

/** Starting, resolving and reopening need the server now, so that two people never do one repair. */
export function useReportStep(id: string) {
  const { t } = useTranslation();
  const { api, trpc, queryClient } = useClient();
  const attempt = useAttempt(t('reports.page.needsConnection'));

  async function take(step: 'start' | 'resolve' | 'reopen', note?: string): Promise<undefined> {
    const report = await api.reports[step].mutate({ id, note });
    queryClient.setQueryData(trpc.reports.get.queryKey({ id }), report);
  }
  return { take, attempt };
}
