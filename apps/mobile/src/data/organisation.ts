import { useQuery } from '@tanstack/react-query';
import { zonesQuery } from '../sync/zones-query';
import { useClient, useTRPC } from './root';

export const useZones = () => useQuery(zonesQuery(useClient()));
export const useUnits = () => useQuery(useTRPC().units.list.queryOptions());
export const useStaff = () => useQuery(useTRPC().staff.list.queryOptions());
export const useSettings = () => useQuery(useTRPC().settings.get.queryOptions());
