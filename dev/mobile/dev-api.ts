import type { PanelRouter } from '@fleet/dev-server/panel-routes';
import { toast } from '@fleet/mobile/src/ui/toast';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { createTRPCClient, httpLink } from '@trpc/client';
import { real } from './real';

/** It bypasses the app's network, so that it works while the connection is cut. */
export const devApi = createTRPCClient<PanelRouter>({
  links: [httpLink({ url: `${real.network.serverUrl}/dev/panel` })],
});

const queries = new QueryClient({ defaultOptions: { queries: { networkMode: 'always' } } });

export function useDemoPeople() {
  return useQuery({ queryKey: ['people'], queryFn: () => devApi.people.query() }, queries).data;
}

export function useServerState() {
  const queryFn = () => devApi.state.query();
  return useQuery({ queryKey: ['state'], queryFn, refetchInterval: 2000 }, queries).data;
}

/** Shows what came of a change to the dev server. */
export function showOutcome(change: Promise<unknown>): void {
  change.then(
    () => queries.invalidateQueries(),
    (error: unknown) => toast.error((error as Error).message),
  );
}
