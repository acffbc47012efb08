import type { ShiftPlan, ShiftStop } from '@fleet/domain/shift';
import { useTranslation } from 'react-i18next';
import { LongPanel } from '../../ui/long-panel';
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
      <LongPanel title={t('shift.waitingList')} items={waiting}>
        {(stop) => <VisitRow key={stop.vehicleId} visit={stop} onPress={() => onChoose(stop)} />}
      </LongPanel>
      <LongPanel title={t('shift.hindered')} items={hindered}>
        {({ hindrance, ...visit }) => (
          <VisitRow
            key={visit.vehicleId}
            visit={visit}
            detail={t(`shift.hindrance.${hindrance}`)}
          />
        )}
      </LongPanel>
      {unlistedCount > 0 && (
        <Text tone="inkMuted">{t('shift.unlisted', { count: unlistedCount })}</Text>
      )}
    </>
  );
}
