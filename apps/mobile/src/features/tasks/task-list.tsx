import { isOpen, nextStep, type Task } from '@fleet/domain/task';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../data/me';
import { useZones } from '../../data/organisation';
import { DueBadge } from '../../parts/work/due-badge';
import { taskName } from '../../parts/work/looks';
import { StepButton } from '../../parts/work/step-button';
import { TaskMark, TaskRow, TaskStatusBadge } from '../../parts/work/task-row';
import { DataList } from '../../ui/data-list';
import type { Column } from '../../ui/table';
import { Text } from '../../ui/text';
import { TaskSheet } from './task-sheet';

interface Props {
  label: string;
  tasks: Task[];
  header: ReactNode;
  empty: ReactNode;
}

export function TaskList({ tasks, ...list }: Props) {
  const { t } = useTranslation();
  const myId = useMe().id;
  const zones = useZones().data;
  const [openedId, setOpenedId] = useState<string>();
  const opened = tasks.find(({ id }) => id === openedId);
  if (openedId && !opened) setOpenedId(undefined);

  const zoneOf = ({ zoneId }: Task) =>
    zoneId === null ? t('common.outsideZones') : zones?.find(({ id }) => id === zoneId)?.name;

  const columns: Column<Task>[] = [
    {
      title: t('tasks.field.task'),
      flex: 1.6,
      render: (task) => (
        <>
          <TaskMark task={task} />
          <Text variant="strong">{taskName(t, task)}</Text>
        </>
      ),
    },
    { title: t('tasks.field.zone'), render: zoneOf },
    {
      title: t('tasks.field.assignee'),
      render: (task) => task.assigneeName ?? t('tasks.assignee.none'),
    },
    {
      title: t('tasks.field.due'),
      flex: 1.3,
      render: (task) => isOpen(task) && task.dueAt !== null && <DueBadge dueAt={task.dueAt} />,
    },
    {
      title: t('tasks.field.status'),
      minWidth: 120,
      render: (task) => <TaskStatusBadge task={task} />,
    },
    {
      title: t('tasks.field.nextStep'),
      minWidth: 116,
      render: (task) => {
        const step = nextStep(task, myId);
        return step && <StepButton task={task} step={step} />;
      },
    },
  ];

  return (
    <>
      <DataList
        {...list}
        items={tasks}
        keyOf={({ id }) => id}
        columns={columns}
        onOpen={({ id }) => setOpenedId(id)}
        renderRow={(task) => (
          <TaskRow task={task} detail={zoneOf(task)} onPress={() => setOpenedId(task.id)} />
        )}
      />
      {opened && <TaskSheet task={opened} onClose={() => setOpenedId(undefined)} />}
    </>
  );
}
