import type { Command } from '@fleet/domain/command';
import { Refusal, refuse } from '@fleet/domain/refusal';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { vehicleInScope } from '../../core/scope';

/** Its sender sees every result, and anyone else those of the vehicles in their scope. */
export async function getCommand(
  actor: Actor,
  { db }: Pick<App, 'db'>,
  { id }: { id: string },
): Promise<Command | Refusal> {
  const command = await db
    .selectFrom('commands')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!command) return refuse('notFound');

  const results = await db
    .selectFrom('commandResults')
    .leftJoin('vehicleStates', 'vehicleStates.vehicleId', 'commandResults.vehicleId')
    .select(['commandResults.vehicleId', 'state', 'failure', 'acknowledgedAt'])
    .where('commandId', '=', id)
    .$if(command.staffId !== actor.id, (query) =>
      query.where('deviceId', 'is not', null).where(vehicleInScope(actor)),
    )
    .orderBy('order')
    .execute();
  if (results.length === 0) return refuse('notFound');

  return {
    ...command,
    vehicleIds: results.map(({ vehicleId }) => vehicleId),
    results: results.map(({ failure, ...result }) =>
      failure
        ? { ...result, failure, error: new Refusal(failure.code, failure.values).message }
        : result,
    ),
  };
}
