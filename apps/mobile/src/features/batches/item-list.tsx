import type { BatchItem, BatchWithItems } from '@fleet/domain/batch';
import { useRouter } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import Scooter from 'lucide-react-native/icons/scooter';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVehicle } from '../../data/fleet';
import { useDistanceTo } from '../../data/use-distance-to';
import { dotted } from '../../i18n/dotted';
import { useFormat } from '../../i18n/format';
import { SkipSheet } from '../../parts/skip-sheet';
import { BatteryBadge } from '../../ui/battery-badge';
import { DataList } from '../../ui/data-list';
import { Row } from '../../ui/row';
import { EmptyState } from '../../ui/states';
import { StatusBadge, StatusMark } from '../../ui/status-badge';
import { ItemKeys } from './item-keys';

/** What was finished before the list opened goes last. No row moves from under a thumb later. */
function usePendingFirst(items: BatchItem[]): BatchItem[] {
  const [finished] = useState(
    () => new Set(items.filter(({ state }) => state !== 'pending').map(({ id }) => id)),
  );
  return [...items].sort((a, b) => Number(finished.has(a.id)) - Number(finished.has(b.id)));
}

export function ItemList({ batch, header }: { batch: BatchWithItems; header: ReactNode }) {
  const { t } = useTranslation();
  const router = useRouter();
  const items = usePendingFirst(batch.items);
  const [skipping, setSkipping] = useState<BatchItem>();

  const open = ({ vehicleId }: BatchItem) => router.push(`/vehicles/${vehicleId}`);
  const keysOf = (item: BatchItem) => (
    <ItemKeys batch={batch} item={item} onSkip={() => setSkipping(item)} />
  );
  const reasonOf = ({ state, skipReason }: BatchItem) =>
    state === 'skipped' ? (skipReason ?? t('tasks.cancel.done')) : undefined;

  return (
    <>
      <DataList
        label={t('common.section.vehicles')}
        header={header}
        items={items}
        keyOf={({ id }) => id}
        onOpen={open}
        renderRow={(item) => (
          <ItemRow
            item={item}
            reason={reasonOf(item)}
            action={keysOf(item)}
            onPress={() => open(item)}
          />
        )}
        columns={[
          { title: t('tasks.field.vehicle'), render: ({ qrCode }) => qrCode },
          {
            title: t('tasks.field.status'),
            flex: 2,
            render: (item) => <VehicleState item={item} />,
          },
          { title: t('batches.field.skipReason'), flex: 2, render: reasonOf },
          { title: t('batches.field.progress'), flex: 1.5, render: keysOf },
        ]}
        empty={
          <EmptyState
            icon={Boxes}
            title={t('batches.noItems.title')}
            message={t('batches.noItems.message')}
          />
        }
      />
      <SkipSheet item={skipping} onClose={() => setSkipping(undefined)} />
    </>
  );
}

interface RowProps {
  item: BatchItem;
  reason: string | undefined;
  action: ReactNode;
  onPress: () => void;
}

function ItemRow({ item, reason, ...row }: RowProps) {
  const format = useFormat();
  const vehicle = useVehicle(item.vehicleId);
  const batteryPct = vehicle?.batteryPct ?? null;
  const battery = batteryPct !== null && format.percent(batteryPct);
  const metres = useDistanceTo(item.vehicleId);
  const distance = item.state === 'pending' && metres !== undefined && format.distance(metres);
  return (
    <Row
      {...row}
      title={item.qrCode}
      subtitle={reason ?? dotted(battery, distance)}
      icon={Scooter}
      leading={vehicle && <StatusMark status={vehicle.status} />}
    />
  );
}

function VehicleState({ item }: { item: BatchItem }) {
  const vehicle = useVehicle(item.vehicleId);
  if (!vehicle) return null;
  return (
    <>
      <StatusBadge status={vehicle.status} />
      <BatteryBadge percent={vehicle.batteryPct} />
    </>
  );
}
