import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useTRPC } from '../../data/root';
import { dotted } from '../../i18n/dotted';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import { taskName } from '../../parts/work/looks';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

export function SelfClosedPanel({ unitId }: { unitId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const now = useNow();
  const { data: tasks } = useQuery(
    useTRPC().rules.selfClosed.queryOptions({ unitId }, { meta: { topics: ['tasks'] } }),
  );
  if (!tasks) return null;

  return (
    <Panel title={t('rules.selfClosed.title')} flush={tasks.length > 0}>
      {tasks.length === 0 && <Text tone="inkMuted">{t('rules.selfClosed.none')}</Text>}
      {tasks.map((task) => (
        <Row
          key={task.id}
          title={taskName(t, task)}
          subtitle={dotted(t(`rules.reason.${task.reason}`), format.ago(task.closedAt, now))}
          onPress={() => router.push(`/vehicles/${task.vehicleId}`)}
        />
      ))}
    </Panel>
  );
}
