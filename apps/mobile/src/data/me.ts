import type { Staff } from '@fleet/domain/staff';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount, useClient } from './root';

export function useIsSignedIn(): boolean {
  return useStore(useAccount().state, ({ status }) => status === 'signedIn');
}

export function useMe(): Staff {
  const { trpc, session } = useClient();
  return (
    useQuery(trpc.staff.me.queryOptions(undefined, { staleTime: Infinity })).data ?? session.me
  );
}
