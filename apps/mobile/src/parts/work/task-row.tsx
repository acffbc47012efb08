import { swapState } from '@fleet/domain/swap';
import { isOpen, isOverdue, nextStep, type Task, type TaskStatus } from '@fleet/domain/task';
import { useTranslation } from 'react-i18next';
import { useVehicle } from '../../data/fleet';
import { useMe } from '../../data/me';
import { useDistanceTo } from '../../data/use-distance-to';
import { dotted } from '../../i18n/dotted';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import { Badge } from '../../ui/badge';
import { IconTile } from '../../ui/icon-tile';
import { Row } from '../../ui/row';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space, useTheme, type Tone } from '../../ui/theme';
import { SwapBadge } from '../swap-row';
import { DueBadge } from './due-badge';
import { taskIcons, taskName } from './looks';
import { StepButton } from './step-button';

interface Props {
  task: Task;
  /** Comes before the assignee on the second line. */
  detail?: string;
  onPress?: () => void;
}

export function TaskRow({ task, detail, onPress }: Props) {
  const { t } = useTranslation();
  const myId = useMe().id;
  const format = useFormat();
  const step = nextStep(task, myId);
  const batteryPct =
    useVehicle(task.type === 'charge' ? task.vehicleId : undefined)?.batteryPct ?? null;
  const battery = batteryPct !== null && format.percent(batteryPct);
  const metres = useDistanceTo(task.vehicleId);
  const distance = isOpen(task) && metres !== undefined && format.distance(metres);
  const assignee = task.assigneeId !== myId && (task.assigneeName ?? t('tasks.assignee.none'));
  return (
    <Row
      title={taskName(t, task)}
      subtitle={dotted(battery, distance, detail, assignee)}
      leading={<TaskMark task={task} />}
      action={step && <StepButton task={task} step={step} />}
      onPress={onPress}
    >
      {task.note ? (
        <Text variant="small" numberOfLines={onPress ? 1 : undefined}>
          {task.note}
        </Text>
      ) : null}
      <Inline wrap gap="xs" style={{ marginTop: space.xs }}>
        <TaskStatusBadge task={task} />
        {isOpen(task) && task.dueAt !== null && <DueBadge dueAt={task.dueAt} />}
      </Inline>
    </Row>
  );
}

export function TaskMark({ task }: { task: Task }) {
  const { colors } = useTheme();
  const look = isOverdue(task, useNow())
    ? { fill: colors.danger, onFill: colors.onFill }
    : { fill: colors.accentWash, onFill: colors.accent };
  return <IconTile icon={taskIcons[task.type]} {...look} />;
}

const statusTones: Record<TaskStatus, Tone> = {
  open: 'neutral',
  accepted: 'accent',
  in_progress: 'caution',
  done: 'good',
  cancelled: 'neutral',
};

export function TaskStatusBadge({ task: { status, closedAt, swapVerified } }: { task: Task }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nowMs = useNow();
  const label =
    status === 'done' && closedAt
      ? t('tasks.due.doneAt', { time: format.time(closedAt) })
      : t(`tasks.status.${status}`);
  const badge = <Badge tone={statusTones[status]} label={label} />;
  if (typeof swapVerified !== 'boolean' || !closedAt) return badge;
  return (
    <Inline wrap gap="xs" style={{ flexShrink: 1 }}>
      {badge}
      <SwapBadge state={swapState(closedAt, swapVerified, nowMs)} />
    </Inline>
  );
}
