import polyline from '@mapbox/polyline';
import { z } from 'zod';
import { at } from './at';
import { id, isDistinct } from './fields';
import { positionSchema, type Position } from './geo';

export const maxRouteStops = 25;

export const travelModes = ['van', 'bicycle', 'foot'] as const;
export type TravelMode = (typeof travelModes)[number];

export const routeRequest = z.object({
  origin: positionSchema,
  stops: z
    .array(z.object({ vehicleId: id, taskId: id.nullable().default(null) }))
    .min(1, 'noStops')
    .max(maxRouteStops, 'tooManyStops')
    .refine((stops) => isDistinct(stops.map((stop) => stop.vehicleId)), 'repeatedStop'),
  mode: z.enum(travelModes).default('van'),
  keepOrder: z.boolean().default(false),
});
export type RouteRequest = z.infer<typeof routeRequest>;

export interface PlanOptions {
  mode?: TravelMode;
  /** Measures the stops in the order given, without looking for a better one. */
  keepOrder?: boolean;
}

/** The way to a stop from the one before it. */
export interface Leg {
  distanceM: number;
  durationS: number;
  /** In the encoded polyline format, with five decimals. */
  polyline: string;
  /** Not on roads, or not all the way. */
  estimated: boolean;
}

/** The visits in order. `stop` is an index into the stops that were given. */
export type Plan = { stop: number; leg: Leg }[];

export interface Destination extends Position {
  vehicleId: string;
  taskId: string | null;
  address: string | null;
}

export interface RouteStop extends Destination {
  /** From 0. */
  order: number;
  leg: Leg;
}

export interface Route extends Leg {
  id: string;
  staffId: string;
  mode: TravelMode;
  stops: RouteStop[];
  createdAt: string;
}

export function stopsInOrder(plan: Plan, destinations: Destination[]): RouteStop[] {
  return plan.map(({ stop, leg }, order) => ({ ...at(destinations, stop), order, leg }));
}

export function totalsOf(legs: Leg[]): Omit<Leg, 'polyline'> {
  return {
    distanceM: legs.reduce((sum, leg) => sum + leg.distanceM, 0),
    durationS: legs.reduce((sum, leg) => sum + leg.durationS, 0),
    estimated: legs.some((leg) => leg.estimated),
  };
}

/** The legs, end to end, as one. */
export function joinLegs(legs: Leg[]): Leg {
  const points = legs.flatMap((leg) => decodeLine(leg.polyline));
  return { ...totalsOf(legs), polyline: encodeLine(points) };
}

export function encodeLine(points: Position[]): string {
  return polyline.encode(points.map(({ lat, lon }) => [lat, lon]));
}

export function decodeLine(encoded: string, decimals = 5): Position[] {
  return polyline.decode(encoded, decimals).map(([lat, lon]) => ({ lat, lon }));
}
