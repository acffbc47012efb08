import { at } from '@fleet/domain/at';
import type { ImportReport } from '@fleet/domain/files';
import { distanceM, type Bounds, type Position } from '@fleet/domain/geo';
import { refuse } from '@fleet/domain/refusal';
import type { Zone } from '@fleet/domain/zone';
import { boundsAround } from '@fleet/domain/zone-bounds';
import { sql } from 'kysely';
import { unitInScope, type Reach } from '../../core/scope';
import type { Database } from '../../db/connect';
import { selectVehicles } from '../vehicles/queries';
import { mapInTurns } from '../../core/in-turns';
import type { Numbered } from './readers/reading';

type Shape = Pick<Zone, 'geometry'>;

/** Farther than a city is wide. */
export const farKm = 100;

function kmFrom([west, south, east, north]: Bounds, { lat, lon }: Position): number {
  const nearest = {
    lat: Math.min(Math.max(lat, south), north),
    lon: Math.min(Math.max(lon, west), east),
  };
  return Math.round(distanceM(nearest, { lat, lon }) / 1000);
}

function middleOf(zone: Shape): Position {
  const [west, south, east, north] = boundsAround([zone]);
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export const kmBetween = (one: Shape, other: Shape) => kmFrom(boundsAround([one]), middleOf(other));

/** Where vehicles stand, to about 10 km. Until the first of them reports, the zones say where. */
export async function fleetPlaces(tx: Database, reach: Reach, zones: Shape[]): Promise<Position[]> {
  const places = await selectVehicles(tx)
    .clearSelect()
    .select([
      sql<number>`round(lat * 10) / 10`.as('lat'),
      sql<number>`round(lon * 10) / 10`.as('lon'),
    ])
    .distinct()
    .where('lat', 'is not', null)
    .where(unitInScope(reach, 'vehicleStates.unitId'))
    .execute();
  return places.length > 0 ? places : zones.map(middleOf);
}

/** A far zone may be a new city or a file with its axes swapped. Only a person can tell which. */
export async function warnOfFarZones(
  zones: Numbered<Shape & { name: string }>[],
  places: Position[],
): Promise<Pick<ImportReport, 'warnings' | 'fleetAt'>> {
  if (places.length === 0) return { warnings: [] };
  const findings = await mapInTurns(zones, (zone) => {
    const bounds = boundsAround([zone]);
    if (places.some((place) => kmFrom(bounds, place) <= farKm)) return [];
    const distances = places.map((place) => kmFrom(bounds, place));
    const km = Math.min(...distances);
    const looksSwapped = places.some(
      ({ lat, lon }) => kmFrom(bounds, { lat: lon, lon: lat }) <= farKm,
    );
    const refusal = refuse(looksSwapped ? 'zoneLooksSwapped' : 'zoneFarAway', { km });
    const warning = { number: zone.number, name: zone.name, refusal };
    return [{ warning, fleetAt: at(places, distances.indexOf(km)) }];
  });
  const far = findings.flat();
  return { warnings: far.map(({ warning }) => warning), fleetAt: far[0]?.fleetAt };
}
