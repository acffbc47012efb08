import type { Zone } from '@fleet/domain/zone';
import { queryOptions } from '@tanstack/react-query';
import type { Client } from './client';

interface StampedZones {
  stamp: string;
  zones: Zone[];
}

const zonesOf = ({ zones }: StampedZones) => zones;

/** A city's zones can be megabytes, so they are read again only when their stamp has changed. */
export function zonesQuery({ api, trpc }: Pick<Client, 'api' | 'trpc'>) {
  return queryOptions({
    queryKey: trpc.zones.pathKey(),
    async queryFn({ client, queryKey }): Promise<StampedZones> {
      const known = client.getQueryData<StampedZones>(queryKey);
      // The stamp comes first, so that it is never newer than the zones kept under it.
      const stamp = await api.zones.stamp.query();
      return known?.stamp === stamp ? known : { stamp, zones: await api.zones.list.query() };
    },
    select: zonesOf,
    // Every change is announced.
    staleTime: Infinity,
  });
}
