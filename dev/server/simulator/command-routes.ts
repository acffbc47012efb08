import { deviceCommandKinds } from '@fleet/domain/command';
import { instant } from '@fleet/domain/fields';
import type { DeviceCommand } from '@fleet/server/ports';
import type { FastifyInstance } from 'fastify';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';

export const commandPath = '/dev/iot/commands';

const commandSchema = z.object({
  commandId: z.string(),
  deviceId: z.string(),
  kind: z.enum(deviceCommandKinds),
  expiresAt: instant,
});

/** The platform's side of IOT_COMMAND_URL. It checks signatures as a real one would, with the standard's library. */
export async function commandRoutes(
  http: FastifyInstance,
  secret: string,
  obey: (command: DeviceCommand) => void,
): Promise<void> {
  const webhook = new Webhook(secret);
  await http.register((scope, _, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      'application/json',
      { parseAs: 'string' },
      (request, body, parsed) => {
        try {
          parsed(null, webhook.verify(body, request.headers as Record<string, string>));
        } catch (error) {
          parsed(Object.assign(error as Error, { statusCode: 401 }));
        }
      },
    );
    scope.post(commandPath, (request, reply) => {
      const { data: command } = commandSchema.safeParse(request.body);
      if (!command) return reply.code(400).send({ message: 'This is not a command.' });
      if (Date.parse(command.expiresAt) <= Date.now()) {
        return reply.code(410).send({ message: 'The command has expired.' });
      }
      obey(command);
      return reply.code(202).send();
    });
    done();
  });
}
