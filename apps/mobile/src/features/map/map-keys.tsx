import type { Nearest } from '@fleet/domain/nearest';
import { canLead } from '@fleet/domain/staff';
import type { VehicleFilter } from '@fleet/domain/vehicle-filter';
import { useRouter } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Split from 'lucide-react-native/icons/split';
import { memo, type ComponentProps, type PropsWithChildren, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../data/me';
import { useMyPosition } from '../../data/use-my-position';
import type { MapHandle } from '../../map/map-view';
import { LocationNotice } from '../../parts/location-notice';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Inline } from '../../ui/stack';
import { makeStyles, radius, size, space, useIsDesk } from '../../ui/theme';
import { NearestKey } from './nearest-key';
import { useFloating } from './use-floating';

interface Props {
  map: RefObject<MapHandle | null>;
  filter: VehicleFilter;
  onNearest: (nearest: Nearest) => void;
  onList: () => void;
}

/** The keys under the thumb, and the reason when two of them cannot be used. */
export const MapKeys = memo(function MapKeys({ map, filter, onNearest, onList }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const isLead = canLead(useMe());
  const styles = useStyles();
  const isDesk = useIsDesk();

  return (
    <View style={styles.corner}>
      {isDesk ? (
        <>
          <MapKey label={t('map.zoomIn')} icon={Plus} onPress={() => map.current?.zoomBy(1)} />
          <MapKey label={t('map.zoomOut')} icon={Minus} onPress={() => map.current?.zoomBy(-1)} />
        </>
      ) : (
        <MapKey label={t('map.list.inView')} icon={List} onPress={onList} />
      )}
      <MyPositionKey map={map} />
      <Inline wrap align="flex-end" justify="flex-end">
        {isLead && (
          <Seat>
            <Button
              label={t('common.section.shift')}
              icon={Split}
              onPress={() => router.push('/shift')}
              style={styles.tall}
            />
          </Seat>
        )}
        <Seat>
          <NearestKey filter={filter} onFound={onNearest} />
        </Seat>
      </Inline>
      <View style={styles.notice}>
        <LocationNotice />
      </View>
    </View>
  );
});

function MyPositionKey({ map }: Pick<Props, 'map'>) {
  const { t } = useTranslation();
  const { position } = useMyPosition();
  return (
    <MapKey
      label={t('map.myPosition')}
      icon={LocateFixed}
      disabled={!position}
      onPress={() => {
        if (position) map.current?.show({ center: position });
      }}
    />
  );
}

function MapKey(props: ComponentProps<typeof IconButton>) {
  return (
    <Seat>
      <IconButton {...props} />
    </Seat>
  );
}

/** A disabled key is see-through, and the map must not show in it. */
function Seat({ children }: PropsWithChildren) {
  return <View style={[useFloating(), useStyles().seat]}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  corner: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    // Clear of the attribution, and of the Scan key that stands up from the tab bar.
    bottom: space.xxl + space.sm,
    alignItems: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  tall: { minHeight: size.mainKey },
  notice: { width: '100%', maxWidth: 400 },
  seat: { borderRadius: radius.key, backgroundColor: colors.surface },
}));
