import { email } from '@fleet/domain/fields';
import { refusalOfInput } from '@fleet/domain/invalid-input';
import type { App } from '@fleet/server/app';
import { Refused, unlessRefused } from '@fleet/server/core/refused';
import { startSession } from '@fleet/server/core/sessions';
import { activeAccount } from '@fleet/server/features/auth/accounts';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

/** The dev signer: a session for any active member of staff, with no passkey. */
export function sessionRoutes(http: FastifyInstance, app: App): void {
  http.post('/dev/session', async ({ body }) => {
    const { data, error } = z.object({ email }).safeParse(body);
    if (error) throw new Refused(refusalOfInput(error));
    const staff = unlessRefused(await activeAccount(app.db, data));
    return { token: (await startSession(app, staff)).token };
  });
}
