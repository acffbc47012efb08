import { useActionsNeedingAttention, useUnsentActions } from '../data/queue';
import { CountBadge } from '../ui/badge';

export function QueueCount() {
  return <CountBadge count={useUnsentActions().length + useActionsNeedingAttention().length} />;
}
