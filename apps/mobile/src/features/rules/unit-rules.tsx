import type { WorkRule } from '@fleet/domain/work-rule';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTRPC } from '../../data/root';
import { useFormat } from '../../i18n/format';
import { QueryView } from '../../parts/query-view';
import { taskIcons } from '../../parts/work/looks';
import { Badge } from '../../ui/badge';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { recountEveryMs } from './rule-preview';
import { RuleSheet } from './rule-sheet';
import { SelfClosedPanel } from './self-closed-panel';

export function UnitRules({ unitId }: { unitId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useQuery(
    useTRPC().rules.list.queryOptions({ unitId }, { refetchInterval: recountEveryMs }),
  );
  const [edited, edit] = useState<WorkRule>();

  return (
    <QueryView query={query}>
      {(rules) => (
        <>
          <Text tone="inkMuted">{t('rules.intro')}</Text>
          <Panel flush>
            {rules.map(({ matchCount: count, ...rule }) => (
              <Row
                key={rule.type}
                icon={taskIcons[rule.type]}
                title={t(`rules.name.${rule.type}`)}
                subtitle={t(`rules.does.${rule.type}`, { count: rule.threshold ?? 0 })}
                trailing={
                  <Badge
                    tone={rule.enabled ? 'good' : 'neutral'}
                    label={t(rule.enabled ? 'rules.on' : 'rules.off')}
                  />
                }
                onPress={() => edit(rule)}
              >
                <Text variant="label" tone={count ? 'accent' : 'inkMuted'}>
                  {t('rules.matches', { count, total: format.number(count) })}
                </Text>
              </Row>
            ))}
          </Panel>
          <SelfClosedPanel unitId={unitId} />
          {edited && <RuleSheet rule={edited} onClose={() => edit(undefined)} />}
        </>
      )}
    </QueryView>
  );
}
