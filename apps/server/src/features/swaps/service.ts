import { swapState, type Swap } from '@fleet/domain/swap';
import { subDays } from 'date-fns/subDays';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { workInScope } from '../../core/scope';
import { codeOf } from '../vehicles/queries';

const listedOfEachKind = 200;
const unverifiedForDays = 7;

/** The last week's swaps without a rise, then the last day's with one. Each newest first. */
export async function listSwaps(
  actor: Actor,
  { db, clock }: App,
  { vehicleId }: { vehicleId?: string },
): Promise<Swap[]> {
  const now = clock.now();
  const ofLast = (days: number) =>
    db
      .selectFrom('batterySwaps')
      .innerJoin('tasks', 'tasks.id', 'taskId')
      .innerJoin('staff', 'staff.id', 'staffId')
      .select(['taskId', 'tasks.vehicleId', 'displayName as staffName'])
      .select(['doneAt', 'verifiedAt', 'fromPct', 'toPct'])
      .select((eb) => codeOf(eb.ref('tasks.vehicleId')).as('qrCode'))
      .where(workInScope(actor, 'tasks'))
      .where((eb) => eb.and({ 'batterySwaps.vehicleId': vehicleId }))
      .where('doneAt', '>', subDays(now, days).toISOString())
      .orderBy('doneAt', 'desc')
      .limit(listedOfEachKind);

  const kinds = await Promise.all([
    ofLast(unverifiedForDays).where('verifiedAt', 'is', null).execute(),
    ofLast(1).where('verifiedAt', 'is not', null).execute(),
  ]);
  return kinds.flat().map(({ verifiedAt, ...swap }) => ({
    ...swap,
    state: swapState(swap.doneAt, verifiedAt !== null, now.getTime()),
  }));
}
