import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Ports } from '../ports';
import type { Account } from '../sync/account';

export interface Root {
  ports: Ports;
  account: Account;
}

export const RootContext = createContext<Root | undefined>(undefined);

function useRoot(): Root {
  const root = use(RootContext);
  if (!root) throw new Error('This screen is outside the DataProvider.');
  return root;
}

export const usePorts = () => useRoot().ports;
export const useAccount = () => useRoot().account;

/** Only for screens behind the sign-in. */
export function useClient() {
  const client = useStore(useAccount().state, (state) => state.client);
  if (!client) throw new Error('This screen needs a session.');
  return client;
}

/** For `useQuery(trpc.zones.list.queryOptions())`. Answers stay live, and are kept for offline. */
export const useTRPC = () => useClient().trpc;
