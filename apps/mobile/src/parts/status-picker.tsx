import { chargedFromPct, isBatteryStatus, statusForBattery } from '@fleet/domain/battery';
import { manualStatuses } from '@fleet/domain/status-change';
import type { Vehicle, VehicleStatus } from '@fleet/domain/vehicle';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/format';
import { ChoiceGrid } from '../ui/choice-grid';
import { LiveText } from '../ui/live-text';
import { Stack } from '../ui/stack';
import { StatusMark } from '../ui/status-badge';

interface Props {
  /** When the choice is for one vehicle. */
  vehicle: Vehicle | undefined;
  value: VehicleStatus | undefined;
  onChange: (status: VehicleStatus) => void;
  error: string | undefined;
}

/** The statuses that a person can pick, and what follows from the one that they have picked. */
export function StatusPicker({ vehicle, value, onChange, error }: Props) {
  const { t } = useTranslation();
  const format = useFormat();

  function consequenceOf(status: VehicleStatus): string | undefined {
    if (status === 'collected') return t('vehicle.status.holder');
    if (isBatteryStatus(status)) {
      return t('vehicle.status.staysUntilCharged', { percent: format.percent(chargedFromPct) });
    }
    if (status !== 'available' || !vehicle || vehicle.batteryPct === null) return undefined;
    const byBattery = statusForBattery(status, vehicle.batteryPct);
    if (byBattery === status) return undefined;
    return t('vehicle.status.batteryRules', {
      percent: format.percent(vehicle.batteryPct),
      status: t(`common.status.${byBattery}`),
    });
  }

  const consequence = value && consequenceOf(value);
  return (
    <Stack gap="sm">
      <ChoiceGrid<VehicleStatus>
        label={t('vehicle.status.label')}
        columns={2}
        options={manualStatuses.map((status) => ({
          value: status,
          label: t(`common.status.${status}`),
          hint: status === vehicle?.status ? t('vehicle.status.current') : undefined,
          mark: <StatusMark status={status} size={32} />,
        }))}
        value={value}
        onChange={onChange}
        error={error}
      />
      {consequence ? (
        <LiveText variant="small" tone="inkMuted">
          {consequence}
        </LiveText>
      ) : null}
    </Stack>
  );
}
