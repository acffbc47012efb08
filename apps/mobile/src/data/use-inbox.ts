import { useInfiniteQuery } from '@tanstack/react-query';
import { useTRPC } from './root';

/** The person's notifications, newest first, a page at a time. */
export function useInbox() {
  const { list } = useTRPC().notifications;
  return useInfiniteQuery({
    ...list.infiniteQueryOptions({}, { getNextPageParam: ({ nextCursor }) => nextCursor }),
    select: ({ pages }) => ({
      items: pages.flatMap(({ items }) => items),
      unreadCount: pages[0]?.unreadCount ?? 0,
    }),
  });
}
