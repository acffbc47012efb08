import { deviceCommandKinds } from '@fleet/domain/command';
import { instant } from '@fleet/domain/fields';
import type { DeviceCommand } from '@fleet/server/ports';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { signedRoute } from '../stand-ins/signed-route';

export const commandPath = '/dev/iot/commands';

const commandSchema = z.object({
  commandId: z.string(),
  deviceId: z.string(),
  kind: z.enum(deviceCommandKinds),
  expiresAt: instant,
});

/** The platform's side of IOT_COMMAND_URL. */
export async function commandRoutes(
  http: FastifyInstance,
  secret: string,
  obey: (command: DeviceCommand) => void,
): Promise<void> {
  await signedRoute(http, { path: commandPath, secret }, (request, reply) => {
    const { data: command } = commandSchema.safeParse(request.body);
    if (!command) return reply.code(400).send({ message: 'This is not a command.' });
    if (Date.parse(command.expiresAt) <= Date.now()) {
      return reply.code(410).send({ message: 'The command has expired.' });
    }
    obey(command);
    return reply.code(202).send();
  });
}
