/** Tells an outage of the whole feed from vehicles that have gone silent one by one. */
import { offlineAfterMs } from '@fleet/domain/vehicle';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { announce } from '../../core/changes';
import { transaction } from '../../db/transaction';

const outageAfterMs = minutesToMilliseconds(10);

const isGap = (from: string | null, to: Date | string | null) =>
  from !== null && to !== null && differenceInMilliseconds(to, from) > outageAfterMs;

/** `recovering` is the half hour that vehicles get to report again after an outage. */
export type Pulse = 'steady' | 'down' | 'recovering';

export function takePulse({ db, clock }: Pick<App, 'db' | 'clock'>): Promise<Pulse> {
  return transaction(db, async (tx) => {
    const before = await tx
      .selectFrom('telemetryPulse')
      .selectAll()
      .forUpdate()
      .executeTakeFirstOrThrow();
    const { heardAt } = await tx
      .selectFrom('vehicleStates')
      .select(sql<string | null>`max(last_telemetry_at)`.as('heardAt'))
      .executeTakeFirstOrThrow();

    const now = clock.now();
    const isDown = isGap(heardAt, now);
    // A gap between two turns is an outage that nobody saw, as the servers were down too.
    const hasResumed = !isDown && (before.isDown || isGap(before.heardAt, heardAt));
    const resumedAt = hasResumed ? now : before.resumedAt;
    await tx.updateTable('telemetryPulse').set({ heardAt, isDown, resumedAt }).execute();
    if (isDown !== before.isDown) await announce(tx, { topic: 'rules' });

    if (isDown) return 'down';
    const isRecovering = resumedAt && differenceInMilliseconds(now, resumedAt) < offlineAfterMs;
    return isRecovering ? 'recovering' : 'steady';
  });
}

export async function getOutage(_actor: Actor, { db }: App) {
  const pulse = await db.selectFrom('telemetryPulse').selectAll().executeTakeFirstOrThrow();
  return { since: pulse.isDown ? pulse.heardAt : null };
}
