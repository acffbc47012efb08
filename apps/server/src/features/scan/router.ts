import { maxStickerLength } from '@fleet/domain/sticker';
import { z } from 'zod';
import { router, run, staffProcedure } from '../../core/procedures';
import { findByCode } from './service';

export const scanRouter = router({
  byCode: staffProcedure
    .input(z.object({ code: z.string().max(maxStickerLength, 'notAFleetVehicle') }))
    .query(run(findByCode)),
});
