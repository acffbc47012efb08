import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../ui/panel';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { BatteryChart } from './battery-chart';
import { HistoryMap } from './history-map';
import type { History } from './use-history';
import { WaypointStepper } from './waypoint-stepper';

/** The map, the stepper and the chart all show one chosen moment. At first it is the latest. */
export function HistoryView({ history: { span, waypoints, battery } }: { history: History }) {
  const { t } = useTranslation();
  const [moment, setMoment] = useState<string>();
  // Every time here is in UTC and of one length, so text order is time order.
  const at = Math.max(
    waypoints.findLastIndex(({ ts }) => !moment || ts <= moment),
    0,
  );
  const chosen = waypoints[at];

  return (
    <>
      {chosen ? (
        <>
          <Panel flush>
            <HistoryMap waypoints={waypoints} chosen={chosen} onChoose={setMoment} />
            <WaypointStepper
              waypoint={chosen}
              earlier={waypoints[at - 1]}
              later={waypoints[at + 1]}
              onChoose={setMoment}
            />
          </Panel>
          <Text variant="small" tone="inkMuted">
            {t('history.hint')}
          </Text>
        </>
      ) : (
        <EmptyState
          icon={MapPinOff}
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      )}
      <BatteryChart
        readings={battery}
        span={span}
        moment={moment ?? chosen?.until}
        onChoose={setMoment}
      />
    </>
  );
}
