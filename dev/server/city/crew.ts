import { subMinutes } from 'date-fns/subMinutes';
import { randomUUID } from 'node:crypto';
import { distanceM, hasPosition } from '@fleet/domain/geo';
import type { Random } from '@fleet/domain/random';
import type { Vehicle } from '@fleet/domain/vehicle';
import type { App } from '@fleet/server/app';
import { unlessRefused } from '@fleet/server/core/refused';
import { authenticate, startSession } from '@fleet/server/core/sessions';
import { activeAccount } from '@fleet/server/features/auth/accounts';
import { selectVehicles, toVehicle } from '@fleet/server/features/vehicles/queries';
import { appRouter } from '@fleet/server/router';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { Person } from './people';

/** The demo people do their work through the API, so every rule applies to it. */
export async function signIn(app: App, { email }: Person) {
  const account = unlessRefused(await activeAccount(app.db, { email }));
  const { token } = await startSession(app, account);
  const actor = unlessRefused(await authenticate(app, token));
  return { ...actor, api: appRouter.createCaller({ app, token, ip: '127.0.0.1' }) };
}

/** The vehicles whose status has changed in so many minutes, as it does with every ride. */
export async function changedWithin({ db }: App, minutes: number): Promise<Set<string>> {
  const changes = await db
    .selectFrom('statusChanges')
    .select('vehicleId')
    .where('at', '>', subMinutes(new Date(), minutes).toISOString())
    .execute();
  return new Set(changes.map(({ vehicleId }) => vehicleId));
}

export interface Roster {
  unit: string;
  lead: Person;
  operator: Person;
}

export async function assembleCrew(app: App, { unit, lead, operator }: Roster, random: Random) {
  const { id: unitId } = await app.db
    .selectFrom('units')
    .select('id')
    .where('name', '=', unit)
    .executeTakeFirstOrThrow();
  const parked = await selectVehicles(app.db)
    .where('unitId', '=', unitId)
    .where('status', '!=', 'in_use')
    .orderBy('vehicles.id')
    .execute();
  const untouched = new Set(random.shuffled(parked.map(toVehicle).filter(hasPosition)));

  return {
    unitId,
    lead: await signIn(app, lead),
    operator: await signIn(app, operator),

    /** Up to so many vehicles that stand near each other. None is handed out twice. */
    take: (count: number, isWanted = ({ status }: Vehicle) => status === 'available') => {
      const [first, ...others] = [...untouched].filter(isWanted);
      if (!first) return [];
      others.sort((a, b) => distanceM(first, a) - distanceM(first, b));
      const taken = [first, ...others].slice(0, count);
      for (const vehicle of taken) untouched.delete(vehicle);
      return taken;
    },
  };
}
export type Crew = Awaited<ReturnType<typeof assembleCrew>>;

/** The envelope of a queued action. */
export function minutesAgo(minutes: number) {
  return { actionId: randomUUID(), ageMs: minutesToMilliseconds(minutes) };
}
