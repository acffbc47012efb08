import { isRentable } from '@fleet/domain/rentable';
import { addSeconds } from 'date-fns/addSeconds';
import { sql } from 'kysely';
import { columnOf } from '../../db/column-of';
import type { Database } from '../../db/connect';
import type { StatusEvent } from '../../ports';

/** Far longer than a try can take. If its server dies, another then sends the event. */
const claimSeconds = 30;
const longestRestSeconds = 60;

type Claimed = Omit<StatusEvent, 'type' | 'rentable'>;

/** Takes due events for this server to send: of each vehicle, only the first that is undelivered. */
export async function claimEvents(db: Database, now: Date, limit: number): Promise<StatusEvent[]> {
  const { rows } = await sql<Claimed>`
    with due as (
      select vehicle_id, sequence from status_events as event
      where delivered_at is null and due_at <= ${now} and not exists (
        select from status_events
        where vehicle_id = event.vehicle_id and sequence = event.sequence - 1 and delivered_at is null
        offset 0 -- One probe for each candidate, however stale the statistics are.
      )
      order by due_at limit ${limit}
      for update skip locked
    )
    update status_events as event
    set due_at = ${addSeconds(now, claimSeconds)}, tries = tries + 1
    from due join vehicles on vehicles.id = due.vehicle_id
    where (event.vehicle_id, event.sequence) = (due.vehicle_id, due.sequence)
    returning event.id, event.vehicle_id, qr_code, iot_device_id as device_id,
      event.sequence, status, retired, missing, at`.execute(db);

  return rows.map((row) => ({
    type: 'vehicle.status',
    ...row,
    rentable: isRentable(row.status) && !row.retired && !row.missing,
  }));
}

const sent = (events: StatusEvent[]) => sql`(
  select
    ${columnOf(events, 'bigint', ({ vehicleId }) => vehicleId)},
    ${columnOf(events, 'integer', ({ sequence }) => sequence)}
) as sent (vehicle_id, sequence)`;

export async function markDelivered(db: Database, events: StatusEvent[], now: Date) {
  await sql`
    with forgotten as (
      delete from status_events as event using ${sent(events)}
      where event.vehicle_id = sent.vehicle_id and event.sequence < sent.sequence
    )
    update status_events as event set delivered_at = ${now} from ${sent(events)}
    where (event.vehicle_id, event.sequence) = (sent.vehicle_id, sent.sequence)`.execute(db);
}

/** The rest doubles with each try. A vehicle's later events rest too, out of the way of claims. */
export async function postpone(db: Database, events: StatusEvent[], now: Date) {
  const restSeconds = sql`least(2 ^ least(failed.tries - 1, 16), ${longestRestSeconds})`;
  await sql`
    update status_events as event
    set due_at = ${now}::timestamptz + make_interval(secs => ${restSeconds})
    from ${sent(events)} join status_events as failed using (vehicle_id, sequence)
    where event.vehicle_id = sent.vehicle_id and event.sequence >= sent.sequence`.execute(db);
}
