import { searchFor } from '@fleet/domain/spelling';
import type { StatsFilter } from '@fleet/domain/stats';
import { branchIds, inTreeOrder } from '@fleet/domain/unit-tree';
import type { LucideIcon } from 'lucide-react-native';
import Network from 'lucide-react-native/icons/network';
import Pentagon from 'lucide-react-native/icons/pentagon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits, useZones } from '../data/organisation';
import { Chip, ChipRow } from '../ui/chip';
import { ChoiceList, type Choice } from '../ui/choice-list';
import { SearchField } from '../ui/search-field';
import { Sheet } from '../ui/sheet';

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

const searchableFrom = 12;

function PlaceChip({ icon, title, everywhere, places, chosenId, onChoose }: ChipProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const chosenName = places.find(({ value }) => value === chosenId)?.label ?? title;
  const isSought = searchFor(search);
  const found = places.filter(({ label }) => isSought(label));

  function close() {
    setIsOpen(false);
    setSearch('');
  }

  return (
    <>
      <Chip
        opens
        icon={icon}
        label={chosenId ? chosenName : everywhere}
        selected={chosenId !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet open={isOpen} title={title} onClose={close}>
        {places.length >= searchableFrom && (
          <SearchField label={t('stats.find')} value={search} onChangeText={setSearch} />
        )}
        <ChoiceList
          label={title}
          options={[{ value: null, label: everywhere }, ...found]}
          value={chosenId ?? null}
          onChange={(id) => {
            close();
            onChoose(id ?? undefined);
          }}
        />
      </Sheet>
    </>
  );
}
