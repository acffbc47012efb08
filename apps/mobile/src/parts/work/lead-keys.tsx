import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ProblemBanner } from '../../ui/banner';
import type { Action } from '../../ui/button';
import { PadKey } from '../../ui/pad-key';
import { Inline } from '../../ui/stack';
import { useHasLargeText } from '../../ui/theme';
import type { AssignmentField } from './assignment';
import type { LeadActions } from './use-lead-actions';

interface Props {
  work: { assigneeId: string | null };
  actions: LeadActions;
  onEdit: (field: AssignmentField) => void;
  more?: Required<Action>[];
}

export function LeadKeys({ work, actions, onEdit, more = [] }: Props) {
  const { t } = useTranslation();
  const minWidth = useHasLargeText() ? '30%' : 0;
  const keys: Required<Action>[] = [
    {
      icon: UserRound,
      label: t(work.assigneeId === null ? 'tasks.assign' : 'tasks.reassign'),
      onPress: () => onEdit('assigneeId'),
    },
    { icon: Clock, label: t('tasks.due.title'), onPress: () => onEdit('dueAt') },
    ...more,
    { icon: CircleX, label: t(`${actions.kind}.cancel.action`), onPress: actions.cancel },
  ];
  return (
    <>
      <ProblemBanner problem={actions.problem} />
      <Inline wrap>
        {keys.map((key) => (
          <PadKey key={key.label} {...key} disabled={actions.busy} style={{ minWidth }} />
        ))}
      </Inline>
    </>
  );
}
