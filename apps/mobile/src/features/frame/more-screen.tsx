import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../data/me';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { sectionGroupsFor } from './sections';

export function MoreScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { displayName, role } = useMe();

  return (
    <Screen
      title={t('common.section.more')}
      subtitle={`${displayName} · ${t(`common.role.${role}`)}`}
      back={false}
    >
      {sectionGroupsFor(role).map(({ name, sections }) => (
        <Stack key={name} gap="sm">
          <Text role="heading" aria-level={2} variant="label" tone="inkMuted">
            {t(`common.sectionGroup.${name}`)}
          </Text>
          <Panel flush>
            {sections.map(({ href, label, icon, Count }) => (
              <Row
                key={href}
                title={t(label)}
                icon={icon}
                trailing={Count && <Count />}
                onPress={() => router.push(href)}
              />
            ))}
          </Panel>
        </Stack>
      ))}
    </Screen>
  );
}
