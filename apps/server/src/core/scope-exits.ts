/** The records by which late work is judged. Triggers write all but those of `recordReach`. */
import { subHours } from 'date-fns/subHours';
import type { Database } from '../db/connect';
import type { Job } from './jobs';
import { scopeGraceHours, unitIdsReachedByStaff } from './scope';

/** Call it before a person's role changes or a unit moves, either of which can narrow a reach. */
export async function recordReach(tx: Database, of: { staffId?: string; unitId?: string }) {
  const reach = tx
    .selectFrom(['staff', 'units'])
    .select(['staff.id as staffId', 'units.id as unitId'])
    .where((eb) => eb.and({ 'staff.id': of.staffId, 'units.id': of.unitId }))
    .where('staff.role', '<>', 'operator')
    .where((eb) =>
      eb('staff.role', '=', 'admin').or('units.id', '=', eb.fn.any(unitIdsReachedByStaff)),
    );
  await tx.insertInto('scopeExits').columns(['staffId', 'unitId']).expression(reach).execute();
}

export const forgetScopeExits: Job = {
  name: 'forget-scope-exits',
  schedule: '40 * * * *',
  run: ({ db, clock }) =>
    db
      .deleteFrom('scopeExits')
      .where('at', '<', subHours(clock.now(), scopeGraceHours).toISOString())
      .execute(),
};
