import type { Position } from '@fleet/domain/geo';
import { canLead } from '@fleet/domain/staff';
import { useRouter } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import Split from 'lucide-react-native/icons/split';
import type { ComponentProps, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../data/me';
import { useMyPosition } from '../../data/use-my-position';
import { LocationNotice } from '../../parts/location-notice';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Inline } from '../../ui/stack';
import { makeStyles, radius, size, space, useIsDesk } from '../../ui/theme';
import { useFloating } from './use-floating';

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
  const router = useRouter();
  const isLead = canLead(useMe());
  const styles = useStyles();
  const isDesk = useIsDesk();
  const { status, position } = useMyPosition();
  const withPosition = (act: (me: Position) => void) => () => {
    if (position) act(position);
  };

  return (
    <View style={styles.corner}>
      {isDesk ? (
        <>
          <MapKey label={t('map.zoomIn')} icon={Plus} onPress={() => onZoom(1)} />
          <MapKey label={t('map.zoomOut')} icon={Minus} onPress={() => onZoom(-1)} />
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
          <Button
            kind="trigger"
            label={t('map.nearest')}
            icon={Radar}
            busy={isFindingNearest || status === 'locating'}
            disabled={!position}
            onPress={withPosition(onNearest)}
          />
        </Seat>
      </Inline>
      <View style={styles.notice}>
        <LocationNotice />
      </View>
    </View>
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
