import { grouped } from '@fleet/domain/grouped';
import type { Vehicle } from '@fleet/domain/vehicle';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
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

export function Timeline({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [staffOnly, setStaffOnly] = useState(false);
  const { query, entries } = useTimeline(vehicle, staffOnly);
  return (
    <>
      <Toggle label={t('vehicle.timeline.staffOnly')} value={staffOnly} onChange={setStaffOnly} />
      <QueryView query={{ ...query, data: entries }}>
        {(known) => <Days entries={known} />}
      </QueryView>
      {query.hasNextPage && !isOffline && (
        <Button
          label={t('vehicle.timeline.earlier')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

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
