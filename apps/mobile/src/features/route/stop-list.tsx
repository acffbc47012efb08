import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { default as Animated, AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useLegText } from '../../i18n/use-leg-text';
import type { LiveStop } from '../../sync/route/active-route';
import { Icon } from '../../ui/icon';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { makeStyles, size } from '../../ui/theme';
import { FlagBadge } from './flag-badge';
import { StopNumber } from './stop-number';

interface Props {
  stops: LiveStop[];
  /** Scrolls while a stop is dragged to its edge. */
  scroller: AnimatedRef<Animated.ScrollView>;
  onMove: (from: number, to: number) => void;
  onChoose: (vehicleId: string) => void;
}

const keyOf = ({ vehicleId }: LiveStop) => vehicleId;

export function StopList({ stops, scroller, onMove, onChoose }: Props) {
  const { t } = useTranslation();
  return (
    <View role="list" aria-label={t('route.stops')}>
      <Panel flush>
        <Sortable.Grid
          data={stops}
          keyExtractor={keyOf}
          renderItem={({ item, index }) => (
            <StopRow stop={item} isNext={index === 0} onPress={() => onChoose(item.vehicleId)} />
          )}
          customHandle
          dragActivationDelay={0}
          // Otherwise a finger that sets off at once from the handle is taken for a scroll.
          dragActivationFailOffset={Infinity}
          overDrag="vertical"
          enableActiveItemSnap={false}
          activeItemScale={1}
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scroller}
          autoScrollActivationOffset={size.target / 2}
          onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
        />
      </Panel>
    </View>
  );
}

interface RowProps {
  stop: LiveStop;
  isNext: boolean;
  onPress: () => void;
}

function StopRow({ stop, isNext, onPress }: RowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const legText = useLegText();
  const { job, address, leg, flag } = stop;
  const handle = (
    <Sortable.Handle>
      <View role="img" aria-label={t('route.drag', { code: job.qrCode })} style={styles.handle}>
        <Icon icon={GripVertical} tone="inkMuted" />
      </View>
    </Sortable.Handle>
  );

  return (
    <View role="listitem" style={styles.row}>
      <Row
        title={job.qrCode}
        subtitle={[address, legText(leg)].filter(Boolean).join('\n')}
        leading={<StopNumber mark={[stop]} isNext={isNext} />}
        action={handle}
        onPress={onPress}
      >
        <FlagBadge flag={flag} />
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  handle: {
    width: size.target,
    height: size.mainKey,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
