import { max } from 'date-fns/max';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';

type VerifiedSwap = Record<'vehicleId' | 'staffId' | 'sessionId' | 'doneAt' | 'verifiedAt', string>;

/**
 * From 80% the battery rules set `available` before the swap is judged. That entry of the history
 * becomes the operator's. The status is untouched, so the rider platform is not told twice.
 */
export async function creditOperator(tx: Database, swap: VerifiedSwap, now: Date): Promise<void> {
  const { vehicleId, staffId, sessionId, doneAt, verifiedAt } = swap;
  const entry = tx
    .selectFrom('statusChanges')
    .select('id')
    .where((eb) => eb.and({ vehicleId, cause: 'telemetry', to: 'available' }))
    .where('from', 'in', ['low_battery', 'needs_charging'])
    .where('at', '>=', verifiedAt)
    .where('at', '<=', max([verifiedAt, doneAt]).toISOString())
    .orderBy('at')
    .limit(1);
  const previousAt = sql`(
    select max(at) from status_changes as previous
    where vehicle_id = ${vehicleId} and previous.at < status_changes.at
  )`;
  // It now competes with other staff changes, so it moves as near to Done as the order allows.
  // Left at the time of a fast device clock, it would beat changes that are yet to be made.
  const at = sql<string>`least(at, ${now}, greatest(${doneAt}, ${previousAt}))`;
  await tx
    .updateTable('statusChanges')
    .set({ cause: 'staff', staffId, sessionId, at, receivedAt: now })
    .where('id', '=', entry)
    .execute();
}
