import { distanceM, lonLat } from '@fleet/domain/geo';
import { Random } from '@fleet/domain/random';
import type { Registration } from '@fleet/domain/registration';
import { millisecondsInDay } from 'date-fns/constants';
import { generateTown } from '../town/generate';
import { townCentre } from '../town/landscape';
import { shifted } from '../town/metres';
import { pointOn } from '../town/plane';
import { zoneFinder, type City } from './city';
import { furnishTown } from './furnish-town';
import { kerbOf, Streets } from './streets';

const vehicleCount = 2000;
/** They report, but nobody has registered them yet. */
const spareDeviceCount = 3;
const strayingShare = 0.007;

const units = [
  { name: 'North Bank', parent: 'Sampletown', zones: ['Westgate', 'University'] },
  { name: 'Centre', parent: 'North Bank', zones: ['Old Town', 'Market Hill'] },
  { name: 'South Bank', parent: 'Sampletown', zones: ['Foundry', 'Tanneries', 'Garden Quarter'] },
  { name: 'Harbour', parent: 'South Bank', zones: ['Harbourside'] },
];

const models = [
  { type: 'scooter', model: 'Glide 3' },
  { type: 'scooter', model: 'Glide 4' },
  { type: 'scooter', model: 'Glide 4 Max' },
  { type: 'bicycle', model: 'Metro E2' },
] as const;

function register(deviceIds: string[], random: Random): Registration[] {
  const [letters, digits] = ['ABCDEFGHJKLMNPQRSTUVWXYZ'.split(''), '23456789'.split('')];
  const taken = new Set<string>();
  function newCode(): string {
    const code = [letters, digits, letters, digits].map((signs) => random.pick(signs)).join('');
    if (taken.has(code)) return newCode();
    taken.add(code);
    return code;
  }
  return deviceIds.map((iotDeviceId) => ({
    iotDeviceId,
    qrCode: newCode(),
    ...random.pick(models),
  }));
}

export function sampletown(): City {
  const town = generateTown();
  const zones = units.flatMap((unit) =>
    town.districts
      .filter(({ name }) => unit.zones.includes(name))
      .map(({ name, outline }): City['zones'][number] => ({
        name,
        unit: unit.name,
        geometry: { type: 'Polygon', coordinates: [outline.map(lonLat)] },
      })),
  );
  const zoneAt = zoneFinder({ zones });
  const streets = new Streets(town.roads);
  const inTown = streets.steps.filter(({ from, road }) => zoneAt(from) && !road.bridge);
  const outskirts = streets.steps.filter(
    ({ from }) => !zoneAt(from) && distanceM(townCentre, from) < 2900,
  );

  const layout = new Random(vehicleCount);
  const devices = Array.from({ length: vehicleCount + spareDeviceCount }, (_, index) => ({
    deviceId: `iot-${7001 + index}`,
    ...kerbOf(layout.pick(inTown), layout),
    batteryPct: layout.integer(10, 100),
  }));
  const registeredIds = devices.slice(0, vehicleCount).map(({ deviceId }) => deviceId);

  return {
    name: 'Sampletown',
    timeZone: 'Europe/Istanbul',
    centre: townCentre,
    town,
    units,
    zones,
    devices,
    vehicles: register(registeredIds, layout),
    historyMs: millisecondsInDay,
    ridePath(from, random) {
      if (random.chance(strayingShare))
        return streets.ride(from, random.pick(outskirts).to, random);
      // Any heading is as likely as another, or the fleet would drift to the middle of town.
      const heading = { origin: [0, 0], angle: random.between(0, 2 * Math.PI) } as const;
      const goal = shifted(from, pointOn(heading, random.between(500, 1700)));
      return zoneAt(goal) ? streets.ride(from, goal, random) : [];
    },
    furnish: (app, isFirstRun) => furnishTown(app, town, isFirstRun),
  };
}
