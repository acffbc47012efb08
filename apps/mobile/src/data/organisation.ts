import { useQuery } from '@tanstack/react-query';
import { useTRPC } from './root';

export const useZones = () => useQuery(useTRPC().zones.list.queryOptions());
export const useUnits = () => useQuery(useTRPC().units.list.queryOptions());
export const useStaff = () => useQuery(useTRPC().staff.list.queryOptions());
export const useSettings = () => useQuery(useTRPC().settings.get.queryOptions());
