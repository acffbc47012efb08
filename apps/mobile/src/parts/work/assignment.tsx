import Clock from 'lucide-react-native/icons/clock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../data/organisation';
import { useFormat } from '../../i18n/format';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { AssigneeChoices } from './assignee-choices';
import { DueChoices } from './due-choices';

export type AssignmentField = 'assigneeId' | 'dueAt';

type Assigned = Partial<Record<AssignmentField | 'unitId', string | null>>;

export const assignmentTitles = {
  assigneeId: 'tasks.field.assignee',
  dueAt: 'tasks.due.title',
} as const;

interface RowsProps {
  work: Assigned;
  onEdit: (field: AssignmentField) => void;
}

/** Who does a task or a batch, and by when. They go in a flush `Panel`. */
export function AssignmentRows({ work, onEdit }: RowsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const assignee = useStaff().data?.find(({ id }) => id === work.assigneeId);
  return (
    <>
      <Row
        icon={UserRound}
        title={t(assignmentTitles.assigneeId)}
        subtitle={assignee?.displayName ?? t('tasks.assignee.none')}
        onPress={() => onEdit('assigneeId')}
      />
      <Row
        icon={Clock}
        title={t(assignmentTitles.dueAt)}
        subtitle={work.dueAt ? format.dateTime(work.dueAt) : t('tasks.due.none')}
        onPress={() => onEdit('dueAt')}
      />
    </>
  );
}

interface ChoicesProps {
  work: Assigned;
  field: AssignmentField;
  onChange: (value: string | null) => void;
}

export function AssignmentChoices({ work, field, onChange }: ChoicesProps) {
  return field === 'dueAt' ? (
    <DueChoices value={work.dueAt} onChange={onChange} />
  ) : (
    <AssigneeChoices unitId={work.unitId} value={work.assigneeId} onChange={onChange} />
  );
}

interface SheetProps {
  work: Assigned;
  /** The sheet is open while there is one. */
  field: AssignmentField | undefined;
  onChange: (field: AssignmentField, value: string | null) => void;
  onClose: () => void;
}

export function AssignmentSheet({ work, field, onChange, onClose }: SheetProps) {
  const { t } = useTranslation();
  if (!field) return null;
  const choose = (value: string | null) => {
    onClose();
    onChange(field, value);
  };
  return (
    <Sheet open title={t(assignmentTitles[field])} onClose={onClose}>
      <AssignmentChoices work={work} field={field} onChange={choose} />
    </Sheet>
  );
}
