import { maxBatchSize } from '@fleet/domain/batch';
import { batteryRank } from '@fleet/domain/battery';
import type { Vehicle } from '@fleet/domain/vehicle';
import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import Funnel from 'lucide-react-native/icons/funnel';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useZones } from '../../../data/organisation';
import { useActiveBatches } from '../../../data/use-batches';
import { dotted } from '../../../i18n/dotted';
import { Badge } from '../../../ui/badge';
import { BatteryBadge } from '../../../ui/battery-badge';
import { Button, type Action } from '../../../ui/button';
import { OptionRow } from '../../../ui/option-row';
import { Inline } from '../../../ui/stack';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { makeStyles, size, space } from '../../../ui/theme';
import { TickMark } from '../../../ui/tick-mark';
import { PickerPane } from './picker-pane';
import type { Selection } from './use-selection';

const byBattery = (a: Vehicle, b: Vehicle) => batteryRank(a) - batteryRank(b);

/** Only a hint: the server decides. */
function useIdsInBatches(): ReadonlySet<string> {
  const batches = useActiveBatches();
  return useMemo(
    () => new Set(batches.flatMap(({ items }) => items.map(({ vehicleId }) => vehicleId))),
    [batches],
  );
}

export function MatchingList({
  selection,
  matching,
}: {
  selection: Selection;
  matching: Vehicle[];
}) {
  const { t } = useTranslation();
  const inBatches = useIdsInBatches();
  const vehicles = [...matching].sort(byBattery);
  const free = vehicles
    .filter(({ id }) => !inBatches.has(id) && !selection.ids.has(id))
    .slice(0, maxBatchSize - selection.vehicles.length);

  if (!vehicles.length) {
    return (
      <EmptyState
        icon={Funnel}
        title={t('batches.pick.noMatch.title')}
        message={t('batches.pick.noMatch.message')}
        action={{ label: t('batches.pick.noMatch.action'), onPress: () => selection.setFilter({}) }}
      />
    );
  }
  const selectAll = {
    label: t('batches.pick.selectAll', { total: free.length }),
    onPress: () => selection.add(free),
  };
  return (
    <PickList
      selection={selection}
      vehicles={vehicles}
      action={free.length ? selectAll : undefined}
    />
  );
}

export function SelectedList({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const router = useRouter();
  if (!selection.vehicles.length) {
    return (
      <EmptyState
        icon={ListChecks}
        title={t('batches.pick.nothing.title')}
        message={t('batches.pick.nothing.message')}
        action={{
          icon: ScanQrCode,
          label: t('batches.pick.nothing.scan'),
          onPress: () => router.dismissTo('/scan?mode=bulk'),
        }}
      />
    );
  }
  const clear = { label: t('batches.pick.clear'), onPress: selection.clear };
  return <PickList selection={selection} vehicles={selection.vehicles} action={clear} />;
}

interface Props {
  selection: Selection;
  vehicles: Vehicle[];
  action: Action | undefined;
}

function PickList({ selection, vehicles, action }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const zones = useZones().data;
  const inBatches = useIdsInBatches();

  const hintOf = ({ status, zoneId }: Vehicle) =>
    dotted(t(`common.status.${status}`), zones?.find(({ id }) => id === zoneId)?.name);

  return (
    <PickerPane>
      <Inline justify="space-between" style={[styles.row, styles.heading]}>
        <Text variant="strong">{t('batches.vehicles', { count: vehicles.length })}</Text>
        {action && <Button kind="quiet" {...action} />}
      </Inline>
      <FlashList
        data={vehicles}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: vehicle }) => (
          <View style={styles.row}>
            <OptionRow
              role="checkbox"
              label={vehicle.qrCode}
              hint={hintOf(vehicle)}
              checked={selection.ids.has(vehicle.id)}
              onPress={() => selection.toggle(vehicle)}
              leading={<TickMark checked={selection.ids.has(vehicle.id)} />}
              trailing={
                <Inline gap="xs">
                  {inBatches.has(vehicle.id) && <Badge label={t('batches.pick.inBatch')} />}
                  <BatteryBadge percent={vehicle.batteryPct} />
                </Inline>
              }
            />
          </View>
        )}
      />
    </PickerPane>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  heading: { minHeight: size.mainKey, paddingRight: space.xs },
}));
