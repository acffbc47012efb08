import { useTranslation } from 'react-i18next';
import { BusyNotice } from '../ui/busy-notice';
import { floating, space } from '../ui/theme';

/** Small and out of the way: on a weak signal, the pins are in use long before the streets come. */
export function MapLoading({ top = 0 }: { top: number | undefined }) {
  const { t } = useTranslation();
  return <BusyNotice label={t('map.drawing')} style={[floating, { top: top + space.md }]} />;
}
