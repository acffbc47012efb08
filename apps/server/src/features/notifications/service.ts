import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { announce } from '../../core/changes';
import { toPage } from '../../core/page';
import { transaction } from '../../db/transaction';

const pageSize = 50;

export async function listNotifications(
  actor: Actor,
  { db }: App,
  { cursor }: { cursor?: string | null },
) {
  const own = db.selectFrom('notifications').where('staffId', '=', actor.id);
  const [rows, unread] = await Promise.all([
    (cursor ? own.where('id', '<', cursor) : own)
      .selectAll()
      .orderBy('id', 'desc')
      .limit(pageSize + 1)
      .execute(),
    own
      .where('readAt', 'is', null)
      .select(({ fn }) => fn.countAll().as('count'))
      .executeTakeFirstOrThrow(),
  ]);
  return { ...toPage(rows, pageSize), unreadCount: Number(unread.count) };
}

/** Up to the newest that the person has seen, so that one arriving meanwhile stays unread. */
export function markRead(actor: Actor, { db, clock }: App, { upToId }: { upToId: string }) {
  return transaction(db, async (tx) => {
    await tx
      .updateTable('notifications')
      .set({ readAt: clock.now() })
      .where('staffId', '=', actor.id)
      .where('id', '<=', upToId)
      .where('readAt', 'is', null)
      .execute();
    await announce(tx, { topic: 'notifications', staffIds: [actor.id] });
  });
}
