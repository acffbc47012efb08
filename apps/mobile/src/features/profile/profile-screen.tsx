import { useTranslation } from 'react-i18next';
import { useMe } from '../../data/me';
import { useUnitNames } from '../../data/use-unit-names';
import { DutyToggle } from '../../parts/duty-toggle';
import { Avatar } from '../../ui/avatar';
import { Facts } from '../../ui/facts';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { LanguagePanel } from './language-panel';
import { PasskeysPanel } from './passkeys-panel';
import { SignOutButton } from './sign-out-button';

export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.section.profile')} back="/more">
      <IdentityPanel />
      <Panel>
        <DutyToggle />
      </Panel>
      <LanguagePanel />
      <PasskeysPanel />
      <SignOutButton />
    </Screen>
  );
}

function IdentityPanel() {
  const { t } = useTranslation();
  const { displayName, email, role, unitIds } = useMe();
  const unitNames = useUnitNames();
  const units = unitIds.length
    ? unitNames(unitIds) || t('profile.unitCount', { count: unitIds.length })
    : t('profile.noUnits');

  return (
    <Panel>
      <Stack>
        <Inline gap="lg">
          <Avatar name={displayName} size={64} />
          <Stack gap="xs" grow>
            <Text variant="title">{displayName}</Text>
            <Text tone="inkMuted">{email}</Text>
          </Stack>
        </Inline>
        <Facts
          items={[
            { label: t('profile.role'), value: t(`common.role.${role}`) },
            { label: t('profile.units'), value: role === 'admin' ? t('profile.allUnits') : units },
          ]}
        />
      </Stack>
    </Panel>
  );
}
