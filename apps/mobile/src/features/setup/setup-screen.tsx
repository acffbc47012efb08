import type { ImportKind } from '@fleet/domain/files';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Network from 'lucide-react-native/icons/network';
import QrCode from 'lucide-react-native/icons/qr-code';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../data/organisation';
import { usePorts } from '../../data/root';
import { useCitySetup } from '../../data/use-city-setup';
import { ImportKey } from '../../parts/import-key';
import { QueryView } from '../../parts/query-view';
import { RoleGate } from '../../parts/role-gate';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { IconTile } from '../../ui/icon-tile';
import { Panel } from '../../ui/panel';
import { ProgressBar } from '../../ui/progress-bar';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

const icons = {
  unit: Network,
  zone: LandPlot,
  vehicles: QrCode,
  staff: UserPlus,
  telemetry: RadioTower,
};

/** The steps that a file can do. */
const imports: Partial<Record<keyof typeof icons, ImportKind>> = {
  zone: 'zones',
  vehicles: 'vehicles',
  staff: 'staff',
};

export function SetupScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const setup = useCitySetup();
  const query = { ...useUnits(), data: setup };
  const url = `${usePorts().network.serverUrl}/telemetry`;
  const title = t('admin.setup.title');

  const next = setup?.next;
  const mainAction = next
    ? { label: t(`admin.setup.${next.name}.title`), onPress: () => router.push(next.href) }
    : { label: t('admin.setup.openMap'), onPress: () => router.dismissTo('/') };
  const tick = <IconTile icon={Check} fill={colors.good} onFill={colors.onFill} />;

  return (
    <RoleGate needs="admin" title={title}>
      <Screen title={title} footer={setup && <Button kind="trigger" {...mainAction} />}>
        <QueryView query={query}>
          {({ steps, progress }) => (
            <>
              <Text variant="title">{t('admin.setup.progress', progress)}</Text>
              <ProgressBar label={title} value={progress.done} total={progress.total} />
              {!next && <Banner tone="good" message={t('admin.setup.ready')} />}
              <Panel flush>
                {steps.map(({ name, href, isDone }) => (
                  <Row
                    key={name}
                    icon={icons[name]}
                    leading={isDone ? tick : undefined}
                    title={t(`admin.setup.${name}.title`)}
                    subtitle={isDone ? t('common.done') : t(`admin.setup.${name}.hint`, { url })}
                    action={imports[name] && <ImportKey of={imports[name]} />}
                    onPress={() => router.push(href)}
                  />
                ))}
              </Panel>
            </>
          )}
        </QueryView>
      </Screen>
    </RoleGate>
  );
}
