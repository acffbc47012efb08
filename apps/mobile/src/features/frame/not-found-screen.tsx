import { useRouter } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title={t('common.notFound.title')}>
      <EmptyState
        icon={MapPinOff}
        title={t('common.notFound.heading')}
        message={t('common.notFound.message')}
        action={{
          label: t('common.notFound.action'),
          icon: MapIcon,
          onPress: () => router.replace('/'),
        }}
      />
    </Screen>
  );
}
