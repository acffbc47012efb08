import type { VanLoad } from '@fleet/domain/custody';
import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTRPC } from '../../data/root';
import { dotted } from '../../i18n/dotted';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import { HandoverSheet } from '../../parts/handover-sheet';
import { QueryView } from '../../parts/query-view';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { DataList } from '../../ui/data-list';
import { Row } from '../../ui/row';
import { Inline } from '../../ui/stack';
import { EmptyState } from '../../ui/states';
import type { Column } from '../../ui/table';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

/** Moves in another unit's zones are not announced to this lead. */
const options = { meta: { topics: ['duty'] }, refetchInterval: 60_000 };

export function StillOutList() {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const nowMs = useNow();
  const query = useQuery(useTRPC().vehicles.stillOut.queryOptions(undefined, options));
  const [handing, setHanding] = useState<VanLoad>();

  const loadedAgo = ({ since }: VanLoad) => since && format.ago(since, nowMs);
  const duty = ({ onDuty }: VanLoad) => (
    <Badge
      tone={onDuty ? 'good' : 'danger'}
      label={t(onDuty ? 'tasks.assignee.onDuty' : 'tasks.assignee.offDuty')}
    />
  );
  const codes = ({ vehicles }: VanLoad) =>
    vehicles.map(({ id, qrCode }) => (
      <Chip key={id} label={qrCode} onPress={() => router.push(`/vehicles/${id}`)} />
    ));
  const handOverKey = (load: VanLoad) => (
    <Button
      kind="quiet"
      label={t('van.handover.action')}
      spokenLabel={t('followUp.out.handOverFor', { name: load.holderName })}
      onPress={() => setHanding(load)}
    />
  );

  const columns: Column<VanLoad>[] = [
    {
      title: t('followUp.field.holder'),
      render: ({ holderName }) => <Text variant="strong">{holderName}</Text>,
    },
    { title: t('followUp.field.duty'), flex: 0.7, minWidth: 84, render: duty },
    { title: t('followUp.field.since'), render: loadedAgo },
    {
      title: t('followUp.field.vehicles'),
      flex: 3,
      render: (load) => (
        <Inline grow wrap>
          {codes(load)}
        </Inline>
      ),
    },
    { title: t('followUp.field.action'), render: handOverKey },
  ];

  const renderRow = (load: VanLoad) => (
    <>
      <Row
        icon={Truck}
        title={load.holderName}
        subtitle={dotted(t('van.count', { count: load.vehicles.length }), loadedAgo(load))}
        trailing={duty(load)}
      />
      <Inline wrap style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
        {codes(load)}
        {handOverKey(load)}
      </Inline>
    </>
  );

  return (
    <>
      <QueryView query={query}>
        {(loads) => (
          <DataList
            label={t('followUp.view.out')}
            items={loads}
            keyOf={({ holderId }) => holderId}
            columns={columns}
            renderRow={renderRow}
            empty={
              <EmptyState
                tone="good"
                icon={Truck}
                title={t('followUp.out.empty.title')}
                message={t('followUp.out.empty.message')}
              />
            }
          />
        )}
      </QueryView>
      {handing && (
        <HandoverSheet
          holderId={handing.holderId}
          vehicleIds={handing.vehicles.map(({ id }) => id)}
          onClose={() => setHanding(undefined)}
        />
      )}
    </>
  );
}
