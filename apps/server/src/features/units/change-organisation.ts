import { topics } from '@fleet/domain/topic';
import { sql } from 'kysely';
import { announce } from '../../core/changes';
import type { Database } from '../../db/connect';
import { transaction } from '../../db/transaction';

/**
 * A transaction that changes staff, units or zones. These take turns, on all servers, because their
 * rules span many rows: two changes that are each fine could leave a cycle, or no admin.
 */
export function changeOrganisation<T>(db: Database, work: (tx: Database) => Promise<T>) {
  return transaction(db, async (tx) => {
    await sql`select pg_advisory_xact_lock(hashtext('organisation'))`.execute(tx);
    return work(tx);
  });
}

/** When people's scope changes, so may every answer that they hold. With no ids, it concerns all. */
export async function announceScopeChange(tx: Database, staffIds?: string[]): Promise<void> {
  await announce(tx, ...topics.map((topic) => ({ topic, staffIds })));
}
