import type { Job } from '../../core/jobs';
import { transaction } from '../../db/transaction';
import { announceDuty } from './service';

/** Queries hide a position from the moment that its session expires. This erases it. */
export const endExpiredDuties: Job = {
  name: 'end-expired-duties',
  schedule: '* * * * *',
  run: ({ db, clock }) =>
    transaction(db, async (tx) => {
      const ended = await tx
        .deleteFrom('duties')
        .using('sessions')
        .whereRef('sessions.id', '=', 'duties.sessionId')
        .where('sessions.expiresAt', '<=', clock.now().toISOString())
        .returning('duties.staffId')
        .execute();
      const staffIds = ended.map(({ staffId }) => staffId);
      if (staffIds.length > 0) await announceDuty(tx, staffIds);
    }),
};
