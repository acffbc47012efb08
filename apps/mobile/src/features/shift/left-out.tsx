import type { ShiftPlan, ShiftStop } from '@fleet/domain/shift';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { VisitRow } from './visit-row';

interface Props {
  plan: ShiftPlan;
  onChoose: (stop: ShiftStop) => void;
}

/** All the chosen work that no crew has. */
export function LeftOut({ plan: { waiting, hindered, unlistedCount }, onChoose }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <LongList title={t('shift.waitingList')}>
        {waiting.map((stop) => (
          <VisitRow key={stop.vehicleId} visit={stop} onPress={() => onChoose(stop)} />
        ))}
      </LongList>
      <LongList title={t('shift.hindered')}>
        {hindered.map(({ hindrance, ...visit }) => (
          <VisitRow
            key={visit.vehicleId}
            visit={visit}
            detail={t(`shift.hindrance.${hindrance}`)}
          />
        ))}
      </LongList>
      {unlistedCount > 0 && (
        <Text tone="inkMuted">{t('shift.unlisted', { count: unlistedCount })}</Text>
      )}
    </>
  );
}

function LongList({ title, children: rows }: { title: string; children: ReactElement[] }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(10);
  if (rows.length === 0) return null;
  return (
    <Panel flush title={title}>
      {rows.slice(0, shown)}
      {rows.length > shown && (
        <Button kind="quiet" label={t('shift.showMore')} onPress={() => setShown(shown + 50)} />
      )}
    </Panel>
  );
}
