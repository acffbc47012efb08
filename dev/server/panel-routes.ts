import { distanceM } from '@fleet/domain/geo';
import { refuse } from '@fleet/domain/refusal';
import { reportCategories } from '@fleet/domain/report';
import type { App } from '@fleet/server/app';
import { publicProcedure, router, type Context } from '@fleet/server/core/procedures';
import { unlessRefused } from '@fleet/server/core/refused';
import type { Mail } from '@fleet/server/ports';
import { fastifyTRPCPlugin } from '@trpc/server/adapters/fastify';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import { zoneFinder, type City } from './city/city';
import { scooterPhoto } from './city/scooter-photo';
import type { Device } from './simulator/device';
import type { Simulator } from './simulator/simulator';
import type { Faults } from './stand-ins/faults';
import { townCentre } from './town/landscape';

/** What the dev panel shows and changes. */
export interface Controls {
  faults: Faults;
  /** The newest first. */
  mails: Mail[];
  simulator: Simulator | undefined;
}

const moveM = 200;
const byDevice = z.object({ deviceId: z.string().max(128) });

/** A parking spot about 200 m away. It is in the same zone, so the pin stays in the person's scope. */
function spotToMoveTo(city: City, { position }: Device) {
  const zoneAt = zoneFinder(city);
  const spots = city.devices
    .map(({ lat, lon }) => ({ lat, lon }))
    .sort(
      (a, b) => Math.abs(distanceM(position, a) - moveM) - Math.abs(distanceM(position, b) - moveM),
    );
  return spots.find((spot) => zoneAt(spot) === zoneAt(position)) ?? position;
}

function panelRouter({ db }: App, { faults, mails, simulator }: Controls) {
  function alter(deviceId: string, changes: (device: Device, city: City) => Partial<Device>) {
    const { devices, city } = unlessRefused(simulator ?? refuse('notFound'));
    const device = unlessRefused(devices.get(deviceId) ?? refuse('notFound'));
    device.endRide(Date.now());
    Object.assign(device, changes(device, city)).report(Date.now());
  }
  const devicesThatAre = (quirk: 'muted' | 'deaf') =>
    [...(simulator?.devices.values() ?? [])].filter((device) => device[quirk]).map(({ id }) => id);

  return router({
    centre: publicProcedure.query(() => simulator?.city.centre ?? townCentre),
    people: publicProcedure.query(() =>
      db
        .selectFrom('staff')
        .select(['email', 'displayName', 'role', 'active'])
        .select(
          sql<string[]>`array(
            select name from staff_units join units on units.id = unit_id where staff_id = staff.id
          )`.as('units'),
        )
        .orderBy('id')
        .limit(12)
        .execute(),
    ),
    state: publicProcedure.query(() => ({
      faults,
      mails: mails.slice(0, 10),
      mutedIds: devicesThatAre('muted'),
      deafIds: devicesThatAre('deaf'),
    })),
    setFault: publicProcedure
      .input(z.object({ fault: z.enum(['routing', 'push', 'riders']), on: z.boolean() }))
      .mutation(({ input }) => {
        faults[input.fault] = input.on;
      }),
    move: publicProcedure
      .input(byDevice)
      .mutation(({ input }) =>
        alter(input.deviceId, (device, city) => ({ position: spotToMoveTo(city, device) })),
      ),
    setBattery: publicProcedure
      .input(byDevice.extend({ batteryPct: z.int().min(0).max(100) }))
      .mutation(({ input: { deviceId, batteryPct } }) => alter(deviceId, () => ({ batteryPct }))),
    setMuted: publicProcedure
      .input(byDevice.extend({ muted: z.boolean() }))
      .mutation(({ input: { deviceId, muted } }) => alter(deviceId, () => ({ muted }))),
  });
}
export type PanelRouter = ReturnType<typeof panelRouter>;

export async function panelRoutes(http: FastifyInstance, app: App, controls: Controls) {
  const createContext = (): Context => ({ app, token: undefined, ip: '' });
  await http.register(fastifyTRPCPlugin, {
    prefix: '/dev/panel',
    trpcOptions: { router: panelRouter(app, controls), createContext },
  });
  // For the stand-in camera on phones, where a photo must be a real image file.
  for (const category of reportCategories) {
    http.get(`/dev/photos/${category}.jpg`, async (_, reply) =>
      reply.type('image/jpeg').send(await scooterPhoto(category, 'closeUp')),
    );
  }
}
