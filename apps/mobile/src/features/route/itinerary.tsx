import { travelModes } from '@fleet/domain/route';
import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import Truck from 'lucide-react-native/icons/truck';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { LocationNotice } from '../../parts/location-notice';
import type { LiveStop } from '../../sync/route/active-route';
import { Banner } from '../../ui/banner';
import { Panel } from '../../ui/panel';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { space, useIsCramped } from '../../ui/theme';
import { NextStopCard } from './next-stop-card';
import { RouteTotals } from './route-totals';
import { SkippedList } from './skipped-list';
import { StopList } from './stop-list';
import type { Drive } from './use-drive';

const modeIcons = { van: Truck, bicycle: Bike, foot: Footprints };

interface Props {
  drive: Drive;
  next: LiveStop;
  onChoose: (vehicleId: string) => void;
}

export function Itinerary({ drive, next, onChoose }: Props) {
  const { t } = useTranslation();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const isCramped = useIsCramped();
  const totals = <RouteTotals drive={drive} />;
  const { stops } = drive;
  const flagged = stops.filter(({ flag }) => flag).length;
  const planAgain = { label: t('route.planAgain'), onPress: drive.planAgain };

  // The keys below act on the next stop, so its card comes into view whenever it changes.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0 });
  }, [scroller, next.vehicleId]);

  return (
    <>
      {!isCramped && totals}
      <Animated.ScrollView ref={scroller} contentContainerStyle={styles.content}>
        <NextStopCard stop={next} />
        {isCramped && <Panel flush>{totals}</Panel>}
        {flagged > 0 && (
          <Banner
            tone="caution"
            title={t('route.flagged', { count: flagged })}
            action={drive.canPlan ? planAgain : undefined}
          />
        )}
        <LocationNotice />
        <SkippedList drive={drive} />
        <Segmented
          label={t('route.travelBy')}
          options={travelModes.map((value) => ({
            value,
            label: t(`route.mode.${value}`),
            icon: modeIcons[value],
          }))}
          value={drive.mode}
          onChange={drive.changeMode}
        />
        {stops.length > 1 && (
          <StopList stops={stops} scroller={scroller} onMove={drive.move} onChoose={onChoose} />
        )}
        {stops.some(({ leg }) => leg.estimated) && (
          <Text variant="small" tone="inkMuted">
            {t('route.estimatedHint')}
          </Text>
        )}
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
});
