import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useMyPosition } from '../data/use-my-position';
import { Banner } from '../ui/banner';

/** Says why there is no position, and what to do. It draws nothing while there is hope of one. */
export function LocationNotice() {
  const { t } = useTranslation();
  const { status } = useMyPosition();
  if (status === 'found' || status === 'locating') return null;

  // A page cannot open the browser's settings.
  const isBrowser = Platform.OS === 'web';
  const hint = status === 'denied' && isBrowser ? 'deniedInBrowser' : status;
  const settings = { label: t('common.openSettings'), onPress: () => void Linking.openSettings() };
  return (
    <Banner
      tone="caution"
      icon={LocateOff}
      title={t(`map.location.${status}`)}
      message={t(`map.location.${hint}Hint`)}
      action={hint === 'denied' ? settings : undefined}
    />
  );
}
