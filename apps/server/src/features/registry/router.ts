import { byId } from '@fleet/domain/fields';
import { correctionSchema, modelRangeSchema, registrationSchema } from '@fleet/domain/registration';
import { adminProcedure, router, run } from '../../core/procedures';
import { listModels, setModelRange } from './models';
import { correctVehicle, registerVehicle, retireVehicle } from './service';

export const registryRouter = router({
  register: adminProcedure.input(registrationSchema).mutation(run(registerVehicle)),
  correct: adminProcedure.input(correctionSchema).mutation(run(correctVehicle)),
  retire: adminProcedure.input(byId).mutation(run(retireVehicle)),
  models: adminProcedure.query(run(listModels)),
  setModelRange: adminProcedure.input(modelRangeSchema).mutation(run(setModelRange)),
});
