import { announce } from '../core/changes';
import type { Database } from '../db/connect';
import type { Notifier } from '../ports';

/** Reaches each recipient's live connection, on whichever server it is open. */
export function liveNotifier(db: Database): Notifier {
  return {
    deliver: (notifications) =>
      announce(db, {
        topic: 'notifications',
        staffIds: notifications.map(({ staffId }) => staffId),
      }),
  };
}
