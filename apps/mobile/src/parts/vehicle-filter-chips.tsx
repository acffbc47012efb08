import { isFiltering, type VehicleFilter } from '@fleet/domain/vehicle-filter';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useUnits, useZones } from '../data/organisation';
import { useFormat } from '../i18n/format';
import { Chip, ChipRow } from '../ui/chip';
import { IconButton } from '../ui/icon-button';
import { VehicleFilterSheet, type FilterQuestion } from './vehicle-filter-sheet';

interface Props {
  filter: VehicleFilter;
  onChange: (filter: VehicleFilter) => void;
  chipStyle?: StyleProp<ViewStyle>;
}

const questions: FilterQuestion[] = ['status', 'battery', 'type', 'zone'];

/** What each chip says when its part of the filter is set. */
function useAnswers({ type, statuses, batteryMin, batteryMax, zoneIds, unitIds }: VehicleFilter) {
  const { t } = useTranslation();
  const { percent } = useFormat();
  const { data: zones } = useZones();
  const { data: units } = useUnits();

  const firstOf = ([first, ...rest]: string[] = []) =>
    first && rest.length ? t('map.filter.andMore', { first, more: rest.length }) : first;
  const names = (ids: string[] = [], named: { id: string; name: string }[] = []) =>
    firstOf(ids.map((id) => named.find((each) => each.id === id)?.name ?? t('common.unknown')));

  function battery() {
    if (batteryMin !== undefined) {
      return t('map.filter.between', { from: percent(batteryMin), to: percent(batteryMax ?? 100) });
    }
    if (batteryMax === undefined) return undefined;
    return t('map.filter.below', { percent: percent(batteryMax + 1) });
  }

  return {
    status: firstOf(statuses?.map((status) => t(`common.status.${status}`))),
    battery: battery(),
    type: type && t(`common.vehicleType.${type}`),
    zone: names(zoneIds, zones),
    unit: names(unitIds, units),
  };
}

export function VehicleFilterChips({ filter, onChange, chipStyle }: Props) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<FilterQuestion>();
  const answers = useAnswers(filter);

  const toggle = (label: string, part: keyof VehicleFilter, selected: boolean, on = {}) => (
    <Chip
      label={label}
      selected={selected}
      onPress={() => onChange({ ...filter, ...(selected ? { [part]: undefined } : on) })}
      style={chipStyle}
    />
  );

  return (
    <>
      <ChipRow>
        {isFiltering(filter) && (
          <IconButton
            label={t('common.clearFilters')}
            icon={FunnelX}
            onPress={() => onChange({})}
            style={chipStyle}
          />
        )}
        {questions.map((question) => (
          <Chip
            key={question}
            opens
            label={answers[question] ?? t(`map.filter.${question}`)}
            selected={answers[question] !== undefined}
            onPress={() => setAsked(question)}
            style={chipStyle}
          />
        ))}
        {toggle(t('common.outsideZones'), 'outsideZones', filter.outsideZones === true, {
          outsideZones: true,
          zoneIds: undefined,
        })}
        {toggle(t('common.offline'), 'offline', filter.offline === true, { offline: true })}
        {/* Only a link, such as one from Stats, sets these two. */}
        {answers.unit !== undefined && toggle(answers.unit, 'unitIds', true)}
        {filter.outsideZones === false && toggle(t('map.filter.insideZones'), 'outsideZones', true)}
      </ChipRow>
      {asked && (
        <VehicleFilterSheet
          question={asked}
          filter={filter}
          onChange={onChange}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
