import { telemetryKeptDays } from '@fleet/domain/history';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import type { Job } from '../../core/jobs';
import { dropPartitionsBefore, ensurePartitions } from './partitions';

/** Also makes the next two days' partitions, so that midnight costs telemetry nothing. */
export const cleanUpTelemetry: Job = {
  name: 'clean-up-telemetry',
  schedule: '5 * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    const oldestKept = subHours(now, telemetryKeptDays * 24);
    await ensurePartitions(db, now, addHours(now, 48));
    await db
      .deleteFrom('unregisteredDevices')
      .where('lastSeenAt', '<', oldestKept.toISOString())
      .execute();
    await dropPartitionsBefore(db, oldestKept);
  },
};
