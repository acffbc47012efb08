import type { TeamMember } from '@fleet/domain/duty';
import type { Position } from '@fleet/domain/geo';
import { refuse } from '@fleet/domain/refusal';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { transaction } from '../../db/transaction';
import { announceAccess } from '../auth/revoke';
import { selectLiveDuties, selectStaff } from '../staff/queries';

export async function getMyDuty(actor: Actor, app: App) {
  const duty = await selectLiveDuties(app)
    .where('duties.staffId', '=', actor.id)
    .executeTakeFirst();
  return { onDuty: duty !== undefined, onThisDevice: duty?.sessionId === actor.sessionId };
}

/** A duty belongs to the session that began it, so a desk left signed in never moves the pin. */
export function setDuty(actor: Actor, { db }: App, { onDuty }: { onDuty: boolean }) {
  const { id: staffId, sessionId } = actor;
  return transaction(db, async (tx) => {
    // Going on duty starts afresh too: a position left by an ended session must not come back.
    await tx.deleteFrom('duties').where('staffId', '=', staffId).execute();
    if (onDuty) {
      await tx
        .insertInto('duties')
        .values({ staffId, sessionId })
        .onConflict((conflict) => conflict.column('staffId').doUpdateSet({ sessionId }))
        .execute();
    }
    await announceAccess(tx, actor);
    return { onDuty, onThisDevice: onDuty };
  });
}

export async function sharePosition(actor: Actor, { db, clock }: App, { lat, lon }: Position) {
  const stored = await db
    .updateTable('duties')
    .set({ lastLat: lat, lastLon: lon, lastSeenAt: clock.now() })
    .where('staffId', '=', actor.id)
    .where('sessionId', '=', actor.sessionId)
    .returning('lastSeenAt')
    .executeTakeFirst();
  return stored ?? refuse('offDuty');
}

export function listTeam(actor: Actor, app: App): Promise<TeamMember[]> {
  return app.db
    .selectFrom(selectStaff(actor, app).as('staff'))
    .select(['id', 'displayName', 'role', 'lastLat', 'lastLon', 'lastSeenAt'])
    .where('onDuty', '=', true)
    .where('id', '<>', actor.id)
    .orderBy('id')
    .execute();
}
