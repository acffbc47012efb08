import type { Position } from '@fleet/domain/geo';
import { decodeLine, type TravelMode } from '@fleet/domain/route';
import type { Actor } from '@valhallajs/valhallajs';
import { z } from 'zod';
import { valhallaConfig } from '../features/routes/valhalla-config';

const costings: Record<TravelMode, string> = {
  van: 'auto',
  bicycle: 'bicycle',
  foot: 'pedestrian',
};

/** Left alone, Valhalla moves a point up to 35 km to find it a road, and does not say so. */
const roadReachM = 500;

const located = z.array(z.object({ edges: z.array(z.unknown()).nullish() }));
const matrix = z.object({
  sources_to_targets: z.array(z.array(z.object({ time: z.number().nullable() }))),
});
const route = z.object({
  trip: z.object({
    summary: z.object({ length: z.number(), time: z.number() }),
    legs: z.tuple([z.object({ shape: z.string() })]),
  }),
});

/**
 * Valhalla's threads remember an actor's tiles by its address in memory. If an actor were ever
 * collected, a new one could get that address, and with it the old roads.
 */
const everyActor: Actor[] = [];

const location = ({ lat, lon }: Position) => ({ lat, lon, search_cutoff: roadReachM });

export type Roads = Awaited<ReturnType<typeof openRoads>>;

/** The searches run on Node's thread pool, so they do not hold up other requests. */
export async function openRoads(tilesFolder: string) {
  const valhalla = await import('@valhallajs/valhallajs');
  const actor = new valhalla.Actor(valhallaConfig(tilesFolder));
  everyActor.push(actor);

  return {
    /** Those of the places that have a road in reach. */
    async near(places: Position[], mode: TravelMode): Promise<Position[]> {
      const query = { costing: costings[mode], locations: places.map(location) };
      const answers = located.parse(await actor.locate(query));
      return places.filter((_, index) => answers[index]?.edges?.length);
    },

    /** Seconds from each place to each other. A pair with no way between them has none. */
    async times(places: Position[], mode: TravelMode): Promise<(number | null)[][]> {
      const locations = places.map(location);
      const query = { costing: costings[mode], sources: locations, targets: locations };
      const answer = await actor.matrix(query).catch(noWay);
      if (!answer) return [];
      return matrix.parse(answer).sources_to_targets.map((row) => row.map(({ time }) => time));
    },

    async way(from: Position, to: Position, mode: TravelMode) {
      const locations = [from, to].map(location);
      const query = { costing: costings[mode], locations, directions_type: 'none' };
      const answer = await actor.route(query).catch(noWay);
      if (!answer) return undefined;
      const { summary, legs } = route.parse(answer).trip;
      return {
        distanceM: Math.round(summary.length * 1000),
        durationS: Math.round(summary.time),
        line: decodeLine(legs[0].shape, 6),
      };
    },
  };
}

/** Valhalla answers "there is no way" with an error. Its other errors are faults. */
function noWay(error: unknown): undefined {
  if (/No path|unconnected regions|No suitable edges|distance limit/.test(String(error))) return;
  throw error;
}
