import { refuse, type Refusal } from '@fleet/domain/refusal';
import type { Staff } from '@fleet/domain/staff';
import type { Database } from '../../db/connect';

export type Account = Pick<Staff, 'id' | 'email' | 'displayName'>;

/** Unknown and deactivated accounts get the same answer. */
export async function activeAccount(
  db: Database,
  match: { id: string } | { email: string },
): Promise<Account | Refusal> {
  const account = await db
    .selectFrom('staff')
    .select(['id', 'email', 'displayName'])
    .where((eb) => eb.and({ ...match, active: true }))
    .executeTakeFirst();
  return account ?? refuse('accessRestricted');
}
