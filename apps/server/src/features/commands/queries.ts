import type { CommandFailure } from '@fleet/domain/command';
import { announce } from '../../core/changes';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';

/** The columns of a result that has failed. */
export function failedWith({ code, values }: CommandFailure) {
  return { state: 'failed' as const, failure: JSON.stringify({ code, values }) };
}

/** Follows every write to results, inside its transaction. */
export async function announceResults(tx: Database, results: { commandId: string }[]) {
  if (results.length === 0) return;
  const concerned = await tx
    .selectFrom('commands')
    .innerJoin('commandResults', 'commandId', 'commands.id')
    .innerJoin('vehicleStates', 'vehicleStates.vehicleId', 'commandResults.vehicleId')
    .select(['staffId', 'unitId'])
    .distinct()
    .where('commands.id', '=', anyOf(results.map(({ commandId }) => commandId)))
    .execute();
  await announce(tx, {
    topic: 'commands',
    staffIds: concerned.map(({ staffId }) => staffId),
    unitIds: concerned.map(({ unitId }) => unitId),
  });
}
