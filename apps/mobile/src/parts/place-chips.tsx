import type { StatsFilter } from '@fleet/domain/stats';
import { branchIds, inTreeOrder } from '@fleet/domain/unit-tree';
import type { LucideIcon } from 'lucide-react-native';
import Network from 'lucide-react-native/icons/network';
import Pentagon from 'lucide-react-native/icons/pentagon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits, useZones } from '../data/organisation';
import { Chip, ChipRow } from '../ui/chip';
import type { Choice } from '../ui/choice-list';
import { ChoiceSheet } from '../ui/choice-sheet';

interface Props {
  filter: StatsFilter;
  onChange: (filter: StatsFilter) => void;
  /** Further chips, which come first. */
  children?: ReactNode;
}

export function PlaceChips({ filter: { unitId, zoneId }, onChange, children }: Props) {
  const { t } = useTranslation();
  const { data: units = [] } = useUnits();
  const { data: zones = [] } = useZones();
  const unitName = (id: string | null) => units.find((unit) => unit.id === id)?.name;
  const branch = unitId ? branchIds(units, unitId) : undefined;

  return (
    <ChipRow>
      {children}
      <PlaceChip
        icon={Network}
        title={t('stats.unit')}
        everywhere={t('stats.allUnits')}
        places={inTreeOrder(units).map((unit) => ({
          value: unit.id,
          label: unit.name,
          hint: unitName(unit.parentUnitId),
        }))}
        chosenId={unitId}
        onChoose={(id) => onChange({ unitId: id, zoneId: undefined })}
      />
      <PlaceChip
        icon={Pentagon}
        title={t('stats.zone')}
        everywhere={t('stats.allZones')}
        places={zones
          .filter((zone) => branch?.has(zone.unitId) ?? true)
          .map((zone) => ({ value: zone.id, label: zone.name, hint: unitName(zone.unitId) }))}
        chosenId={zoneId}
        onChoose={(id) => onChange({ unitId, zoneId: id })}
      />
    </ChipRow>
  );
}

interface ChipProps {
  icon: LucideIcon;
  title: string;
  everywhere: string;
  places: Choice<string | null>[];
  chosenId: string | undefined;
  onChoose: (id: string | undefined) => void;
}

function PlaceChip({ icon, title, everywhere, places, chosenId, onChoose }: ChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const chosenName = places.find(({ value }) => value === chosenId)?.label ?? title;

  return (
    <>
      <Chip
        opens
        icon={icon}
        label={chosenId ? chosenName : everywhere}
        selected={chosenId !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={title}
          options={[{ value: null, label: everywhere }, ...places]}
          value={chosenId ?? null}
          onChange={(id) => onChoose(id ?? undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
