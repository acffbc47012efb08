import { usualCapacity, type ShiftRequest } from '@fleet/domain/shift';
import type { StatsFilter } from '@fleet/domain/stats';
import { taskTypes, type TaskType } from '@fleet/domain/task';
import { branchIds } from '@fleet/domain/unit-tree';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useStaff, useUnits } from '../../data/organisation';
import { useClient } from '../../data/root';
import { useKeptState } from '../../data/use-kept-state';

type ByStaffId<Value> = Record<string, Value | undefined>;

/**
 * Work and crews change while the lead looks at them, so this keeps only where the lead has
 * departed from the usual: all the work, for every operator on duty there.
 */
export function useSetup() {
  const router = useRouter();
  const { trpc } = useClient();
  const params = useLocalSearchParams<{ unit?: string; zone?: string }>();
  const place: StatsFilter = { unitId: params.unit, zoneId: params.zone };
  const query = useQuery(trpc.shift.work.queryOptions(place, { meta: { topics: ['tasks'] } }));
  const staff = useStaff();
  const units = useUnits().data ?? [];

  const [typeChoices, setTypeChoices] = useState<Partial<Record<TaskType, boolean>>>({});
  const [crewChoices, setCrewChoices] = useState<ByStaffId<boolean>>({});
  const [takeOver, setTakeOver] = useState(false);
  const [capacities, setCapacities] = useKeptState<ByStaffId<number>>('shiftCapacities', {});

  const branch = place.unitId ? branchIds(units, place.unitId) : undefined;
  const crews = (staff.data ?? [])
    .filter(({ onDuty }) => onDuty)
    .map(({ id, displayName, role, unitIds }) => ({
      staffId: id,
      name: displayName,
      capacity: capacities[id] ?? usualCapacity,
      isChosen:
        crewChoices[id] ??
        (role === 'operator' && unitIds.some((unitId) => branch?.has(unitId) ?? true)),
    }));
  const chosenCrews = crews.filter(({ isChosen }) => isChosen);

  const work = query.data ?? [];
  const count = (rows: typeof work) => rows.reduce((sum, row) => sum + row.count, 0);
  const unbegun = work.filter(({ begun }) => !begun);
  const ofOthers = unbegun.filter(
    ({ assigneeId }) => assigneeId && !chosenCrews.some(({ staffId }) => staffId === assigneeId),
  );
  const plannable = unbegun.filter((row) => takeOver || !ofOthers.includes(row));
  const types = taskTypes
    .filter((type) => unbegun.some((row) => row.type === type))
    .map((type) => ({
      type,
      count: count(plannable.filter((row) => row.type === type)),
      isChosen: typeChoices[type] ?? true,
    }));

  const request: ShiftRequest = {
    ...place,
    types: types.filter(({ isChosen }) => isChosen).map(({ type }) => type),
    crews: chosenCrews,
    takeOver,
  };

  return {
    query: { ...(staff.data ? query : staff), data: staff.data && query.data },
    request,
    types,
    crews,
    taskCount: count(plannable.filter(({ type }) => request.types.includes(type))),
    othersCount: count(ofOthers),
    begunCount: count(work) - count(unbegun),
    setTakeOver,
    setPlace: ({ unitId, zoneId }: StatsFilter) => router.setParams({ unit: unitId, zone: zoneId }),
    chooseType: (type: TaskType, on: boolean) => setTypeChoices({ ...typeChoices, [type]: on }),
    chooseCrew: (id: string, on: boolean) => setCrewChoices({ ...crewChoices, [id]: on }),
    setCapacity: (id: string, capacity: number) =>
      void setCapacities({ ...capacities, [id]: capacity }),
  };
}

export type Setup = ReturnType<typeof useSetup>;
