import type { Position } from '@fleet/domain/geo';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMyPosition } from '../../data/use-my-position';
import { LocationNotice } from '../../parts/location-notice';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { floating, makeStyles, radius, size, space, useIsDesk } from '../../ui/theme';

interface Props {
  isFindingNearest: boolean;
  onNearest: (me: Position) => void;
  onShowMe: (me: Position) => void;
  onZoom: (steps: number) => void;
  onList: () => void;
}

/** The keys under the thumb, and the reason when two of them cannot be used. */
export function MapKeys({ isFindingNearest, onNearest, onShowMe, onZoom, onList }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDesk = useIsDesk();
  const { status, position } = useMyPosition();
  const withPosition = (act: (me: Position) => void) => () => {
    if (position) act(position);
  };

  return (
    <View style={styles.corner}>
      <View style={styles.notice}>
        <LocationNotice />
      </View>
      <View style={styles.keys}>
        {isDesk ? (
          <>
            <MapKey label={t('map.zoomOut')} icon={Minus} onPress={() => onZoom(-1)} />
            <MapKey label={t('map.zoomIn')} icon={Plus} onPress={() => onZoom(1)} />
          </>
        ) : (
          <MapKey label={t('map.list.inView')} icon={List} onPress={onList} />
        )}
        <MapKey
          label={t('map.myPosition')}
          icon={LocateFixed}
          disabled={!position}
          onPress={withPosition(onShowMe)}
        />
        <View style={[styles.seat, styles.mainSeat]}>
          <Button
            kind="trigger"
            label={t('map.nearest')}
            icon={Radar}
            busy={isFindingNearest || status === 'locating'}
            disabled={!position}
            onPress={withPosition(onNearest)}
          />
        </View>
      </View>
    </View>
  );
}

function MapKey(props: ComponentProps<typeof IconButton>) {
  const styles = useStyles();
  return (
    <View style={styles.seat}>
      <IconButton {...props} style={styles.key} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  corner: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    // Clear of the attribution, and of the Scan key that stands up from the tab bar.
    bottom: size.target,
    alignItems: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  notice: { width: '100%', maxWidth: 400 },
  keys: {
    width: '100%',
    maxWidth: 400,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
  },
  // A disabled key is see-through, and the map must not show in it.
  seat: { ...floating, borderRadius: radius.key, backgroundColor: colors.surface },
  mainSeat: { flex: 1 },
  key: { width: size.mainKey, height: size.mainKey },
}));
