import { commandRequestSchema } from '@fleet/domain/command';
import { uuid } from '@fleet/domain/fields';
import { z } from 'zod';
import { router, run, staffProcedure } from '../../core/procedures';
import { getCommand } from './get-command';
import { sendCommand } from './service';

export const commandsRouter = router({
  send: staffProcedure.input(commandRequestSchema).mutation(run(sendCommand)),
  get: staffProcedure.input(z.object({ id: uuid })).query(run(getCommand)),
});
