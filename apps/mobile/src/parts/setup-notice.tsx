import { useRouter } from 'expo-router';
import Rocket from 'lucide-react-native/icons/rocket';
import { useTranslation } from 'react-i18next';
import { useMe } from '../data/me';
import { useSetup } from '../data/use-setup';
import { Panel } from '../ui/panel';
import { Row } from '../ui/row';
import { floating } from '../ui/theme';

/** Leads an admin from the empty map to the checklist, until all of it is done. */
export function SetupNotice() {
  return useMe().role === 'admin' && <NextStep />;
}

function NextStep() {
  const { t } = useTranslation();
  const router = useRouter();
  const next = useSetup()?.next;
  if (!next) return null;
  return (
    <Panel flush style={floating}>
      <Row
        icon={Rocket}
        title={t('admin.setup.title')}
        subtitle={t('admin.setup.next', { step: t(`admin.setup.${next.name}.title`) })}
        onPress={() => router.push('/admin/setup')}
      />
    </Panel>
  );
}
