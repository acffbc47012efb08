import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProblemBanner } from '../../ui/banner';
import { Button, type Action } from '../../ui/button';
import { Inline } from '../../ui/stack';
import type { AssignmentField } from './assignment';
import type { LeadActions } from './use-lead-actions';

interface Props {
  work: { assigneeId: string | null };
  actions: LeadActions;
  onEdit: (field: AssignmentField) => void;
  more?: Action[];
}

export function LeadKeys({ work, actions, onEdit, more = [] }: Props) {
  const { t } = useTranslation();
  const keys: Action[] = [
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
          <Button key={key.label} {...key} grow disabled={actions.busy} style={styles.key} />
        ))}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ key: { flexBasis: 160 } });
