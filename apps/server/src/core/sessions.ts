import { refuse, type Refusal } from '@fleet/domain/refusal';
import { sessionHours } from '@fleet/domain/staff';
import { addHours } from 'date-fns/addHours';
import { jwtVerify, SignJWT } from 'jose';
import type { App } from '../app';
import { loadActor, type Actor } from './actor';

interface Signer extends Pick<App, 'db' | 'clock'> {
  config: Pick<App['config'], 'SESSION_SECRET' | 'tokenIssuer'>;
}

const signingKey = ({ config }: Signer) => new TextEncoder().encode(config.SESSION_SECRET);

/** For someone whose identity has just been proved. Deleting the row revokes the token. */
export async function startSession(
  app: Signer,
  staff: { id: string; email: string },
  passkeyId?: string,
) {
  const now = app.clock.now();
  const { id, expiresAt } = await app.db
    .insertInto('sessions')
    .values({ staffId: staff.id, passkeyId, expiresAt: addHours(now, sessionHours) })
    .returning(['id', 'expiresAt'])
    .executeTakeFirstOrThrow();
  const token = await new SignJWT({ email: staff.email })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuer(app.config.tokenIssuer)
    .setSubject(staff.id)
    .setJti(id)
    .setIssuedAt(now)
    .setExpirationTime(new Date(expiresAt))
    .sign(signingKey(app));
  return { token, staffId: staff.id, expiresAt };
}

/** Every call of a signed-in person starts here, so this is also where their rate is counted. */
export async function authenticate(app: App, token = ''): Promise<Actor | Refusal> {
  const verified = await jwtVerify(token, signingKey(app), {
    algorithms: ['HS256'],
    issuer: app.config.tokenIssuer,
    currentDate: app.clock.now(),
  }).catch(() => undefined);
  const { sub: staffId, jti: sessionId } = verified?.payload ?? {};
  if (!staffId || !sessionId) return refuse('signedOut');
  return (await app.allowances.countCall(staffId)) ?? loadActor(app, sessionId);
}
