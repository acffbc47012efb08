import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../data/connection';
import { useIsFleetLoaded } from '../../data/fleet';
import { EmptyState, LoadingState } from '../../ui/states';
import { makeStyles } from '../../ui/theme';
import { FleetMap } from './fleet-map';

/** The map waits for the fleet, or its cached copy, because that decides where it opens. */
export function MapScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLoaded = useIsFleetLoaded();
  const isOffline = useIsOffline();

  const waiting = isOffline ? (
    <EmptyState
      tone="caution"
      icon={WifiOff}
      title={t('common.noConnection.title')}
      message={t('common.noConnection.message')}
    />
  ) : (
    <LoadingState message={t('map.loading')} />
  );
  return <View style={styles.screen}>{isLoaded ? <FleetMap /> : waiting}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.ground },
}));
