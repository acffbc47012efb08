import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import { createQueryClient } from '../sync/query-cache';
import { RootContext, type Root } from './root';

export function DataProvider({ ports, account, children }: PropsWithChildren<Root>) {
  const root = useMemo(() => ({ ports, account }), [ports, account]);
  const { status, client } = useStore(account.state);
  const [beforeSignIn] = useState(createQueryClient);

  // Offline, a query pauses and shows what it has, instead of failing.
  useEffect(() => {
    onlineManager.setOnline(client?.connection.state.getState().status !== 'offline');
    return client?.connection.state.subscribe((connection) =>
      onlineManager.setOnline(connection.status !== 'offline'),
    );
  }, [client]);

  if (status === 'restoring') return null;
  return (
    <RootContext value={root}>
      <QueryClientProvider client={client?.queryClient ?? beforeSignIn}>
        {children}
      </QueryClientProvider>
    </RootContext>
  );
}
