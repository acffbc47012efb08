import { searchFor } from '@fleet/domain/spelling';
import type { Staff } from '@fleet/domain/staff';
import { useTranslation } from 'react-i18next';
import { useUnitNames } from '../../data/use-unit-names';
import { NoMatch } from '../../parts/no-match';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { DataList } from '../../ui/data-list';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

const standingTones = {
  active: 'neutral',
  onDuty: 'good',
  invited: 'caution',
  deactivated: 'danger',
} as const;

interface Props {
  staff: Staff[];
  search: string;
  isInvited: (person: Staff) => boolean;
  onOpen: (person: Staff) => void;
}

export function StaffList({ staff, search, isInvited, onOpen }: Props) {
  const { t } = useTranslation();
  const unitNames = useUnitNames();
  const roleOf = ({ role }: Staff) => t(`common.role.${role}`);
  const unitsOf = ({ role, unitIds }: Staff) =>
    role === 'admin' ? t('profile.allUnits') : unitNames(unitIds) || t('staff.noUnits');
  const avatarOf = ({ displayName, active }: Staff) => (
    <Avatar name={displayName} tone={active ? 'accent' : 'neutral'} />
  );

  function standingOf(person: Staff) {
    if (!person.active) return 'deactivated';
    if (person.onDuty) return 'onDuty';
    return isInvited(person) ? 'invited' : 'active';
  }
  function badgeOf(person: Staff) {
    const standing = standingOf(person);
    return <Badge label={t(`staff.standing.${standing}`)} tone={standingTones[standing]} />;
  }

  const isSought = searchFor(search);
  const found = staff
    .filter((person) => isSought(`${person.displayName} ${person.email} ${unitsOf(person)}`))
    .sort((a, b) => Number(b.active) - Number(a.active));

  return (
    <DataList
      label={t('common.section.staff')}
      items={found}
      keyOf={({ id }) => id}
      onOpen={onOpen}
      empty={<NoMatch />}
      renderRow={(person) => (
        <Row
          leading={avatarOf(person)}
          title={person.displayName}
          subtitle={`${roleOf(person)} · ${unitsOf(person)}`}
          trailing={standingOf(person) !== 'active' && badgeOf(person)}
          onPress={() => onOpen(person)}
        />
      )}
      columns={[
        {
          title: t('staff.name'),
          flex: 2,
          render: (person) => (
            <>
              {avatarOf(person)}
              <Text variant="strong">{person.displayName}</Text>
            </>
          ),
        },
        { title: t('staff.email'), flex: 2, render: ({ email }) => email },
        { title: t('staff.role'), render: roleOf },
        { title: t('staff.units'), flex: 1.5, render: unitsOf },
        { title: t('staff.account'), render: badgeOf },
      ]}
    />
  );
}
