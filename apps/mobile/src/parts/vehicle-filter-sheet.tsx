import { vehicleStatuses, vehicleTypes } from '@fleet/domain/vehicle';
import type { VehicleFilter } from '@fleet/domain/vehicle-filter';
import { useTranslation } from 'react-i18next';
import { useZones } from '../data/organisation';
import { useFormat } from '../i18n/format';
import { Button } from '../ui/button';
import { ChoiceList, MultiChoiceList } from '../ui/choice-list';
import { Sheet } from '../ui/sheet';
import { vehicleTypeIcons } from '../ui/status';
import { StatusMark } from '../ui/status-badge';
import { Text } from '../ui/text';

export type FilterQuestion = 'status' | 'battery' | 'type' | 'zone';

interface Props {
  question: FilterQuestion;
  filter: VehicleFilter;
  onChange: (filter: VehicleFilter) => void;
  onClose: () => void;
}

const batteryLimits = [5, 10, 15, 20, 30, 40, 50, 80];

/** Asks for one part of a filter. Each choice applies at once, and a single choice also closes it. */
export function VehicleFilterSheet({ question, filter, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: zones = [] } = useZones();
  const takesSeveral = question === 'status' || question === 'zone';

  function answer(part: VehicleFilter) {
    onChange({ ...filter, ...part });
    if (!takesSeveral) onClose();
  }

  const label = t(`map.filter.${question}`);
  return (
    <Sheet
      open
      title={label}
      onClose={onClose}
      footer={takesSeveral && <Button kind="trigger" label={t('common.done')} onPress={onClose} />}
    >
      {question === 'status' && (
        <MultiChoiceList
          label={label}
          options={vehicleStatuses.map((status) => ({
            value: status,
            label: t(`common.status.${status}`),
            leading: <StatusMark status={status} size={32} />,
          }))}
          values={filter.statuses ?? []}
          onChange={(statuses) => answer({ statuses })}
        />
      )}
      {question === 'battery' && (
        <ChoiceList
          label={label}
          options={[
            { value: null, label: t('map.filter.anyBattery') },
            ...batteryLimits.map((limit) => ({
              value: limit - 1,
              label: t('map.filter.below', { percent: format.percent(limit) }),
            })),
          ]}
          value={filter.batteryMin === undefined ? (filter.batteryMax ?? null) : undefined}
          onChange={(max) => answer({ batteryMin: undefined, batteryMax: max ?? undefined })}
        />
      )}
      {question === 'type' && (
        <ChoiceList
          label={label}
          options={[
            { value: null, label: t('map.filter.anyType') },
            ...vehicleTypes.map((type) => ({
              value: type,
              label: t(`common.vehicleType.${type}`),
              icon: vehicleTypeIcons[type],
            })),
          ]}
          value={filter.type ?? null}
          onChange={(type) => answer({ type: type ?? undefined })}
        />
      )}
      {question === 'zone' && !zones.length && <Text>{t('map.filter.noZones')}</Text>}
      {question === 'zone' && (
        <MultiChoiceList
          label={label}
          options={zones
            .map(({ id, name }) => ({ value: id, label: name }))
            .sort((a, b) => a.label.localeCompare(b.label))}
          values={filter.zoneIds ?? []}
          onChange={(zoneIds) => answer({ zoneIds, outsideZones: undefined })}
        />
      )}
    </Sheet>
  );
}
