import { taskTypes } from '@fleet/domain/task';
import type { Job } from '../../core/jobs';
import { closeNeedlessTasks, makeTasks, noteEndedCauses } from './apply-rules';
import { takePulse } from './pulse';

export const applyWorkRules: Job = {
  name: 'apply-work-rules',
  schedule: '* * * * *',
  async run(app) {
    const pulse = await takePulse(app);
    for (const type of taskTypes) {
      const turn = { type, now: app.clock.now() };
      await closeNeedlessTasks(app.db, turn);
      await noteEndedCauses(app.db, turn);
      await makeTasks(app.db, turn, pulse);
    }
  },
};
