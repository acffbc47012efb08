import { auditSubjects } from '@fleet/domain/audit';
import { z } from 'zod';
import { pageInput } from '../../core/page';
import { adminProcedure, router, run } from '../../core/procedures';
import { listAuditEntries } from './service';

export const auditRouter = router({
  list: adminProcedure
    .input(pageInput.extend({ subject: z.enum(auditSubjects).optional() }).prefault({}))
    .query(run(listAuditEntries)),
});
