import type { ActionEnvelope } from '@fleet/domain/action';
import type { Notification } from '@fleet/domain/notification';
import { isRefusal } from '@fleet/domain/refusal';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { performOnce } from '../../core/receipts';
import type { Database } from '../../db/connect';
import { transaction } from '../../db/transaction';

export type Notify = (
  tx: Database,
  notices: Pick<Notification, 'staffId' | 'notice'>[],
) => Promise<void>;

type Needs = Pick<App, 'clock' | 'log' | 'notifier'>;

/**
 * Goes around a transaction. What the work passes to `notify` is recorded in that transaction, and
 * delivered once it has committed. Nothing waits for the delivery or depends on it.
 */
export async function notifying<T>(app: Needs, work: (notify: Notify) => Promise<T>): Promise<T> {
  const recorded: Notification[] = [];
  const outcome = await work(async (tx, notices) => {
    if (!notices.length) return;
    const rows = notices.map(({ staffId, notice }) => ({
      staffId,
      notice: JSON.stringify(notice),
      createdAt: app.clock.now(),
    }));
    recorded.push(...(await tx.insertInto('notifications').values(rows).returningAll().execute()));
  });
  if (recorded.length && !isRefusal(outcome)) void deliver(app, recorded);
  return outcome;
}

export function notifyingTransaction<T>(
  app: Needs & Pick<App, 'db'>,
  work: (tx: Database, notify: Notify) => Promise<T>,
): Promise<T> {
  return notifying(app, (notify) => transaction(app.db, (tx) => work(tx, notify)));
}

/** `performOnce` for a queued action that may notify somebody. */
export function performNotifying<T>(
  actor: Actor,
  app: Needs & Pick<App, 'db'>,
  envelope: ActionEnvelope,
  work: (tx: Database, doneAt: Date, notify: Notify) => Promise<T>,
) {
  return notifying(app, (notify) =>
    performOnce(actor, app, envelope, (tx, doneAt) => work(tx, doneAt, notify)),
  );
}

async function deliver({ notifier, log }: Needs, notifications: Notification[]) {
  try {
    await notifier.deliver(notifications);
  } catch (err) {
    log.warn({ err }, 'Could not deliver notifications. They wait in the inbox.');
  }
}
