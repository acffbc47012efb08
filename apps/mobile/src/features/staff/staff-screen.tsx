import type { Staff } from '@fleet/domain/staff';
import { useQuery } from '@tanstack/react-query';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../data/me';
import { useStaff } from '../../data/organisation';
import { useTRPC } from '../../data/root';
import { ImportKey } from '../../parts/import-key';
import { QueryView } from '../../parts/query-view';
import { RoleGate } from '../../parts/role-gate';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { StaffList } from './staff-list';
import { StaffSheet } from './staff-sheet';

export function StaffScreen() {
  const { t } = useTranslation();
  const isAdmin = useMe().role === 'admin';
  const query = useStaff();
  const unenrolled = useQuery(
    useTRPC().staff.unenrolled.queryOptions(undefined, { enabled: isAdmin }),
  );
  const isInvited = ({ id }: Staff) => unenrolled.data?.includes(id) ?? false;
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState<{ person?: Staff; isInvited?: boolean }>();
  const title = t('common.section.staff');

  return (
    <RoleGate needs="lead" title={title}>
      <Screen
        title={title}
        back="/more"
        actions={<ImportKey of="staff" kind="housing" />}
        width="wide"
        scroll={false}
        toolbar={<SearchField label={t('staff.search')} value={search} onChangeText={setSearch} />}
        footer={
          isAdmin && (
            <Button
              kind="trigger"
              icon={UserPlus}
              label={t('staff.invite')}
              onPress={() => setSheet({})}
            />
          )
        }
      >
        <QueryView query={query}>
          {(staff) => (
            <StaffList
              staff={staff}
              search={search}
              isInvited={isInvited}
              onOpen={(person) => setSheet({ person, isInvited: isInvited(person) })}
            />
          )}
        </QueryView>
        {sheet && <StaffSheet {...sheet} onClose={() => setSheet(undefined)} />}
      </Screen>
    </RoleGate>
  );
}
