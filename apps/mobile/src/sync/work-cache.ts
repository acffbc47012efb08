import { withNewItems, type BatchWithItems, type WorkChange } from '@fleet/domain/batch';
import type { Task } from '@fleet/domain/task';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { ActionContext } from './actions/action-kind';

export const myTasksKey = ['live', 'tasks.mine'] as const;

const replacing = <Row extends { id: string }>(rows: Row[], row: Row) =>
  rows.map((each) => (each.id === row.id ? row : each));

/** Puts the rows that an action returned into every cached answer that holds them. */
export async function storeWorkChange(
  { queryClient, trpc, fleet }: ActionContext,
  { task, item, vehicle }: WorkChange,
): Promise<void> {
  if (vehicle) fleet.refresh([vehicle]);
  if (!task) return;
  queryClient.setQueryData<Task[]>(myTasksKey, (tasks) => tasks && replacing(tasks, task));
  await patch<{ items: Task[] }>(queryClient, trpc.tasks.list.pathKey(), (list) => ({
    ...list,
    items: replacing(list.items, task),
  }));
  if (!item) return;

  const withItem = (batch: BatchWithItems) => withNewItems(batch, replacing(batch.items, item));
  await patch(queryClient, trpc.batches.get.queryKey({ id: item.batchId }), withItem);
  await patch<BatchWithItems[]>(queryClient, trpc.batches.active.pathKey(), (batches) =>
    batches.map(withItem),
  );
}

async function patch<Data>(client: QueryClient, queryKey: QueryKey, change: (data: Data) => Data) {
  // An answer that is on its way may predate the action.
  await client.cancelQueries({ queryKey });
  for (const query of client.getQueryCache().findAll({ queryKey })) {
    // The rest of the answer is as old as it was.
    const updatedAt = query.state.dataUpdatedAt;
    client.setQueryData<Data>(query.queryKey, (data) => data && change(data), { updatedAt });
  }
  void client.invalidateQueries({ queryKey });
}
