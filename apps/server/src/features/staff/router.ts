import { byId } from '@fleet/domain/fields';
import { newStaffSchema, staffChangeSchema } from '@fleet/domain/staff-input';
import { adminProcedure, leadProcedure, router, run, staffProcedure } from '../../core/procedures';
import {
  createStaff,
  inviteAgain,
  listUnenrolled,
  resetPasskeys,
  updateStaff,
} from './administration';
import { getMe, listStaff } from './service';

export const staffRouter = router({
  me: staffProcedure.query(run(getMe)),
  list: staffProcedure.query(run(listStaff)),
  unenrolled: adminProcedure.query(run(listUnenrolled)),
  create: adminProcedure.input(newStaffSchema).mutation(run(createStaff)),
  update: leadProcedure.input(staffChangeSchema).mutation(run(updateStaff)),
  inviteAgain: adminProcedure.input(byId).mutation(run(inviteAgain)),
  resetPasskeys: adminProcedure.input(byId).mutation(run(resetPasskeys)),
});
