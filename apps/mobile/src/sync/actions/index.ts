import type { ActionKind } from './action-kind';
import { createReport } from './create-report';
import { logSearch } from './log-search';
import { moveVehicle } from './move-vehicle';
import { setStatus } from './set-status';
import { updateBatchItem, updateTask } from './update-work';

/** By procedure name. Phones store these names, so never rename one. */
export const actionKinds = {
  'batchItems.update': updateBatchItem,
  'reports.create': createReport,
  'searches.log': logSearch,
  'tasks.update': updateTask,
  'vehicles.move': moveVehicle,
  'vehicles.setStatus': setStatus,
};

export type ActionName = keyof typeof actionKinds;

export type BodyOf<Name extends ActionName> =
  (typeof actionKinds)[Name] extends ActionKind<infer Body> ? Body : never;

/** A kind with its body, which narrow together. */
export type Work = { [Name in ActionName]: { kind: Name; body: BodyOf<Name> } }[ActionName];

export function kindOf({ kind }: Work): ActionKind<Work['body']> {
  return actionKinds[kind];
}
