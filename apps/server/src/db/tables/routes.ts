import type { RouteStop, TravelMode } from '@fleet/domain/route';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

export interface RoutesTables {
  routes: {
    id: Generated<string>;
    staffId: string;
    mode: TravelMode;
    stops: Json<RouteStop[]>;
    distanceM: number;
    durationS: number;
    polyline: string;
    estimated: boolean;
    createdAt: Instant;
  };
  addresses: {
    lat: number;
    lon: number;
    name: string | null;
    street: string | null;
    housenumber: string | null;
    city: string | null;
    nameTerm: string;
    streetTerm: string;
    numberTerm: string;
    cityTerm: string;
  };
  addressTerms: { cityTerm: string; term: string };
}
