import { refuse } from '@fleet/domain/refusal';
import type { App } from '../../app';
import type { Sweep } from '../../core/sweeps';
import { announceResults, failedWith } from './queries';

const sweepEveryMs = 500;

/** Tries and deadlines live in the database and every server sweeps them, so a crash loses none. */
export const sweepCommands: Sweep = {
  name: 'commands',
  async run(app) {
    await failOverdue(app);
    await app.courier.tryAgain();
    return sweepEveryMs;
  },
};

async function failOverdue({ db, clock }: App): Promise<void> {
  const overdue = db
    .selectFrom('commandResults')
    .innerJoin('commands', 'commands.id', 'commandId')
    .select(['commandId', 'vehicleId'])
    .where('state', '=', 'sent')
    .where('expiresAt', '<', clock.now().toISOString());
  if (!(await overdue.limit(1).executeTakeFirst())) return;

  await db.transaction().execute(async (tx) => {
    // A row that is being acknowledged is left to the next sweep, so the two cannot deadlock.
    const free = overdue
      .forUpdate('commandResults')
      .skipLocked()
      .$asTuple('commandId', 'vehicleId');
    const failed = await tx
      .updateTable('commandResults')
      .set(failedWith(refuse('noResponse')))
      .where((eb) => eb(eb.refTuple('commandId', 'vehicleId'), 'in', free))
      .returning('commandId')
      .execute();
    await announceResults(tx, failed);
  });
}
