/** Triggers record status events for as long as `rider_platform` has its row. */
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Job } from '../../core/jobs';

/** One server that starts without the address must not stop the recording for the others. */
const unwantedAfterDays = 2;

/** When the recording begins, the platform is told what it has missed. */
export async function startRecording({ db, clock, riderPlatform }: App): Promise<void> {
  if (!riderPlatform) return;
  const wantedAt = clock.now();
  await db.transaction().execute(async (tx) => {
    const begun = await tx
      .insertInto('riderPlatform')
      .values({ wantedAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning('one')
      .executeTakeFirst();
    if (!begun) {
      await tx.updateTable('riderPlatform').set({ wantedAt }).execute();
      return;
    }
    // Changes under way have not seen the row, so they must commit before the statuses are read.
    await sql`lock table vehicle_states in exclusive mode`.execute(tx);
    await sql`
      insert into status_events (vehicle_id, status, retired, sequence)
      select vehicle_id, state.status, retired_at is not null, last_sequence(vehicle_id) + 1
      from vehicle_states as state
      join vehicles on vehicles.id = state.vehicle_id
      left join lateral (
        select status, retired, missing from status_events
        where vehicle_id = state.vehicle_id order by sequence desc limit 1
      ) as told on true
      where case
        when retired_at is null then state.status <> coalesce(told.status, 'available')
          or (vehicle_id in (select vehicle_id from missing_vehicles)) <> (told.missing is true)
        else not told.retired
      end`.execute(tx);
  });
}

export const reviewRecording: Job = {
  name: 'review-status-recording',
  schedule: '25 * * * *',
  async run(app) {
    await startRecording(app);
    await app.db
      .deleteFrom('riderPlatform')
      .where('wantedAt', '<', subDays(app.clock.now(), unwantedAfterDays).toISOString())
      .execute();
  },
};
