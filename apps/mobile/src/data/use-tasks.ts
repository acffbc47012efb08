import { isOpen, type Task, type TaskFilter } from '@fleet/domain/task';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useMe } from './me';
import { useTRPC } from './root';
import { useCarriedMine, useCarriedTasks, usePendingWork, useStandsIn } from './use-carried-work';

function joined(tasks: Task[], more: Task[]): Task[] {
  const ids = new Set(tasks.map(({ id }) => id));
  return [...tasks, ...more.filter(({ id }) => !ids.has(id))];
}

/** The person's open tasks, most urgent first, with those that they have just taken. */
export function useMyTasks() {
  const query = useCarriedMine();
  const unitTasks = useCarriedTasks().data?.items;
  const pending = usePendingWork();
  const myId = useMe().id;

  const data = useMemo(() => {
    const taken = unitTasks?.filter(({ id }) => pending.touches(id)) ?? [];
    return (
      query.data &&
      joined(query.data, taken)
        .map(pending.onTask)
        .filter((task) => isOpen(task) && task.assigneeId === myId)
    );
  }, [query.data, unitTasks, pending, myId]);
  // The subscription reconnects by itself.
  return { data, error: query.error, isFetching: query.isFetching, refetch: () => undefined };
}

/** The tasks in the person's scope, with pending actions laid over them. */
export function useTasks({ vehicleId, zoneId, unitId, doneToday }: TaskFilter) {
  const query = useQuery(
    useTRPC().tasks.list.queryOptions({ vehicleId, zoneId, unitId, doneToday }),
  );
  const carried = useCarriedTasks();
  const mine = useCarriedMine().data;
  const standIn = useStandsIn(carried, query) && !doneToday && !unitId ? carried.data : undefined;
  const pending = usePendingWork();

  const data = useMemo(() => {
    const list = standIn ?? query.data;
    if (!list) return undefined;
    const isWanted = (task: Task) =>
      (doneToday ? task.status === 'done' : isOpen(task)) &&
      (!vehicleId || task.vehicleId === vehicleId) &&
      (!zoneId || task.zoneId === zoneId);
    const tasks = standIn ? joined(standIn.items, mine ?? []) : list.items;
    return { ...list, items: tasks.map(pending.onTask).filter(isWanted) };
  }, [standIn, query.data, mine, pending, vehicleId, zoneId, doneToday]);
  return { data, error: query.error, isFetching: query.isFetching, refetch: query.refetch };
}

/** The names of the colleagues who have accepted or started a task, by the id of its vehicle. */
export function useClaims(): ReadonlyMap<string, string> {
  const tasks = useCarriedTasks().data?.items;
  const myId = useMe().id;
  return useMemo(() => {
    const claims = new Map<string, string>();
    for (const { vehicleId, status, assigneeId, assigneeName } of tasks ?? []) {
      const isClaimed = status === 'accepted' || status === 'in_progress';
      if (isClaimed && assigneeName && assigneeId !== myId) claims.set(vehicleId, assigneeName);
    }
    return claims;
  }, [tasks, myId]);
}
