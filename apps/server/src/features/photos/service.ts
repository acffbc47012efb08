import { isRefusal, refuse } from '@fleet/domain/refusal';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';
import { reportsInScope } from '../reports/queries';
import { cleanPhoto } from './clean-photo';

/** Of one person, with no report yet. A phone sends at most five ahead of their report. */
export const maxWaitingPhotos = 500;

/**
 * A phone calls this before every try at a report. It saves the photos that have arrived from the
 * clean-up, and names the others, so a weak signal never sends a photo twice.
 */
export async function reservePhotos(
  actor: Actor,
  { db, clock }: App,
  { photoIds }: { photoIds: string[] },
) {
  const arrived = await db
    .updateTable('photos')
    .set({ wantedAt: clock.now() })
    .where('id', '=', anyOf(photoIds))
    .where('staffId', '=', actor.id)
    .where('stored', '=', true)
    .returning('id')
    .execute();
  return { missing: photoIds.filter((photoId) => !arrived.some(({ id }) => id === photoId)) };
}

/** The first photo stored under an id stays. */
export async function uploadPhoto(
  actor: Actor,
  { db, clock, photoStore }: App,
  { id, upload }: { id: string; upload: Buffer },
) {
  if ((await countOthersWaiting(actor, db, id)) >= maxWaitingPhotos)
    return refuse('tooManyRequests');
  const photo = await cleanPhoto(upload);
  if (isRefusal(photo)) return photo;

  const { jpeg, ...measures } = photo;
  const wantedAt = clock.now();
  const row = await db
    .insertInto('photos')
    .values({ id, staffId: actor.id, wantedAt, ...measures })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ wantedAt }).where('photos.staffId', '=', actor.id),
    )
    .returning(['id', 'width', 'height', 'sizeBytes', 'storageId', 'stored'])
    .executeTakeFirst();
  if (!row) return refuse('notFound');
  const { storageId, stored, ...first } = row;
  if (stored) return first;

  await photoStore.put(storageId, jpeg);
  await db
    .updateTable('photos')
    .set({ stored: true, ...measures })
    .where('id', '=', id)
    .execute();
  return { id, ...measures };
}

/** A photo that is sent again takes no new place. */
async function countOthersWaiting(actor: Actor, db: Database, id: string): Promise<number> {
  const { count } = await db
    .selectFrom('photos')
    .select(sql<number>`count(*)::int`.as('count'))
    .where('reportId', 'is', null)
    .where('staffId', '=', actor.id)
    .where('id', '<>', id)
    .executeTakeFirstOrThrow();
  return count;
}

/** Each photo must be the actor's own, stored, and in no other report. */
export async function attachPhotos(actor: Actor, tx: Database, reportId: string, ids: string[]) {
  const attached = await tx
    .updateTable('photos')
    .set({ reportId, order: sql`array_position(${ids}::uuid[], id)` })
    .where('id', '=', anyOf(ids))
    .where('staffId', '=', actor.id)
    .where('stored', '=', true)
    .where('reportId', 'is', null)
    .returning('id')
    .execute();
  return attached.length === new Set(ids).size ? undefined : refuse('photoMissing');
}

/** A photo is seen by those who see its report. */
export async function findPhoto(actor: Actor, { db }: App, { id }: { id: string }) {
  const photo = await reportsInScope(actor, db)
    .innerJoin('photos', 'photos.reportId', 'reports.id')
    .select('photos.storageId')
    .where('photos.id', '=', id)
    .executeTakeFirst();
  return photo ?? refuse('notFound');
}
