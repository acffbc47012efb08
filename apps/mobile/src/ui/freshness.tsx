import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BusyNotice } from './busy-notice';
import { Chip } from './chip';
import { space } from './theme';

/** Most updates are over sooner, and a spinner for each would only flicker. */
const slowAfterMs = 700;

/** Lies over the foot of its parent, so that saved content does not move while it is renewed. */
export function UpdatingNotice() {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), slowAfterMs);
    return () => clearTimeout(timer);
  }, []);

  return isSlow ? <BusyNotice label={t('common.updating')} style={styles.atFoot} /> : null;
}

export function StaleNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Chip
      label={t('common.failed.stale')}
      icon={RefreshCw}
      onPress={onRetry}
      style={styles.atFoot}
    />
  );
}

const styles = StyleSheet.create({
  atFoot: { position: 'absolute', bottom: space.xl, alignSelf: 'center' },
});
