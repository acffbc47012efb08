import { useRouter } from 'expo-router';
import Rocket from 'lucide-react-native/icons/rocket';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../data/me';
import { useCitySetup } from '../data/use-city-setup';
import { Panel } from '../ui/panel';
import { Row } from '../ui/row';
import { floating } from '../ui/theme';

/** Stands in place of its children, and leads an admin to the checklist until all of it is done. */
export function SetupNotice({ children }: PropsWithChildren) {
  return useMe().role === 'admin' ? <NextStep>{children}</NextStep> : children;
}

function NextStep({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const router = useRouter();
  const next = useCitySetup()?.next;
  if (!next) return children;
  return (
    <Panel flush style={styles.notice}>
      <Row
        icon={Rocket}
        title={t('admin.setup.title')}
        subtitle={t('admin.setup.next', { step: t(`admin.setup.${next.name}.title`) })}
        onPress={() => router.push('/admin/setup')}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ notice: { ...floating, maxWidth: 480 } });
