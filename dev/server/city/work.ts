/** A shift that is a few hours old. */
import { isBatteryStatus } from '@fleet/domain/battery';
import { Random } from '@fleet/domain/random';
import { isOffline } from '@fleet/domain/vehicle';
import type { App } from '@fleet/server/app';
import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { assembleCrew, changedWithin, minutesAgo, type Crew, type Roster } from './crew';
import { reportDamage } from './damage';
import { people } from './people';

const rosters: Roster[] = [
  { unit: 'Centre', lead: people.lena, operator: people.omar },
  { unit: 'North Bank', lead: people.lena, operator: people.priya },
  { unit: 'South Bank', lead: people.marco, operator: people.tom },
];

const idsOf = (vehicles: { id: string }[]) => vehicles.map(({ id }) => id);

function dueIn(minutes: number): string {
  return roundToNearestMinutes(addMinutes(new Date(), minutes), { nearestTo: 15 }).toISOString();
}

async function charge(app: App, { unitId, lead, operator, take }: Crew): Promise<void> {
  // Open battery is refused just after a ride, and that should be nobody's first sight of it.
  const justParked = await changedWithin(app, 5);
  const vehicles = take(
    14,
    (each) =>
      isBatteryStatus(each.status) && !isOffline(each, Date.now()) && !justParked.has(each.id),
  );
  const { batch } = await lead.api.batches.create({
    type: 'charging',
    unitId,
    vehicleIds: idsOf(vehicles),
    assigneeId: operator.id,
    dueAt: dueIn(240),
  });
  const visited = batch?.items.slice(0, 5) ?? [];
  for (const [index, { id, vehicleId }] of visited.entries()) {
    const skipped = { state: 'skipped', skipReason: 'Behind a locked gate.' } as const;
    const outcome = index === 2 ? skipped : ({ state: 'done' } as const);
    // The first is ticked off with its battery still in, and so stays unverified.
    if (index > 0 && outcome.state === 'done') {
      await operator.api.commands.send({ kind: 'open_battery', vehicleIds: [vehicleId] });
    }
    await operator.api.batchItems.update({ ...minutesAgo(20 - 4 * index), id, ...outcome });
  }
}

async function collect({ unitId, lead, operator, take }: Crew): Promise<void> {
  const vehicleIds = idsOf(take(6));
  for (const vehicleId of vehicleIds) {
    const note = 'The street closes for roadworks in the morning.';
    await lead.api.vehicles.setStatus({ ...minutesAgo(0), vehicleId, status: 'to_collect', note });
  }
  const { batch } = await lead.api.batches.create({
    type: 'collection',
    unitId,
    vehicleIds,
    assigneeId: operator.id,
    dueAt: dueIn(360),
  });
  for (const { id } of batch?.items.slice(0, 2) ?? []) {
    await operator.api.batchItems.update({ ...minutesAgo(0), id, state: 'done' });
  }
}

async function maintain({ unitId, lead, take }: Crew): Promise<void> {
  const vehicleIds = idsOf(take(8));
  await lead.api.batches.create({ type: 'maintenance', unitId, vehicleIds, draft: true });
  for (const note of ['Pulled out of the river.', 'Frame is bent. Kept for parts.']) {
    for (const { id: vehicleId } of take(1)) {
      await lead.api.vehicles.setStatus({
        ...minutesAgo(0),
        vehicleId,
        status: 'out_of_service',
        note,
      });
    }
  }
}

async function handOutTasks({ lead, operator, take }: Crew): Promise<void> {
  const silent = take(3, (vehicle) => isOffline(vehicle, Date.now()));
  for (const [index, { id: vehicleId }] of silent.entries()) {
    const { id, assigneeId } = await lead.api.tasks.create({
      vehicleId,
      type: 'inspect',
      note: 'No signal for hours. See if it is still there.',
      assigneeId: index === 0 ? operator.id : null,
      dueAt: dueIn(90 * index - 45),
    });
    if (assigneeId) await operator.api.tasks.update({ ...minutesAgo(0), id, status: 'accepted' });
  }
  for (const { id: vehicleId } of take(2, ({ zoneId }) => zoneId === null)) {
    const note = 'Left beyond the ring road.';
    await lead.api.tasks.create({ vehicleId, type: 'redeploy', note, dueAt: dueIn(180) });
  }
}

/** Nobody rides a silent vehicle away, so it stays missing until the dev panel wakes and moves it. */
async function searchInVain({ lead, operator, take }: Crew): Promise<void> {
  for (const { id: vehicleId } of take(1, (vehicle) => isOffline(vehicle, Date.now()))) {
    await operator.api.searches.log({ ...minutesAgo(150), vehicleId, found: false });
    await lead.api.searches.log({ ...minutesAgo(40), vehicleId, found: false });
  }
}

export async function startWork(app: App): Promise<void> {
  const random = new Random(rosters.length);
  for (const roster of rosters) {
    const crew = await assembleCrew(app, roster, random);
    await searchInVain(crew);
    await handOutTasks(crew);
    await reportDamage(app, crew, random);
    await charge(app, crew);
    await collect(crew);
    await maintain(crew);
  }
}
