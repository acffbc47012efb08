import { actionEnvelope } from '@fleet/domain/action';
import { moveSchema } from '@fleet/domain/custody';
import { leadProcedure, router, run, staffProcedure } from '../../core/procedures';
import { moveVehicle } from './move-vehicle';
import { listStillOut } from './service';

export const custodyRouter = router({
  move: staffProcedure.input(moveSchema.extend(actionEnvelope.shape)).mutation(run(moveVehicle)),
  stillOut: leadProcedure.query(run(listStillOut)),
});
