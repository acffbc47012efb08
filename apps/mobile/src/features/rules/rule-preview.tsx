import type { WorkRule } from '@fleet/domain/work-rule';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../data/connection';
import { useTRPC } from '../../data/root';
import { useFormat } from '../../i18n/format';
import { taskIcons } from '../../parts/work/looks';
import { Banner } from '../../ui/banner';

/** Telemetry changes the counts, and it is not announced. */
export const recountEveryMs = 10_000;

export function RulePreview({ rule }: { rule: WorkRule }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, isError } = useQuery(
    useTRPC().rules.preview.queryOptions(rule, {
      placeholderData: keepPreviousData,
      refetchInterval: recountEveryMs,
      gcTime: 0,
      meta: { passing: true },
    }),
  );
  if (useIsOffline() || isError) return <Banner tone="caution" message={t('rules.cannotCount')} />;
  if (!data) return <Banner tone="neutral" message={t('rules.counting')} />;

  const counted = (count: number) => ({ count, total: format.number(count) });
  return (
    <Banner
      icon={taskIcons[rule.type]}
      title={t('rules.matches', counted(data.matchCount))}
      message={t('rules.makes', counted(rule.enabled ? data.newCount : 0))}
    />
  );
}
