import type { Unit } from '@fleet/domain/unit';
import { branchIds, inTreeOrder } from '@fleet/domain/unit-tree';
import Network from 'lucide-react-native/icons/network';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaff, useUnits, useZones } from '../../data/organisation';
import { dotted } from '../../i18n/dotted';
import { QueryView } from '../../parts/query-view';
import { RoleGate } from '../../parts/role-gate';
import { TreeIndent } from '../../parts/unit-choices';
import { Button } from '../../ui/button';
import { DataList } from '../../ui/data-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { UnitSheet } from './unit-sheet';

export function UnitsScreen() {
  const { t } = useTranslation();
  const query = useUnits();
  const [sheet, setSheet] = useState<{ unit?: Unit }>();
  const title = t('common.section.units');
  const newKey = (
    <Button kind="trigger" icon={Plus} label={t('units.new')} onPress={() => setSheet({})} />
  );

  return (
    <RoleGate needs="lead" title={title}>
      <Screen title={title} back="/more" width="wide" scroll={false} footer={newKey}>
        <QueryView query={query}>
          {(units) => (
            <>
              <UnitTree units={units} onOpen={(unit) => setSheet({ unit })} />
              {sheet && <UnitSheet {...sheet} units={units} onClose={() => setSheet(undefined)} />}
            </>
          )}
        </QueryView>
      </Screen>
    </RoleGate>
  );
}

function UnitTree({ units, onOpen }: { units: Unit[]; onOpen: (unit: Unit) => void }) {
  const { t } = useTranslation();
  const zones = useZones().data ?? [];
  const staff = useStaff().data ?? [];
  const branches = inTreeOrder(units).map((unit) => {
    const ids = branchIds(units, unit.id);
    const members = staff.filter(
      ({ active, unitIds }) => active && unitIds.some((id) => ids.has(id)),
    );
    return {
      ...unit,
      zones: t('units.zoneCount', { count: zones.filter(({ unitId }) => ids.has(unitId)).length }),
      staff: t('units.staffCount', { count: members.length }),
    };
  });

  return (
    <DataList
      label={t('common.section.units')}
      items={branches}
      keyOf={({ id }) => id}
      onOpen={onOpen}
      empty={
        <EmptyState
          icon={Network}
          title={t('units.empty.title')}
          message={t('units.empty.message')}
        />
      }
      renderRow={(unit) => (
        <Row
          leading={<TreeIndent depth={unit.depth} />}
          title={unit.name}
          subtitle={dotted(unit.zones, unit.staff, unit.timeZone)}
          onPress={() => onOpen(unit)}
        />
      )}
      columns={[
        {
          title: t('units.name'),
          flex: 2,
          render: ({ name, depth }) => (
            <>
              <TreeIndent depth={depth} />
              <Text variant="strong">{name}</Text>
            </>
          ),
        },
        { title: t('common.section.zones'), render: (unit) => unit.zones },
        { title: t('common.section.staff'), render: (unit) => unit.staff },
        { title: t('units.timeZone'), render: ({ timeZone }) => timeZone },
      ]}
    />
  );
}
