import { nearestSchema } from '@fleet/domain/nearest';
import { router, run, staffProcedure } from '../../core/procedures';
import { findNearest } from './service';

export const nearestRouter = router({
  nearest: staffProcedure.input(nearestSchema).query(run(findNearest)),
});
