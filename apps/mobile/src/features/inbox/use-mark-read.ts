import type { Notification } from '@fleet/domain/notification';
import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useIsOffline } from '../../data/connection';
import { useTRPC } from '../../data/root';

/** Seeing the inbox reads it. Returns the ids that were unread, which stay marked for this visit. */
export function useMarkRead(notifications: Notification[]): ReadonlySet<string> {
  const { mutate } = useMutation(useTRPC().notifications.markRead.mutationOptions());
  const isOffline = useIsOffline();
  const [newIds, setNewIds] = useState(new Set<string>());

  const unreadIds = notifications.filter(({ readAt }) => readAt === null).map(({ id }) => id);
  if (unreadIds.some((id) => !newIds.has(id))) setNewIds(new Set([...newIds, ...unreadIds]));

  const [upToId] = unreadIds;
  useFocusEffect(
    useCallback(() => {
      if (upToId && !isOffline) mutate({ upToId });
    }, [upToId, isOffline, mutate]),
  );
  return newIds;
}
