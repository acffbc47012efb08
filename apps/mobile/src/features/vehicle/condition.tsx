import { hasPosition } from '@fleet/domain/geo';
import { isOffline, type Vehicle } from '@fleet/domain/vehicle';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useZones } from '../../data/organisation';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import { Banner } from '../../ui/banner';
import { batteryLook } from '../../ui/battery-badge';
import { Facts } from '../../ui/facts';
import { Panel } from '../../ui/panel';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { tones } from '../../ui/theme';
import { StatusLine } from './status-line';

/** How the vehicle is right now, to be read at arm's length. */
export function Condition({ vehicle }: { vehicle: Vehicle }) {
  const { batteryPct, rangeKm, lastTelemetryAt, zoneId } = vehicle;
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const zones = useZones().data;
  const unknown = t('common.unknown');

  function zoneName() {
    if (zoneId === null) return hasPosition(vehicle) ? t('common.outsideZones') : unknown;
    if (!zones) return unknown;
    return zones.find(({ id }) => id === zoneId)?.name ?? t('vehicle.anotherZone');
  }

  const figure = (text: string) => <Text variant="display">{text}</Text>;
  const charge = [
    {
      label: t('common.battery'),
      value: batteryPct === null ? unknown : figure(format.percent(batteryPct)),
    },
    {
      label: t('vehicle.fact.range'),
      value: rangeKm === null ? unknown : figure(format.range(rangeKm)),
    },
  ];
  const whereabouts = [
    {
      label: t('vehicle.fact.lastReport'),
      value: lastTelemetryAt ? format.ago(lastTelemetryAt, now) : t('common.neverReported'),
    },
    { label: t('vehicle.fact.zone'), value: zoneName() },
  ];

  return (
    <>
      {isOffline(vehicle, now) && (
        <Banner
          tone="caution"
          icon={WifiOff}
          title={t('vehicle.offline')}
          message={
            lastTelemetryAt
              ? t('vehicle.silentSince', { time: format.dateTime(lastTelemetryAt) })
              : t('vehicle.neverReported')
          }
        />
      )}
      <Panel>
        <StatusLine vehicle={vehicle} />
        <Facts items={charge} />
        {batteryPct !== null && (
          <ProgressBar
            label={t('common.battery')}
            value={batteryPct}
            total={100}
            tone={tones[batteryLook(batteryPct).tone].ink}
          />
        )}
        <Facts items={whereabouts} />
      </Panel>
    </>
  );
}
