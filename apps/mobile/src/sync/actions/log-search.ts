import type { Search } from '@fleet/domain/search';
import type { ActionKind } from './action-kind';

export const logSearch: ActionKind<Search> = {
  async send(body, envelope, { api, queryClient, trpc }) {
    await api.searches.log.mutate({ ...body, ...envelope() });
    void queryClient.invalidateQueries(trpc.searches.pathFilter());
    return undefined;
  },
};
