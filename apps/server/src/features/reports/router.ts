import { actionEnvelope } from '@fleet/domain/action';
import { uuid } from '@fleet/domain/fields';
import { createReportSchema, reportFilterSchema, reportStepSchema } from '@fleet/domain/report';
import { z } from 'zod';
import { router, run, staffProcedure } from '../../core/procedures';
import { reservePhotos } from '../photos/service';
import { createReport } from './create-report';
import { moveReportTo } from './move-report';
import { getReport, listReports } from './service';

export const reportsRouter = router({
  reservePhotos: staffProcedure
    .input(createReportSchema.pick({ photoIds: true }))
    .mutation(run(reservePhotos)),
  create: staffProcedure
    .input(createReportSchema.extend(actionEnvelope.shape))
    .mutation(run(createReport)),
  list: staffProcedure
    .input(reportFilterSchema.extend({ cursor: uuid.nullish() }).prefault({}))
    .query(run(listReports)),
  get: staffProcedure.input(z.object({ id: uuid })).query(run(getReport)),
  start: staffProcedure.input(reportStepSchema).mutation(run(moveReportTo('in_progress'))),
  resolve: staffProcedure.input(reportStepSchema).mutation(run(moveReportTo('resolved'))),
  reopen: staffProcedure.input(reportStepSchema).mutation(run(moveReportTo('open'))),
});
