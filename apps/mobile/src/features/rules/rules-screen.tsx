import type { Unit } from '@fleet/domain/unit';
import { inTreeOrder } from '@fleet/domain/unit-tree';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Network from 'lucide-react-native/icons/network';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits, useZones } from '../../data/organisation';
import { QueryView } from '../../parts/query-view';
import { RoleGate } from '../../parts/role-gate';
import { unitChoices } from '../../parts/unit-choices';
import { Chip, ChipRow } from '../../ui/chip';
import { ChoiceSheet } from '../../ui/choice-sheet';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { UnitRules } from './unit-rules';

export function RulesScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ unit?: string }>();
  const query = useUnits();
  const zones = useZones().data;
  const units = inTreeOrder(query.data ?? []);
  const unit =
    units.find(({ id }) => id === params.unit) ??
    // A unit that only groups others has no vehicles of its own.
    units.find(({ id }) => zones?.some(({ unitId }) => unitId === id)) ??
    units[0];

  const title = t('common.section.rules');
  const toolbar = unit && units.length > 1 && <UnitChip unit={unit} units={units} />;
  return (
    <RoleGate needs="lead" title={title}>
      <Screen title={title} back="/more" toolbar={toolbar}>
        <QueryView query={query}>
          {() =>
            unit ? (
              <UnitRules unitId={unit.id} />
            ) : (
              <EmptyState
                icon={Network}
                title={t('rules.noUnit.title')}
                message={t('rules.noUnit.message')}
              />
            )
          }
        </QueryView>
      </Screen>
    </RoleGate>
  );
}

function UnitChip({ unit, units }: { unit: Unit; units: Unit[] }) {
  const { t } = useTranslation();
  const router = useRouter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ChipRow>
      <Chip opens icon={Network} label={unit.name} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          title={t('rules.unit')}
          options={unitChoices(units)}
          value={unit.id}
          onChange={(id) => router.setParams({ unit: id })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </ChipRow>
  );
}
