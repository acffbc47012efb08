import { grouped } from '@fleet/domain/grouped';
import type { Vehicle } from '@fleet/domain/vehicle';
import Clock from 'lucide-react-native/icons/clock';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../data/connection';
import { useFormat } from '../../i18n/format';
import { QueryView } from '../../parts/query-view';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/panel';
import { EmptyState } from '../../ui/states';
import { Toggle } from '../../ui/toggle';
import { TimelineRow } from './timeline-row';
import { useTimeline, type TimelineEntry } from './use-timeline';

/** A screenful. At a desk, the timeline opens with every scan. */
const firstRows = 8;

export const Timeline = memo(function Timeline({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [staffOnly, setStaffOnly] = useState(false);
  const { query, entries } = useTimeline(vehicle, staffOnly);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const shown = isUnfolded ? entries : entries?.slice(0, firstRows);
  const hidesSome = shown?.length !== entries?.length;

  function showEarlier() {
    setIsUnfolded(true);
    if (!hidesSome) void query.fetchNextPage();
  }

  return (
    <>
      <Toggle label={t('vehicle.timeline.staffOnly')} value={staffOnly} onChange={setStaffOnly} />
      <QueryView query={{ ...query, data: shown }}>{(known) => <Days entries={known} />}</QueryView>
      {(hidesSome || (query.hasNextPage && !isOffline)) && (
        <Button
          label={t('vehicle.timeline.earlier')}
          busy={query.isFetchingNextPage}
          onPress={showEarlier}
        />
      )}
    </>
  );
});

function Days({ entries }: { entries: TimelineEntry[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={Clock}
        title={t('vehicle.timeline.empty')}
        message={t('vehicle.timeline.emptyMessage')}
      />
    );
  }

  const days = grouped(entries, ({ at }) => format.date(at));
  return [...days].map(([day, ofDay]) => (
    <Panel key={day} title={day} flush>
      {ofDay.map((entry) => (
        <TimelineRow key={`${entry.type}/${entry.id}`} entry={entry} />
      ))}
    </Panel>
  ));
}
