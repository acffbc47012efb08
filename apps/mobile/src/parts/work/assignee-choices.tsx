import { searchFor } from '@fleet/domain/spelling';
import type { Staff } from '@fleet/domain/staff';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../data/organisation';
import { dotted } from '../../i18n/dotted';
import { ChoiceList, type Choice } from '../../ui/choice-list';
import { SearchField } from '../../ui/search-field';
import { QueryView } from '../query-view';

interface Props {
  /** The unit whose work it is. Its members come first, and of them those on duty. */
  unitId: string | null | undefined;
  /** Somebody must be chosen, and not this person. */
  takesOverFrom?: string;
  value: string | null | undefined;
  onChange: (assigneeId: string | null) => void;
}

const searchFrom = 8;
const shownAtMost = 40;

export function AssigneeChoices({ unitId, takesOverFrom, value = null, onChange }: Props) {
  const { t } = useTranslation();
  const staff = useStaff();
  const [search, setSearch] = useState('');

  const isMember = ({ unitIds }: Staff) => !unitId || unitIds.includes(unitId);
  const rank = (person: Staff) => 2 * Number(isMember(person)) + Number(person.onDuty);
  const isSought = ({ displayName }: Staff) => searchFor(search)(displayName);

  const nobody: Choice<string | null> = {
    value: null,
    icon: UsersRound,
    label: t('tasks.assignee.none'),
    hint: t('tasks.assignee.noneHint'),
  };
  const toChoice = (person: Staff) => ({
    value: person.id,
    icon: person.onDuty ? UserRoundCheck : UserRound,
    label: person.displayName,
    hint: dotted(
      t(person.onDuty ? 'tasks.assignee.onDuty' : 'tasks.assignee.offDuty'),
      isMember(person) ? t(`common.role.${person.role}`) : t('tasks.assignee.otherUnit'),
    ),
  });
  const choicesOf = (people: Staff[]) =>
    people
      .filter((person) => person.active && person.id !== takesOverFrom && isSought(person))
      .sort((a, b) => rank(b) - rank(a))
      .slice(0, shownAtMost)
      .map(toChoice);

  return (
    <QueryView query={staff}>
      {(people) => (
        <>
          {people.length > searchFrom && (
            <SearchField
              label={t('tasks.assignee.search')}
              value={search}
              onChangeText={setSearch}
            />
          )}
          <ChoiceList
            label={t('tasks.field.assignee')}
            options={takesOverFrom ? choicesOf(people) : [nobody, ...choicesOf(people)]}
            value={value}
            onChange={onChange}
          />
        </>
      )}
    </QueryView>
  );
}
