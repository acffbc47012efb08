import { id } from '@fleet/domain/fields';
import { z } from 'zod';
import { router, run, staffProcedure } from '../../core/procedures';
import { listSwaps } from './service';

export const swapsRouter = router({
  swaps: staffProcedure
    .input(z.object({ vehicleId: id.optional() }).prefault({}))
    .query(run(listSwaps)),
});
