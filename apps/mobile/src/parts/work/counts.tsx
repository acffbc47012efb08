import { useInbox } from '../../data/use-inbox';
import { useMyTasks } from '../../data/use-tasks';
import { CountBadge } from '../../ui/badge';

export function UnreadCount() {
  return <CountBadge count={useInbox().data?.unreadCount ?? 0} />;
}

export function MyTaskCount() {
  return <CountBadge count={useMyTasks().data?.length ?? 0} />;
}
