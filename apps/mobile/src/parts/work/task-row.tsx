import { swapState } from '@fleet/domain/swap';
import {
  isOpen,
  isOverdue,
  nextStep,
  type Task,
  type TaskStatus,
  type TaskStep,
} from '@fleet/domain/task';
import { useTranslation } from 'react-i18next';
import { useVehicle } from '../../data/fleet';
import { useMe } from '../../data/me';
import { useWorkActions } from '../../data/use-work-actions';
import { useFormat } from '../../i18n/format';
import { refusalText } from '../../i18n/refusal-text';
import { useNow } from '../../i18n/use-now';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { IconTile } from '../../ui/icon-tile';
import type { KeyKind } from '../../ui/key';
import { Row } from '../../ui/row';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space, useTheme, type Tone } from '../../ui/theme';
import { toast } from '../../ui/toast';
import { SwapBadge } from '../swap-row';
import { DueBadge } from './due-badge';
import { taskIcons, taskName } from './looks';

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
  const assignee = task.assigneeId !== myId && (task.assigneeName ?? t('tasks.assignee.none'));
  return (
    <Row
      title={taskName(t, task)}
      subtitle={[battery, detail, assignee].filter(Boolean).join(' · ')}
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

interface StepProps {
  task: Task;
  step: TaskStep;
  kind?: KeyKind;
}

export function StepButton({ task, step, kind }: StepProps) {
  const { t } = useTranslation();
  const { takeStep } = useWorkActions();
  const label = t(`tasks.step.${step}`);
  const name = taskName(t, task);

  function press() {
    const refusal = takeStep(task, step);
    if (refusal) toast.error(refusalText(refusal));
    else if (step === 'done') toast.done(t('tasks.completed', { task: name }));
  }
  const spokenLabel = t('tasks.stepOn', { step: label, task: name });
  return <Button kind={kind} label={label} spokenLabel={spokenLabel} onPress={press} />;
}
