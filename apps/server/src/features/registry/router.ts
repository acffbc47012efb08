import { registrationSchema } from '@fleet/domain/registration';
import { adminProcedure, router, run } from '../../core/procedures';
import { registerVehicle } from './service';

export const registryRouter = router({
  register: adminProcedure.input(registrationSchema).mutation(run(registerVehicle)),
});
