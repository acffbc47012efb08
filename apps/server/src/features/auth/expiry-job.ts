import { announce } from '../../core/changes';
import type { Job } from '../../core/jobs';

/** Runs often, because a session's row also holds up its duty and the person's last position. */
export const forgetExpiredSignIns: Job = {
  name: 'forget-expired-sign-ins',
  schedule: '* * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    const forget = (table: 'sessions' | 'enrolmentCodes' | 'challenges') =>
      db.deleteFrom(table).where('expiresAt', '<=', now.toISOString()).executeTakeFirstOrThrow();

    const { numDeletedRows: endedSessions } = await forget('sessions');
    if (endedSessions) await announce(db, { topic: 'duty' });
    await forget('enrolmentCodes');
    await forget('challenges');
    await db.deleteFrom('rateLimits').where('expire', '<=', String(now.getTime())).execute();
  },
};
