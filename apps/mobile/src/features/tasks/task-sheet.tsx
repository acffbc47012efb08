import { canLead } from '@fleet/domain/staff';
import { isOpen, nextStep, type Task } from '@fleet/domain/task';
import { useRouter, type Href } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVehicle } from '../../data/fleet';
import { useMe } from '../../data/me';
import { SearchNotice } from '../../parts/searches';
import { VehicleRow } from '../../parts/vehicle-row';
import {
  AssignmentChoices,
  assignmentTitles,
  type AssignmentField,
} from '../../parts/work/assignment';
import { DueBadge } from '../../parts/work/due-badge';
import { LeadKeys } from '../../parts/work/lead-keys';
import { taskName } from '../../parts/work/looks';
import { StepButton } from '../../parts/work/step-button';
import { TaskStatusBadge } from '../../parts/work/task-row';
import { useLeadActions } from '../../parts/work/use-lead-actions';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';

interface Props {
  task: Task;
  onClose: () => void;
}

export function TaskSheet({ task, onClose }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  // A colleague's task can be completed too, but that is not what the sheet is for.
  const completeKind = nextStep(task, me.id) ? 'trigger' : 'plain';
  const actions = useLeadActions('tasks', task.id);
  const [field, setField] = useState<AssignmentField>();

  if (field) {
    const choose = (value: string | null) => {
      setField(undefined);
      actions.change(field, value);
    };
    return (
      <Sheet
        open
        title={t(assignmentTitles[field])}
        onBack={() => setField(undefined)}
        onClose={onClose}
      >
        {field === 'assigneeId' && task.batchId !== null && (
          <Banner message={t('tasks.leavesBatch')} />
        )}
        <AssignmentChoices work={task} field={field} onChange={choose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      open
      title={taskName(t, task)}
      onClose={onClose}
      footer={isOpen(task) && <StepButton kind={completeKind} task={task} step="done" />}
    >
      <Inline wrap>
        <TaskStatusBadge task={task} />
        <Badge label={task.assigneeName ?? t('tasks.assignee.none')} />
        {isOpen(task) && task.dueAt !== null && <DueBadge dueAt={task.dueAt} />}
      </Inline>
      {task.note ? <Text>{task.note}</Text> : null}
      <SearchNotice vehicleId={task.vehicleId} />
      <Links task={task} onClose={onClose} />
      {canLead(me) && isOpen(task) && <LeadKeys work={task} actions={actions} onEdit={setField} />}
    </Sheet>
  );
}

function Links({ task: { vehicleId, batchId }, onClose }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const vehicle = useVehicle(vehicleId);
  const opens = (href: Href) => () => {
    onClose();
    router.navigate(href);
  };

  if (!vehicle) return null;
  return (
    <Panel flush>
      <VehicleRow vehicle={vehicle} onPress={opens(`/vehicles/${vehicleId}`)} />
      <Row
        icon={Navigation}
        title={t('tasks.navigate')}
        onPress={opens(`/route?vehicle=${vehicleId}`)}
      />
      {batchId !== null && (
        <Row icon={Boxes} title={t('tasks.openBatch')} onPress={opens(`/batches/${batchId}`)} />
      )}
    </Panel>
  );
}
