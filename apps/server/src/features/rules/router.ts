import { id } from '@fleet/domain/fields';
import { workRuleSchema } from '@fleet/domain/work-rule';
import { z } from 'zod';
import { leadProcedure, router, run, staffProcedure } from '../../core/procedures';
import { getOutage } from './pulse';
import { listRules, listSelfClosed, previewRule, setRule } from './service';

const ofUnit = z.object({ unitId: id });

export const rulesRouter = router({
  list: leadProcedure.input(ofUnit).query(run(listRules)),
  preview: leadProcedure.input(workRuleSchema).query(run(previewRule)),
  set: leadProcedure.input(workRuleSchema).mutation(run(setRule)),
  selfClosed: leadProcedure.input(ofUnit).query(run(listSelfClosed)),
  outage: staffProcedure.query(run(getOutage)),
});
