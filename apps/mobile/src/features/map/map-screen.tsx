import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsFleetLoaded } from '../../data/fleet';
import { AwaitingData } from '../../parts/query-view';
import { makeStyles } from '../../ui/theme';
import { FleetMap } from './fleet-map';

/**
 * The map waits for the fleet, or its cached copy, because that decides where it opens. The `memo`
 * cannot move to `FleetMap`: React 19.2 never renews the effect events of a component that has one.
 */
export const MapScreen = memo(function MapScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLoaded = useIsFleetLoaded();

  const waiting = <AwaitingData message={t('map.loading')} />;
  return <View style={styles.screen}>{isLoaded ? <FleetMap /> : waiting}</View>;
});

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.ground },
}));
